import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import type { ReviewRecord } from '../../utils/model/review';
import { createProjectRecordsSelector } from '../projects/createProjectRecordsSelector';
import { selectProjectReferences } from '../references/referenceSelectors';
import type { RootState } from '../types';

export function selectReview(state: RootState, reviewId: string): ReviewRecord | undefined {
  return state.workspace.reviews[reviewId];
}

/** Newest first. */
export const selectProjectReviews = createProjectRecordsSelector(
  (state) => state.workspace.reviews,
  (reviews) => orderBy(reviews, ['createdAt', 'id'], ['desc', 'desc']),
);

export const selectLinkedReferences = createSelector(
  [
    (state: RootState, review: ReviewRecord) => selectProjectReferences(state, review.projectId),
    (_state: RootState, review: ReviewRecord) => review.referenceIds,
  ],
  (references, referenceIds) => {
    const linkedIds = new Set(referenceIds);
    return references.filter((reference) => linkedIds.has(reference.id));
  },
);
