import { useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOwnerName, selectWidth } from '../../redux/layout/layoutSelectors';
import { selectLoadedTrace } from '../../redux/trace/traceSelectors';
import type { LoadedTrace } from '../../redux/trace/traceSlice';
import { pasteTraceSource, readTraceFile, type TraceSource } from '../../redux/trace/traceThunks';
import type { AppThunk } from '../../redux/types';
import type { RouteProps } from '../navigation/routes';
import { READ_FAILURE_MESSAGE, usePickFile } from '../shared/usePickFile';
import { useShowError } from '../shared/useShowError';
import { TraceLoader, type PendingTrace } from './loader/TraceLoader';
import { SourceView } from './SourceView';
import { TraceViewer } from './viewer/TraceViewer';

export function TraceScreen({ route }: RouteProps<'Trace'>): ReactNode {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const width = useAppSelector((state) => selectWidth(state, projectId));
  const loadedTrace = useAppSelector((state) => selectLoadedTrace(state, projectId));
  const [pendingTrace, setPendingTrace] = useState<PendingTrace | null>(null);
  const [isOpening, setIsOpening] = useState(false);

  async function openSource(
    readSource: AppThunk<Promise<TraceSource>>,
    failureMessage: string,
  ): Promise<void> {
    setIsOpening(true);
    try {
      setPendingTrace({ source: await dispatch(readSource), previousTrace: null });
    } catch (error) {
      showError(error, failureMessage);
    }
    setIsOpening(false);
  }

  function changeFormat(previousTrace: LoadedTrace): void {
    setPendingTrace({
      source: { name: previousTrace.sourceName, text: previousTrace.trace.text },
      previousTrace,
    });
  }

  const sourceActions = {
    onPaste: () => void openSource(pasteTraceSource(), 'The clipboard couldn’t be read. Try again.'),
    onPickFile: usePickFile((file) => void openSource(readTraceFile(file), READ_FAILURE_MESSAGE)),
  };

  if (pendingTrace) {
    return (
      <TraceLoader
        projectId={projectId}
        projectName={projectName}
        width={width}
        {...pendingTrace}
        onClose={() => setPendingTrace(null)}
      />
    );
  }
  if (loadedTrace?.width === width) {
    return (
      <TraceViewer
        loadedTrace={loadedTrace}
        {...sourceActions}
        onChangeFormat={() => changeFormat(loadedTrace)}
      />
    );
  }
  return (
    <SourceView
      projectName={projectName}
      isOpening={isOpening}
      outdatedTrace={loadedTrace}
      onReadAgain={changeFormat}
      {...sourceActions}
    />
  );
}
