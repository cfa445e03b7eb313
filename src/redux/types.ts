import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../api/services';
import type { Workspace } from '../utils/model/workspace';
import type { HistoryState } from './layout/historySlice';
import type { PersistenceState } from './persistence/persistenceSlice';
import type { TraceState } from './trace/traceSlice';

/** Only `workspace` is persisted. */
export type RootState = {
  workspace: Workspace;
  history: HistoryState;
  persistence: PersistenceState;
  trace: TraceState;
};

/** `commitWorkspace` is for `saveWorkspace`, which also records the outcome. */
export type ThunkContext = Services & { commitWorkspace: () => Promise<Workspace> };

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
