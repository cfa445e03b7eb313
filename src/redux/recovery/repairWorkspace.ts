import { createNextState } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';
import type * as v from 'valibot';

import { truncateValue } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { getFittingWidth } from '../../utils/importers/normalizeLayout';
import { createTimestamp } from '../../utils/model/primitives';
import { ProjectSchema, type Project } from '../../utils/model/project';
import { deriveSymbolPrefix } from '../../utils/model/symbolPrefix';
import type { Workspace } from '../../utils/model/workspace';
import type { WorkspaceDamage } from '../persistence/loadWorkspace';
import { parseRecordKey } from '../persistence/storageFormat';
import { salvageProperty } from './salvageProperty';

const RECOVERED_PROJECT_NAME = 'Recovered project';

const PROPERTY_SCHEMAS: { [Key in keyof Project]: v.GenericSchema<unknown, Project[Key]> } =
  ProjectSchema.entries;

/** Takes each property from `rawValue`, else from the project's latest version, else from a default. */
function rebuildProject(projectId: string, rawValue: string | null, validRecords: Workspace): Project {
  const versions = Object.values(validRecords.versions).filter((version) => version.projectId === projectId);
  const snapshot: Partial<Project> = maxBy(versions, 'createdAt')?.snapshot ?? {};
  const recover = <Key extends keyof Project>(key: Key, defaultValue: Project[Key]): Project[Key] => {
    const salvagedValue = salvageProperty(rawValue, key, PROPERTY_SCHEMAS[key]);
    return salvagedValue === undefined ? (snapshot[key] ?? defaultValue) : salvagedValue;
  };

  const name = recover('name', RECOVERED_PROJECT_NAME);
  const currentValue = salvageProperty(rawValue, 'currentValue', PROPERTY_SCHEMAS.currentValue) ?? '0x0';
  const usedBitCount = Math.max(
    snapshot.width ?? 0,
    BigInt(currentValue).toString(2).length,
    ...(validRecords.fields[projectId] ?? []).map((field) => field.msb + 1),
  );
  const width = salvageProperty(rawValue, 'width', PROPERTY_SCHEMAS.width) ?? getFittingWidth(usedBitCount);

  return {
    id: projectId,
    name,
    width,
    // A backup with a value wider than its register would not import.
    currentValue: formatHex(truncateValue(BigInt(currentValue), width)),
    favorite: recover('favorite', false),
    sourceTemplateId: recover('sourceTemplateId', null),
    createdAt: recover('createdAt', createTimestamp()),
    updatedAt: createTimestamp(),
    description: recover('description', ''),
    groupName: recover('groupName', null),
    address: recover('address', null),
    symbolPrefix: recover('symbolPrefix', deriveSymbolPrefix(name)),
  };
}

/**
 * Completes `validRecords` so that none of them is lost with a damaged one: a damaged project record is
 * rebuilt, and a project without its fields gets an empty list.
 */
export function repairWorkspace({ validRecords, damagedRecords }: WorkspaceDamage): Workspace {
  return createNextState(validRecords, ({ projects, fields, references }) => {
    for (const { key, rawValue } of damagedRecords) {
      const recordKey = parseRecordKey(key);
      if (recordKey?.collectionName !== 'projects') continue;
      projects[recordKey.recordId] = rebuildProject(recordKey.recordId, rawValue, validRecords);
    }
    for (const reference of Object.values(references)) {
      const isRebuilt = !(reference.projectId in validRecords.projects && reference.projectId in fields);
      if (isRebuilt) reference.lastStatus = 'stale';
    }
    for (const projectId of Object.keys(projects)) fields[projectId] ??= [];
  });
}
