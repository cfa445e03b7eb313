import { describeBitRanges } from '../bits/bitRange';
import { getFieldMask } from '../bits/fieldMath';
import { getUnassignedRanges, getValidFields } from '../layout/coverage';
import { getRegisterReset } from '../layout/resetValue';
import { sortFields } from '../layout/sortFields';
import type { Layout } from '../model/register';
import { formatList } from '../text/formatList';

/** Names the fields and unassigned bits whose reset is unknown, or returns `null` if there are none. */
export function describeUnknownReset(layout: Layout): string | null {
  const { knownMask } = getRegisterReset(layout);
  const unknownFields = getValidFields(layout).filter((field) => (getFieldMask(field) & ~knownMask) !== 0n);
  const subjects = sortFields(unknownFields).map((field) => field.name);
  const unassignedRanges = getUnassignedRanges(layout);
  if (unassignedRanges.length > 0) subjects.push(`unassigned ${describeBitRanges(unassignedRanges)}`);
  return subjects.length > 0 ? formatList(subjects) : null;
}
