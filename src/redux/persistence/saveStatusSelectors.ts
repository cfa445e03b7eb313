import type { RootState } from '../types';

const MAX_SAVE_ATTEMPT_COUNT = 5;

export type SaveStatus = 'saved' | 'saving' | 'failed';

export function selectSaveStatus({ workspace, persistence }: RootState): SaveStatus {
  if (persistence.pendingSave) return 'failed';
  return workspace === persistence.savedWorkspace ? 'saved' : 'saving';
}

/** True from the last automatic retry until a save succeeds. */
export function selectIsSaveBannerVisible({ persistence }: RootState): boolean {
  return (persistence.pendingSave?.attempts ?? 0) >= MAX_SAVE_ATTEMPT_COUNT;
}
