import { format } from 'date-fns/format';

import type { ProjectBundle } from '../model/projectBundle';
import type { Task } from '../tasks/runTask';
import { getUtf8SizeBytes } from '../text/byteSize';
import { BACKUP_FORMAT_NAME, BACKUP_SCHEMA_VERSION, REPLACEMENT_CHARACTER } from './backupFormat';
import type { BackupItem } from './backupItem';

const ITEM_SEPARATOR = ',\n';

/** `sizeBytes` includes the separator that follows the item. */
export type SizedItem = { item: BackupItem; sizeBytes: number };

/** Import refuses a link to a deleted reference, and one such link must not cost the whole backup. */
function removeDanglingLinks(bundle: ProjectBundle): ProjectBundle {
  const referenceIds = new Set(bundle.references.map(({ id }) => id));
  const reviews = bundle.reviews.map((review) => ({
    ...review,
    referenceIds: review.referenceIds.filter((id) => referenceIds.has(id)),
  }));
  return { ...bundle, reviews };
}

function serializeItem(item: BackupItem): string {
  const json = JSON.stringify(item.kind === 'project' ? removeDanglingLinks(item.bundle) : item.template);
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/** One item on each line keeps the file small, and its diff in version control readable. */
function formatDocument(exportedAt: string, lines: Record<BackupItem['kind'], string[]>): string {
  return [
    `{"format":"${BACKUP_FORMAT_NAME}","schemaVersion":${BACKUP_SCHEMA_VERSION},"exportedAt":"${exportedAt}",`,
    '"projects":[',
    lines.project.join(ITEM_SEPARATOR),
    '],"templates":[',
    lines.template.join(ITEM_SEPARATOR),
    ']}\n',
  ].join('\n');
}

export const EMPTY_BACKUP_SIZE_BYTES = formatDocument(new Date(0).toISOString(), {
  project: [],
  template: [],
}).length;

export function* serializeBackup(items: readonly BackupItem[], exportedAt: string): Task<string> {
  const lines: Record<BackupItem['kind'], string[]> = { project: [], template: [] };
  for (const [index, item] of items.entries()) {
    lines[item.kind].push(serializeItem(item));
    yield (index + 1) / items.length;
  }
  return formatDocument(exportedAt, lines);
}

export function* measureBackupItems(items: readonly BackupItem[]): Task<SizedItem[]> {
  const sizedItems: SizedItem[] = [];
  for (const item of items) {
    sizedItems.push({ item, sizeBytes: getUtf8SizeBytes(serializeItem(item)) + ITEM_SEPARATOR.length });
    yield sizedItems.length / items.length;
  }
  return sizedItems;
}

/** Formats `maskwork-2027-01-09-1430.json`, or `maskwork-2027-01-09-1430-2-of-3.json`, in local time. */
export function formatBackupFileName(exportedAt: string, fileIndex: number, fileCount: number): string {
  const partSuffix = fileCount > 1 ? `-${fileIndex + 1}-of-${fileCount}` : '';
  return `maskwork-${format(exportedAt, 'yyyy-MM-dd-HHmm')}${partSuffix}.json`;
}
