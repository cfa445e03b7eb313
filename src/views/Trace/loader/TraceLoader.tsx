import { useCallback, useMemo, useState, type ReactNode } from 'react';

import type { LoadedTrace } from '../../../redux/trace/traceSlice';
import type { TraceSource } from '../../../redux/trace/traceThunks';
import { runTask, type TaskOptions } from '../../../utils/tasks/runTask';
import { isUnambiguous, resolveFormat } from '../../../utils/trace/reader/formatOptions';
import { surveyTrace } from '../../../utils/trace/reader/surveyTrace';
import { useHardwareBack } from '../../shared/useHardwareBack';
import { useTaskState } from '../../shared/useTaskState';
import { FailureView } from '../FailureView';
import { ProgressScreen } from '../../shared/ProgressScreen';
import { useLatestResult } from '../useLatestResult';
import { FormatView } from './FormatView';
import { ReadingView } from './ReadingView';

/** `previousTrace` is set when the user changes the format of a loaded trace. */
export type PendingTrace = { source: TraceSource; previousTrace: LoadedTrace | null };

type TraceLoaderProps = PendingTrace & {
  projectId: string;
  projectName: string;
  width: number;
  onClose: () => void;
};

/** Surveys the log, asks about its format unless it has only one reading, then reads it. */
export function TraceLoader({
  projectId,
  projectName,
  width,
  source,
  previousTrace,
  onClose,
}: TraceLoaderProps): ReactNode {
  const [answers, setAnswers] = useState(previousTrace?.answers ?? { lineFilter: '' });
  const [step, setStep] = useState<'undecided' | 'asking' | 'reading'>(
    previousTrace ? 'asking' : 'undecided',
  );
  const { lineFilter } = answers;
  const survey = useTaskState(
    useCallback(
      (options: TaskOptions) => runTask(surveyTrace(source.text, lineFilter, projectName), options),
      [source, lineFilter, projectName],
    ),
  );
  const candidates = useLatestResult(survey);
  const selection = useMemo(
    () => resolveFormat(candidates ?? [], answers, width),
    [candidates, answers, width],
  );
  useHardwareBack(true, onClose);

  if (survey.status === 'failed') {
    return (
      <FailureView
        sourceName={source.name}
        error={survey.error}
        actionLabel="Try another log"
        onAction={onClose}
      />
    );
  }
  if (!candidates)
    return (
      <ProgressScreen
        title="Trace"
        sourceName={source.name}
        label="Reading the log"
        progress={0}
        onCancel={onClose}
      />
    );
  if (step === 'undecided') setStep(isUnambiguous(candidates) ? 'reading' : 'asking');

  if (step === 'reading' && selection?.format) {
    return (
      <ReadingView
        projectId={projectId}
        source={source}
        answers={answers}
        format={selection.format}
        onChangeFormat={() => setStep('asking')}
        onClose={onClose}
      />
    );
  }
  return (
    <FormatView
      source={source}
      width={width}
      candidates={candidates}
      selection={selection}
      answers={answers}
      hasOtherOrigins={Boolean(previousTrace?.trace.skippedLines.other_origin.lineNumbers.length)}
      isSurveying={survey.status === 'running'}
      onAnswersChange={setAnswers}
      onConfirm={() => setStep('reading')}
      onCancel={onClose}
    />
  );
}
