import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import type { Services } from '../api/services';
import type { Workspace } from '../utils/model/workspace';
import { historyReducer } from './layout/historySlice';
import { loadWorkspace, type LoadedWorkspace, type LoadFailure } from './persistence/loadWorkspace';
import { persistenceReducer } from './persistence/persistenceSlice';
import { retrySave } from './persistence/saveThunks';
import { retryFailedSaves, saveOnAppStateChange } from './persistence/saveTriggers';
import { createStorageEngine } from './persistence/storageEngine';
import { INITIAL_TRACE_STATE, traceReducer } from './trace/traceSlice';
import type { AppStore, RootState, ThunkContext } from './types';
import { workspaceReducer } from './workspaceReducer';

export type OpenStoreResult = { status: 'opened'; store: AppStore } | LoadFailure;

const rootReducer = combineReducers({
  workspace: workspaceReducer,
  history: historyReducer,
  persistence: persistenceReducer,
  trace: traceReducer,
});

function createAppStore(services: Services, loaded: LoadedWorkspace): AppStore {
  const { workspace, quarantinedRecordCount } = loaded;
  const initialState: RootState = {
    workspace,
    history: {},
    trace: INITIAL_TRACE_STATE,
    persistence: { savedWorkspace: workspace, pendingSave: null, quarantinedRecordCount },
  };
  const engine = createStorageEngine(services.storage, loaded, () => void store.dispatch(retrySave()));
  const thunkContext: ThunkContext = { ...services, commitWorkspace };

  const store: AppStore = configureStore({
    reducer: persistReducer<RootState>(
      { key: 'root', storage: engine, whitelist: ['workspace'], serialize: false, timeout: 0 },
      (state = initialState, action) => rootReducer(state, action),
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkContext },
        // By default both checks traverse the whole workspace after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const startedPersistor = new Promise<Persistor>((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });

  async function commitWorkspace(): Promise<Workspace> {
    const persistor = await startedPersistor;
    await persistor.flush();
    return engine.commitStagedWorkspace();
  }

  saveOnAppStateChange(store, services.appState);
  retryFailedSaves(store);
  return store;
}

/** The store exists only after a successful load, so no failed load can lead to a write. */
export async function openStore(services: Services): Promise<OpenStoreResult> {
  const result = await loadWorkspace(services.storage);
  return result.status === 'loaded' ? { status: 'opened', store: createAppStore(services, result) } : result;
}
