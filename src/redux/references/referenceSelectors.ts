import { createSelector } from '@reduxjs/toolkit';

import type { ReferenceInput, ReferenceStatus } from '../../utils/model/reference';
import { createProjectRecordsSelector } from '../projects/createProjectRecordsSelector';
import type { RootState } from '../types';

export function selectReference(state: RootState, referenceId: string): ReferenceInput | undefined {
  return state.workspace.references[referenceId];
}

/** Newest first: ids are version 7 UUIDs, which sort by creation time. */
export const selectProjectReferences = createProjectRecordsSelector(
  (state) => state.workspace.references,
  (references) => references.sort((first, second) => (first.id < second.id ? 1 : -1)),
);

export const selectReferenceStatusCounts = createSelector([selectProjectReferences], (references) => {
  const statusCounts: Record<ReferenceStatus, number> = { unchecked: 0, pass: 0, fail: 0, stale: 0 };
  for (const reference of references) statusCounts[reference.lastStatus]++;
  return statusCounts;
});
