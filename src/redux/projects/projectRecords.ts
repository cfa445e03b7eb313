import { original } from '@reduxjs/toolkit';

type ProjectRecord = { id: string; projectId: string | null };

/** Scans the original of an Immer draft, because reading a record through the draft creates a proxy for it. */
export function findProjectRecordIds(draft: Record<string, ProjectRecord>, projectIds: string[]): string[] {
  const projectIdSet = new Set<string | null>(projectIds);
  return Object.values(original(draft) ?? draft)
    .filter((record) => projectIdSet.has(record.projectId))
    .map((record) => record.id);
}

export function deleteProjectRecords(draft: Record<string, ProjectRecord>, projectIds: string[]): void {
  for (const recordId of findProjectRecordIds(draft, projectIds)) delete draft[recordId];
}

export function addRecords<Item extends ProjectRecord>(draft: Record<string, Item>, records: Item[]): void {
  for (const record of records) draft[record.id] = record;
}
