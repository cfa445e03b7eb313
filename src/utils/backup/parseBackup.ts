import * as v from 'valibot';

import { UserFacingError } from '../errors/UserFacingError';
import {
  formatItemKey,
  hashText,
  MAX_IMPORT_ITEM_COUNT,
  type ImportItem,
  type ImportSource,
} from '../importJob/importSource';
import { ProjectBundleSchema } from '../model/projectBundle';
import { TemplateSchema } from '../model/template';
import type { Task } from '../tasks/runTask';
import { formatCount } from '../text/formatCount';
import { getItemRecord, listSummaryLines, type BackupItem } from './backupItem';
import { describeIssue, describeRecord } from './describeIssue';
import { findInconsistency } from './findInconsistency';
import { parseBackupDocument, SPLIT_ADVICE } from './parseBackupDocument';

export type ParsedBackup = {
  schemaVersion: number;
  exportedAt: string;
  projectCount: number;
  templateCount: number;
  source: ImportSource;
};

/** `index` counts within the document's list for `kind`. */
type RawItem = { kind: BackupItem['kind']; json: unknown; index: number };

const ITEM_SCHEMAS: Record<BackupItem['kind'], v.GenericSchema<unknown, BackupItem>> = {
  project: v.pipe(
    ProjectBundleSchema,
    v.transform((bundle): BackupItem => ({ kind: 'project', bundle })),
  ),
  template: v.pipe(
    TemplateSchema,
    v.transform((template): BackupItem => ({ kind: 'template', template })),
  ),
};

function assertItemCount(itemCount: number): void {
  const message = `itemCount must be between 1 and ${MAX_IMPORT_ITEM_COUNT}, received ${itemCount}`;
  if (itemCount === 0) {
    throw new UserFacingError(message, 'This backup has no projects or templates. Choose another backup.');
  }
  if (itemCount > MAX_IMPORT_ITEM_COUNT) {
    const limit = formatCount(MAX_IMPORT_ITEM_COUNT, 'item');
    throw new UserFacingError(message, `This backup is over the limit of ${limit}. ${SPLIT_ADVICE}`);
  }
}

function createItemError({ kind, json, index }: RawItem, clause: string): UserFacingError {
  return new UserFacingError(
    `${kind}s[${index}] is invalid: ${clause}`,
    `In ${describeRecord(kind, json, index)}, ${clause}. Correct the file, or export a new backup.`,
  );
}

/**
 * Gives the same hash however the file was formatted: the schemas fix the order of all keys but those of
 * `expected`. Snapshots are most of a backup and never change, so the id of a version stands for its snapshot.
 */
function hashItem(item: BackupItem): string {
  if (item.kind === 'template') return hashText(JSON.stringify(item.template));

  const references = item.bundle.references.map((reference) => ({
    ...reference,
    expected: Object.entries(reference.expected).sort(),
  }));
  const versions = item.bundle.versions.map(({ id, name }) => ({ id, name }));
  return hashText(JSON.stringify({ ...item.bundle, references, versions }));
}

/** Adds the id of the item to `seenIds`. */
function parseItem(rawItem: RawItem, itemIndex: number, seenIds: Set<string>): ImportItem {
  const result = v.safeParse(ITEM_SCHEMAS[rawItem.kind], rawItem.json, { abortEarly: true });
  if (!result.success) throw createItemError(rawItem, describeIssue(result.issues[0]));

  const content = result.output;
  const inconsistency = findInconsistency(content);
  if (inconsistency) throw createItemError(rawItem, inconsistency);

  const { id, name } = getItemRecord(content);
  if (seenIds.has(id)) throw createItemError(rawItem, 'the id is the same as that of another item');
  seenIds.add(id);

  const key = formatItemKey(itemIndex, hashItem(content));
  return { key, name, summary: listSummaryLines(content).join('\n'), content };
}

/**
 * Validates a whole backup.
 * @throws UserFacingError that names the kind of bad file, and the item if one is at fault.
 */
export function* parseBackup(fileName: string, text: string): Task<ParsedBackup> {
  const { schemaVersion, exportedAt, projects, templates } = parseBackupDocument(text);
  assertItemCount(projects.length + templates.length);
  const rawItems = [
    ...templates.map((json, index): RawItem => ({ kind: 'template', json, index })),
    ...projects.map((json, index): RawItem => ({ kind: 'project', json, index })),
  ];

  const seenIds = new Set<string>();
  const items: ImportItem[] = [];
  for (const rawItem of rawItems) {
    yield items.length / rawItems.length;
    items.push(parseItem(rawItem, items.length, seenIds));
  }

  const sourceHash = hashText(items.map(({ key }) => key).join());
  return {
    schemaVersion,
    exportedAt,
    projectCount: projects.length,
    templateCount: templates.length,
    source: { fileName, sourceHash, items },
  };
}
