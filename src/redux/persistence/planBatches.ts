import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import {
  MAX_BATCH_KEY_COUNT,
  parseRecordKey,
  SCHEMA_VERSION_ENTRY,
  TOMBSTONE,
  type StorageEntry,
} from './storageFormat';

const WRITE_ORDER = { projectTombstone: 0, childRecord: 1, fields: 2, topLevelRecord: 3 };

function getWriteOrder([key, value]: StorageEntry): number {
  switch (parseRecordKey(key)?.collectionName) {
    case 'projects':
      return value === TOMBSTONE ? WRITE_ORDER.projectTombstone : WRITE_ORDER.topLevelRecord;
    case 'references':
    case 'versions':
    case 'reviews':
    case 'savedFiles':
      return WRITE_ORDER.childRecord;
    case 'fields':
      return WRITE_ORDER.fields;
    default:
      return WRITE_ORDER.topLevelRecord;
  }
}

export function isProjectKey(key: string): boolean {
  return parseRecordKey(key)?.collectionName === 'projects';
}

/**
 * Splits a commit into transactions. If it needs several, their order keeps each added or deleted project
 * whole or absent after any of them: its key holds a tombstone for as long as its children are incomplete.
 */
export function planBatches(
  entries: StorageEntry[],
  storedProjectKeys: ReadonlySet<string>,
): StorageEntry[][] {
  if (entries.length === 0) return [];
  if (entries.length < MAX_BATCH_KEY_COUNT) return [[SCHEMA_VERSION_ENTRY, ...entries]];

  const newProjectTombstones = entries
    .filter(([key]) => isProjectKey(key) && !storedProjectKeys.has(key))
    .map(([key]): StorageEntry => [key, TOMBSTONE]);
  const orderedEntries = [SCHEMA_VERSION_ENTRY, ...newProjectTombstones, ...sortBy(entries, getWriteOrder)];

  // A transaction of their own keeps imported items with their import job, and a project with its fields.
  const finalEntryCount = entries.filter((entry) => getWriteOrder(entry) >= WRITE_ORDER.fields).length;
  const finalEntries = orderedEntries.splice(
    orderedEntries.length - Math.min(finalEntryCount, MAX_BATCH_KEY_COUNT),
  );
  return [orderedEntries, finalEntries].flatMap((part) => chunk(part, MAX_BATCH_KEY_COUNT));
}
