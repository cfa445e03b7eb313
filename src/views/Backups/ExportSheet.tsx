import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Icon, type IconName } from '../../component/Icon';
import { InlineError } from '../../component/inputs/InlineError';
import { Stepper } from '../../component/inputs/Stepper';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Sheet } from '../../component/overlay/Sheet';
import type { BackupDestination, BackupRequest } from '../../redux/backups/exportBackup';
import type { SizedItem } from '../../utils/backup/serializeBackup';
import { getBackupSizeBytes, splitBackup } from '../../utils/backup/splitBackup';
import { parseInteger } from '../../utils/bits/parseInteger';
import { createTimestamp } from '../../utils/model/primitives';
import { formatByteSize } from '../../utils/text/byteSize';
import { formatCount, formatInteger } from '../../utils/text/formatCount';

type DestinationOption = {
  destination: BackupDestination;
  label: string;
  description: string;
  icon: IconName;
};

const DESTINATION_OPTIONS: DestinationOption[] = [
  {
    destination: 'picker',
    label: 'Save to a folder',
    description: 'On a cloud drive or this phone',
    icon: 'folder-download-outline',
  },
  {
    destination: 'share',
    label: 'Share',
    description: 'Send to another app or device',
    icon: 'export-variant',
  },
  {
    destination: 'savedFiles',
    label: 'Save to Saved Files',
    description: 'Stays only on this phone',
    icon: 'folder-outline',
  },
];

function describeFiles(files: SizedItem[][]): string {
  if (files.length === 1) return 'Split a large backup to send it in parts.';
  const largestSize = formatByteSize(Math.max(...files.map(getBackupSizeBytes)));
  return `${formatCount(files.length, 'file')} of up to ${largestSize}. Each imports on its own.`;
}

type ExportSheetProps = { sizedItems: SizedItem[]; onSubmit: (request: BackupRequest) => void };

export function ExportSheet({ sizedItems, onSubmit }: ExportSheetProps): ReactNode {
  const minFileCount = useMemo(() => splitBackup(sizedItems, 1).length, [sizedItems]);
  const maxFileCount = sizedItems.length;
  const [fileCountText, setFileCountText] = useState(String(minFileCount));
  const fileCount = parseInteger(fileCountText, maxFileCount) ?? 0;
  const isValid = fileCount >= minFileCount;
  const files = splitBackup(sizedItems, fileCount);

  return (
    <Sheet
      title="Export backup"
      subtitle={`${formatCount(sizedItems.length, 'item')} · ${formatByteSize(getBackupSizeBytes(sizedItems))}`}
    >
      {maxFileCount > 1 && (
        <>
          <Stepper
            label="Number of files"
            value={fileCountText}
            onChangeText={setFileCountText}
            min={minFileCount}
            max={maxFileCount}
            isInvalid={!isValid}
          />
          {isValid ? (
            <AppText variant="caption" color="textMuted">
              {describeFiles(files)}
            </AppText>
          ) : (
            <InlineError message={`Enter a number from ${minFileCount} to ${formatInteger(maxFileCount)}.`} />
          )}
        </>
      )}
      <RowGroup>
        {DESTINATION_OPTIONS.map(({ destination, label, description, icon }) => (
          <ListRow
            key={destination}
            accessibilityLabel={label}
            title={label}
            subtitle={description}
            leading={<Icon name={icon} color="textMuted" />}
            isDisabled={!isValid}
            onPress={() =>
              onSubmit({ files, destination, exportedAt: createTimestamp(), exportedFileCount: 0 })
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
