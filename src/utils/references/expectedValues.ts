import pickBy from 'lodash/pickBy';

import { isValidRange } from '../bits/bitRange';
import { extractFieldValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { isReserved, type Field } from '../model/field';
import type { ExpectedValues, ReferenceInput } from '../model/reference';
import type { Layout } from '../model/register';
import { findBaselineField } from './compareReference';
import { getUniquelyNamedFields } from './fieldMatchers';

/** Returns the fields that can have an expected value, most significant first. */
export function getCheckableFields(layout: Layout): Field[] {
  return getUniquelyNamedFields(layout).filter((field) => isValidRange(field, layout.width));
}

function decodeFields(fields: readonly Field[], rawValue: bigint): ExpectedValues {
  return Object.fromEntries(
    fields.map((field) => [field.name, formatHex(extractFieldValue(rawValue, field))]),
  );
}

/**
 * Returns the default expected values of `rawValue`. A reserved field is included only if one of its bits is
 * set: assigning those bits later changes what the value means, while assigning clear bits does not.
 */
export function decodeExpectedValues(layout: Layout, rawValue: bigint): ExpectedValues {
  const fields = getCheckableFields(layout).filter(
    (field) => !isReserved(field) || extractFieldValue(rawValue, field) !== 0n,
  );
  return decodeFields(fields, rawValue);
}

type MigratedValues = { expected: ExpectedValues; droppedFieldNames: string[] };

/** Keys the expected values by the fields' current names, and drops those that no field can decode. */
export function migrateExpectedValues(reference: ReferenceInput, layout: Layout): MigratedValues {
  const fieldNames = new Set(getCheckableFields(layout).map((field) => field.name));
  const expected = pickBy(reference.expected, (_expectedHex, fieldName) => fieldNames.has(fieldName));
  const droppedFieldNames: string[] = [];
  for (const [fieldName, expectedHex] of Object.entries(reference.expected)) {
    if (fieldNames.has(fieldName)) continue;
    const newName = findBaselineField(reference, layout, fieldName)?.name;
    if (newName && fieldNames.has(newName) && !(newName in expected)) expected[newName] = expectedHex;
    else droppedFieldNames.push(fieldName);
  }
  return { expected, droppedFieldNames };
}

/** Returns what `layout` decodes for the fields that the reference checks, under their current names. */
export function decodeCheckedFields(reference: ReferenceInput, layout: Layout): ExpectedValues {
  const { expected } = migrateExpectedValues(reference, layout);
  const fields = getCheckableFields(layout).filter((field) => field.name in expected);
  return decodeFields(fields, BigInt(reference.rawValue));
}

/** Returns the fields whose expected value `decodeCheckedFields` changes or drops. A rename alone keeps it. */
export function findOverwrittenFieldNames(reference: ReferenceInput, layout: Layout): string[] {
  const { expected, droppedFieldNames } = migrateExpectedValues(reference, layout);
  const decoded = decodeCheckedFields(reference, layout);
  const changedFieldNames = Object.keys(decoded).filter(
    (fieldName) => decoded[fieldName] !== expected[fieldName],
  );
  return [...changedFieldNames, ...droppedFieldNames];
}
