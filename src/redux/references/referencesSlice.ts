import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReferenceInput } from '../../utils/model/reference';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { addRecords, deleteProjectRecords, findProjectRecordIds } from '../projects/projectRecords';
import { isLayoutEditAction, itemsImported, projectAdded, projectsDeleted } from '../workspaceActions';

const referencesSlice = createSlice({
  name: 'references',
  initialState: EMPTY_WORKSPACE.references,
  reducers: {
    referencesSaved(references, { payload }: PayloadAction<{ references: ReferenceInput[] }>) {
      addRecords(references, payload.references);
    },
    referenceDeleted(references, { payload }: PayloadAction<{ referenceId: string; projectId: string }>) {
      delete references[payload.referenceId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectAdded, (references, { payload }) => addRecords(references, payload.bundle.references))
      .addCase(itemsImported, (references, { payload }) => {
        for (const bundle of payload.bundles) addRecords(references, bundle.references);
      })
      .addCase(projectsDeleted, (references, { payload }) =>
        deleteProjectRecords(references, payload.projectIds),
      )
      .addMatcher(isLayoutEditAction, (references, { payload: { ownerId, changes } }) => {
        if (!changes.fields && !changes.width) return;
        for (const referenceId of findProjectRecordIds(references, [ownerId])) {
          const reference = references[referenceId];
          if (reference) reference.lastStatus = 'stale';
        }
      });
  },
});

export const { referencesSaved, referenceDeleted } = referencesSlice.actions;
export const referencesReducer = referencesSlice.reducer;
