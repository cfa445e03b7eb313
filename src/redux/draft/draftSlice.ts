import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '../../utils/model/draft';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { projectsDeleted, templateDeleted } from '../workspaceActions';

const draftSlice = createSlice({
  name: 'draft',
  initialState: EMPTY_WORKSPACE.draft,
  reducers: {
    draftSaved: (_draft, { payload }: PayloadAction<{ draft: Draft }>) => payload.draft,
    draftDiscarded: () => null,
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectsDeleted, (draft, { payload }) =>
        draft && payload.projectIds.includes(draft.ownerId) ? null : draft,
      )
      .addCase(templateDeleted, (draft, { payload }) =>
        draft?.ownerId === payload.templateId ? null : draft,
      );
  },
});

export const { draftSaved, draftDiscarded } = draftSlice.actions;
export const draftReducer = draftSlice.reducer;
