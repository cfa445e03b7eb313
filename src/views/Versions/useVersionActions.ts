import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch } from '../../redux/hooks';
import { versionDeleted } from '../../redux/versions/versionsSlice';
import { renameVersion, saveVersion } from '../../redux/versions/versionThunks';
import type { Version } from '../../utils/model/version';
import { suggestNumberedName } from '../../utils/text/suggestNumberedName';
import { useAppNavigation } from '../navigation/routes';
import { describeVersion } from './describeVersion';
import { useRestoreVersion } from './useRestoreVersion';

type VersionActions = { promptSave: () => Promise<void>; showVersionMenu: (version: Version) => void };

export function useVersionActions(projectId: string, versions: readonly Version[]): VersionActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const confirmRestore = useRestoreVersion();

  async function promptSave(): Promise<void> {
    const initialName = suggestNumberedName('v', versions);
    const name = await overlay.promptName({ title: 'Save version', initialName, confirmLabel: 'Save' });
    if (name) dispatch(saveVersion(projectId, name));
  }

  async function promptRename({ id, name: initialName }: Version): Promise<void> {
    const name = await overlay.promptName({ title: 'Rename version', initialName, confirmLabel: 'Rename' });
    if (name) dispatch(renameVersion(id, name));
  }

  async function confirmDelete({ id, name }: Version): Promise<void> {
    const isConfirmed = await overlay.confirmAction({
      title: `Delete “${name}”?`,
      message: 'Its snapshot of the fields and value will be lost. The project doesn’t change.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(versionDeleted({ versionId: id }));
  }

  function showVersionMenu(version: Version): void {
    overlay.showMenu({
      title: version.name,
      subtitle: describeVersion(version),
      items: [
        { label: 'Restore', icon: 'restore', onPress: () => confirmRestore(version) },
        {
          label: 'Export',
          icon: 'export-variant',
          onPress: () => navigation.navigate('Export', { projectId, versionId: version.id }),
        },
        { label: 'Rename', icon: 'pencil-outline', onPress: () => promptRename(version) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => confirmDelete(version),
        },
      ],
    });
  }

  return { promptSave, showVersionMenu };
}
