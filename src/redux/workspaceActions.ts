import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { Field } from '../utils/model/field';
import type { ImportJob } from '../utils/model/importJob';
import type { ProjectBundle } from '../utils/model/projectBundle';
import type { Template } from '../utils/model/template';
import type { Snapshot, Version } from '../utils/model/version';

// Actions that several slices handle. One user operation is one action, so it is saved in one commit.

export const projectAdded = createAction<{ bundle: ProjectBundle }>('workspace/projectAdded');
export const projectsDeleted = createAction<{ projectIds: string[] }>('workspace/projectsDeleted');

export const templateAdded = createAction<{ template: Template }>('workspace/templateAdded');
export const templateDeleted = createAction<{ templateId: string }>('workspace/templateDeleted');

/** Adds items together with the `importJob` that lists them, so that neither is stored without the other. */
export const itemsImported = createAction<{
  bundles: ProjectBundle[];
  templates: Template[];
  importJob: ImportJob;
}>('workspace/itemsImported');

export type LayoutChanges = Partial<Omit<Snapshot, 'fields'> & { name: string; fields: Field[] }>;

export type LayoutEdit = {
  /** The id of the project or user template. */
  ownerId: string;
  changes: LayoutChanges;
  /** The previous value of each property in `changes`. */
  inverseChanges: LayoutChanges;
  editedAt: string;
};

/** Consecutive edits with the same `undoGroupId` are one undo step. */
export const layoutEdited = createAction<LayoutEdit & { undoGroupId?: string }>('workspace/layoutEdited');
export const layoutEditUndone = createAction<LayoutEdit>('workspace/layoutEditUndone');
export const layoutEditRedone = createAction<LayoutEdit>('workspace/layoutEditRedone');
export const versionRestored = createAction<LayoutEdit & { automaticVersion: Version }>(
  'workspace/versionRestored',
);

export const isLayoutEditAction = isAnyOf(layoutEdited, layoutEditUndone, layoutEditRedone, versionRestored);
