import * as v from 'valibot';

import { DraftSchema } from '../../utils/model/draft';
import { ProjectFieldListSchema } from '../../utils/model/field';
import { ImportJobSchema } from '../../utils/model/importJob';
import { PreferencesSchema } from '../../utils/model/preferences';
import { IdSchema } from '../../utils/model/primitives';
import { ProjectSchema } from '../../utils/model/project';
import { ReferenceInputSchema } from '../../utils/model/reference';
import { ReviewRecordSchema } from '../../utils/model/review';
import { SavedFileSchema } from '../../utils/model/savedFile';
import { TemplateSchema } from '../../utils/model/template';
import { VersionSchema } from '../../utils/model/version';
import type { Workspace } from '../../utils/model/workspace';

export const STORAGE_SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const QUARANTINE_KEY_PREFIX = 'corrupt:';

/** Marks a deleted record. No storage call both writes and removes keys in one transaction. */
export const TOMBSTONE = 'null';

/** Each key is a bound variable, and SQLite on older Android versions accepts 999 of them. */
export const MAX_BATCH_KEY_COUNT = 900;

export type StorageEntry = [key: string, value: string];

export const SCHEMA_VERSION_ENTRY: StorageEntry = [SCHEMA_VERSION_KEY, String(STORAGE_SCHEMA_VERSION)];

/** Stored whole, under its name. */
type SingletonName = 'preferences' | 'draft';
/** Stored one record per key, under `<name>:<id>`. */
type CollectionName = Exclude<keyof Workspace, SingletonName>;

// The app loads the output of these schemas, so a migration is a schema that also accepts the earlier shape.

export const SINGLETON_SCHEMAS: { [Name in SingletonName]: v.GenericSchema<unknown, Workspace[Name]> } = {
  preferences: PreferencesSchema,
  draft: DraftSchema,
};

export const COLLECTION_SCHEMAS: {
  [Name in CollectionName]: v.GenericSchema<unknown, Workspace[Name][string]>;
} = {
  projects: ProjectSchema,
  fields: ProjectFieldListSchema,
  references: ReferenceInputSchema,
  versions: VersionSchema,
  reviews: ReviewRecordSchema,
  templates: TemplateSchema,
  savedFiles: SavedFileSchema,
  importJobs: ImportJobSchema,
};

export const SINGLETON_NAMES = Object.keys(SINGLETON_SCHEMAS) as SingletonName[];
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export function formatRecordKey(collectionName: CollectionName, recordId: string): string {
  return `${collectionName}:${recordId}`;
}

/** Returns `null` unless `key` is a collection name and a valid id. */
export function parseRecordKey(key: string): { collectionName: CollectionName; recordId: string } | null {
  const collectionName = COLLECTION_NAMES.find((name) => key.startsWith(`${name}:`));
  const recordId = key.slice(key.indexOf(':') + 1);
  return collectionName && v.is(IdSchema, recordId) ? { collectionName, recordId } : null;
}

export function isQuarantineKey(key: string): boolean {
  return key.startsWith(QUARANTINE_KEY_PREFIX);
}
