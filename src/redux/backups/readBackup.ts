import type { PickedFile } from '../../api/filePicker';
import { parseBackup, type ParsedBackup } from '../../utils/backup/parseBackup';
import { assertWithinBackupLimit } from '../../utils/backup/parseBackupDocument';
import type { SavedFile } from '../../utils/model/savedFile';
import { runTask, type TaskOptions, type TaskOutcome } from '../../utils/tasks/runTask';
import { readSavedFile } from '../savedFiles/savedFileThunks';
import type { AppThunk } from '../types';

/** Reads and validates `file`. It writes nothing, and does not read a file that is over the size limit. */
export function readBackup(
  file: PickedFile | SavedFile,
  options?: TaskOptions,
): AppThunk<Promise<TaskOutcome<ParsedBackup>>> {
  return async (dispatch, _getState, { filePicker }) => {
    if (file.sizeBytes !== null) assertWithinBackupLimit(file.sizeBytes);
    const text = await ('uri' in file ? filePicker.readText(file) : dispatch(readSavedFile(file)));
    return runTask(parseBackup(file.name, text), options);
  };
}
