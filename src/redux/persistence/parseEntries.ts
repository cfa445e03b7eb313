import * as v from 'valibot';

import { EMPTY_WORKSPACE, type Workspace } from '../../utils/model/workspace';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  parseRecordKey,
  SINGLETON_NAMES,
  SINGLETON_SCHEMAS,
  TOMBSTONE,
} from './storageFormat';

/** `rawValue` is `null` if other records depend on `key` and storage has no record under it. */
export type DamagedRecord = { key: string; rawValue: string | null };

export type ParsedEntries = {
  /** The valid records. The links between them are not checked yet. */
  workspace: Workspace;
  tombstoneKeys: Set<string>;
  damagedRecords: DamagedRecord[];
};

/** @throws if `key` is unknown or `rawValue` is not a valid record for it. */
function addRecord(workspace: Workspace, key: string, rawValue: string): void {
  const input: unknown = JSON.parse(rawValue);
  const recordKey = parseRecordKey(key);
  if (!recordKey) {
    const name = v.parse(v.picklist(SINGLETON_NAMES), key);
    Object.assign(workspace, { [name]: v.parse(SINGLETON_SCHEMAS[name], input) });
    return;
  }

  const { collectionName, recordId } = recordKey;
  const record = v.parse(COLLECTION_SCHEMAS[collectionName], input);
  if ('id' in record && record.id !== recordId) throw new Error(`key ${key} holds the record ${record.id}`);
  const collection: Record<string, unknown> = workspace[collectionName];
  // Immer stops at a frozen object. Otherwise the first edit would deep-freeze the whole collection.
  collection[recordId] = Object.freeze(record);
}

export function parseEntries(entries: ReadonlyMap<string, string>): ParsedEntries {
  const workspace = { ...EMPTY_WORKSPACE };
  for (const name of COLLECTION_NAMES) workspace[name] = {};
  const tombstoneKeys = new Set<string>();
  const damagedRecords: DamagedRecord[] = [];

  entries.forEach((rawValue, key) => {
    try {
      if (rawValue === TOMBSTONE) tombstoneKeys.add(key);
      else addRecord(workspace, key, rawValue);
    } catch {
      damagedRecords.push({ key, rawValue });
    }
  });
  return { workspace, tombstoneKeys, damagedRecords };
}
