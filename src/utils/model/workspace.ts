import type { Draft } from './draft';
import type { ProjectField } from './field';
import type { ImportJob } from './importJob';
import type { Preferences } from './preferences';
import type { Project } from './project';
import type { ReferenceInput } from './reference';
import type { ReviewRecord } from './review';
import type { SavedFile } from './savedFile';
import type { Template } from './template';
import type { Version } from './version';

/** Everything that is stored on the device. Collections are keyed by record id, `fields` by project id. */
export type Workspace = {
  projects: Record<string, Project>;
  fields: Record<string, ProjectField[]>;
  references: Record<string, ReferenceInput>;
  versions: Record<string, Version>;
  reviews: Record<string, ReviewRecord>;
  templates: Record<string, Template>;
  savedFiles: Record<string, SavedFile>;
  importJobs: Record<string, ImportJob>;
  preferences: Preferences;
  draft: Draft | null;
};

export const EMPTY_WORKSPACE: Workspace = {
  projects: {},
  fields: {},
  references: {},
  versions: {},
  reviews: {},
  templates: {},
  savedFiles: {},
  importJobs: {},
  preferences: { lastBackupAt: null, favoriteRecipeIds: [] },
  draft: null,
};
