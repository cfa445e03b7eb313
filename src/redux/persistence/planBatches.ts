import chunk from 'lodash/chunk';

import {
  formatRecordKey,
  MAX_BATCH_KEY_COUNT,
  parseRecordKey,
  SCHEMA_VERSION_ENTRY,
  TOMBSTONE,
  type StorageEntry,
} from './storageFormat';

type PendingCommit = {
  entries: ReadonlyMap<string, string>;
  /** The project of each reference in `entries`. A tombstone does not name it. */
  projectIdsByReferenceKey: ReadonlyMap<string, string>;
  storedProjectKeys: ReadonlySet<string>;
};

/** True if the commit rewrites the width or fields that the stored status of this reference may depend on. */
function hasPendingLayout(referenceKey: string, commit: PendingCommit): boolean {
  const projectId = commit.projectIdsByReferenceKey.get(referenceKey);
  if (projectId === undefined) return false;
  const projectKey = formatRecordKey('projects', projectId);
  const isRewritten = (key: string): boolean => (commit.entries.get(key) ?? TOMBSTONE) !== TOMBSTONE;
  return (
    commit.storedProjectKeys.has(projectKey) &&
    (isRewritten(projectKey) || isRewritten(formatRecordKey('fields', projectId)))
  );
}

function markStale(referenceJson: string): string {
  return JSON.stringify({ ...JSON.parse(referenceJson), lastStatus: 'stale' });
}

/**
 * Splits a commit into transactions. If it needs several, the process can end after any of them, so:
 * - a new project's key holds a tombstone until its children are complete;
 * - a reference is stale while its layout is replaced, because its status holds for only one of the two;
 * - a record is deleted no earlier than the write that may have copied its content.
 */
export function planBatches(commit: PendingCommit): StorageEntry[][] {
  const { entries, storedProjectKeys } = commit;
  if (entries.size === 0) return [];
  if (entries.size < MAX_BATCH_KEY_COUNT) return [[SCHEMA_VERSION_ENTRY, ...entries]];

  const temporaryTombstones: StorageEntry[] = [];
  const earlyChildren: StorageEntry[] = [];
  const fieldLists: StorageEntry[] = [];
  const topLevelRecords: StorageEntry[] = [];
  const topLevelTombstones: StorageEntry[] = [];
  const lateChildren: StorageEntry[] = [];

  for (const entry of entries) {
    const [key, value] = entry;
    const isDeletion = value === TOMBSTONE;
    const collectionName = parseRecordKey(key)?.collectionName;
    if (hasPendingLayout(key, commit)) {
      const earlyValue = isDeletion ? value : markStale(value);
      earlyChildren.push([key, earlyValue]);
      if (earlyValue !== value) lateChildren.push(entry);
      continue;
    }
    switch (collectionName) {
      case 'references':
      case 'versions':
      case 'reviews':
        (isDeletion ? lateChildren : earlyChildren).push(entry);
        break;
      case 'fields':
        (isDeletion ? lateChildren : fieldLists).push(entry);
        break;
      case 'savedFiles':
        lateChildren.push(entry);
        break;
      default:
        (isDeletion ? topLevelTombstones : topLevelRecords).push(entry);
    }
    if (collectionName === 'projects' && !storedProjectKeys.has(key))
      temporaryTombstones.push([key, TOMBSTONE]);
  }

  return [
    [SCHEMA_VERSION_ENTRY, ...temporaryTombstones, ...earlyChildren],
    // A transaction of their own keeps a project with its fields, and imported items with their import job.
    [...fieldLists, ...topLevelRecords, ...topLevelTombstones],
    lateChildren,
  ].flatMap((phase) => chunk(phase, MAX_BATCH_KEY_COUNT));
}
