import keyBy from 'lodash/keyBy';

import { EMPTY_WORKSPACE } from '../../src/utils/model/workspace';
import { buildLayout } from './layoutFactories';

// Every default is a constant, and children belong to `project-1` unless `buildProjectBundle` adopts them.

const PROJECT_ID = 'project-1';
const TIMESTAMP = '2027-01-04T09:00:00.000Z';
const REGISTER_METADATA = { description: '', groupName: null, address: null, symbolPrefix: 'CTRL' };

function assignProjectId(records, projectId) {
  return records.map((record) => ({ ...record, projectId }));
}

/**
 * Each item of `fields` is a field or its notation; other properties override those of the project.
 * @example buildProjectBundle({ id: 'dma', width: 16, fields: ['MODE[6:4]'], versions: [buildVersion()] })
 */
export function buildProjectBundle({
  id = PROJECT_ID,
  width = 32,
  fields = [],
  references = [],
  versions = [],
  reviews = [],
  ...overrides
} = {}) {
  return {
    project: {
      id,
      name: 'Control',
      width,
      currentValue: '0x0',
      favorite: false,
      sourceTemplateId: null,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...REGISTER_METADATA,
      ...overrides,
    },
    fields: assignProjectId(buildLayout(width, fields).fields, id),
    references: assignProjectId(references, id),
    versions: versions.map((version) => ({
      ...version,
      projectId: id,
      snapshot: { ...version.snapshot, fields: assignProjectId(version.snapshot.fields, id) },
    })),
    reviews: assignProjectId(reviews, id),
  };
}

export function buildReference(overrides = {}) {
  return {
    id: 'reference-1',
    projectId: PROJECT_ID,
    name: 'Boot capture',
    rawValue: '0x0',
    expected: {},
    baselineMappings: [],
    lastStatus: 'unchecked',
    lastCheckedAt: null,
    mismatches: [],
    ...overrides,
  };
}

/** `snapshot` is partial, and each item of its `fields` is a field or its notation. */
export function buildVersion({ projectId = PROJECT_ID, snapshot = {}, ...overrides } = {}) {
  const { width, fields } = buildLayout(snapshot.width ?? 32, snapshot.fields);
  return {
    id: 'version-1',
    projectId,
    name: 'v1',
    createdAt: TIMESTAMP,
    snapshot: {
      currentValue: '0x0',
      ...REGISTER_METADATA,
      ...snapshot,
      width,
      fields: assignProjectId(fields, projectId),
    },
    ...overrides,
  };
}

export function buildReview(overrides = {}) {
  return {
    id: 'review-1',
    projectId: PROJECT_ID,
    title: 'Design review',
    decisions: '',
    checklist: [],
    referenceIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildTemplate({ width = 16, fields = [], ...overrides } = {}) {
  return {
    id: 'template-1',
    name: 'House GPIO',
    description: '',
    builtIn: false,
    currentValue: '0x0',
    ...buildLayout(width, fields),
    favorite: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSavedFile({ id = 'file-1', ...overrides } = {}) {
  return {
    id,
    name: 'ctrl.h',
    kind: 'c_header',
    projectId: PROJECT_ID,
    path: id,
    sizeBytes: 0,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** `bundles`, `templates`, `savedFiles` and `importJobs` are arrays. */
export function buildWorkspace({
  bundles = [],
  templates = [],
  savedFiles = [],
  importJobs = [],
  ...overrides
} = {}) {
  const indexRecords = (property) =>
    keyBy(
      bundles.flatMap((bundle) => bundle[property]),
      'id',
    );
  return {
    ...EMPTY_WORKSPACE,
    projects: indexRecords('project'),
    fields: Object.fromEntries(bundles.map(({ project, fields }) => [project.id, fields])),
    references: indexRecords('references'),
    versions: indexRecords('versions'),
    reviews: indexRecords('reviews'),
    templates: keyBy(templates, 'id'),
    savedFiles: keyBy(savedFiles, 'id'),
    importJobs: keyBy(importJobs, 'id'),
    ...overrides,
  };
}
