import { useEffect, useRef, useState } from 'react';

import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { describeImportFailure, runImportJob } from '../../redux/imports/runImportJob';
import type { ImportSource } from '../../utils/importJob/importSource';
import { planImport, type PlannedItem } from '../../utils/importJob/planImport';

export type ImportState =
  { status: 'previewing' | 'saving' | 'cancelled' | 'completed' } | { status: 'failed'; message: string };

type ImportJobControls = {
  state: ImportState;
  plannedItems: PlannedItem[];
  /** Also retries and resumes. */
  startImport: () => void;
  stopImport: () => void;
};

/** Drives the import of `source`, which must not change. Unmounting stops the import after the current write. */
export function useImportJob(source: ImportSource, isAutoStarted: boolean): ImportJobControls {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [state, setState] = useState<ImportState>({ status: isAutoStarted ? 'saving' : 'previewing' });
  const [plannedItems, setPlannedItems] = useState(
    () => planImport(store.getState().workspace, source).plannedItems,
  );
  const abortControllerRef = useRef<AbortController | null>(null);
  const isSaving = state.status === 'saving';

  useEffect(() => {
    if (!isSaving) return;
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    dispatch(runImportJob(source, { signal: abortController.signal, onProgress: setPlannedItems })).then(
      (status) => setState({ status }),
      async () => setState({ status: 'failed', message: await dispatch(describeImportFailure()) }),
    );
    return () => abortController.abort();
  }, [dispatch, isSaving, source]);

  return {
    state,
    plannedItems,
    startImport: () => setState({ status: 'saving' }),
    stopImport: () => abortControllerRef.current?.abort(),
  };
}
