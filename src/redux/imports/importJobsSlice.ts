import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportJob } from '../../utils/model/importJob';
import { EMPTY_WORKSPACE, type Workspace } from '../../utils/model/workspace';
import { projectAdded, templateAdded, type ImportReceipt } from '../workspaceActions';

function recordImportedItem(
  importJobs: Workspace['importJobs'],
  receipt: ImportReceipt,
  createdId: string,
): void {
  const importJob = importJobs[receipt.jobId];
  importJob?.itemKeys.push(receipt.itemKey);
  importJob?.createdIds.push(createdId);
}

const importJobsSlice = createSlice({
  name: 'importJobs',
  initialState: EMPTY_WORKSPACE.importJobs,
  reducers: {
    importJobStarted(importJobs, { payload: { importJob } }: PayloadAction<{ importJob: ImportJob }>) {
      importJobs[importJob.id] = importJob;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectAdded, (importJobs, { payload: { bundle, importReceipt } }) => {
        if (importReceipt) recordImportedItem(importJobs, importReceipt, bundle.project.id);
      })
      .addCase(templateAdded, (importJobs, { payload: { template, importReceipt } }) => {
        if (importReceipt) recordImportedItem(importJobs, importReceipt, template.id);
      });
  },
});

export const { importJobStarted } = importJobsSlice.actions;
export const importJobsReducer = importJobsSlice.reducer;
