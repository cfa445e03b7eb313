import uniqBy from 'lodash/uniqBy';

import { createField } from '../layout/createField';
import type { Field } from '../model/field';
import type { FieldMapping } from '../model/reference';
import type { FieldChange } from './change';
import { diffFieldMapping, diffFields, sortFieldChanges } from './diffFields';

/**
 * Returns the fields that were renamed, moved, resized or removed since any of `baselines`, each distinct
 * change once. A baseline is a reference's `baselineMappings` or a version's fields.
 */
export function diffMappings(
  baselines: readonly (readonly FieldMapping[])[],
  fields: readonly Field[],
): FieldChange[] {
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  const isOutdated = ({ id, name, lsb, msb }: FieldMapping): boolean => {
    const field = fieldsById.get(id);
    return field?.name !== name || field.lsb !== lsb || field.msb !== msb;
  };
  // Many references share a baseline, so each distinct set of outdated mappings is diffed once.
  const outdatedMappingSets = baselines.map((baseline) => baseline.filter(isOutdated));
  const fieldChanges = uniqBy(outdatedMappingSets, (mappings) => JSON.stringify(mappings))
    .flatMap((mappings) => diffFields(mappings.map(createField), fields, diffFieldMapping))
    .filter((fieldChange) => fieldChange.kind !== 'added');
  return sortFieldChanges(uniqBy(fieldChanges, ({ field, changes }) => field.id + JSON.stringify(changes)));
}
