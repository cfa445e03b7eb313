import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';

import { EmptyState } from '../../component/EmptyState';
import { useAppDispatch } from '../../redux/hooks';
import { readRegisterSource, type RegisterSource } from '../../redux/imports/readRegisterSource';
import { getUserMessage } from '../../utils/errors/UserFacingError';
import { BackupSourceError, type SourceOptions } from '../../utils/importers/parseRegisterSource';
import type { TaskOptions } from '../../utils/tasks/runTask';
import { useAppNavigation } from '../navigation/routes';
import { READ_FAILURE_MESSAGE } from '../shared/usePickFile';
import { useTaskState } from '../shared/useTaskState';
import { ProgressScreen } from '../shared/ProgressScreen';
import { QuestionsStep } from './QuestionsStep';
import { SelectionStep } from './SelectionStep';
import { SourceButtons, type SourceButtonsProps } from './SourceButtons';
import { FLOW_TITLE, StepScreen } from './StepScreen';

/** `submittedOptions` holds the answers already given to the questions that this request raises. */
export type ReadingRequest = {
  source: RegisterSource;
  options: SourceOptions;
  submittedOptions?: SourceOptions;
};

type ReadingStepProps = ReadingRequest &
  SourceButtonsProps & { onSubmitOptions: (options: SourceOptions) => void; onBack: () => void };

/** Parses `source` with `options`, then shows the step that the result calls for. */
export function ReadingStep({
  source,
  options,
  submittedOptions,
  onSelectSource,
  onSubmitOptions,
  onBack,
}: ReadingStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const reading = useTaskState(
    useCallback(
      (taskOptions: TaskOptions) => dispatch(readRegisterSource(source, options, taskOptions)),
      [dispatch, source, options],
    ),
  );

  const isBackupFile =
    reading.status === 'failed' && reading.error instanceof BackupSourceError && 'uri' in source;
  useEffect(() => {
    if (isBackupFile) navigation.dispatch(StackActions.replace('ImportBackup', { pickedFile: source }));
  }, [isBackupFile, navigation, source]);

  if (isBackupFile) return null;
  if (reading.status === 'running') {
    return (
      <ProgressScreen
        title={FLOW_TITLE}
        sourceName={source.name}
        label="Reading"
        progress={reading.progress}
        onCancel={onBack}
      />
    );
  }
  if (reading.status === 'failed') {
    return (
      <StepScreen
        subtitle={source.name}
        onBack={onBack}
        footer={<SourceButtons onSelectSource={onSelectSource} />}
      >
        <EmptyState
          icon="file-alert-outline"
          title="Can’t import this"
          message={getUserMessage(reading.error, READ_FAILURE_MESSAGE)}
        />
      </StepScreen>
    );
  }

  const { catalog, questions, isNameNeeded } = reading.result;
  if (questions.length === 0 && !isNameNeeded)
    return <SelectionStep sourceName={source.name} catalog={catalog} onBack={onBack} />;
  return (
    <QuestionsStep
      sourceName={source.name}
      questions={questions}
      isNameNeeded={isNameNeeded}
      initialOptions={submittedOptions ?? options}
      onSubmit={onSubmitOptions}
      onBack={onBack}
    />
  );
}
