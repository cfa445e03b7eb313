import orderBy from 'lodash/orderBy';

import type { ReviewRecord } from '../../utils/model/review';
import { createProjectRecordsSelector } from '../projects/createProjectRecordsSelector';
import type { RootState } from '../types';

export function selectReview(state: RootState, reviewId: string): ReviewRecord | undefined {
  return state.workspace.reviews[reviewId];
}

/** Newest first. */
export const selectProjectReviews = createProjectRecordsSelector(
  (state) => state.workspace.reviews,
  (reviews) => orderBy(reviews, ['createdAt', 'id'], ['desc', 'desc']),
);
