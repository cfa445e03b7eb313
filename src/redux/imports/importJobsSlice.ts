import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportJob } from '../../utils/model/importJob';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { itemsImported } from '../workspaceActions';

const importJobsSlice = createSlice({
  name: 'importJobs',
  initialState: EMPTY_WORKSPACE.importJobs,
  reducers: {
    /** `importJob` is the job as it was before the failed commit. With no item, there is nothing to resume. */
    importJobFailed(importJobs, { payload: { importJob } }: PayloadAction<{ importJob: ImportJob }>) {
      if (importJob.itemKeys.length === 0) delete importJobs[importJob.id];
      else importJobs[importJob.id] = { ...importJob, state: 'failed' };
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
