import memoize from 'lodash/memoize';

import { createField } from '../layout/createField';
import { createId } from '../model/createId';
import type { Field } from '../model/field';
import type { ProjectBundle } from '../model/projectBundle';
import type { Template } from '../model/template';

/** Returns copies with new ids and no `projectId`. */
export function copyFields(fields: readonly Field[]): Field[] {
  return fields.map((field) => createField({ ...field, id: createId() }));
}

/** Returns an editable copy with new ids. */
export function copyTemplate(template: Template): Template {
  return { ...template, id: createId(), builtIn: false, fields: copyFields(template.fields) };
}

/**
 * Returns a copy with new ids. Each old id maps to one new id everywhere, so a field keeps its identity
 * across snapshots and baselines, and reviews keep their links.
 */
export function copyProjectBundle(bundle: ProjectBundle): ProjectBundle {
  const projectId = createId();
  const mapId = memoize<(oldId: string) => string>(() => createId());
  const copyRecord = <Child extends { id: string; projectId: string }>(record: Child): Child => ({
    ...record,
    id: mapId(record.id),
    projectId,
  });

  return {
    project: { ...bundle.project, id: projectId },
    fields: bundle.fields.map(copyRecord),
    references: bundle.references.map((reference) => ({
      ...copyRecord(reference),
      baselineMappings: reference.baselineMappings.map((mapping) => ({ ...mapping, id: mapId(mapping.id) })),
    })),
    versions: bundle.versions.map((version) => ({
      ...copyRecord(version),
      snapshot: { ...version.snapshot, fields: version.snapshot.fields.map(copyRecord) },
    })),
    reviews: bundle.reviews.map((review) => ({
      ...copyRecord(review),
      referenceIds: review.referenceIds.map((referenceId) => mapId(referenceId)),
    })),
  };
}
