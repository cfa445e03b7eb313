import uniqBy from 'lodash/uniqBy';

import { getFieldWidth, isValidRange } from '../bits/bitRange';
import { getMaxValue } from '../bits/fieldMath';
import { sortFields } from '../layout/sortFields';
import type { Field } from '../model/field';
import type { ReferenceInput } from '../model/reference';
import type { Layout } from '../model/register';

/** One expected value beside the value that the layout decodes. */
export type ReferenceRow = { fieldName: string; expected: bigint } & (
  | { outcome: 'match' | 'mismatch'; field: Field; actual: bigint }
  /** For `renamed`, `field` has the new name. */
  | { outcome: 'renamed' | 'invalid_range'; field: Field; actual: null }
  | { outcome: 'removed'; field: null; actual: null }
);

export type ReferenceComparison = {
  status: 'pass' | 'fail';
  /** Empty when the raw value is wider than the layout: it is never truncated. */
  rows: ReferenceRow[];
  /** Set when the raw value is wider than the layout. */
  overflowMessage: string | null;
};

/** `maxValue` is `null` when the field's range is invalid. */
type FieldDecoder = { field: Field; shift: bigint; maxValue: bigint | null };

/** Layouts are immutable, so a recheck of many references computes each shift and mask once. */
const decoderCache = new WeakMap<Layout, Map<string, FieldDecoder>>();

/** Expected values are keyed by name, so in a naming collision they refer to the most significant field. */
export function getUniquelyNamedFields(layout: Layout): Field[] {
  return uniqBy(sortFields(layout.fields), (field) => field.name);
}

function getDecodersByName(layout: Layout): Map<string, FieldDecoder> {
  let decoders = decoderCache.get(layout);
  if (decoders) return decoders;
  decoders = new Map();
  for (const field of getUniquelyNamedFields(layout)) {
    const maxValue = isValidRange(field, layout.width) ? getMaxValue(getFieldWidth(field)) : null;
    decoders.set(field.name, { field, shift: BigInt(field.lsb), maxValue });
  }
  decoderCache.set(layout, decoders);
  return decoders;
}

/** Returns the field that was named `fieldName` when the reference's expected values were saved. */
export function findBaselineField(
  reference: ReferenceInput,
  layout: Layout,
  fieldName: string,
): Field | undefined {
  const fieldId = reference.baselineMappings.find((mapping) => mapping.name === fieldName)?.id;
  return layout.fields.find((field) => field.id === fieldId);
}

export function compareReference(reference: ReferenceInput, layout: Layout): ReferenceComparison {
  const rawValue = BigInt(reference.rawValue);
  if (rawValue > getMaxValue(layout.width)) {
    const overflowMessage = `${reference.rawValue} no longer fits in ${layout.width} bits.`;
    return { status: 'fail', rows: [], overflowMessage };
  }

  const decoders = getDecodersByName(layout);
  const rows = Object.entries(reference.expected).map(([fieldName, expectedHex]): ReferenceRow => {
    const expected = BigInt(expectedHex);
    const decoder = decoders.get(fieldName);
    if (!decoder) {
      const field = findBaselineField(reference, layout, fieldName);
      return field
        ? { fieldName, expected, outcome: 'renamed', field, actual: null }
        : { fieldName, expected, outcome: 'removed', field: null, actual: null };
    }
    const { field, shift, maxValue } = decoder;
    if (maxValue === null) return { fieldName, expected, outcome: 'invalid_range', field, actual: null };
    const actual = (rawValue >> shift) & maxValue;
    return { fieldName, expected, outcome: actual === expected ? 'match' : 'mismatch', field, actual };
  });
  const status = rows.every((row) => row.outcome === 'match') ? 'pass' : 'fail';
  return { status, rows, overflowMessage: null };
}

/** The text that replaces the actual value in a row whose `actual` is `null`. */
export function describeMissingValue(row: ReferenceRow): string {
  if (row.outcome === 'renamed') return `field removed (now ${row.field.name})`;
  return row.outcome === 'removed' ? 'field removed' : 'invalid range';
}
