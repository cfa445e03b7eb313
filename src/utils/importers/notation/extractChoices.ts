import { getMaxValue } from '../../bits/fieldMath';
import type { Radix } from '../../bits/formatValue';
import type { RawChoice } from '../rawRegister';
import { getNumberValue, parseNumber } from './parseNumber';

const VALUE = String.raw`['‘]?(?:\d[\da-fx'’h]{0,65}|[a-f][\da-f]{0,15}h|b[01]{1,64})['’]?`;

/** "01: ", "0h = " and "0b0.." anywhere. "1 - " only at the start of a line, where it is not a range. */
const MARKER_PATTERN = new RegExp(
  String.raw`(?:^|[\s,;(])(${VALUE}) ?(?:=>?|:(?!\d)|\.\.(?!\d+(?:[,)\]]|$))|→|->)|^(${VALUE}) [-–—] `,
  'gim',
);
const LABEL_END_PATTERN = /\.\s+[A-Z]|\bNotes?:/;

/** Returns `null` for a list such as 0, 1, 10 in a wide field, which is valid in binary and in decimal. */
function inferRadix(valueTexts: string[], fieldWidth: number): Radix | null {
  const digitTexts = valueTexts.map((valueText) => valueText.replace(/['‘’]/g, ''));
  if (!digitTexts.every((digits) => /^b?[01]+b?$/i.test(digits))) return 10;
  const isAmbiguous = digitTexts.some(
    (digits) =>
      /^1\d+$/.test(digits) && digits.length < fieldWidth && BigInt(digits) <= getMaxValue(fieldWidth),
  );
  return isAmbiguous ? null : 2;
}

function extractLabel(text: string): string {
  const [firstSentence = ''] = text.split(LABEL_END_PATTERN, 1);
  const label = firstSentence
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[,;.•]$/, '');
  return label.includes('(') ? label : label.replace(/\)$/, '');
}

/**
 * Finds a list such as "00: Off 01: On" in `text`. Returns no choices unless the list has `minCount` or more
 * distinct values that all fit in `fieldWidth` bits.
 */
export function extractChoices(text: string, fieldWidth: number, minCount = 2): RawChoice[] {
  if (!/[=:→>–—-]|\.\./.test(text)) return [];
  const markers = [...text.matchAll(MARKER_PATTERN)];
  if (markers.length < minCount) return [];

  const valueTexts = markers.map((marker) => marker[1] ?? marker[2] ?? '');
  const radix = inferRadix(valueTexts, fieldWidth);
  if (radix === null) return [];

  const labelsByValue = new Map<bigint, string>();
  for (const [index, marker] of markers.entries()) {
    const value = getNumberValue(parseNumber(valueTexts[index] ?? ''), radix);
    if (value === null || value > getMaxValue(fieldWidth) || labelsByValue.has(value)) return [];
    labelsByValue.set(
      value,
      extractLabel(text.slice(marker.index + marker[0].length, markers[index + 1]?.index)),
    );
  }
  return Array.from(labelsByValue, ([value, label]) => ({ value, label }));
}
