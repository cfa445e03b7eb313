import { getMaskRanges, isValidRange, type BitRange } from '../bits/bitRange';
import { combineMasks, getMaxValue } from '../bits/fieldMath';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';

/** Returns the fields whose range lies inside the register. The others claim no bits and have no value. */
export function getValidFields({ width, fields }: Layout): Field[] {
  return fields.filter((field) => isValidRange(field, width));
}

export function getUnassignedRanges(layout: Layout): BitRange[] {
  return getMaskRanges(getMaxValue(layout.width) ^ combineMasks(getValidFields(layout)));
}
