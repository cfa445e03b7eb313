import { useCallback, useEffect, type ReactNode } from 'react';

import { useAppDispatch } from '../../../redux/hooks';
import { loadTrace, type TraceRequest } from '../../../redux/trace/traceThunks';
import type { TaskOptions } from '../../../utils/tasks/runTask';
import { useTaskState } from '../../shared/useTaskState';
import { FailureView } from '../FailureView';
import { ProgressScreen } from '../../shared/ProgressScreen';

type ReadingViewProps = TraceRequest & { onChangeFormat: () => void; onClose: () => void };

export function ReadingView({
  projectId,
  source,
  answers,
  format,
  onChangeFormat,
  onClose,
}: ReadingViewProps): ReactNode {
  const dispatch = useAppDispatch();
  const reading = useTaskState(
    useCallback(
      (options: TaskOptions) => dispatch(loadTrace({ projectId, source, answers, format }, options)),
      [dispatch, projectId, source, answers, format],
    ),
  );

  useEffect(() => {
    if (reading.status === 'completed') onClose();
  }, [reading.status, onClose]);

  if (reading.status === 'failed') {
    return (
      <FailureView
        sourceName={source.name}
        error={reading.error}
        actionLabel="Change format"
        onAction={onChangeFormat}
      />
    );
  }
  const progress = reading.status === 'running' ? reading.progress : 1;
  return (
    <ProgressScreen
      title="Trace"
      sourceName={source.name}
      label="Reading the log"
      progress={progress}
      onCancel={onClose}
    />
  );
}
