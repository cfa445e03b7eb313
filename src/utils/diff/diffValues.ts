import { getMaskRanges, type BitRange } from '../bits/bitRange';
import { extractFieldValue } from '../bits/fieldMath';
import { getValidFields } from '../layout/coverage';
import { sortFields } from '../layout/sortFields';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';

export type FieldValueChange = { field: Field; before: bigint; after: bigint };

type ValueDiff = {
  changedMask: bigint;
  /** The runs of `changedMask`, least significant first. */
  changedRanges: BitRange[];
  /** Most significant field first. Reserved fields are included. */
  fieldChanges: FieldValueChange[];
};

/** Compares two register values, decoding both with `layout`. */
export function diffValues(layout: Layout, beforeValue: bigint, afterValue: bigint): ValueDiff {
  const changedMask = beforeValue ^ afterValue;
  const fieldChanges = sortFields(getValidFields(layout))
    .map((field) => ({
      field,
      before: extractFieldValue(beforeValue, field),
      after: extractFieldValue(afterValue, field),
    }))
    .filter(({ before, after }) => before !== after);
  return { changedMask, changedRanges: getMaskRanges(changedMask), fieldChanges };
}
