import type { AppStateService } from '../../api/services';
import type { AppStore, RootState } from '../types';
import { selectIsSaveBannerVisible } from './saveStatusSelectors';
import { retrySave } from './saveThunks';

const FIRST_RETRY_DELAY_MS = 500;

function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): void {
  let previousValue = selectValue(store.getState());
  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}

export function saveOnAppStateChange(store: AppStore, appState: AppStateService): void {
  let isActive = true;
  appState.addListener((status) => {
    isActive = status === 'active';
    if (!isActive || !selectIsSaveBannerVisible(store.getState())) void store.dispatch(retrySave());
  });

  // Android suspends timers in the background, so the debounce would never elapse.
  subscribeToValue(
    store,
    (state) => state.workspace,
    () => {
      if (!isActive) void store.dispatch(retrySave());
    },
  );
}

/** Retries with exponential backoff until a save succeeds or the banner asks the user to retry. */
export function retryFailedSaves(store: AppStore): void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  subscribeToValue(
    store,
    (state) => state.persistence.pendingSave,
    (pendingSave) => {
      clearTimeout(retryTimer);
      if (!pendingSave || selectIsSaveBannerVisible(store.getState())) return;
      const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (pendingSave.attempts - 1);
      retryTimer = setTimeout(() => void store.dispatch(retrySave()), delayMs);
    },
  );
}
