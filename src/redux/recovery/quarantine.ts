import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import type { StorageService } from '../../api/storage';
import { createTimestamp } from '../../utils/model/primitives';
import type { WorkspaceDamage } from '../persistence/loadWorkspace';
import { serializeChanges } from '../persistence/serializeWorkspace';
import {
  MAX_BATCH_KEY_COUNT,
  parseRecordKey,
  QUARANTINE_KEY_PREFIX,
  SCHEMA_VERSION_ENTRY,
  TOMBSTONE,
  type StorageEntry,
} from '../persistence/storageFormat';
import { repairWorkspace } from './repairWorkspace';

/** Moves each damaged value to `corrupt:<timestamp>:<key>` and repairs the rest, so that the next load succeeds. */
export async function quarantineDamagedRecords(
  storage: StorageService,
  damage: WorkspaceDamage,
): Promise<void> {
  const keyPrefix = `${QUARANTINE_KEY_PREFIX}${createTimestamp()}:`;
  const copies = damage.damagedRecords.flatMap(({ key, rawValue }): StorageEntry[] =>
    rawValue === null ? [] : [[keyPrefix + key, rawValue]],
  );
  // One entry per key: a rebuilt project must never hold a tombstone, which would delete its children.
  const replacements = new Map([
    ...damage.damagedRecords.map(({ key }): StorageEntry => [key, TOMBSTONE]),
    ...serializeChanges(damage.validRecords, repairWorkspace(damage)),
  ]);

  const [referenceEntries, otherEntries] = partition(
    [...replacements],
    ([key]) => parseRecordKey(key)?.collectionName === 'references',
  );

  // Every copy is stored no later than the entry that overwrites its original, and every stale mark no later
  // than the rebuilt layout.
  const entries = [SCHEMA_VERSION_ENTRY, ...copies, ...referenceEntries, ...otherEntries];
  for (const batch of chunk(entries, MAX_BATCH_KEY_COUNT)) {
    await storage.setMany(Object.fromEntries(batch));
  }
}
