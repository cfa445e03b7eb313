import { useEffect, useRef, useState } from 'react';

import { exportBackup, type BackupRequest, type BackupStatus } from '../../redux/backups/exportBackup';
import { useAppDispatch } from '../../redux/hooks';
import { getUserMessage } from '../../utils/errors/UserFacingError';

/** Passing the `request` of an export that stopped to `startExport` continues it. */
export type ExportResult = { request: BackupRequest } & (
  { status: BackupStatus } | { status: 'failed'; message: string }
);

type BackupExport = {
  /** From 0 to 1, or `null` while no export is running. */
  progress: number | null;
  result: ExportResult | null;
  startExport: (request: BackupRequest) => Promise<void>;
  /** Stops a running or paused export. */
  cancelExport: () => void;
};

export function useBackupExport(): BackupExport {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startExport(initialRequest: BackupRequest): Promise<void> {
    let request = initialRequest;
    function setExportedFileCount(exportedFileCount: number): void {
      request = { ...request, exportedFileCount };
    }

    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setResult(null);
    setProgress(request.exportedFileCount / request.files.length);
    try {
      const options = { signal, onProgress: setProgress, onFileExported: setExportedFileCount };
      const status = await dispatch(exportBackup(request, options));
      if (request.exportedFileCount > 0) setResult({ status, request });
    } catch (error) {
      const message = getUserMessage(error, 'The backup couldn’t be written. Try again.');
      setResult({ status: 'failed', message, request });
    } finally {
      setProgress(null);
    }
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    if (result?.status === 'paused') setResult({ status: 'cancelled', request: result.request });
  }

  return { progress, result, startExport, cancelExport };
}
