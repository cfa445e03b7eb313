import groupBy from 'lodash/groupBy';

import { describeLayout } from '../layout/describeLayout';
import type { Project } from '../model/project';
import type { ProjectBundle } from '../model/projectBundle';
import type { Layout } from '../model/register';
import type { Template } from '../model/template';
import type { Workspace } from '../model/workspace';
import { formatCount } from '../text/formatCount';

const NO_BREAK_SPACE = '\u00A0';

export type BackupItem =
  { kind: 'project'; bundle: ProjectBundle } | { kind: 'template'; template: Template };

type BackupCollections = Pick<
  Workspace,
  'projects' | 'fields' | 'references' | 'versions' | 'reviews' | 'templates'
>;

/** Returns the record that holds the id, name and width of `item`. */
export function getItemRecord(item: BackupItem): Project | Template {
  return item.kind === 'project' ? item.bundle.project : item.template;
}

export function getItemLayout(item: BackupItem): Layout {
  return item.kind === 'project'
    ? { width: item.bundle.project.width, fields: item.bundle.fields }
    : item.template;
}

/** Returns every project and user template, in one pass over each collection. */
export function listBackupItems(collections: BackupCollections): BackupItem[] {
  const referencesByProjectId = groupBy(Object.values(collections.references), 'projectId');
  const versionsByProjectId = groupBy(Object.values(collections.versions), 'projectId');
  const reviewsByProjectId = groupBy(Object.values(collections.reviews), 'projectId');
  const bundles = Object.values(collections.projects).map((project) => ({
    project,
    fields: collections.fields[project.id] ?? [],
    references: referencesByProjectId[project.id] ?? [],
    versions: versionsByProjectId[project.id] ?? [],
    reviews: reviewsByProjectId[project.id] ?? [],
  }));
  return [
    ...bundles.map((bundle): BackupItem => ({ kind: 'project', bundle })),
    ...Object.values(collections.templates).map((template): BackupItem => ({ kind: 'template', template })),
  ];
}

/** Returns "32-bit · 8 fields", then "3 versions · 1 review" if the item has such records. */
export function listSummaryLines(item: BackupItem): string[] {
  const layoutSummary = describeLayout(getItemLayout(item));
  if (item.kind === 'template') return [`Template · ${layoutSummary}`];
  const { versions, references, reviews } = item.bundle;
  const childCounts = Object.entries({ version: versions, reference: references, review: reviews })
    .filter(([, records]) => records.length > 0)
    .map(([noun, records]) => formatCount(records.length, noun).replace(' ', NO_BREAK_SPACE));
  return childCounts.length > 0 ? [layoutSummary, childCounts.join(' · ')] : [layoutSummary];
}
