import { useAppNavigation } from '../navigation/routes';
import { usePickFile } from '../shared/usePickFile';

/** Returns a function that opens the file picker, and then the preview of the picked file. */
export function usePickBackup(): () => void {
  const navigation = useAppNavigation();
  return usePickFile((pickedFile) => navigation.navigate('ImportBackup', { pickedFile }));
}
