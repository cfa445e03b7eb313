import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { Screen } from '../../component/layout/Screen';
import { DamageReport } from './DamageReport';
import { FileButtons } from './FileButtons';
import { useRecovery, type RecoveryProps } from './useRecovery';

const EXPLANATIONS = {
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your workspace can’t be read',
    message: 'Nothing has been changed. Check that this phone has free space, or restart it, then retry.',
  },
  newerSchema: {
    icon: 'cellphone-arrow-down',
    title: 'Update Maskwork',
    message: 'A newer version saved this workspace, and this one can’t open it. Nothing has been changed.',
  },
} as const;

/** Replaces the whole app when the workspace fails to load. There is no store and no navigator here. */
export function RecoveryScreen(props: RecoveryProps): ReactNode {
  const { failure } = props;
  const recovery = useRecovery(props);
  if (failure.status === 'damaged') return <DamageReport damage={failure} recovery={recovery} />;

  return (
    <Screen title="Recovery">
      <EmptyState {...EXPLANATIONS[failure.status]}>
        <Button label="Retry" isBusy={recovery.runningOperation === 'retry'} onPress={recovery.retryLoad} />
        <FileButtons recovery={recovery} />
      </EmptyState>
    </Screen>
  );
}
