import reject from 'lodash/reject';

import { UserFacingError } from '../../utils/errors/UserFacingError';
import { createId } from '../../utils/model/createId';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../utils/model/limits';
import { createTimestamp } from '../../utils/model/primitives';
import type { ChecklistItem, ReviewRecord } from '../../utils/model/review';
import type { AppThunk, RootState } from '../types';
import { selectReview } from './reviewSelectors';
import { reviewSaved } from './reviewsSlice';

type ReviewChanges = Partial<Pick<ReviewRecord, 'title' | 'decisions' | 'checklist' | 'referenceIds'>>;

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

function selectChecklist(state: RootState, reviewId: string): ChecklistItem[] {
  return selectReview(state, reviewId)?.checklist ?? [];
}

/**
 * Appends a blank item and returns its index.
 * @throws UserFacingError if the checklist is full.
 */
export function addChecklistItem(reviewId: string): AppThunk<number> {
  return (dispatch, getState) => {
    const checklist = selectChecklist(getState(), reviewId);
    if (checklist.length >= MAX_CHECKLIST_ITEM_COUNT) {
      throw new UserFacingError(
        `checklist.length must be at most ${MAX_CHECKLIST_ITEM_COUNT}`,
        `A checklist holds at most ${MAX_CHECKLIST_ITEM_COUNT} items.`,
      );
    }
    dispatch(editReview(reviewId, { checklist: [...checklist, { text: '', done: false }] }));
    return checklist.length;
  };
}

export function editChecklistItem(
  reviewId: string,
  itemIndex: number,
  changes: Partial<ChecklistItem>,
): AppThunk {
  return (dispatch, getState) => {
    const checklist = selectChecklist(getState(), reviewId).map((item, index) =>
      index === itemIndex ? { ...item, ...changes } : item,
    );
    dispatch(editReview(reviewId, { checklist }));
  };
}

export function removeChecklistItems(
  reviewId: string,
  isRemoved: (item: ChecklistItem, index: number) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    const checklist = selectChecklist(getState(), reviewId);
    if (checklist.some(isRemoved))
      dispatch(editReview(reviewId, { checklist: reject(checklist, isRemoved) }));
  };
}
