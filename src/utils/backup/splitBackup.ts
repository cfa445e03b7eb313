import sumBy from 'lodash/sumBy';

import { UserFacingError } from '../errors/UserFacingError';
import { MAX_IMPORT_ITEM_COUNT } from '../importJob/importSource';
import { MAX_BACKUP_SIZE_BYTES } from '../model/limits';
import { formatByteSize } from '../text/byteSize';
import { getItemRecord } from './backupItem';
import { EMPTY_BACKUP_SIZE_BYTES, type SizedItem } from './serializeBackup';

/** The file is at most 4 bytes smaller: the last item of a list has no separator. */
export function getBackupSizeBytes(sizedItems: readonly SizedItem[]): number {
  return EMPTY_BACKUP_SIZE_BYTES + sumBy(sizedItems, 'sizeBytes');
}

/** @throws UserFacingError if an item exceeds `MAX_BACKUP_SIZE_BYTES` even in a file of its own. */
export function assertItemsFitBackup(sizedItems: readonly SizedItem[]): void {
  const oversized = sizedItems.find((sizedItem) => getBackupSizeBytes([sizedItem]) > MAX_BACKUP_SIZE_BYTES);
  if (!oversized) return;
  throw new UserFacingError(
    `sizeBytes of an item must be under ${MAX_BACKUP_SIZE_BYTES}, received ${oversized.sizeBytes}`,
    `“${getItemRecord(oversized.item).name}” is over the ${formatByteSize(MAX_BACKUP_SIZE_BYTES)} limit ` +
      'of a backup file. Delete some of its versions, or leave it out.',
  );
}

/**
 * Divides the items, in order, into `requestedFileCount` files of similar size. There are fewer files when there
 * are fewer items, and more when a file would otherwise exceed an import limit.
 */
export function splitBackup(sizedItems: readonly SizedItem[], requestedFileCount: number): SizedItem[][] {
  const files: SizedItem[][] = [];
  let file: SizedItem[] = [];
  let fileSizeBytes = 0;
  let remainingSizeBytes = sumBy(sizedItems, 'sizeBytes');

  for (const [index, sizedItem] of sizedItems.entries()) {
    const remainingFileCount = Math.max(requestedFileCount - files.length, 1);
    const isAtTargetSize = fileSizeBytes + sizedItem.sizeBytes / 2 > remainingSizeBytes / remainingFileCount;
    const hasTooFewItemsLeft = sizedItems.length - index < remainingFileCount;
    const isAtLimit =
      file.length === MAX_IMPORT_ITEM_COUNT ||
      EMPTY_BACKUP_SIZE_BYTES + fileSizeBytes + sizedItem.sizeBytes > MAX_BACKUP_SIZE_BYTES;

    if (file.length > 0 && (isAtTargetSize || hasTooFewItemsLeft || isAtLimit)) {
      files.push(file);
      remainingSizeBytes -= fileSizeBytes;
      file = [];
      fileSizeBytes = 0;
    }
    file.push(sizedItem);
    fileSizeBytes += sizedItem.sizeBytes;
  }
  return file.length > 0 ? [...files, file] : files;
}
