import { useRef, useState } from 'react';

import type { Services } from '../../api/services';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useShowToast } from '../../component/overlay/ToastProvider';
import type { LoadFailure, WorkspaceDamage } from '../../redux/persistence/loadWorkspace';
import { quarantineDamagedRecords } from '../../redux/recovery/quarantine';
import { exportRawData } from '../../redux/recovery/rawData';
import type { FileDestination } from '../../redux/savedFiles/outgoingFiles';
import type { OpenStoreResult } from '../../redux/store';
import { formatCount } from '../../utils/text/formatCount';
import { useShowError } from '../shared/useShowError';

export type RecoveryProps = {
  services: Services;
  failure: LoadFailure;
  reloadWorkspace: () => Promise<OpenStoreResult>;
};

const FAILURE_MESSAGES = {
  retry: 'The workspace still can’t be opened.',
  export: 'The raw data couldn’t be exported. Try again.',
  import: 'The file picker couldn’t be opened. Try again.',
  quarantine: 'The damaged items couldn’t be set aside. Free some space and try again.',
};
type Operation = keyof typeof FAILURE_MESSAGES;

const IMPORT_REMEDIES: Record<LoadFailure['status'], string> = {
  damaged: 'Continue without the damaged items, then import it from Backups.',
  newerSchema: 'Update Maskwork, then import it from Backups.',
  unreadable:
    'If Retry keeps failing, export the raw data and reinstall Maskwork, which erases its data and Saved Files. Then import the backup.',
};

export type Recovery = {
  runningOperation: Operation | null;
  retryLoad: () => void;
  showExportMenu: () => void;
  importBackup: () => void;
  confirmQuarantine: (damage: WorkspaceDamage) => Promise<void>;
};

export function useRecovery({ services, failure, reloadWorkspace }: RecoveryProps): Recovery {
  const overlay = useOverlay();
  const showToast = useShowToast();
  const showError = useShowError();
  const [runningOperation, setRunningOperation] = useState<Operation | null>(null);
  const isRunningRef = useRef(false);

  // One at a time: two concurrent reloads would open two stores. A dialog's callback holds outdated state.
  function runOperation(operation: Operation, run: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningOperation(operation);
    run()
      .catch((error: unknown) => showError(error, FAILURE_MESSAGES[operation]))
      .finally(() => {
        isRunningRef.current = false;
        setRunningOperation(null);
      });
  }

  function retryLoad(): void {
    runOperation('retry', async () => {
      const { status } = await reloadWorkspace();
      if (status !== 'opened') throw new Error(`reloadWorkspace returned status ${status}`);
    });
  }

  function sendRawData(destination: FileDestination): void {
    runOperation('export', async () => {
      const { status, unreadableKeyCount } = await exportRawData(services, destination);
      if (status === 'cancelled') return;
      if (unreadableKeyCount === 0) return showToast({ message: 'Raw data exported' });
      const unreadableItems = formatCount(unreadableKeyCount, 'unreadable item');
      showToast({ tone: 'error', message: `Raw data exported without ${unreadableItems}` });
    });
  }

  function showExportMenu(): void {
    overlay.showMenu({
      title: 'Export raw data',
      subtitle: 'The workspace exactly as stored, in one JSON file',
      items: [
        { label: 'Save to a folder', icon: 'folder-download-outline', onPress: () => sendRawData('picker') },
        { label: 'Share', icon: 'export-variant', onPress: () => sendRawData('share') },
      ],
    });
  }

  function importBackup(): void {
    runOperation('import', async () => {
      const pickedFile = await services.filePicker.pickFile();
      if (!pickedFile) return;
      const isExportRequested = await overlay.confirmAction({
        title: 'Import paused',
        message: `${pickedFile.name} can’t be imported until the workspace opens. Nothing was written.\n\n${IMPORT_REMEDIES[failure.status]}`,
        confirmLabel: 'Export raw data',
      });
      if (isExportRequested) showExportMenu();
    });
  }

  async function confirmQuarantine(damage: WorkspaceDamage): Promise<void> {
    const damagedItems = formatCount(damage.damagedRecords.length, 'damaged item');
    const isConfirmed = await overlay.confirmAction({
      title: `Continue without ${damagedItems}?`,
      message:
        'Everything else stays in your workspace. The damaged data is kept on this phone, and you can export it from Backups.',
      confirmLabel: 'Continue',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runOperation('quarantine', async () => {
      await quarantineDamagedRecords(services.storage, damage);
      await reloadWorkspace();
      showToast({ message: `${damagedItems} set aside` });
    });
  }

  return { runningOperation, retryLoad, showExportMenu, importBackup, confirmQuarantine };
}
