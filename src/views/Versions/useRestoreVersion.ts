import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch } from '../../redux/hooks';
import { restoreVersion } from '../../redux/versions/versionThunks';
import type { Version } from '../../utils/model/version';

/** Returns a function that restores a version after confirmation, and resolves to whether it did. */
export function useRestoreVersion(): (version: Version) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const showToast = useShowToast();
  return async function confirmRestore({ id, name }) {
    const isConfirmed = await overlay.confirmAction({
      title: `Restore “${name}”?`,
      message:
        'It replaces the fields, value and register settings. The current state is saved first as a “Before restore” version.',
      confirmLabel: 'Restore version',
    });
    if (!isConfirmed) return false;
    dispatch(restoreVersion(id));
    showToast({ message: `Restored ${name}` });
    return true;
  };
}
