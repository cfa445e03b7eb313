import type { PickedFile } from '../api/filePicker';
import type { AppThunk } from './types';

/** Resolves to `null` when the user cancels. */
export function pickFile(): AppThunk<Promise<PickedFile | null>> {
  return (_dispatch, _getState, { filePicker }) => filePicker.pickFile();
}
