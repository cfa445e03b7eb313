import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { Notice } from '../../component/Notice';
import { useAnnouncement } from '../../component/useAnnouncement';
import type { BackupDestination } from '../../redux/backups/exportBackup';
import { formatBackupFileName } from '../../utils/backup/serializeBackup';
import { formatCount, formatInteger } from '../../utils/text/formatCount';
import { useAppNavigation } from '../navigation/routes';
import type { ExportResult } from './useBackupExport';

const SUCCESS_TITLES: Record<BackupDestination, string> = {
  picker: 'Backup saved',
  share: 'Backup shared',
  savedFiles: 'Backup added to Saved Files',
};

export function ExportNotice({
  result,
  onContinue,
}: {
  result: ExportResult;
  onContinue: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { files, destination, exportedAt, exportedFileCount } = result.request;
  const successTitle = SUCCESS_TITLES[destination];
  const fraction = `${formatInteger(exportedFileCount)} of ${formatCount(files.length, 'file')}`;
  const pausedTitle = `Shared ${fraction}`;
  useAnnouncement(result.status === 'completed' ? successTitle : null);
  useAnnouncement(result.status === 'paused' ? pausedTitle : null);

  if (result.status === 'paused') {
    return <Notice title={pausedTitle} message="The backup is complete once you’ve shared them all." />;
  }

  if (result.status !== 'completed') {
    const isPartial = exportedFileCount > 0;

    return (
      <Notice
        tone={result.status === 'failed' ? 'error' : 'warning'}
        title={isPartial ? `Backup stopped after ${fraction}` : 'No backup was made'}
        message={
          result.status === 'failed' ? result.message : 'The rest of your selection isn’t backed up yet.'
        }
      >
        {isPartial && (
          <Button label="Export the rest" size="small" variant="secondary" onPress={onContinue} />
        )}
      </Notice>
    );
  }

  if (destination === 'savedFiles') {
    return (
      <Notice
        tone="success"
        title={successTitle}
        message="It’s still only on this phone. Share it from there to keep a copy somewhere else."
      >
        <Button
          label="Open Saved Files"
          size="small"
          variant="secondary"
          onPress={() => navigation.navigate('SavedFiles')}
        />
      </Notice>
    );
  }

  const location =
    files.length === 1 ? formatBackupFileName(exportedAt, 0, 1) : formatCount(files.length, 'file');
  return (
    <Notice
      tone="success"
      title={successTitle}
      message={`${formatCount(files.flat().length, 'item')} in ${location}`}
    />
  );
}
