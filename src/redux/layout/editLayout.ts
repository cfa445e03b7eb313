import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { UserFacingError } from '../../utils/errors/UserFacingError';
import type { Field } from '../../utils/model/field';
import { MAX_FIELD_COUNT } from '../../utils/model/limits';
import { createTimestamp } from '../../utils/model/primitives';
import { assertWithinRecordLimit } from '../../utils/workspace/recordSize';
import type { AppThunk, RootState } from '../types';
import {
  layoutEdited,
  layoutEditRedone,
  layoutEditUndone,
  type LayoutChanges,
  type LayoutEdit,
} from '../workspaceActions';
import { selectFields, selectLayoutOwner } from './layoutSelectors';

/** Builds an edit from the properties of `requestedChanges` that differ from the current state. */
export function createLayoutEdit(
  state: RootState,
  ownerId: string,
  requestedChanges: LayoutChanges,
): LayoutEdit {
  const current: LayoutChanges = {
    ...selectLayoutOwner(state, ownerId),
    fields: selectFields(state, ownerId),
  };
  const requestedKeys = Object.keys(requestedChanges) as (keyof LayoutChanges)[];
  const changedKeys = requestedKeys.filter((key) => !isEqual(requestedChanges[key], current[key]));
  return {
    ownerId,
    changes: pick(requestedChanges, changedKeys),
    inverseChanges: pick(current, changedKeys),
    editedAt: createTimestamp(),
  };
}

function assertWithinFieldLimits(fields: Field[]): void {
  if (fields.length > MAX_FIELD_COUNT) {
    throw new UserFacingError(
      `fields.length must be at most ${MAX_FIELD_COUNT}, received ${fields.length}`,
      `A layout holds at most ${MAX_FIELD_COUNT} fields.`,
    );
  }
  assertWithinRecordLimit(fields);
}

/**
 * Changes a project or user template as one undo step. Does nothing if `changes` equal the current state.
 * @throws UserFacingError if `changes.fields` exceeds a limit.
 */
export function editLayout(ownerId: string, changes: LayoutChanges, undoGroupId?: string): AppThunk {
  return (dispatch, getState) => {
    const edit = createLayoutEdit(getState(), ownerId, changes);
    if (Object.keys(edit.changes).length === 0) return;
    if (edit.changes.fields) assertWithinFieldLimits(edit.changes.fields);
    dispatch(layoutEdited({ ...edit, undoGroupId }));
  };
}

export function undoEdit(ownerId: string): AppThunk {
  return (dispatch, getState) => {
    const changes = getState().history[ownerId]?.undoStack.at(-1);
    if (changes) dispatch(layoutEditUndone(createLayoutEdit(getState(), ownerId, changes)));
  };
}

export function redoEdit(ownerId: string): AppThunk {
  return (dispatch, getState) => {
    const changes = getState().history[ownerId]?.redoStack.at(-1);
    if (changes) dispatch(layoutEditRedone(createLayoutEdit(getState(), ownerId, changes)));
  };
}
