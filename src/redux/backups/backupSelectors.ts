import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { getItemRecord, listBackupItems } from '../../utils/backup/backupItem';
import type { RootState } from '../types';

/** Projects, then templates, each with the latest edit first. A change to any other record keeps its identity. */
export const selectBackupItems = createSelector(
  [
    (state: RootState) => state.workspace.projects,
    (state: RootState) => state.workspace.fields,
    (state: RootState) => state.workspace.references,
    (state: RootState) => state.workspace.versions,
    (state: RootState) => state.workspace.reviews,
    (state: RootState) => state.workspace.templates,
  ],
  (projects, fields, references, versions, reviews, templates) =>
    orderBy(
      listBackupItems({ projects, fields, references, versions, reviews, templates }),
      [(item) => item.kind === 'template', (item) => getItemRecord(item).updatedAt],
      ['asc', 'desc'],
    ),
);

export function selectLastBackupAt(state: RootState): string | null {
  return state.workspace.preferences.lastBackupAt;
}
