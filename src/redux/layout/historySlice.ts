import type { UnknownAction } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import {
  isLayoutEditAction,
  layoutEdited,
  layoutEditRedone,
  layoutEditUndone,
  projectsDeleted,
  templateDeleted,
  type LayoutChanges,
  type LayoutEdit,
} from '../workspaceActions';

const MAX_UNDO_STEP_COUNT = 200;

type History = { undoStack: LayoutChanges[]; redoStack: LayoutChanges[]; lastUndoGroupId?: string };

/** Keyed by the id of the project or template. */
export type HistoryState = Record<string, History>;

const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

function recordEdit(
  history: History,
  { changes, inverseChanges }: LayoutEdit,
  undoGroupId?: string,
): History {
  if (isEmpty(changes)) return history;
  const undoStack = [...history.undoStack];
  const isSameGroup = undoGroupId !== undefined && undoGroupId === history.lastUndoGroupId;
  const groupInverseChanges = isSameGroup ? undoStack.pop() : undefined;
  // A group that is back at its initial state has nothing to undo.
  if (isEqual(groupInverseChanges, changes)) return { undoStack, redoStack: [] };

  undoStack.push({ ...inverseChanges, ...groupInverseChanges });
  return { undoStack: undoStack.slice(-MAX_UNDO_STEP_COUNT), redoStack: [], lastUndoGroupId: undoGroupId };
}

function updateHistory(history: History, action: UnknownAction & { payload: LayoutEdit }): History {
  const { undoStack, redoStack } = history;
  const { inverseChanges } = action.payload;
  switch (action.type) {
    case layoutEditUndone.type:
      return { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, inverseChanges] };
    case layoutEditRedone.type:
      return { undoStack: [...undoStack, inverseChanges], redoStack: redoStack.slice(0, -1) };
    default:
      return recordEdit(
        history,
        action.payload,
        layoutEdited.match(action) ? action.payload.undoGroupId : undefined,
      );
  }
}

/** Written without Immer, which would create a proxy for every step of a full stack on each toggled bit. */
export function historyReducer(histories: HistoryState = {}, action: UnknownAction): HistoryState {
  if (projectsDeleted.match(action)) return omit(histories, action.payload.projectIds);
  if (templateDeleted.match(action)) return omit(histories, action.payload.templateId);
  if (!isLayoutEditAction(action)) return histories;

  const { ownerId } = action.payload;
  return { ...histories, [ownerId]: updateHistory(histories[ownerId] ?? EMPTY_HISTORY, action) };
}
