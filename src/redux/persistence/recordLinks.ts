import type { Workspace } from '../../utils/model/workspace';
import type { ParsedEntries } from './parseEntries';
import { formatRecordKey } from './storageFormat';

const CHILD_COLLECTION_NAMES = ['fields', 'references', 'versions', 'reviews'] as const;

type Orphan = {
  collectionName: (typeof CHILD_COLLECTION_NAMES)[number];
  recordId: string;
  projectId: string;
};

/** Returns the records whose project is not in `workspace`. */
function findOrphans(workspace: Workspace): Orphan[] {
  const orphans: Orphan[] = [];
  for (const collectionName of CHILD_COLLECTION_NAMES) {
    for (const recordId of Object.keys(workspace[collectionName])) {
      const record = workspace[collectionName][recordId];
      const projectId = record && 'projectId' in record ? record.projectId : recordId;
      if (!Object.hasOwn(workspace.projects, projectId))
        orphans.push({ collectionName, recordId, projectId });
    }
  }
  return orphans;
}

/**
 * Removes from `workspace` the children of projects that have a tombstone, and returns their keys.
 * An interrupted import or deletion leaves them.
 */
export function removeDeletedChildren({ workspace, tombstoneKeys }: ParsedEntries): string[] {
  const deletedChildren = findOrphans(workspace).filter(({ projectId }) =>
    tombstoneKeys.has(formatRecordKey('projects', projectId)),
  );
  for (const { collectionName, recordId } of deletedChildren) delete workspace[collectionName][recordId];
  return deletedChildren.map(({ collectionName, recordId }) => formatRecordKey(collectionName, recordId));
}

/** Returns the keys of the project and fields records that the records in `workspace` require but lack. */
export function findMissingKeys(workspace: Workspace): string[] {
  const missingProjectIds = [...new Set(findOrphans(workspace).map(({ projectId }) => projectId))];
  const idsWithoutFields = [...Object.keys(workspace.projects), ...missingProjectIds].filter(
    (projectId) => !Object.hasOwn(workspace.fields, projectId),
  );
  return [
    ...missingProjectIds.map((projectId) => formatRecordKey('projects', projectId)),
    ...idsWithoutFields.map((projectId) => formatRecordKey('fields', projectId)),
  ];
}

/** Clears the links in `workspace` to absent records, as deleting those records would have. */
export function clearDanglingLinks(workspace: Workspace): void {
  const { projects, templates, references, reviews, savedFiles, draft } = workspace;
  for (const savedFile of Object.values(savedFiles)) {
    if (savedFile.projectId === null || savedFile.projectId in projects) continue;
    savedFiles[savedFile.id] = { ...savedFile, projectId: null };
  }
  for (const review of Object.values(reviews)) {
    const referenceIds = review.referenceIds.filter((referenceId) => referenceId in references);
    if (referenceIds.length < review.referenceIds.length) reviews[review.id] = { ...review, referenceIds };
  }
  if (draft && !(draft.ownerId in projects || draft.ownerId in templates)) workspace.draft = null;
}
