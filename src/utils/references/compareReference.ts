import { getMaxValue } from '../bits/fieldMath';
import { decodeFieldValue } from '../layout/decodeField';
import type { Field } from '../model/field';
import type { ReferenceInput } from '../model/reference';
import type { Layout } from '../model/register';
import { findExpectedField, findFailingFieldNames } from './fieldMatchers';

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

/** Returns the field that was named `fieldName` when the reference's expected values were saved. */
export function findBaselineField(
  reference: ReferenceInput,
  layout: Layout,
  fieldName: string,
): Field | undefined {
  const fieldId = reference.baselineMappings.find((mapping) => mapping.name === fieldName)?.id;
  return layout.fields.find((field) => field.id === fieldId);
}

function createRow(
  reference: ReferenceInput,
  layout: Layout,
  rawValue: bigint,
  fieldName: string,
): ReferenceRow {
  const expected = BigInt(reference.expected[fieldName] as string);
  const field = findExpectedField(layout, fieldName);
  if (!field) {
    const renamedField = findBaselineField(reference, layout, fieldName);
    return renamedField
      ? { fieldName, expected, outcome: 'renamed', field: renamedField, actual: null }
      : { fieldName, expected, outcome: 'removed', field: null, actual: null };
  }
  const actual = decodeFieldValue(rawValue, field, layout.width);
  if (actual === null) return { fieldName, expected, outcome: 'invalid_range', field, actual };
  return { fieldName, expected, outcome: actual === expected ? 'match' : 'mismatch', field, actual };
}

/** Decodes the reference with `layout`. With `rowFilter` "failing", matching rows are left out. */
export function compareReference(
  reference: ReferenceInput,
  layout: Layout,
  rowFilter: 'all' | 'failing' = 'all',
): ReferenceComparison {
  const rawValue = BigInt(reference.rawValue);
  if (rawValue > getMaxValue(layout.width)) {
    const overflowMessage = `${reference.rawValue} no longer fits in ${layout.width} bits.`;
    return { status: 'fail', rows: [], overflowMessage };
  }

  const failingFieldNames = findFailingFieldNames(layout, rawValue, reference.expected);
  const fieldNames = rowFilter === 'all' ? Object.keys(reference.expected) : failingFieldNames;
  return {
    status: failingFieldNames.length > 0 ? 'fail' : 'pass',
    rows: fieldNames.map((fieldName) => createRow(reference, layout, rawValue, fieldName)),
    overflowMessage: null,
  };
}

/** The text that replaces the actual value in a row whose `actual` is `null`. */
export function describeMissingValue(row: ReferenceRow): string {
  if (row.outcome === 'renamed') return `field removed (now ${row.field.name})`;
  return row.outcome === 'removed' ? 'field removed' : 'invalid range';
}
