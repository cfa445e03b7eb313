import { useRef, useState } from 'react';

import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch } from '../../redux/hooks';
import type { FileDestination } from '../../redux/savedFiles/outgoingFiles';
import { saveGeneratedFile, sendGeneratedFile, sendSavedFile } from '../../redux/savedFiles/savedFileThunks';
import type { GeneratedFile } from '../../utils/files/generatedFile';
import type { SavedFile } from '../../utils/model/savedFile';
import { useAppNavigation } from '../navigation/routes';
import { useShowError } from './useShowError';

type FileAction = FileDestination | 'save';

type FileActions = {
  pendingAction: FileAction | null;
  sendFile: (file: GeneratedFile | SavedFile, destination: FileDestination) => void;
  saveFile: (file: GeneratedFile, projectId: string) => void;
};

/** Runs one file action at a time, so a double tap saves one file, and reports its outcome in a toast. */
export function useFileActions(): FileActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const [pendingAction, setPendingAction] = useState<FileAction | null>(null);
  const isPendingRef = useRef(false);

  function runAction(action: FileAction, performAction: () => Promise<void>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingAction(action);
    void performAction()
      .catch((error: unknown) => showError(error, 'The file couldn’t be read. Try again.'))
      .then(() => {
        isPendingRef.current = false;
        setPendingAction(null);
      });
  }

  return {
    pendingAction,
    sendFile: (file, destination) =>
      runAction(destination, async () => {
        const status = await dispatch(
          'path' in file ? sendSavedFile(file, destination) : sendGeneratedFile(file, destination),
        );
        if (destination === 'picker' && status === 'completed') showToast({ message: `Saved ${file.name}` });
      }),
    saveFile: (file, projectId) =>
      runAction('save', async () => {
        const { name } = await dispatch(saveGeneratedFile(file, projectId));
        showToast({
          message: `Saved ${name}`,
          action: { label: 'View', onPress: () => navigation.navigate('SavedFiles') },
        });
      }),
  };
}
