import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';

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

  async function exportSelection(): Promise<void> {
    const request = await overlay.showSheet<BackupRequest>((close) => (
      <ExportSheet sizedItems={selection.selectedItems ?? []} onSubmit={close} />
    ));
    if (!request) return;
    await startExport(request);
    listRef.current?.scrollToTop();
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

  const footer =
    progress === null ? (
      <BottomBar>
        <Button label="Import" variant="secondary" accessibilityLabel="Import backup" onPress={pickBackup} />
        <Button
          label="Export backup"
          isExpanded
          isDisabled={selection.selectedCount === 0}
          isBusy={!selection.selectedItems}
          onPress={() => void exportSelection()}
        />
      </BottomBar>
    ) : (
      <BottomBar>
        <Button label="Cancel" variant="secondary" onPress={cancelExport} />
        <LabeledProgress label="Writing backup" progress={progress} />
      </BottomBar>
    );

  return (
    <AppScreen
      title="Backups"
      subtitle={lastBackupAt ? `Last backup: ${formatRelativeTime(lastBackupAt)}` : 'No backup yet'}
      footer={footer}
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
