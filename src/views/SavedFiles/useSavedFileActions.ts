import type { MenuItem } from '../../component/overlay/MenuSheet';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch } from '../../redux/hooks';
import { savedFileRenamed } from '../../redux/savedFiles/savedFilesSlice';
import { deleteSavedFile } from '../../redux/savedFiles/savedFileThunks';
import { MAX_FILE_STEM_LENGTH, parseFileName } from '../../utils/files/fileName';
import { FILE_TYPES } from '../../utils/files/generatedFile';
import type { SavedFile } from '../../utils/model/savedFile';
import { formatCount } from '../../utils/text/formatCount';
import { useAppNavigation } from '../navigation/routes';
import { useFileActions } from '../shared/useFileActions';
import { useShowError } from '../shared/useShowError';

type SavedFileActions = {
  showFileMenu: (savedFile: SavedFile, isMissing: boolean) => void;
  shareFile: (savedFile: SavedFile) => void;
  importFile: (savedFile: SavedFile) => void;
  /** Does not ask for confirmation, so it is only for a file that is missing. */
  removeFile: (savedFile: SavedFile) => void;
};

export function useSavedFileActions(onDeleted?: () => void): SavedFileActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const showError = useShowError();
  const { sendFile } = useFileActions();

  const shareFile = (savedFile: SavedFile): void => sendFile(savedFile, 'share');
  const importFile = ({ id }: SavedFile): void => navigation.navigate('ImportBackup', { savedFileId: id });

  function removeFile(savedFile: SavedFile): void {
    dispatch(deleteSavedFile(savedFile)).then(onDeleted, (error: unknown) =>
      showError(error, 'The file couldn’t be deleted. Try again.'),
    );
  }

  async function confirmDeletion(savedFile: SavedFile): Promise<void> {
    const isConfirmed = await overlay.confirmAction({
      title: 'Delete this file?',
      message: `${savedFile.name} will be deleted from this phone. Your projects and the copies you shared stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) removeFile(savedFile);
  }

  async function renameFile(savedFile: SavedFile): Promise<void> {
    const { extension } = FILE_TYPES[savedFile.kind];
    const name = await overlay.promptName({
      title: 'Rename file',
      initialName: savedFile.name,
      confirmLabel: 'Rename',
      parseText: (text) => parseFileName(text, extension),
      maxLength: MAX_FILE_STEM_LENGTH + extension.length,
      isCode: true,
    });
    if (name !== undefined) dispatch(savedFileRenamed({ savedFileId: savedFile.id, name }));
  }

  function createMenuItems(savedFile: SavedFile, isMissing: boolean): MenuItem[] {
    if (isMissing)
      return [{ label: 'Remove from list', icon: 'close', onPress: () => removeFile(savedFile) }];
    const importItem: MenuItem = { label: 'Import', icon: 'import', onPress: () => importFile(savedFile) };
    return [
      ...(savedFile.kind === 'backup' ? [importItem] : []),
      { label: 'Share', icon: 'export-variant', onPress: () => shareFile(savedFile) },
      {
        label: 'Save to a folder',
        icon: 'folder-download-outline',
        onPress: () => sendFile(savedFile, 'picker'),
      },
      { label: 'Rename', icon: 'pencil-outline', onPress: () => renameFile(savedFile) },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(savedFile),
      },
    ];
  }

  function showFileMenu(savedFile: SavedFile, isMissing: boolean): void {
    overlay.showMenu({
      title: savedFile.name,
      subtitle: isMissing
        ? 'This file is no longer on this phone.'
        : `${FILE_TYPES[savedFile.kind].label} · ${formatCount(savedFile.sizeBytes, 'byte')}`,
      items: createMenuItems(savedFile, isMissing),
    });
  }

  return { showFileMenu, shareFile, importFile, removeFile };
}
