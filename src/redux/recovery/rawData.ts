import { format } from 'date-fns/format';

import type { TransferStatus } from '../../api/fileSystem';
import type { Services } from '../../api/services';
import type { StorageService } from '../../api/storage';
import { RAW_DATA_FORMAT_NAME } from '../../utils/backup/backupFormat';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { isQuarantineKey } from '../persistence/storageFormat';
import { sendFile, type FileDestination } from '../savedFiles/outgoingFiles';
import type { AppThunk, RootState } from '../types';

type RawData = { entries: Record<string, string>; unreadableKeys: string[] };

type RawDataExport = { status: TransferStatus; unreadableKeyCount: number };

/** Reads key by key, so that one unreadable value does not hide the others. */
async function readRawData(
  storage: StorageService,
  isKeyIncluded: (key: string) => boolean,
): Promise<RawData> {
  const keys = (await storage.getAllKeys().catch(() => [])).filter(isKeyIncluded);
  const rawData: RawData = { entries: {}, unreadableKeys: [] };
  for (const key of keys) {
    const value = (await storage.getMany([key]).catch(() => null))?.[key];
    if (typeof value === 'string') rawData.entries[key] = value;
    else rawData.unreadableKeys.push(key);
  }
  if (rawData.unreadableKeys.length < keys.length) return rawData;
  throw new UserFacingError(
    `storage returned no value for any of ${keys.length} keys`,
    'Nothing could be read from storage. Restart the phone and try again.',
  );
}

/** Sends stored values exactly as they are. It needs no store. Rejects with a `UserFacingError`. */
export async function exportRawData(
  services: Services,
  destination: FileDestination,
  isKeyIncluded: (key: string) => boolean = () => true,
): Promise<RawDataExport> {
  const rawData = await readRawData(services.storage, isKeyIncluded);
  const name = `maskwork-raw-data-${format(new Date(), 'yyyy-MM-dd')}.json`;
  const text = JSON.stringify({ format: RAW_DATA_FORMAT_NAME, ...rawData }, null, 2);
  const status = await sendFile(services, { name, kind: 'backup', text }, destination);
  return { status, unreadableKeyCount: rawData.unreadableKeys.length };
}

export function exportQuarantinedRecords(destination: FileDestination): AppThunk<Promise<RawDataExport>> {
  return (_dispatch, _getState, services) => exportRawData(services, destination, isQuarantineKey);
}

export function selectQuarantinedRecordCount(state: RootState): number {
  return state.persistence.quarantinedRecordCount;
}
