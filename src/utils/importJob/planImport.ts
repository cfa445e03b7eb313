import memoize from 'lodash/memoize';
import partition from 'lodash/partition';

import { createId } from '../model/createId';
import type { ImportJob } from '../model/importJob';
import type { Workspace } from '../model/workspace';
import { createUniqueName } from '../text/names';
import { MAX_IMPORT_ITEM_COUNT, type ImportItem, type ImportSource } from './importSource';

/** `name` is the name of the copy. `createdId` is its id, or `null` until the item is imported. */
export type PlannedItem = { item: ImportItem; name: string; createdId: string | null };

type ImportPlan = { importJob: ImportJob; plannedItems: PlannedItem[] };

/** Bounds the job of a file that is imported again and again with other selections, never to the end. */
const MAX_UNSELECTED_KEY_COUNT = MAX_IMPORT_ITEM_COUNT / 2;

type NamedRecord = { id: string; name: string };

/** Maps item keys to their copies. A copy that was deleted, or never reached storage, is imported again. */
function findCopies(workspace: Workspace, importJob: ImportJob | undefined): Map<string, NamedRecord> {
  const copiesByKey = new Map<string, NamedRecord>();
  importJob?.createdIds.forEach((createdId, index) => {
    const copy = workspace.projects[createdId] ?? workspace.templates[createdId];
    const itemKey = importJob.itemKeys[index];
    if (copy && itemKey) copiesByKey.set(itemKey, copy);
  });
  return copiesByKey;
}

/** Only a record from outside the job clashes: items that share a name in the source keep sharing one. */
function createNameResolver(
  records: NamedRecord[],
  items: ImportItem[],
  createdIds: ReadonlySet<string>,
): (name: string) => string {
  const existingNames = new Set(records.filter(({ id }) => !createdIds.has(id)).map(({ name }) => name));
  const usedNames = new Set([...existingNames, ...items.map(({ name }) => name)]);
  return memoize((name: string) => {
    if (!existingNames.has(name)) return name;
    const uniqueName = createUniqueName(name, usedNames, 'imported');
    usedNames.add(uniqueName);
    return uniqueName;
  });
}

function isTemplateItem(item: ImportItem): boolean {
  return item.content.kind === 'template';
}

/** Resumes the unfinished job with the same `sourceHash`, if there is one, and names each copy. */
export function planImport(workspace: Workspace, { fileName, sourceHash, items }: ImportSource): ImportPlan {
  const unfinishedJob = Object.values(workspace.importJobs).find(
    (importJob) => importJob.sourceHash === sourceHash && importJob.state !== 'saved',
  );
  const copiesByKey = findCopies(workspace, unfinishedJob);

  const selectedKeys = new Set(items.map(({ key }) => key));
  const [selectedCopies, unselectedCopies] = partition([...copiesByKey], ([key]) => selectedKeys.has(key));
  const retainedCopies = [...unselectedCopies.slice(-MAX_UNSELECTED_KEY_COUNT), ...selectedCopies];
  const importJob: ImportJob = {
    id: unfinishedJob?.id ?? createId(),
    fileName,
    sourceHash,
    state: 'previewing',
    itemKeys: retainedCopies.map(([key]) => key),
    createdIds: retainedCopies.map(([, copy]) => copy.id),
  };

  const createdIds = new Set(importJob.createdIds);
  const [templateItems, projectItems] = partition(items, isTemplateItem);
  const getTemplateName = createNameResolver(Object.values(workspace.templates), templateItems, createdIds);
  const getProjectName = createNameResolver(Object.values(workspace.projects), projectItems, createdIds);
  const plannedItems = items.map((item): PlannedItem => {
    const copy = copiesByKey.get(item.key);
    if (copy) return { item, name: copy.name, createdId: copy.id };
    const name = isTemplateItem(item) ? getTemplateName(item.name) : getProjectName(item.name);
    return { item, name, createdId: null };
  });
  return { importJob, plannedItems };
}
