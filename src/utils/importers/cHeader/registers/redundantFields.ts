import { MAX_FIELD_COUNT } from '../../../model/limits';
import { isAlias } from '../constant';
import { getSourceIndex, hasPositionMacro, type HeaderField } from '../fields/headerField';
import { formatNames } from '../macroNames';
import { containsMask, hasOverlap, isSingleBit, mergeMasks } from '../masks';

/** Bounds the pairwise comparison. A register with more fields exceeds the field limit in any case. */
const MAX_COMPARED_FIELD_COUNT = MAX_FIELD_COUNT * 2;

/** `MODE0` and `MODE_1` inside MODE. */
function isNumberedBit(field: HeaderField, parent: HeaderField): boolean {
  return (
    field.kind !== 'labeled' &&
    field.stem.startsWith(parent.stem) &&
    /^_?\d+$/.test(field.stem.slice(parent.stem.length)) &&
    isSingleBit(field.mask) &&
    containsMask(parent.mask, field.mask)
  );
}

/** Microchip defines the fields EN0 and EN1 first, and then EN only to write them together. */
function isPerBitMacro(field: HeaderField, parent: HeaderField): boolean {
  return (
    isNumberedBit(field, parent) &&
    (!hasPositionMacro(field) || getSourceIndex(parent) < getSourceIndex(field))
  );
}

/** Returns the fields that `field` only groups, as `ERRORS_MASK` groups error flags. */
function findCombinedFields(field: HeaderField, fields: readonly HeaderField[]): HeaderField[] {
  if (isSingleBit(field.mask)) return [];
  const parts = fields.filter(
    ({ mask }) => mask !== 0n && mask !== field.mask && containsMask(field.mask, mask),
  );
  const isGroup = hasPositionMacro(field)
    ? parts.every((part) => isNumberedBit(part, field))
    : field.members.length === 0 &&
      (isAlias(field.definitions[0]) || parts.every(({ mask }) => isSingleBit(mask)));
  return isGroup && mergeMasks(parts) === field.mask && !hasOverlap(parts) ? parts : [];
}

/** Whether `fields` overlap only through masks that group other fields. */
export function fitsOneRegister(fields: readonly HeaderField[]): boolean {
  if (!hasOverlap(fields)) return true;
  if (fields.length > MAX_COMPARED_FIELD_COUNT) return false;
  return !hasOverlap(fields.filter((field) => findCombinedFields(field, fields).length === 0));
}

/** Fields with their own position and mask macros may overlap: some registers have a layout per mode. */
function takesPrecedence(other: HeaderField, field: HeaderField): boolean {
  if (other === field || (other.mask & field.mask) === 0n) return false;
  const isEarlier = getSourceIndex(other) < getSourceIndex(field);
  const isOtherAlias = isAlias(other.definitions[0]);
  if (isAlias(field.definitions[0])) return !isOtherAlias || isEarlier;
  return field.kind === 'single' && !isOtherAlias && (other.kind !== 'single' || isEarlier);
}

function skipField(field: HeaderField, skipReason: string): void {
  field.skipReason = skipReason;
  field.mask = 0n;
}

function removePerBitMacros(fields: readonly HeaderField[]): HeaderField[] {
  const perBitFields = new Set<HeaderField>();
  for (const parent of fields) {
    const bits = fields.filter((field) => isPerBitMacro(field, parent));
    bits.forEach((bit) => perBitFields.add(bit));
    // AVR gives every bit a position macro. Elsewhere, a bit that has one may be meant as a field.
    const names = bits.filter((bit) => hasPositionMacro(bit) && !bit.isPositional).map(({ name }) => name);
    if (names.length > 0)
      parent.adjustmentMessages.push(`Read as its bits, not as fields: ${formatNames(names)}.`);
  }
  return fields.filter((field) => !perBitFields.has(field));
}

/** Removes per-bit macros, and marks aliases and combinations of other fields as skipped. */
export function removeRedundantFields(allFields: HeaderField[]): HeaderField[] {
  if (allFields.length > MAX_COMPARED_FIELD_COUNT || !hasOverlap(allFields)) return allFields;
  const fields = removePerBitMacros(allFields);
  for (const field of fields) {
    const names = findCombinedFields(field, fields).map(({ name }) => name);
    if (names.length > 0) skipField(field, `it combines ${formatNames(names)}`);
  }
  for (const field of fields) {
    const original = fields.find((other) => takesPrecedence(other, field));
    if (!original) continue;
    skipField(
      field,
      `it ${original.mask === field.mask ? 'is another name for' : 'overlaps'} ${original.name}`,
    );
  }
  return fields;
}
