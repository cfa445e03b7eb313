import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReviewRecord } from '../../utils/model/review';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { addRecords, deleteProjectRecords, findProjectRecordIds } from '../projects/projectRecords';
import { referenceDeleted } from '../references/referencesSlice';
import { itemsImported, projectAdded, projectsDeleted } from '../workspaceActions';

const reviewsSlice = createSlice({
  name: 'reviews',
  initialState: EMPTY_WORKSPACE.reviews,
  reducers: {
    reviewSaved(reviews, { payload }: PayloadAction<{ review: ReviewRecord }>) {
      addRecords(reviews, [payload.review]);
    },
    reviewDeleted(reviews, { payload }: PayloadAction<{ reviewId: string }>) {
      delete reviews[payload.reviewId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectAdded, (reviews, { payload }) => addRecords(reviews, payload.bundle.reviews))
      .addCase(itemsImported, (reviews, { payload }) => {
        for (const bundle of payload.bundles) addRecords(reviews, bundle.reviews);
      })
      .addCase(projectsDeleted, (reviews, { payload }) => deleteProjectRecords(reviews, payload.projectIds))
      .addCase(referenceDeleted, (reviews, { payload: { referenceId, projectId } }) => {
        for (const reviewId of findProjectRecordIds(reviews, [projectId])) {
          const review = reviews[reviewId];
          if (!review?.referenceIds.includes(referenceId)) continue;
          review.referenceIds = review.referenceIds.filter((linkedId) => linkedId !== referenceId);
        }
      });
  },
});

export const { reviewSaved, reviewDeleted } = reviewsSlice.actions;
export const reviewsReducer = reviewsSlice.reducer;
