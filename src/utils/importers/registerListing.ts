import type { Adjustment } from './importResult';
import type { NamedMetadata, NormalizedRegister } from './normalizeRegister';

/** A register whose layout is parsed on demand, so that a large source can be listed and searched quickly. */
export type RegisterEntry = { metadata: NamedMetadata; resolveRegister: () => NormalizedRegister };

/** `adjustments` holds those that belong to no entry. */
export type RegisterListing = { entries: RegisterEntry[]; adjustments: Adjustment[] };
