import { formatHex } from '../bits/formatValue';
import type { Mismatch, ReferenceInput } from '../model/reference';
import type { Layout } from '../model/register';
import { compareReference, type ReferenceRow } from './compareReference';

function createMismatch({ fieldName, expected, actual }: ReferenceRow): Mismatch {
  return { fieldName, expected: formatHex(expected), actual: actual === null ? null : formatHex(actual) };
}

/** Returns `reference` with the status and mismatches that decoding it with `layout` gives. */
export function recheckReference(
  reference: ReferenceInput,
  layout: Layout,
  checkedAt: string,
): ReferenceInput {
  const { status, rows } = compareReference(reference, layout, 'failing');
  const mismatches = rows.map(createMismatch);
  return { ...reference, lastStatus: status, lastCheckedAt: checkedAt, mismatches };
}

/** Marks `reference` stale if its stored result is not the one that `layout` gives, as in an edited backup. */
export function verifyReferenceStatus(reference: ReferenceInput, layout: Layout): ReferenceInput {
  const { lastStatus } = reference;
  if (lastStatus === 'unchecked' || lastStatus === 'stale') return reference;

  const { status } = compareReference(reference, layout, 'failing');
  return status === lastStatus ? reference : { ...reference, lastStatus: 'stale' };
}
