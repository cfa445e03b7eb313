import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { formatCount } from '../text/formatCount';
import type { Adjustment } from './importResult';
import type { NamedMetadata, NormalizedRegister } from './normalizeRegister';

/** A register whose layout is parsed on demand, so that a large source can be listed and searched quickly. */
export type RegisterEntry = { metadata: NamedMetadata; resolveRegister: () => NormalizedRegister };

/** `adjustments` holds those that belong to no entry. */
export type RegisterListing = { entries: RegisterEntry[]; adjustments: Adjustment[] };

/**
 * Resolves `entry` for display. Adjustments with one message become one, which names all of their fields.
 * Notes come last.
 */
export function previewEntry(entry: RegisterEntry): NormalizedRegister {
  const { register, adjustments } = entry.resolveRegister();
  const mergedAdjustments = Object.entries(groupBy(adjustments, ({ message }) => message)).map(
    ([message, group]) => ({
      registerName: register.name,
      fieldName: uniq(group.flatMap(({ fieldName }) => fieldName ?? [])).join(', ') || null,
      message,
      isNote: group.every(({ isNote }) => isNote),
    }),
  );
  return { register, adjustments: sortBy(mergedAdjustments, ({ isNote }) => isNote) };
}

/** Returns the number of `adjustments` that are not notes. */
export function countChanges(adjustments: readonly Adjustment[]): number {
  return adjustments.filter(({ isNote }) => !isNote).length;
}

/** Returns "2 adjustments", "1 note" or "2 adjustments and 1 note". */
export function describeAdjustments(adjustments: readonly Adjustment[]): string {
  const changeCount = countChanges(adjustments);
  const noteCount = adjustments.length - changeCount;
  return [
    changeCount > 0 && formatCount(changeCount, 'adjustment'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ]
    .filter(Boolean)
    .join(' and ');
}
