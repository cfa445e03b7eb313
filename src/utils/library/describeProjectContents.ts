import { isReserved } from '../model/field';
import type { Workspace } from '../model/workspace';
import { formatCount } from '../text/formatCount';
import { formatList } from '../text/formatList';

/** Lists what belongs to the projects: "8 fields, 4 references and 1 review". Empty if nothing does. */
export function describeProjectContents(workspace: Workspace, projectIds: readonly string[]): string {
  const projectIdSet = new Set(projectIds);
  const countRecords = (records: Record<string, { projectId: string }>): number =>
    Object.values(records).filter((record) => projectIdSet.has(record.projectId)).length;
  const fields = projectIds.flatMap((projectId) => workspace.fields[projectId] ?? []);

  const countsByNoun = {
    field: fields.filter((field) => !isReserved(field)).length,
    reference: countRecords(workspace.references),
    version: countRecords(workspace.versions),
    review: countRecords(workspace.reviews),
  };
  const presentCounts = Object.entries(countsByNoun).filter(([, count]) => count > 0);
  return formatList(presentCounts.map(([noun, count]) => formatCount(count, noun)));
}
