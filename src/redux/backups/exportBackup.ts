import type { TransferStatus } from '../../api/fileSystem';
import { formatBackupFileName, serializeBackup, type SizedItem } from '../../utils/backup/serializeBackup';
import { assertItemsFitBackup } from '../../utils/backup/splitBackup';
import type { GeneratedFile } from '../../utils/files/generatedFile';
import { createTimestamp } from '../../utils/model/primitives';
import { runTask, type TaskOptions } from '../../utils/tasks/runTask';
import { backupCompleted } from '../preferences/preferencesSlice';
import type { FileDestination } from '../savedFiles/outgoingFiles';
import { saveGeneratedFile, sendGeneratedFile } from '../savedFiles/savedFileThunks';
import type { AppThunk } from '../types';

export type BackupDestination = FileDestination | 'savedFiles';

export type BackupRequest = {
  files: SizedItem[][];
  destination: BackupDestination;
  exportedAt: string;
  /** Greater than 0 to continue a split backup that stopped. */
  exportedFileCount: number;
};

/** `paused` means that a file was shared, and that the user starts the next one. */
export type BackupStatus = TransferStatus | 'paused';

type BackupOptions = TaskOptions & { onFileExported?: (exportedFileCount: number) => void };

function deliverFile(file: GeneratedFile, destination: BackupDestination): AppThunk<Promise<TransferStatus>> {
  return async (dispatch) => {
    if (destination !== 'savedFiles') return dispatch(sendGeneratedFile(file, destination));

    await dispatch(saveGeneratedFile(file, null));
    return 'completed';
  };
}

/** Exports the files one after another. Only the `savedFiles` destination needs a working storage. */
export function exportBackup(
  { files, destination, exportedAt, exportedFileCount }: BackupRequest,
  { onProgress, onFileExported, signal }: BackupOptions = {},
): AppThunk<Promise<BackupStatus>> {
  return async (dispatch) => {
    assertItemsFitBackup(files.flat());
    for (const [fileIndex, sizedItems] of [...files.entries()].slice(exportedFileCount)) {
      const items = sizedItems.map(({ item }) => item);
      const outcome = await runTask(serializeBackup(items, exportedAt), {
        signal,
        onProgress: (progress) => onProgress?.((fileIndex + progress) / files.length),
      });
      if (outcome.status === 'cancelled') return 'cancelled';
      onProgress?.((fileIndex + 1) / files.length);

      const name = formatBackupFileName(exportedAt, fileIndex, files.length);
      const status = await dispatch(deliverFile({ name, kind: 'backup', text: outcome.result }, destination));
      if (status === 'cancelled') return status;
      onFileExported?.(fileIndex + 1);

      // Android resolves a share as soon as its target is chosen, so the next sheet would cover that app.
      if (destination === 'share' && fileIndex < files.length - 1) return 'paused';
    }
    dispatch(backupCompleted({ completedAt: createTimestamp() }));
    return 'completed';
  };
}
