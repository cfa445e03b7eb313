import type { PickedFile } from '../../api/filePicker';
import { pickFile } from '../../redux/filePickerThunks';
import { useAppDispatch } from '../../redux/hooks';
import { useShowError } from './useShowError';

export const READ_FAILURE_MESSAGE =
  'The file couldn’t be read. If it’s on a cloud drive, download it to this phone first.';

/** Returns a function that opens the file picker. `onPick` is not called if the user cancels. */
export function usePickFile(onPick: (pickedFile: PickedFile) => void): () => void {
  const dispatch = useAppDispatch();
  const showError = useShowError();

  return function openFilePicker() {
    dispatch(pickFile()).then(
      (pickedFile) => pickedFile && onPick(pickedFile),
      (error: unknown) => showError(error, 'The file picker couldn’t be opened. Try again.'),
    );
  };
}
