import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';

import type { StorageService } from '../../api/storage';
import type { Workspace } from '../../utils/model/workspace';
import { parseEntries, type DamagedRecord } from './parseEntries';
import { clearDanglingLinks, findMissingKeys, removeDeletedChildren } from './recordLinks';
import {
  isQuarantineKey,
  MAX_BATCH_KEY_COUNT,
  SCHEMA_VERSION_KEY,
  STORAGE_SCHEMA_VERSION,
} from './storageFormat';

export type LoadedWorkspace = {
  workspace: Workspace;
  /** Keys to remove, in order: without its project's tombstone, a child would count as damage. */
  obsoleteKeys: string[];
  quarantinedRecordCount: number;
};

export type WorkspaceDamage = { validRecords: Workspace; damagedRecords: DamagedRecord[] };

export type LoadFailure =
  { status: 'unreadable' | 'newerSchema' } | ({ status: 'damaged' } & WorkspaceDamage);

type LoadResult = ({ status: 'loaded' } & LoadedWorkspace) | LoadFailure;

type StorageContent = { entries: Map<string, string>; quarantinedRecordCount: number };

async function readStorage(storage: StorageService): Promise<StorageContent> {
  const [quarantineKeys, keys] = partition(await storage.getAllKeys(), isQuarantineKey);
  const entries = new Map<string, string>();
  for (const batch of chunk(keys, MAX_BATCH_KEY_COUNT)) {
    const values = await storage.getMany(batch);
    for (const key of batch) {
      const value = values[key];
      if (typeof value !== 'string') throw new Error(`getMany returned no value for the listed key ${key}`);
      entries.set(key, value);
    }
  }
  return { entries, quarantinedRecordCount: quarantineKeys.length };
}

function parseStorageContent({ entries, quarantinedRecordCount }: StorageContent): LoadResult {
  if (Number(entries.get(SCHEMA_VERSION_KEY)) > STORAGE_SCHEMA_VERSION) return { status: 'newerSchema' };
  // The records are validated in any case, and the next commit rewrites a missing or invalid version.
  entries.delete(SCHEMA_VERSION_KEY);

  const parsedEntries = parseEntries(entries);
  const { workspace, tombstoneKeys } = parsedEntries;
  const obsoleteKeys = [...removeDeletedChildren(parsedEntries), ...tombstoneKeys];

  const missingRecords = findMissingKeys(workspace).map((key) => ({ key, rawValue: null }));
  const damagedRecords = unionBy(parsedEntries.damagedRecords, missingRecords, 'key');
  if (damagedRecords.length > 0) return { status: 'damaged', validRecords: workspace, damagedRecords };

  clearDanglingLinks(workspace);
  return { status: 'loaded', workspace, obsoleteKeys, quarantinedRecordCount };
}

/** Reads and validates every record. It never writes and never rejects. */
export async function loadWorkspace(storage: StorageService): Promise<LoadResult> {
  try {
    return parseStorageContent(await readStorage(storage));
  } catch {
    return { status: 'unreadable' };
  }
}
