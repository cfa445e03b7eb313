import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { FixedContent } from '../../component/layout/FixedContent';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { selectLastBackupAt } from '../../redux/backups/backupSelectors';
import type { BackupRequest } from '../../redux/backups/exportBackup';
import { useAppSelector } from '../../redux/hooks';
import type { BackupItem } from '../../utils/backup/backupItem';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';
import { usePickBackup } from '../ImportBackup/usePickBackup';
import { AppScreen } from '../shared/AppScreen';
import { BackupList } from './BackupList';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { ExportNotice } from './ExportNotice';
import { ExportSheet } from './ExportSheet';
import { useBackupExport } from './useBackupExport';
import { useBackupSelection } from './useBackupSelection';

export function BackupsScreen(): ReactNode {
  const overlay = useOverlay();
  const pickBackup = usePickBackup();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const selection = useBackupSelection();
  const { progress, result, startExport, cancelExport } = useBackupExport();
  const listRef = useRef<FlashListRef<BackupItem>>(null);
  // The result scrolls with the list, so a new one is brought into view.
  useEffect(() => {
    if (result) listRef.current?.scrollToTop();
  }, [result]);

  async function exportSelection(): Promise<void> {
    const request = await overlay.showSheet<BackupRequest>((close) => (
      <ExportSheet sizedItems={selection.selectedItems ?? []} onSubmit={close} />
    ));
    if (request) await startExport(request);
  }

  if (selection.items.length === 0) {
    return (
      <AppScreen title="Backups">
        <FixedContent>
          <DamagedRecordsNotice />
        </FixedContent>
        <EmptyState
          icon="archive-outline"
          title="Nothing to back up yet"
          message="Projects and templates aren’t in the phone’s cloud backup. Export them here, or import a backup from another phone."
        >
          <Button label="Import backup" onPress={pickBackup} />
        </EmptyState>
      </AppScreen>
    );
  }

  function renderButtons(): ReactNode {
    const cancelButton = <Button label="Cancel" variant="secondary" onPress={cancelExport} />;
    if (progress !== null) {
      return (
        <>
          {cancelButton}
          <LabeledProgress label="Writing backup" progress={progress} />
        </>
      );
    }
    if (result?.status === 'paused') {
      return (
        <>
          {cancelButton}
          <Button label="Share next file" isExpanded onPress={() => void startExport(result.request)} />
        </>
      );
    }
    return (
      <>
        <Button label="Import" variant="secondary" accessibilityLabel="Import backup" onPress={pickBackup} />
        <Button
          label="Export backup"
          isExpanded
          isDisabled={selection.selectedCount === 0}
          isBusy={!selection.selectedItems}
          onPress={() => void exportSelection()}
        />
      </>
    );
  }

  return (
    <AppScreen
      title="Backups"
      subtitle={lastBackupAt ? `Last backup: ${formatRelativeTime(lastBackupAt)}` : 'No backup yet'}
      footer={<BottomBar>{renderButtons()}</BottomBar>}
    >
      <BackupList
        ref={listRef}
        selection={selection}
        exportNotice={
          result && <ExportNotice result={result} onContinue={() => void startExport(result.request)} />
        }
      />
    </AppScreen>
  );
}
