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
  const fieldChanges = uniqBy(baselines, (baseline) => JSON.stringify(baseline))
    .flatMap((baseline) => diffFields(baseline.map(createField), fields, diffFieldMapping))
    .filter((fieldChange) => fieldChange.kind !== 'added');
  return sortFieldChanges(uniqBy(fieldChanges, ({ field, changes }) => field.id + JSON.stringify(changes)));
}
