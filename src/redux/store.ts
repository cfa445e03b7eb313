import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '../api/services';
import type { Workspace } from '../utils/model/workspace';
import { historyReducer } from './layout/historySlice';
import type { AppStore } from './types';
import { workspaceReducer } from './workspaceReducer';

export function createAppStore(services: Services, workspace: Workspace): AppStore {
  return configureStore({
    reducer: { workspace: workspaceReducer, history: historyReducer },
    preloadedState: { workspace },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // By default both checks traverse the whole workspace after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
