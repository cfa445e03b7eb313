import { getFieldWidth } from '../bits/bitRange';
import { parseValue } from '../bits/parseValue';
import type { Field } from '../model/field';
import { parseScaledValue } from '../numberFormat/parseScaledValue';
import { getScaledValue } from '../numberFormat/scaledValue';
import { formatFieldValue, getFieldRadix } from './decodeField';

/** The text of whichever of a field's two inputs, raw or scaled, was edited last. */
export type FieldValueEntry = { input: 'raw' | 'scaled'; text: string };

type EvaluatedEntry = {
  fieldValue: bigint | null;
  rawText: string;
  scaledText: string;
  error?: string;
  roundingNote?: string;
};

/** Parses the edited input and derives the text of the other one. */
export function evaluateFieldValueEntry(field: Field, { input, text }: FieldValueEntry): EvaluatedEntry {
  if (input === 'scaled' && field.numberFormat) {
    const result = parseScaledValue(text, getFieldWidth(field), field.numberFormat);
    if (result.status !== 'valid')
      return { fieldValue: null, rawText: '', scaledText: text, error: result.message };
    const { fieldValue, roundedText } = result.value;
    const roundingNote = roundedText === null ? undefined : `Rounded to ${roundedText}.`;
    return { fieldValue, rawText: formatFieldValue(field, fieldValue), scaledText: text, roundingNote };
  }

  const result = parseValue(text, getFieldRadix(field), getFieldWidth(field));
  if (result.status !== 'valid')
    return { fieldValue: null, rawText: text, scaledText: '', error: result.message };
  return { fieldValue: result.value, rawText: text, scaledText: getScaledValue(field, result.value) ?? '' };
}
