import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import type { SavedFile } from '../../utils/model/savedFile';
import type { RootState } from '../types';

export function selectSavedFile(state: RootState, savedFileId: string): SavedFile | undefined {
  return state.workspace.savedFiles[savedFileId];
}

/** Newest first. */
export const selectSavedFiles = createSelector(
  [(state: RootState) => state.workspace.savedFiles],
  (savedFiles): SavedFile[] => orderBy(savedFiles, ['createdAt', 'id'], ['desc', 'desc']),
);
