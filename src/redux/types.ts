import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../api/services';
import type { Workspace } from '../utils/model/workspace';
import type { HistoryState } from './layout/historySlice';

/** Only `workspace` is persisted. */
export type RootState = { workspace: Workspace; history: HistoryState };

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
