import { getFieldWidth, isValidRange, type BitRange } from '../bits/bitRange';
import { extractFieldValue } from '../bits/fieldMath';
import { formatHex, type Radix } from '../bits/formatValue';
import type { Choice, Field } from '../model/field';
import { formatScaledValue } from '../numberFormat/scaledValue';

const MAX_DECIMAL_FIELD_WIDTH = 20;

/** Returns `null` when the field's range is invalid for `width`. */
export function decodeFieldValue(registerValue: bigint, field: Field, width: number): bigint | null {
  return isValidRange(field, width) ? extractFieldValue(registerValue, field) : null;
}

export function findChoice(field: Pick<Field, 'choices'>, fieldValue: bigint): Choice | undefined {
  const hexValue = formatHex(fieldValue);
  return field.choices.find((choice) => choice.value === hexValue);
}

/** Returns what a raw value means: its choice label, otherwise its scaled value, otherwise `null`. */
export function getValueLabel(field: Field, fieldValue: bigint): string | null {
  return findChoice(field, fieldValue)?.label ?? formatScaledValue(field, fieldValue);
}

/** Raw values are shown in decimal, or in hex for a field wide enough to be an address or a bitmap. */
export function getFieldRadix(bitRange: BitRange): Radix {
  return getFieldWidth(bitRange) > MAX_DECIMAL_FIELD_WIDTH ? 16 : 10;
}

export function formatFieldValue(bitRange: BitRange, fieldValue: bigint): string {
  return getFieldRadix(bitRange) === 16 ? formatHex(fieldValue) : fieldValue.toString();
}
