import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { useAppSelector } from '../../redux/hooks';
import { selectSaveStatus, type SaveStatus } from '../../redux/persistence/saveStatusSelectors';

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved',
};

/** For the subtitle of a screen whose edits are saved automatically. */
export function SaveStatusText(): ReactNode {
  const saveStatus = useAppSelector(selectSaveStatus);
  return (
    <AppText variant="small" color={saveStatus === 'failed' ? 'error' : 'textMuted'}>
      {SAVE_STATUS_LABELS[saveStatus]}
    </AppText>
  );
}
