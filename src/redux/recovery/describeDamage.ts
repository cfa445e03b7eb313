import { IdSchema, NameSchema } from '../../utils/model/primitives';
import type { Workspace } from '../../utils/model/workspace';
import type { WorkspaceDamage } from '../persistence/loadWorkspace';
import type { DamagedRecord } from '../persistence/parseEntries';
import { parseRecordKey, SINGLETON_NAMES } from '../persistence/storageFormat';
import { repairWorkspace } from './repairWorkspace';
import { salvageProperty } from './salvageProperty';

/** `consequence` tells the user what continuing without the record means. */
type DamagedItem = { key: string; title: string; consequence: string };

const DESCRIPTIONS: Record<keyof Workspace | 'unknown', { label: string; consequence: string }> = {
  projects: {
    label: 'Settings',
    consequence:
      'Continuing keeps the project and rebuilds its settings. Check its width, address and symbol prefix afterwards.',
  },
  fields: {
    label: 'Fields',
    consequence: 'Continuing leaves the project without fields. A version or a backup can bring them back.',
  },
  references: { label: 'Reference', consequence: 'Continuing removes it from References.' },
  versions: { label: 'Version', consequence: 'Continuing removes it from Versions.' },
  reviews: { label: 'Review', consequence: 'Continuing removes it from Reviews.' },
  templates: { label: 'Template', consequence: 'Continuing removes it. Projects made from it stay.' },
  savedFiles: { label: 'Saved file', consequence: 'Continuing removes it from Saved Files.' },
  importJobs: {
    label: 'Import progress',
    consequence: 'Continuing keeps the imported items, but the import can’t be resumed.',
  },
  preferences: {
    label: 'Preferences',
    consequence: 'Continuing resets favorite recipes and the last backup date.',
  },
  draft: { label: 'Unsaved form', consequence: 'Continuing discards the text typed into it.' },
  unknown: { label: 'Unrecognized data', consequence: 'Continuing leaves it out of the workspace.' },
};

function describeRecord({ key, rawValue }: DamagedRecord, projects: Workspace['projects']): DamagedItem {
  const recordKey = parseRecordKey(key);
  const recordType = recordKey?.collectionName ?? SINGLETON_NAMES.find((name) => name === key) ?? 'unknown';
  const { label, consequence } = DESCRIPTIONS[recordType];

  const isKeyedByProjectId = recordType === 'projects' || recordType === 'fields';
  const projectId = isKeyedByProjectId
    ? recordKey?.recordId
    : salvageProperty(rawValue, 'projectId', IdSchema);
  const project = projects[projectId ?? ''];
  const nameProperty = recordType === 'reviews' ? 'title' : 'name';
  const recordName = isKeyedByProjectId ? undefined : salvageProperty(rawValue, nameProperty, NameSchema);

  const titleParts = [label, recordName && `“${recordName}”`, project && `of “${project.name}”`];
  return { key, title: titleParts.filter(Boolean).join(' '), consequence };
}

export function describeDamage(damage: WorkspaceDamage): DamagedItem[] {
  const { projects } = repairWorkspace(damage);
  return damage.damagedRecords.map((damagedRecord) => describeRecord(damagedRecord, projects));
}
