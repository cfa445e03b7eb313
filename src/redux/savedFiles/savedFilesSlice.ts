import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedFile } from '../../utils/model/savedFile';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { addRecords, findProjectRecordIds } from '../projects/projectRecords';
import { projectsDeleted } from '../workspaceActions';

const savedFilesSlice = createSlice({
  name: 'savedFiles',
  initialState: EMPTY_WORKSPACE.savedFiles,
  reducers: {
    savedFileAdded(savedFiles, { payload }: PayloadAction<{ savedFile: SavedFile }>) {
      addRecords(savedFiles, [payload.savedFile]);
    },
    savedFileRenamed(savedFiles, { payload }: PayloadAction<{ savedFileId: string; name: string }>) {
      const savedFile = savedFiles[payload.savedFileId];
      if (savedFile) savedFile.name = payload.name;
    },
    savedFileDeleted(savedFiles, { payload }: PayloadAction<{ savedFileId: string }>) {
      delete savedFiles[payload.savedFileId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(projectsDeleted, (savedFiles, { payload }) => {
      for (const savedFileId of findProjectRecordIds(savedFiles, payload.projectIds)) {
        const savedFile = savedFiles[savedFileId];
        if (savedFile) savedFile.projectId = null;
      }
    });
  },
});

export const { savedFileAdded, savedFileRenamed, savedFileDeleted } = savedFilesSlice.actions;
export const savedFilesReducer = savedFilesSlice.reducer;
