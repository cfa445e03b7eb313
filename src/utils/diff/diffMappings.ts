import uniqBy from 'lodash/uniqBy';

import { createField } from '../layout/createField';
import type { Field } from '../model/field';
import type { FieldMapping } from '../model/reference';
import type { FieldChange } from './change';
import { diffFieldMapping, diffFields, sortFieldChanges } from './diffFields';

/** A reference's `baselineMappings` or a version's fields. */
type Baseline = readonly FieldMapping[];

function isSameMapping(mapping: FieldMapping, other: FieldMapping | undefined): boolean {
  return (
    other !== undefined &&
    mapping.id === other.id &&
    mapping.name === other.name &&
    mapping.lsb === other.lsb &&
    mapping.msb === other.msb
  );
}

function isSameBaseline(baseline: Baseline, other: Baseline | undefined): boolean {
  if (baseline.length !== other?.length) return false;
  for (let index = 0; index < baseline.length; index++) {
    if (!isSameMapping(baseline[index] as FieldMapping, other[index])) return false;
  }
  return true;
}

/** Returns the fields that were renamed, moved, resized or removed since any of `baselines`, each change once. */
export function diffMappings(baselines: readonly Baseline[], fields: readonly Field[]): FieldChange[] {
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  // Most references share a baseline. Dropping the consecutive repeats is cheaper than hashing them.
  const outdatedMappingSets = baselines
    .filter((baseline, index) => !isSameBaseline(baseline, baselines[index - 1]))
    .map((baseline) => baseline.filter((mapping) => !isSameMapping(mapping, fieldsById.get(mapping.id))));
  const fieldChanges = uniqBy(outdatedMappingSets, (mappings) => JSON.stringify(mappings))
    .flatMap((mappings) => diffFields(mappings.map(createField), fields, diffFieldMapping))
    .filter((fieldChange) => fieldChange.kind !== 'added');
  return sortFieldChanges(uniqBy(fieldChanges, ({ field, changes }) => field.id + JSON.stringify(changes)));
}
