import { str as computeCrc32 } from 'crc-32';

import type { BackupItem } from '../backup/backupItem';
import type { Register } from '../model/register';

/** An `ImportJob` stores about 60 bytes for each item, and must stay within `MAX_RECORD_SIZE_BYTES`. */
export const MAX_IMPORT_ITEM_COUNT = 10_000;

export type ImportItem = {
  /** Unique within the source, and the same each time that the source is read. */
  key: string;
  name: string;
  summary: string;
  content: BackupItem | { kind: 'register'; register: Register };
};

/** A template precedes the projects made from it, so that they can link to its copy. */
export type ImportSource = { fileName: string; sourceHash: string; items: ImportItem[] };

/** Returns the length and CRC-32 of `text`. The hash only recognizes content; it is not a signature. */
export function hashText(text: string): string {
  return `${text.length.toString(36)}-${(computeCrc32(text) >>> 0).toString(36)}`;
}

export function formatItemKey(index: number, contentHash: string): string {
  return `${index}:${contentHash}`;
}
