import { useCallback, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectLayout } from '../../../redux/layout/layoutSelectors';
import { traceClosed, type LoadedTrace } from '../../../redux/trace/traceSlice';
import { runTask, type TaskOptions } from '../../../utils/tasks/runTask';
import { analyzeTrace } from '../../../utils/trace/analyzeTrace';
import { useGoBack } from '../../shared/useGoBack';
import { useTaskState } from '../../shared/useTaskState';
import { FailureView } from '../FailureView';
import { ProgressScreen } from '../../shared/ProgressScreen';
import { DecodedTraceView } from './DecodedTraceView';
import type { TraceMenuActions } from './TraceHeaderActions';

/** Decodes the loaded samples against the current layout. */
export function TraceViewer({
  loadedTrace,
  ...menuActions
}: TraceMenuActions & { loadedTrace: LoadedTrace }): ReactNode {
  const { projectId, sourceName, trace } = loadedTrace;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const layout = useAppSelector((state) => selectLayout(state, projectId));
  const decoding = useTaskState(
    useCallback((options: TaskOptions) => runTask(analyzeTrace(trace, layout), options), [trace, layout]),
  );

  switch (decoding.status) {
    case 'running':
      return (
        <ProgressScreen
          title="Trace"
          sourceName={sourceName}
          label="Decoding fields"
          progress={decoding.progress}
          onCancel={goBack}
        />
      );
    case 'failed':
      return (
        <FailureView
          sourceName={sourceName}
          error={decoding.error}
          actionLabel="Close trace"
          onAction={() => dispatch(traceClosed())}
        />
      );
    case 'completed':
      return <DecodedTraceView loadedTrace={loadedTrace} analysis={decoding.result} {...menuActions} />;
  }
}
