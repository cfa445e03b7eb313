import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_WORKSPACE, type Workspace } from '../../utils/model/workspace';

/** Consecutive failed saves. It is never stored: storage that rejects writes cannot hold it. */
type PendingSave = { attempts: number; lastError: string };

export type PersistenceState = {
  /** Identical to `state.workspace` exactly when nothing is unsaved. */
  savedWorkspace: Workspace;
  pendingSave: PendingSave | null;
  quarantinedRecordCount: number;
};

const INITIAL_STATE: PersistenceState = {
  savedWorkspace: EMPTY_WORKSPACE,
  pendingSave: null,
  quarantinedRecordCount: 0,
};

const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: INITIAL_STATE,
  reducers: {
    saveSucceeded(persistence, { payload }: PayloadAction<{ workspace: Workspace }>) {
      persistence.savedWorkspace = payload.workspace;
      persistence.pendingSave = null;
    },
    saveFailed(persistence, { payload }: PayloadAction<{ errorMessage: string }>) {
      const attempts = (persistence.pendingSave?.attempts ?? 0) + 1;
      persistence.pendingSave = { attempts, lastError: payload.errorMessage };
    },
  },
});

export const { saveSucceeded, saveFailed } = persistenceSlice.actions;
export const persistenceReducer = persistenceSlice.reducer;
