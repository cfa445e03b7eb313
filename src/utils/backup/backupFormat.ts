import * as v from 'valibot';

import { TimestampSchema } from '../model/primitives';

export const BACKUP_FORMAT_NAME = 'maskwork-backup';
export const BACKUP_SCHEMA_VERSION = 1;

/** The `format` of the file that "Export raw data" writes. */
export const RAW_DATA_FORMAT_NAME = 'maskwork-raw-data';

/** What a UTF-8 decoder returns for invalid bytes. A backup holds it only as a JSON escape. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** The properties that every schema version has. */
export const BackupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT_NAME),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/** Items are validated one at a time, so that the work can be sliced and an error can name its item. */
export const BackupDocumentSchema = v.object({
  ...BackupHeaderSchema.entries,
  exportedAt: TimestampSchema,
  projects: v.array(v.unknown()),
  templates: v.array(v.unknown()),
});
export type BackupDocument = v.InferOutput<typeof BackupDocumentSchema>;
