import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { itemsImported } from '../workspaceActions';

const importJobsSlice = createSlice({
  name: 'importJobs',
  initialState: EMPTY_WORKSPACE.importJobs,
  reducers: {
    importJobFailed(importJobs, { payload }: PayloadAction<{ jobId: string }>) {
      const importJob = importJobs[payload.jobId];
      if (importJob) importJob.state = 'failed';
    },
  },
  extraReducers: (builder) => {
    builder.addCase(itemsImported, (importJobs, { payload: { importJob } }) => {
      // Nothing reads a finished job again, so it is kept only until the next import.
      for (const { id, state } of Object.values(importJobs)) {
        if (state === 'saved') delete importJobs[id];
      }
      importJobs[importJob.id] = importJob;
    });
  },
});

export const { importJobFailed } = importJobsSlice.actions;
export const importJobsReducer = importJobsSlice.reducer;
