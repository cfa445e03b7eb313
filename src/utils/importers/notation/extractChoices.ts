import { getMaxValue } from '../../bits/fieldMath';
import type { Radix } from '../../bits/formatValue';
import type { RawChoice } from '../rawRegister';
import { getNumberValue, parseNumber } from './parseNumber';

/** A range after one of these words is prose: "for channels 2-3: see below". */
const NUMBERED_NOUN = '(?:bit|byte|channel|lane|pin|port)s?';
const VALUE = String.raw`['‘]?(?:(?<!${NUMBERED_NOUN} )\d{1,3}[-–]\d{1,3}(?= ?[=:])|x[01x]{1,7}|\d[\da-fx'’h]{0,65}|[a-f][\da-f]{0,15}h|b[01]{1,64})['’]?`;

/** "01: ", "0h = " and "0b0.." anywhere. "1 - " only at the start of a line, where it is not a range. */
const MARKER_PATTERN = new RegExp(
  String.raw`(?:^|[\s,;(])(${VALUE}) ?(?:=>?|:(?!\d)|\.\.(?!\d+(?:[,)\]]|$))|→|->)|^(${VALUE}) [-–—] `,
  'gim',
);
/** Binary with digits that don't matter: "1x". "0x1" is hex. */
const WILDCARD_PATTERN = /^(?!0x[01]+$)[01]*x[01x]*$/i;
const RANGE_PATTERN = /^(\d+)[-–](\d+)$/;

/** A wildcard or a range that covers more values gives no choices. */
const MAX_EXPANDED_VALUE_COUNT = 16;

const SEPARATOR_PATTERN = /[=:→–—-]|\.\./;
const LABEL_END_PATTERN = /\.\s+[A-Z]|\bNotes?:/;

/** Returns `null` for a list such as 0, 1, 10 in a wide field, which is valid in binary and in decimal. */
function inferRadix(valueTexts: string[], fieldWidth: number): Radix | null {
  const digitTexts = valueTexts.flatMap((valueText) => valueText.split(/[-–]/));
  if (digitTexts.some((digits) => WILDCARD_PATTERN.test(digits))) return 2;
  if (!digitTexts.every((digits) => /^b?[01]+b?$/i.test(digits))) return 10;
  const isAmbiguous = digitTexts.some(
    (digits) =>
      /^1\d+$/.test(digits) && digits.length < fieldWidth && BigInt(digits) <= getMaxValue(fieldWidth),
  );
  return isAmbiguous ? null : 2;
}

function expandWildcards(digits: string): string[] {
  if (!/x/i.test(digits)) return [digits];
  return ['0', '1'].flatMap((digit) => expandWildcards(digits.replace(/x/i, digit)));
}

/** Returns every value that a marker covers, or `null` if it is not a number. */
function parseValues(valueText: string, radix: Radix, fieldWidth: number): bigint[] | null {
  if (WILDCARD_PATTERN.test(valueText)) {
    // A gain of "1x" or "10x" does not have one digit per bit.
    if (valueText.length !== fieldWidth) return null;
    const valueCount = 2 ** valueText.replace(/\d/g, '').length;
    return valueCount > MAX_EXPANDED_VALUE_COUNT
      ? []
      : expandWildcards(valueText).map((digits) => BigInt(`0b${digits}`));
  }
  const [first = null, last = first] = (RANGE_PATTERN.exec(valueText)?.slice(1) ?? [valueText]).map((text) =>
    getNumberValue(parseNumber(text), radix),
  );
  if (first === null || last === null || last < first) return null;
  const valueCount = Number(last - first) + 1;
  return valueCount > MAX_EXPANDED_VALUE_COUNT
    ? []
    : Array.from({ length: valueCount }, (_, index) => first + BigInt(index));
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
  if (!SEPARATOR_PATTERN.test(text)) return [];
  const markers = [...text.matchAll(MARKER_PATTERN)];
  if (markers.length < minCount) return [];

  const valueTexts = markers.map((marker) => (marker[1] ?? marker[2] ?? '').replace(/^['‘]|['’]$/g, ''));
  const radix = inferRadix(valueTexts, fieldWidth);
  if (radix === null) return [];

  const labelsByValue = new Map<bigint, string>();
  for (const [index, marker] of markers.entries()) {
    const values = parseValues(valueTexts[index] ?? '', radix, fieldWidth);
    if (!values || values.some((value) => value > getMaxValue(fieldWidth) || labelsByValue.has(value)))
      return [];
    const label = extractLabel(text.slice(marker.index + marker[0].length, markers[index + 1]?.index));
    for (const value of values) labelsByValue.set(value, label);
  }
  return Array.from(labelsByValue, ([value, label]) => ({ value, label }));
}
