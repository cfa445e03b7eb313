import { decodeBytes, encodeBytes, type ByteOrder } from '../bits/byteOrder';
import { formatHex } from '../bits/formatValue';
import { formatBytes, parseBytes } from '../bits/parseBytes';
import { parseHexValue } from '../bits/parseValue';

/** The text of whichever of a value's two inputs, the number or its bytes, was edited last. */
type ByteEntry = { input: 'value' | 'bytes'; text: string };

/** `value` is `null` while the text is blank or invalid. */
type EvaluatedByteEntry = {
  value: bigint | null;
  valueText: string;
  bytesText: string;
  valueError?: string;
  bytesError?: string;
};

export type BytesForm = { byteOrder: ByteOrder; valueText: string; decodeEntry: ByteEntry };

type EvaluatedBytesForm = {
  encoded: EvaluatedByteEntry;
  decoded: EvaluatedByteEntry;
  /** What "Apply to canvas" sets: the decoded value, or the encoded one while nothing is being decoded. */
  resultValue: bigint | null;
};

/** Parses the edited input and derives the text of the other one. */
function evaluateByteEntry(
  { input, text }: ByteEntry,
  width: number,
  byteOrder: ByteOrder,
): EvaluatedByteEntry {
  if (text.trim() === '') return { value: null, valueText: '', bytesText: '' };

  if (input === 'bytes') {
    const result = parseBytes(text, width / 8);
    if (result.status !== 'valid')
      return { value: null, valueText: '', bytesText: text, bytesError: result.message };
    const value = decodeBytes(result.value, byteOrder);
    return { value, valueText: formatHex(value, width), bytesText: text };
  }

  const result = parseHexValue(text, width);
  if (result.status !== 'valid')
    return { value: null, valueText: text, bytesText: '', valueError: result.message };
  return {
    value: result.value,
    valueText: text,
    bytesText: formatBytes(encodeBytes(result.value, width, byteOrder)),
  };
}

export function evaluateBytesForm(
  { byteOrder, valueText, decodeEntry }: BytesForm,
  width: number,
): EvaluatedBytesForm {
  const encoded = evaluateByteEntry({ input: 'value', text: valueText }, width, byteOrder);
  const decoded = evaluateByteEntry(decodeEntry, width, byteOrder);
  return { encoded, decoded, resultValue: decodeEntry.text.trim() === '' ? encoded.value : decoded.value };
}
