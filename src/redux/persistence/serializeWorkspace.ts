import { EMPTY_WORKSPACE, type Workspace } from '../../utils/model/workspace';
import {
  COLLECTION_NAMES,
  formatRecordKey,
  SCHEMA_VERSION_ENTRY,
  SINGLETON_NAMES,
  TOMBSTONE,
  type StorageEntry,
} from './storageFormat';

type Collection = Record<string, unknown>;

function serializeRecord(record: unknown): string {
  return record ? JSON.stringify(record) : TOMBSTONE;
}

function findChangedIds(previous: Collection, current: Collection): string[] {
  if (previous === current) return [];
  const writtenIds = Object.keys(current).filter((recordId) => current[recordId] !== previous[recordId]);
  const deletedIds = Object.keys(previous).filter((recordId) => !Object.hasOwn(current, recordId));
  return writtenIds.concat(deletedIds);
}

/** Returns an entry for each record that differs by reference, and a tombstone for each deleted one. */
export function serializeChanges(previous: Workspace, current: Workspace): StorageEntry[] {
  const recordEntries = COLLECTION_NAMES.flatMap((name) =>
    findChangedIds(previous[name], current[name]).map((recordId): StorageEntry => [
      formatRecordKey(name, recordId),
      serializeRecord(current[name][recordId]),
    ]),
  );
  const singletonEntries = SINGLETON_NAMES.filter((name) => previous[name] !== current[name]).map(
    (name): StorageEntry => [name, serializeRecord(current[name])],
  );
  return recordEntries.concat(singletonEntries);
}

/** Returns the content of a storage that holds exactly `workspace`. */
export function serializeWorkspace(workspace: Workspace): Record<string, string> {
  return Object.fromEntries([SCHEMA_VERSION_ENTRY, ...serializeChanges(EMPTY_WORKSPACE, workspace)]);
}
