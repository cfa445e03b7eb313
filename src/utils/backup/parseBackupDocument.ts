import * as v from 'valibot';

import { UserFacingError } from '../errors/UserFacingError';
import { MAX_BACKUP_SIZE_BYTES } from '../model/limits';
import { formatByteSize } from '../text/byteSize';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_SCHEMA_VERSION,
  BackupDocumentSchema,
  BackupHeaderSchema,
  RAW_DATA_FORMAT_NAME,
  REPLACEMENT_CHARACTER,
  type BackupDocument,
} from './backupFormat';
import { describeIssue } from './describeIssue';

export const SPLIT_ADVICE = 'Export it again, split into several files.';

const FormatSchema = v.pick(BackupHeaderSchema, ['format']);
const RawDataFormatSchema = v.object({ format: v.literal(RAW_DATA_FORMAT_NAME) });

/** @throws UserFacingError if `sizeBytes` exceeds `MAX_BACKUP_SIZE_BYTES`. */
export function assertWithinBackupLimit(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_SIZE_BYTES) return;
  throw new UserFacingError(
    `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${sizeBytes}`,
    `This file is over the ${formatByteSize(MAX_BACKUP_SIZE_BYTES)} limit of a backup. ${SPLIT_ADVICE}`,
  );
}

function createFormatError(cause?: unknown): UserFacingError {
  return new UserFacingError(
    `text must be a JSON object whose format is "${BACKUP_FORMAT_NAME}"`,
    'This file isn’t a Maskwork backup. Choose a UTF-8 JSON file from Export backup. For an SVD file, a C header or a table, use Import registers.',
    { cause },
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!text.startsWith('{') || !text.includes(`"${BACKUP_FORMAT_NAME}"`)) throw createFormatError(cause);
    throw new UserFacingError(
      'text has a backup header, but is not valid JSON',
      'This backup is cut off or damaged. Copy the file to this phone again, or export a new backup.',
      { cause },
    );
  }
}

/**
 * Parses a backup down to its lists of items, which are not yet validated.
 * @throws UserFacingError that names the kind of bad file.
 */
export function parseBackupDocument(fileText: string): BackupDocument {
  // A document provider may report no size. The length is a lower bound of it.
  assertWithinBackupLimit(fileText.length);
  // A byte order mark counts as white space here, but not in `JSON.parse`.
  const text = fileText.trimStart();
  if (text === '')
    throw new UserFacingError('fileText is empty', 'This file is empty. Choose another backup.');

  const json = parseJson(text);
  if (v.is(RawDataFormatSchema, json)) {
    throw new UserFacingError(
      `format must be "${BACKUP_FORMAT_NAME}", received "${json.format}"`,
      'This file is raw data for manual repair, and can’t be imported. Choose a file from Export backup.',
    );
  }
  if (!v.is(FormatSchema, json)) throw createFormatError();
  if (v.is(BackupHeaderSchema, json) && json.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new UserFacingError(
      `schemaVersion must be at most ${BACKUP_SCHEMA_VERSION}, received ${json.schemaVersion}`,
      `This backup comes from a newer Maskwork (schema version ${json.schemaVersion}). Update the app to import it.`,
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new UserFacingError(
      'fileText contains U+FFFD, so the file is not valid UTF-8',
      'Some characters in this backup are unreadable. Save the file as UTF-8, or export a new backup.',
    );
  }

  const result = v.safeParse(BackupDocumentSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new UserFacingError(issue.message, `In this backup, ${describeIssue(issue)}. Export a new backup.`);
}
