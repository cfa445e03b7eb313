import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import type { Adjustment } from './importResult';
import type { NamedMetadata, NormalizedRegister } from './normalizeRegister';

/** A register whose layout is parsed on demand, so that a large source can be listed and searched quickly. */
export type RegisterEntry = { metadata: NamedMetadata; resolveRegister: () => NormalizedRegister };

/** `adjustments` holds those that belong to no entry. */
export type RegisterListing = { entries: RegisterEntry[]; adjustments: Adjustment[] };

/** Resolves `entry` for display. Adjustments with one message become one, which names all of their fields. */
export function previewEntry(entry: RegisterEntry): NormalizedRegister {
  const { register, adjustments } = entry.resolveRegister();
  const mergedAdjustments = Object.entries(groupBy(adjustments, ({ message }) => message)).map(
    ([message, group]) => ({
      registerName: register.name,
      fieldName: uniq(group.flatMap(({ fieldName }) => fieldName ?? [])).join(', ') || null,
      message,
    }),
  );
  return { register, adjustments: mergedAdjustments };
}
