import { subDays } from 'date-fns/subDays';

import { formatHex } from '../../src/utils/bits/formatValue';
import type { Field, ProjectField } from '../../src/utils/model/field';
import type { ProjectBundle } from '../../src/utils/model/projectBundle';
import type { ReferenceInput } from '../../src/utils/model/reference';
import type { Register } from '../../src/utils/model/register';
import type { ReviewRecord } from '../../src/utils/model/review';
import { createReference } from '../../src/utils/references/createReference';
import { decodeExpectedValues } from '../../src/utils/references/expectedValues';
import { recheckReference } from '../../src/utils/references/recheckReference';

type ReferenceDefinition = {
  name: string;
  value: bigint;
  /** Omitted for a reference that was never checked. A `current` check gives pass or fail. */
  check?: 'current' | 'stale';
  /** The layout from which the expected values were decoded. Defaults to the project's fields. */
  baselineFields?: Field[];
};

export type ProjectDefinition = Register & {
  id: string;
  value: bigint;
  editedAt: Date;
  favorite?: boolean;
  references?: ReferenceDefinition[];
  /** Oldest first. `value` and `fields` default to those of the project. */
  versions?: { name: string; value?: bigint; fields?: Field[] }[];
  /** Each review links the project's first two references. */
  reviews?: Pick<ReviewRecord, 'title' | 'decisions' | 'checklist'>[];
};

function createReferences(project: ProjectDefinition): ReferenceInput[] {
  return (project.references ?? []).map(({ name, value, check, baselineFields = project.fields }, index) => {
    const baseline = { width: project.width, fields: baselineFields };
    const values = { name, rawValue: formatHex(value), expected: decodeExpectedValues(baseline, value) };
    const reference = createReference(project.id, values, baseline, `${project.id}-reference-${index}`);
    if (!check) return reference;

    const checkedAt = project.editedAt.toISOString();
    if (check === 'stale') return { ...reference, lastStatus: 'stale', lastCheckedAt: checkedAt };
    return recheckReference(reference, project, checkedAt);
  });
}

/** Expands `definition` into stored records. Their ids and timestamps derive from `id` and `editedAt`. */
export function defineProject(definition: ProjectDefinition): ProjectBundle {
  const { id, name, width, description, groupName, address, symbolPrefix } = definition;
  const { value, fields, editedAt, favorite = false, versions = [], reviews = [] } = definition;
  const metadata = { description, groupName, address, symbolPrefix };
  const references = createReferences(definition);
  const getTimestamp = (ageDays: number): string => subDays(editedAt, ageDays).toISOString();
  const assignToProject = (field: Field): ProjectField => ({ ...field, projectId: id });

  return {
    project: {
      id,
      name,
      width,
      currentValue: formatHex(value),
      favorite,
      sourceTemplateId: null,
      createdAt: getTimestamp(versions.length + reviews.length + 1),
      updatedAt: getTimestamp(0),
      ...metadata,
    },
    fields: fields.map(assignToProject),
    references,
    versions: versions.map((version, index) => ({
      id: `${id}-version-${index}`,
      projectId: id,
      name: version.name,
      createdAt: getTimestamp(versions.length - index),
      snapshot: {
        width,
        currentValue: formatHex(version.value ?? value),
        fields: (version.fields ?? fields).map(assignToProject),
        ...metadata,
      },
    })),
    reviews: reviews.map((review, index) => ({
      id: `${id}-review-${index}`,
      projectId: id,
      ...review,
      referenceIds: references.slice(0, 2).map((reference) => reference.id),
      createdAt: getTimestamp(index + 1),
      updatedAt: getTimestamp(index),
    })),
  };
}
