import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { NormalizedRegister } from '../../utils/importers/normalizeRegister';
import { previewEntry, type RegisterEntry } from '../../utils/importers/registerListing';
import { runTask, runTaskSync, type Task } from '../../utils/tasks/runTask';

type RegistersByEntry = ReadonlyMap<RegisterEntry, NormalizedRegister>;

export type RegisterSelection = {
  registers: readonly NormalizedRegister[];
  isSelected: (entry: RegisterEntry) => boolean;
  /** The progress of a `selectEntries` call that outlasts one time slice, otherwise `null`. */
  progress: number | null;
  selectEntries: (entries: readonly RegisterEntry[]) => void;
  deselectEntries: (entries: readonly RegisterEntry[]) => void;
  cancelSelecting: () => void;
};

function* resolveEntries(entries: readonly RegisterEntry[]): Task<RegistersByEntry> {
  const registersByEntry = new Map<RegisterEntry, NormalizedRegister>();
  for (const entry of entries) {
    registersByEntry.set(entry, previewEntry(entry));
    yield registersByEntry.size / entries.length;
  }
  return registersByEntry;
}

/** An entry is resolved as it is selected, so the adjustments of the selection are always known. */
export function useRegisterSelection(initialEntries: readonly RegisterEntry[]): RegisterSelection {
  const [registersByEntry, setRegistersByEntry] = useState(() => runTaskSync(resolveEntries(initialEntries)));
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const cancelSelecting = useCallback(() => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
  }, []);
  useEffect(() => cancelSelecting, [cancelSelecting]);

  const selectEntries = useCallback((entries: readonly RegisterEntry[]) => {
    abortControllerRef.current ??= new AbortController();
    const { signal } = abortControllerRef.current;
    void runTask(resolveEntries(entries), { signal, onProgress: setProgress }).then((outcome) => {
      setProgress(null);
      if (outcome.status === 'completed')
        setRegistersByEntry((current) => new Map([...current, ...outcome.result]));
    });
  }, []);

  const deselectEntries = useCallback((entries: readonly RegisterEntry[]) => {
    const removedEntries = new Set(entries);
    setRegistersByEntry((current) => new Map([...current].filter(([entry]) => !removedEntries.has(entry))));
  }, []);

  const registers = useMemo(() => [...registersByEntry.values()], [registersByEntry]);
  const isSelected = (entry: RegisterEntry): boolean => registersByEntry.has(entry);
  return { registers, isSelected, progress, selectEntries, deselectEntries, cancelSelecting };
}
