import { pickFile } from '../../redux/filePickerThunks';
import { useAppDispatch } from '../../redux/hooks';
import { useAppNavigation } from '../navigation/routes';
import { useShowError } from '../shared/useShowError';

/** Returns a function that opens the file picker, and then the preview of the picked file. */
export function usePickBackup(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showError = useShowError();

  return function pickBackup() {
    dispatch(pickFile()).then(
      (pickedFile) => pickedFile && navigation.navigate('ImportBackup', { pickedFile }),
      (error: unknown) => showError(error, 'The file picker couldn’t be opened. Try again.'),
    );
  };
}
