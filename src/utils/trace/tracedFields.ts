import { getFieldWidth } from '../bits/bitRange';
import { getValidFields } from '../layout/coverage';
import { formatFieldValue, getValueLabel } from '../layout/decodeField';
import { sortFields } from '../layout/sortFields';
import { isReserved, type Field } from '../model/field';
import type { Layout } from '../model/register';

/** Returns the fields that get a lane, in datasheet order. */
export function getTracedFields(layout: Layout): Field[] {
  return sortFields(getValidFields(layout).filter((field) => !isReserved(field)));
}

/** The choices of a flag or of a field with a number format name only its special values. */
export function isEnumeration(field: Field): boolean {
  return getFieldWidth(field) > 1 && field.numberFormat === null && field.choices.length > 0;
}

/** Returns the choice label, or else the scaled value, or else the raw number. */
export function formatTracedValue(field: Field, fieldValue: bigint): string {
  return getValueLabel(field, fieldValue) ?? formatFieldValue(field, fieldValue);
}
