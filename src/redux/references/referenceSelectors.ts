import { createSelector } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';

import type { ReferenceInput } from '../../utils/model/reference';
import { countStatuses } from '../../utils/references/countStatuses';
import { getNaturalSortKey } from '../../utils/text/getNaturalSortKey';
import { createProjectRecordsSelector } from '../projects/createProjectRecordsSelector';
import type { RootState } from '../types';

export function selectReference(state: RootState, referenceId: string): ReferenceInput | undefined {
  return state.workspace.references[referenceId];
}

/** Memoized, because every recheck sorts again. */
const getSortKey = memoize(getNaturalSortKey);

function sortByName(references: ReferenceInput[]): ReferenceInput[] {
  return references
    .map((reference) => ({ reference, sortKey: `${getSortKey(reference.name)}\n${reference.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map((entry) => entry.reference);
}

export const selectProjectReferences = createProjectRecordsSelector(
  (state) => state.workspace.references,
  sortByName,
);

export const selectReferenceStatusCounts = createSelector([selectProjectReferences], countStatuses);
