import { isValidRange } from '../bits/bitRange';
import { extractFieldValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import type { Choice, Field } from '../model/field';

/** Returns `null` when the field's range is invalid for `width`. */
export function decodeFieldValue(registerValue: bigint, field: Field, width: number): bigint | null {
  return isValidRange(field, width) ? extractFieldValue(registerValue, field) : null;
}

export function findChoice(field: Pick<Field, 'choices'>, fieldValue: bigint): Choice | undefined {
  const hexValue = formatHex(fieldValue);
  return field.choices.find((choice) => choice.value === hexValue);
}
