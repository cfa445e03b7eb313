import { MAX_FIELD_COUNT } from '../../../model/limits';
import { isAlias } from '../evaluateConstants';
import type { HeaderField } from '../fields/headerField';
import { containsMask, hasOverlap, isSingleBit } from '../masks';

/** Bounds the pairwise comparison. A register with more fields exceeds the field limit in any case. */
const MAX_COMPARED_FIELD_COUNT = MAX_FIELD_COUNT * 2;

/** `MODE0` and `MODE_1` inside MODE. */
function isBitOf(field: HeaderField, parent: HeaderField): boolean {
  return (
    field.kind !== 'labeled' &&
    field.stem.startsWith(parent.stem) &&
    /^_?\d+$/.test(field.stem.slice(parent.stem.length)) &&
    isSingleBit(field.mask) &&
    containsMask(parent.mask, field.mask)
  );
}

/** Fields with their own position and mask macros may overlap: some registers have a layout per mode. */
function takesPrecedence(other: HeaderField, field: HeaderField): boolean {
  if (other === field || (other.mask & field.mask) === 0n) return false;
  const isEarlier = other.definitions[0].index < field.definitions[0].index;
  const isOtherAlias = isAlias(other.definitions[0]);
  if (isAlias(field.definitions[0])) return !isOtherAlias || isEarlier;
  return field.kind === 'single' && !isOtherAlias && (other.kind !== 'single' || isEarlier);
}

/** Removes per-bit macros, and marks aliases and combinations of other fields as skipped. */
export function removeRedundantFields(fields: HeaderField[]): HeaderField[] {
  if (fields.length > MAX_COMPARED_FIELD_COUNT || !hasOverlap(fields)) return fields;
  const wholeFields = fields.filter((field) => !fields.some((parent) => isBitOf(field, parent)));
  for (const field of wholeFields) {
    const original = wholeFields.find((other) => takesPrecedence(other, field));
    if (!original) continue;
    field.skipReason = `it ${original.mask === field.mask ? 'is another name for' : 'overlaps'} ${original.name}`;
    field.mask = 0n;
  }
  return wholeFields;
}
