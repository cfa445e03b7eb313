import { MAX_FIELD_COUNT } from '../../../model/limits';
import { isAlias } from '../constants/constant';
import { formatNames } from '../constants/macroNames';
import { getSourceIndex, type HeaderField } from '../fields/headerField';
import { containsMask, hasOverlap, isSingleBit, mergeMasks } from '../masks';

/** Bounds the pairwise comparison. A register with more fields exceeds the field limit in any case. */
const MAX_COMPARED_FIELD_COUNT = MAX_FIELD_COUNT * 2;

/** Returns `MODE` for the stems `MODE0` and `MODE_1`, and `null` for a stem without a number. */
function removeNumber(stem: string): string | null {
  return /^(.*?)_?\d+$/.exec(stem)?.[1] ?? null;
}

/**
 * `MODE0` inside MODE is a macro for one of its bits. With a position of its own it is a field, unless MODE has
 * one first: Microchip defines the fields EN0 and EN1, and then EN only to write them together.
 */
function isPerBitMacro(field: HeaderField, parent: HeaderField): boolean {
  const { stem, mask, evidence } = field;
  if (!isSingleBit(mask) || !containsMask(parent.mask, mask)) return false;
  if (!stem.startsWith(parent.stem) || !/^_?\d+$/.test(stem.slice(parent.stem.length))) return false;
  return (
    evidence !== 'position' ||
    (parent.evidence === 'position' && getSourceIndex(parent) < getSourceIndex(field))
  );
}

/** Returns the fields that `field` only groups, as `ERRORS_MASK` groups error flags. */
function findCombinedFields(field: HeaderField, fields: readonly HeaderField[]): HeaderField[] {
  const parts = fields.filter(
    ({ mask }) => mask !== 0n && mask !== field.mask && containsMask(field.mask, mask),
  );
  if (!parts[0] || mergeMasks(parts) !== field.mask || hasOverlap(parts)) return [];

  const areFlags = parts.every(({ mask }) => isSingleBit(mask));
  const series = removeNumber(parts[0].stem);
  const isGroup =
    field.evidence === 'position'
      ? areFlags && series !== null && parts.every(({ stem }) => removeNumber(stem) === series)
      : field.members.length === 0 && (areFlags || isAlias(field.definitions[0]));
  return isGroup ? parts : [];
}

/** Whether `fields` overlap only through masks that group other fields. */
export function fitsOneRegister(fields: readonly HeaderField[]): boolean {
  if (!hasOverlap(fields)) return true;
  if (fields.length > MAX_COMPARED_FIELD_COUNT) return false;
  return !hasOverlap(fields.filter((field) => findCombinedFields(field, fields).length === 0));
}

/** Lower is stronger. Fields of rank 0 may overlap each other: some registers have a layout per mode. */
function getRank({ evidence, definitions }: HeaderField): number {
  if (isAlias(definitions[0])) return 2;
  const hasOnlyPosition = evidence === 'position' && definitions.length === 1;
  return evidence === 'value' || hasOnlyPosition ? 1 : 0;
}

function takesPrecedence(other: HeaderField, field: HeaderField): boolean {
  if ((other.mask & field.mask) === 0n || getRank(field) === 0) return false;
  return (getRank(other) - getRank(field) || getSourceIndex(other) - getSourceIndex(field)) < 0;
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
    const names = bits
      .filter((bit) => bit.evidence === 'position' && !bit.isPositional)
      .map(({ name }) => name);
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
    const relation = original?.mask === field.mask ? 'is another name for' : 'overlaps';
    if (original) skipField(field, `it ${relation} ${original.name}`);
  }
  return fields;
}
