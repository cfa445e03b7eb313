import type { BitRange } from '../bits/bitRange';
import { createId } from '../model/createId';
import type { Field } from '../model/field';
import { MAX_FIELD_NAME_LENGTH } from '../model/limits';
import { FIELD_COLORS } from './fieldColors';

export type FieldProperties = Pick<Field, 'name' | 'lsb' | 'msb'> & Partial<Field>;

/** Omitted properties default to a read/write field with a new id and an unknown reset value. */
export function createField(properties: FieldProperties): Field {
  return {
    id: properties.id ?? createId(),
    name: properties.name,
    lsb: properties.lsb,
    msb: properties.msb,
    description: properties.description ?? '',
    color: properties.color ?? FIELD_COLORS[0],
    access: properties.access ?? 'RW',
    resetValue: properties.resetValue ?? null,
    choices: properties.choices ?? [],
    numberFormat: properties.numberFormat ?? null,
  };
}

/** Returns `name` if it is unused, otherwise `NAME_2`, `NAME_3`, … within `MAX_FIELD_NAME_LENGTH`. */
export function createUniqueFieldName(name: string, usedNames: ReadonlySet<string>): string {
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber++) {
    const suffix = `_${copyNumber}`;
    candidate = name.slice(0, MAX_FIELD_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

export function getReservedFieldName({ lsb, msb }: BitRange): string {
  return lsb === msb ? `RSVD_${lsb}` : `RSVD_${msb}_${lsb}`;
}

export function createReservedField(bitRange: BitRange, usedNames: ReadonlySet<string>): Field {
  const name = createUniqueFieldName(getReservedFieldName(bitRange), usedNames);
  return createField({ name, lsb: bitRange.lsb, msb: bitRange.msb, access: 'RSVD' });
}

/** Replaces the field with the same id, or appends `savedField` if there is none. */
export function upsertField(fields: readonly Field[], savedField: Field): Field[] {
  if (!fields.some((field) => field.id === savedField.id)) return [...fields, savedField];
  return fields.map((field) => (field.id === savedField.id ? { ...field, ...savedField } : field));
}
