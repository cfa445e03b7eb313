import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** Creates a memoized selector of one project's records. Storage does not preserve order, so it sorts them. */
export function createProjectRecordsSelector<Item extends { projectId: string }>(
  selectRecords: (state: RootState) => Record<string, Item>,
  sortRecords: (records: Item[]) => Item[],
): (state: RootState, projectId: string) => Item[] {
  return createSelector(
    [selectRecords, (_state: RootState, projectId: string) => projectId],
    (records, projectId) =>
      sortRecords(Object.values(records).filter((record) => record.projectId === projectId)),
  );
}
