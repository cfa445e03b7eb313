import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Version } from '../../utils/model/version';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { addRecords, deleteProjectRecords } from '../projects/projectRecords';
import { itemsImported, projectAdded, projectsDeleted, versionRestored } from '../workspaceActions';

const versionsSlice = createSlice({
  name: 'versions',
  initialState: EMPTY_WORKSPACE.versions,
  reducers: {
    versionSaved(versions, { payload }: PayloadAction<{ version: Version }>) {
      addRecords(versions, [payload.version]);
    },
    versionDeleted(versions, { payload }: PayloadAction<{ versionId: string }>) {
      delete versions[payload.versionId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectAdded, (versions, { payload }) => addRecords(versions, payload.bundle.versions))
      .addCase(itemsImported, (versions, { payload }) => {
        for (const bundle of payload.bundles) addRecords(versions, bundle.versions);
      })
      .addCase(projectsDeleted, (versions, { payload }) => deleteProjectRecords(versions, payload.projectIds))
      .addCase(versionRestored, (versions, { payload }) => addRecords(versions, [payload.automaticVersion]));
  },
});

export const { versionSaved, versionDeleted } = versionsSlice.actions;
export const versionsReducer = versionsSlice.reducer;
