import { formatBitRange, getFieldWidth } from '../bits/bitRange';
import { PLAIN_NUMBER_FORMAT } from '../forms/numberFormatForm';
import { sortFields } from '../layout/sortFields';
import { isReserved, type Field, type NumberFormat } from '../model/field';
import {
  diffProperty,
  diffText,
  getHighestImpact,
  type Change,
  type ChangeImpact,
  type FieldChange,
} from './change';
import { diffChoices } from './diffChoices';
import { matchItems } from './matchItems';

/** A reserved field has no generated symbols. It reaches firmware only through the register's reset value. */
function isVisibleToFirmware(field: Field): boolean {
  return !isReserved(field) || BigInt(field.resetValue ?? 0) !== 0n;
}

function getPlacementImpact(field: Field, visibleImpact: ChangeImpact): ChangeImpact {
  return isVisibleToFirmware(field) ? visibleImpact : 'documentation';
}

function diffNumberFormats(beforeFormat: NumberFormat | null, afterFormat: NumberFormat | null): Change[] {
  const before = beforeFormat ?? PLAIN_NUMBER_FORMAT;
  const after = afterFormat ?? PLAIN_NUMBER_FORMAT;
  return [
    ...diffProperty('Encoding', before.encoding, after.encoding, 'breaking'),
    ...diffProperty('Scale', before.scale, after.scale, 'breaking'),
    ...diffProperty('Offset', before.valueOffset, after.valueOffset, 'breaking'),
    ...diffText('Unit', before.unit, after.unit),
  ];
}

/** Compares the name and the bit range. */
export function diffFieldMapping(before: Field, after: Field): Change[] {
  const rangeLabel = getFieldWidth(before) === getFieldWidth(after) ? 'Moved' : 'Resized';
  const rangeImpact = getPlacementImpact(before, 'breaking');
  return [
    ...diffProperty('Renamed', before.name, after.name, isReserved(before) ? 'documentation' : 'breaking'),
    ...diffProperty(rangeLabel, formatBitRange(before), formatBitRange(after), rangeImpact),
  ];
}

export function diffFieldDefinition(before: Field, after: Field): Change[] {
  return [
    ...diffFieldMapping(before, after),
    ...diffProperty('Access', before.access, after.access, 'breaking'),
    ...diffProperty('Reset', before.resetValue, after.resetValue, 'breaking'),
    ...diffChoices(before.choices, after.choices),
    ...diffNumberFormats(before.numberFormat, after.numberFormat),
    ...diffText('Description', before.description, after.description),
    ...diffProperty('Color', before.color.toUpperCase(), after.color.toUpperCase(), 'documentation'),
  ];
}

function createFieldChange(kind: FieldChange['kind'], field: Field, changes: Change[]): FieldChange {
  return { kind, field, impact: getHighestImpact(changes), changes };
}

function describePlacement(label: string, field: Field, visibleImpact: ChangeImpact): Change[] {
  return [{ impact: getPlacementImpact(field, visibleImpact), label, detail: formatBitRange(field) }];
}

/**
 * Returns the changed fields, most significant first. Fields are matched by id, so a rename is one change,
 * and then by name, because a field that was deleted and added again generates the same symbols.
 */
export function diffFields(
  beforeFields: readonly Field[],
  afterFields: readonly Field[],
  diffPair: (before: Field, after: Field) => Change[],
): FieldChange[] {
  const { pairs, removed, added } = matchItems(beforeFields, afterFields, [
    (field) => field.id,
    (field) => field.name,
  ]);
  const fieldChanges = [
    ...pairs.map(([before, after]) => createFieldChange('changed', after, diffPair(before, after))),
    ...removed.map((field) =>
      createFieldChange('removed', field, describePlacement('Removed', field, 'breaking')),
    ),
    ...added.map((field) => createFieldChange('added', field, describePlacement('Added', field, 'additive'))),
  ];
  return sortFieldChanges(fieldChanges.filter((fieldChange) => fieldChange.changes.length > 0));
}

export function sortFieldChanges(fieldChanges: readonly FieldChange[]): FieldChange[] {
  const entries = fieldChanges.map((fieldChange) => ({ ...fieldChange.field, fieldChange }));
  return sortFields(entries).map((entry) => entry.fieldChange);
}
