import type { AppThunk } from '../types';
import { saveFailed, saveSucceeded } from './persistenceSlice';

/**
 * Resolves when every change dispatched so far is stored, and rejects with the storage error otherwise.
 * It uses no timer, so it also completes in the background on Android.
 */
export function saveWorkspace(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { commitWorkspace }) => {
    try {
      dispatch(saveSucceeded({ workspace: await commitWorkspace() }));
    } catch (error) {
      dispatch(saveFailed({ errorMessage: String(error) }));
      throw error;
    }
  };
}

/** Like `saveWorkspace`, but resolves to whether the save succeeded. */
export function retrySave(): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(saveWorkspace()).then(
      () => true,
      () => false,
    );
}
