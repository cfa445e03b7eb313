import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { getUserMessage } from '../../utils/errors/UserFacingError';
import { AppScreen } from '../shared/AppScreen';

type FailureViewProps = { sourceName: string; error: unknown; actionLabel: string; onAction: () => void };

export function FailureView({ sourceName, error, actionLabel, onAction }: FailureViewProps): ReactNode {
  return (
    <AppScreen title="Trace" subtitle={sourceName} onBack={onAction}>
      <EmptyState
        icon="file-alert-outline"
        title="This log can’t be decoded"
        message={getUserMessage(
          error,
          'It may be too large for this phone’s memory. Try a shorter part of it.',
        )}
      >
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </AppScreen>
  );
}
