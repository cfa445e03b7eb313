import { createId } from '../../utils/model/createId';
import { createTimestamp } from '../../utils/model/primitives';
import type { ReviewRecord } from '../../utils/model/review';
import type { AppThunk } from '../types';
import { selectReview } from './reviewSelectors';
import { reviewSaved } from './reviewsSlice';

export type ReviewChanges = Partial<Pick<ReviewRecord, 'title' | 'decisions' | 'checklist' | 'referenceIds'>>;

/** Adds an empty review and returns its id. */
export function createReview(projectId: string, title: string): AppThunk<string> {
  return (dispatch) => {
    const createdAt = createTimestamp();
    const review: ReviewRecord = {
      id: createId(),
      projectId,
      title,
      decisions: '',
      checklist: [],
      referenceIds: [],
      createdAt,
      updatedAt: createdAt,
    };
    dispatch(reviewSaved({ review }));
    return review.id;
  };
}

export function editReview(reviewId: string, changes: ReviewChanges): AppThunk {
  return (dispatch, getState) => {
    const review = selectReview(getState(), reviewId);
    if (review) dispatch(reviewSaved({ review: { ...review, ...changes, updatedAt: createTimestamp() } }));
  };
}
