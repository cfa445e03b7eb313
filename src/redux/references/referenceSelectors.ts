import { createSelector } from '@reduxjs/toolkit';

import type { ReferenceInput } from '../../utils/model/reference';
import { countStatuses } from '../../utils/references/countStatuses';
import { createProjectRecordsSelector } from '../projects/createProjectRecordsSelector';
import type { RootState } from '../types';

const SORT_KEY_DIGIT_COUNT = 10;

export function selectReference(state: RootState, referenceId: string): ReferenceInput | undefined {
  return state.workspace.references[referenceId];
}

/** Numbers are padded, so that "Sample 2" sorts before "Sample 10". */
function sortByName(references: ReferenceInput[]): ReferenceInput[] {
  const padNumber = (digits: string): string => digits.padStart(SORT_KEY_DIGIT_COUNT, '0');
  return references
    .map((reference) => ({
      reference,
      sortKey: `${reference.name.toLowerCase().replace(/\d+/g, padNumber)}\n${reference.id}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map((entry) => entry.reference);
}

export const selectProjectReferences = createProjectRecordsSelector(
  (state) => state.workspace.references,
  sortByName,
);

export const selectReferenceStatusCounts = createSelector([selectProjectReferences], countStatuses);
