import { useCallback, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { getUserMessage } from '../../utils/errors/UserFacingError';
import { createRegisterImportSource } from '../../utils/importJob/createRegisterImportSource';
import type { Register } from '../../utils/model/register';
import { runTask, type TaskOptions } from '../../utils/tasks/runTask';
import { ImportJobView } from '../ImportJob/ImportJobView';
import { useAppNavigation } from '../navigation/routes';
import { useTaskState } from '../shared/useTaskState';
import { ProgressScreen } from '../shared/ProgressScreen';
import { FLOW_TITLE, StepScreen } from './StepScreen';

type ImportStepProps = { sourceName: string; registers: readonly Register[]; onBack: () => void };

export function ImportStep({ sourceName, registers, onBack }: ImportStepProps): ReactNode {
  const navigation = useAppNavigation();
  const preparation = useTaskState(
    useCallback(
      (options: TaskOptions) => runTask(createRegisterImportSource(sourceName, registers), options),
      [sourceName, registers],
    ),
  );

  function openProject(ownerId: string): void {
    navigation.popToTop();
    navigation.navigate('Workbench', { ownerId });
  }

  switch (preparation.status) {
    case 'running':
      return (
        <ProgressScreen
          title={FLOW_TITLE}
          sourceName={sourceName}
          label="Preparing"
          progress={preparation.progress}
          onCancel={onBack}
        />
      );
    case 'failed':
      return (
        <StepScreen subtitle={sourceName} onBack={onBack}>
          <EmptyState
            icon="file-alert-outline"
            title="Nothing was imported"
            message={getUserMessage(preparation.error, 'Try again with fewer registers.')}
          >
            <Button label="Change selection" onPress={onBack} />
          </EmptyState>
        </StepScreen>
      );
    case 'completed':
      return (
        <ImportJobView
          title={FLOW_TITLE}
          source={preparation.result}
          itemNoun="register"
          isAutoStarted
          onCancel={onBack}
          onDone={() => navigation.popToTop()}
          onOpenProject={openProject}
        />
      );
  }
}
