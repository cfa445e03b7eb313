import Big from 'big.js';

import { getMaxValue, truncateValue } from '../bits/fieldMath';
import type { ParseResult } from '../errors/parseResult';
import type { NumberFormat } from '../model/field';
import { decodeFloat, encodeFloat, isFloatWidth, type FloatWidth } from './float';
import { parseDecimal } from './parseDecimal';
import { applyScale, formatQuantity, isUnscaled } from './scaledValue';

type EncodedValue = { fieldValue: bigint; storedValue: Big };

/** `roundedText` is what the field will hold, or `null` if that equals the typed number. */
type ScaledEntry = { fieldValue: bigint; roundedText: string | null };

/** Its division rounds once, to the nearest integer, with ties away from zero. */
const IntegerBig = Big();
IntegerBig.DP = 0;

/** Its division keeps enough decimal places for the smallest binary64 number. */
const PreciseBig = Big();
PreciseBig.DP = 350;

const MAX_PRECISION_DIGIT_COUNT = 100;

function getIntegerBounds(fieldWidth: number, { encoding }: NumberFormat): [bigint, bigint] {
  const minInteger = encoding === 'signed' ? -(1n << BigInt(fieldWidth - 1)) : 0n;
  return [minInteger, minInteger + getMaxValue(fieldWidth)];
}

/** Describes what an integer field can hold: "−128 to 127.9375 °C". */
export function describeScaledRange(fieldWidth: number, numberFormat: NumberFormat): string {
  const [minInteger, maxInteger] = getIntegerBounds(fieldWidth, numberFormat);
  const isReversed = numberFormat.scale.startsWith('-');
  const lowerBound = applyScale(isReversed ? maxInteger : minInteger, numberFormat).toFixed();
  const upperBound = applyScale(isReversed ? minInteger : maxInteger, numberFormat).toFixed();
  return `${formatQuantity(lowerBound, '')} to ${formatQuantity(upperBound, numberFormat.unit)}`;
}

function encodeAsInteger(
  number: Big,
  fieldWidth: number,
  numberFormat: NumberFormat,
): ParseResult<EncodedValue> {
  const quotient = new IntegerBig(number).minus(numberFormat.valueOffset).div(numberFormat.scale);
  const integer = BigInt(quotient.toFixed());
  const [minInteger, maxInteger] = getIntegerBounds(fieldWidth, numberFormat);
  if (integer < minInteger || integer > maxInteger) {
    return {
      status: 'invalid',
      message: `Enter a value from ${describeScaledRange(fieldWidth, numberFormat)}.`,
    };
  }
  const fieldValue = truncateValue(integer, fieldWidth);
  return { status: 'valid', value: { fieldValue, storedValue: applyScale(integer, numberFormat) } };
}

/** The conversion to binary64 can round onto a tie of a narrower format, which the exact number then decides. */
function encodeExactFloat(number: Big, floatWidth: FloatWidth): bigint | null {
  const nearestNumber = number.toNumber();
  if (!Number.isFinite(nearestNumber)) return null;
  const tieDirection = number.abs().cmp(Math.abs(nearestNumber).toPrecision(MAX_PRECISION_DIGIT_COUNT));
  return encodeFloat(nearestNumber, floatWidth, tieDirection);
}

function encodeAsFloat(
  number: Big,
  fieldWidth: number,
  numberFormat: NumberFormat,
): ParseResult<EncodedValue> {
  if (!isFloatWidth(fieldWidth)) return { status: 'invalid', message: 'A float needs 16, 32 or 64 bits.' };
  // Arithmetic would drop the sign of a negative zero.
  const quotient = isUnscaled(numberFormat)
    ? number
    : new PreciseBig(number).minus(numberFormat.valueOffset).div(numberFormat.scale);
  const fieldValue = encodeExactFloat(quotient, fieldWidth);
  if (fieldValue === null)
    return { status: 'invalid', message: `That’s too large for a ${fieldWidth}-bit float.` };
  const storedValue = applyScale(decodeFloat(fieldValue, fieldWidth), numberFormat);
  return { status: 'valid', value: { fieldValue, storedValue } };
}

/** Converts a typed scaled value, with or without its unit, to the nearest raw field value. */
export function parseScaledValue(
  text: string,
  fieldWidth: number,
  numberFormat: NumberFormat,
): ParseResult<ScaledEntry> {
  const { encoding, unit } = numberFormat;
  const trimmedText = text.trim();
  const hasUnit = /^\D/.test(unit) && trimmedText.endsWith(unit);
  const parsed = parseDecimal(hasUnit ? trimmedText.slice(0, -unit.length) : trimmedText);
  if (parsed.status === 'invalid') return parsed;

  const encodeNumber = encoding === 'float' ? encodeAsFloat : encodeAsInteger;
  const encoded = encodeNumber(parsed.value, fieldWidth, numberFormat);
  if (encoded.status === 'invalid') return encoded;

  const { fieldValue, storedValue } = encoded.value;
  const roundedText = storedValue.eq(parsed.value) ? null : formatQuantity(storedValue.toString(), unit);
  return { status: 'valid', value: { fieldValue, roundedText } };
}
