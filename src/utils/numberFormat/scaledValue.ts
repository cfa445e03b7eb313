import Big from 'big.js';

import { getFieldWidth } from '../bits/bitRange';
import type { Field, NumberFormat } from '../model/field';
import { decodeShortestFloat, isFloatWidth } from './float';

type FormattedField = Pick<Field, 'lsb' | 'msb' | 'numberFormat'>;

/** Interprets `fieldValue` as two's complement. */
export function signExtend(fieldValue: bigint, fieldWidth: number): bigint {
  const signBit = 1n << BigInt(fieldWidth - 1);
  return (fieldValue ^ signBit) - signBit;
}

export function isUnscaled({ scale, valueOffset }: NumberFormat): boolean {
  return scale === '1' && valueOffset === '0';
}

export function applyScale(number: bigint | number, { scale, valueOffset }: NumberFormat): Big {
  return new Big(number.toString()).times(scale).plus(valueOffset);
}

/**
 * Returns the value after sign, scale and offset as ASCII text without a unit, such as "-0.3125".
 * Integer encodings are exact. Returns `null` if the field has no number format that suits its width.
 */
export function getScaledValue(field: FormattedField, fieldValue: bigint): string | null {
  const { numberFormat } = field;
  const fieldWidth = getFieldWidth(field);
  switch (numberFormat?.encoding) {
    case undefined:
      return null;
    case 'unsigned':
      return applyScale(fieldValue, numberFormat).toFixed();
    case 'signed':
      return applyScale(signExtend(fieldValue, fieldWidth), numberFormat).toFixed();
    case 'float': {
      if (!isFloatWidth(fieldWidth)) return null;
      const number = decodeShortestFloat(fieldValue, fieldWidth);
      if (!Number.isFinite(number)) return String(number * Number(numberFormat.scale));
      if (Object.is(number, -0) && isUnscaled(numberFormat)) return '-0';
      return applyScale(number, numberFormat).toString();
    }
  }
}

/** Formats decimal text for display, with a true minus sign and the unit. */
export function formatQuantity(decimalText: string, unit: string): string {
  return `${decimalText.replace(/^-/, '−')} ${unit}`.trimEnd();
}

/** Formats the result of `getScaledValue` for display: "−0.3125 °C". */
export function formatScaledValue(field: FormattedField, fieldValue: bigint): string | null {
  const scaledValue = getScaledValue(field, fieldValue);
  return scaledValue === null ? null : formatQuantity(scaledValue, field.numberFormat?.unit ?? '');
}
