import { createReducer } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import {
  layoutEdited,
  layoutEditRedone,
  layoutEditUndone,
  projectsDeleted,
  templateDeleted,
  versionRestored,
  type LayoutChanges,
  type LayoutEdit,
} from '../workspaceActions';

const MAX_UNDO_STEP_COUNT = 200;

type History = { undoStack: LayoutChanges[]; redoStack: LayoutChanges[]; lastUndoGroupId?: string };

/** Keyed by the id of the project or template. */
export type HistoryState = Record<string, History>;

const INITIAL_STATE: HistoryState = {};

function recordEdit(histories: HistoryState, edit: LayoutEdit, undoGroupId?: string): void {
  const history = (histories[edit.ownerId] ??= { undoStack: [], redoStack: [] });
  const isSameGroup = undoGroupId !== undefined && undoGroupId === history.lastUndoGroupId;
  const groupInverseChanges = isSameGroup ? history.undoStack.pop() : undefined;
  const isGroupReverted = isEqual(groupInverseChanges, edit.changes);

  if (!isGroupReverted) history.undoStack.push({ ...edit.inverseChanges, ...groupInverseChanges });
  if (history.undoStack.length > MAX_UNDO_STEP_COUNT) history.undoStack.shift();
  history.redoStack = [];
  history.lastUndoGroupId = isGroupReverted ? undefined : undoGroupId;
}

export const historyReducer = createReducer(INITIAL_STATE, (builder) => {
  builder
    .addCase(layoutEdited, (histories, { payload }) => recordEdit(histories, payload, payload.undoGroupId))
    .addCase(versionRestored, (histories, { payload }) => {
      if (Object.keys(payload.changes).length > 0) recordEdit(histories, payload);
    })
    .addCase(layoutEditUndone, (histories, { payload }) => {
      const history = histories[payload.ownerId];
      if (!history) return;
      history.undoStack.pop();
      history.redoStack.push(payload.inverseChanges);
      history.lastUndoGroupId = undefined;
    })
    .addCase(layoutEditRedone, (histories, { payload }) => {
      const history = histories[payload.ownerId];
      history?.redoStack.pop();
      history?.undoStack.push(payload.inverseChanges);
    })
    .addCase(projectsDeleted, (histories, { payload }) => {
      for (const projectId of payload.projectIds) delete histories[projectId];
    })
    .addCase(templateDeleted, (histories, { payload }) => {
      delete histories[payload.templateId];
    });
});
