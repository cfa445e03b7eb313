import chunk from 'lodash/chunk';

import { copyImportItems, mapTemplateIds, type ItemCopies } from '../../utils/importJob/copyImportItems';
import type { ImportSource } from '../../utils/importJob/importSource';
import { planImport, type PlannedItem } from '../../utils/importJob/planImport';
import type { ImportJob } from '../../utils/model/importJob';
import type { TaskOptions } from '../../utils/tasks/runTask';
import { saveWorkspace } from '../persistence/saveThunks';
import { isDiskFull } from '../savedFiles/createFile';
import type { AppThunk } from '../types';
import { itemsImported, projectsDeleted, templateDeleted } from '../workspaceActions';
import { importJobFailed } from './importJobsSlice';

/**
 * Each commit copies and compares whole collections and rewrites the job, so a commit for each item would take
 * quadratic time. Up to this many items are committed one by one; more are committed in this many batches.
 */
const MAX_COMMIT_COUNT = 100;

type ImportJobOptions = Pick<TaskOptions, 'signal'> & {
  /** Every item of `plannedItems` that has a `createdId` is in storage. */
  onProgress?: (plannedItems: PlannedItem[]) => void;
};

/** Saves the copies together with `importJob`. If the write fails, removes them from the state and rejects. */
function commitItems({ bundles, templates }: ItemCopies, importJob: ImportJob): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(itemsImported({ bundles, templates, importJob }));
    try {
      await dispatch(saveWorkspace());
    } catch (error) {
      // An autosave can store the state after any of these actions, so the job is marked unfinished first.
      // It keeps the keys of the removed copies, which `planImport` ignores.
      dispatch(importJobFailed({ jobId: importJob.id }));
      dispatch(projectsDeleted({ projectIds: bundles.map(({ project }) => project.id) }));
      for (const template of templates) dispatch(templateDeleted({ templateId: template.id }));
      throw error;
    }
  };
}

/**
 * Imports the items of `source` as new copies, and resolves to `completed` once all of them are in storage.
 * Rejects if a write fails. After a failure, a cancellation or a restart, a call with the same `source` skips
 * the items that were saved.
 */
export function runImportJob(
  source: ImportSource,
  { onProgress, signal }: ImportJobOptions = {},
): AppThunk<Promise<'completed' | 'cancelled'>> {
  return async (dispatch, getState) => {
    // A key in memory proves a commit only while nothing is unsaved.
    await dispatch(saveWorkspace());
    const plan = planImport(getState().workspace, source);
    const plannedItems = [...plan.plannedItems];
    onProgress?.(plan.plannedItems);

    const templateIds = mapTemplateIds(plannedItems);
    const pendingEntries = [...plannedItems.entries()].filter(([, { createdId }]) => createdId === null);
    // With no pending item, one empty batch still finishes the job.
    const batches =
      pendingEntries.length > 0
        ? chunk(pendingEntries, Math.ceil(pendingEntries.length / MAX_COMMIT_COUNT))
        : [[]];

    let { importJob } = plan;
    for (const [batchIndex, batch] of batches.entries()) {
      if (signal?.aborted) return 'cancelled';
      const batchItems = batch.map(([, plannedItem]) => plannedItem);
      const copies = copyImportItems(batchItems, templateIds);
      importJob = {
        ...importJob,
        state: batchIndex === batches.length - 1 ? 'saved' : 'saving',
        itemKeys: importJob.itemKeys.concat(batchItems.map(({ item }) => item.key)),
        createdIds: importJob.createdIds.concat(copies.createdIds),
      };
      await dispatch(commitItems(copies, importJob));

      batch.forEach(([itemIndex, plannedItem], offset) => {
        plannedItems[itemIndex] = { ...plannedItem, createdId: copies.createdIds[offset] ?? null };
      });
      onProgress?.(plannedItems.slice());
    }
    return 'completed';
  };
}

/** Resolves to the cause and the remedy to show after `runImportJob` has rejected. */
export function describeImportFailure(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { fileSystem }) =>
    (await isDiskFull(fileSystem))
      ? 'This phone is out of storage. Free some space and retry.'
      : 'Saving to this phone’s storage failed. Retry to continue.';
}
