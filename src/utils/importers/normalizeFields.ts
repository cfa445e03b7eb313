import countBy from 'lodash/countBy';
import deburr from 'lodash/deburr';
import * as v from 'valibot';

import { formatBitRange, getFieldWidth } from '../bits/bitRange';
import { extractFieldValue, getMaxValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { createUniqueFieldName, getReservedFieldName } from '../layout/createField';
import { getPaletteColor } from '../layout/fieldColors';
import type { RegisterReset } from '../layout/resetValue';
import { sortFields } from '../layout/sortFields';
import { FIELD_NAME_PATTERN, FieldSchema, type Field, type NumberFormat } from '../model/field';
import { MAX_DESCRIPTION_LENGTH, MAX_FIELD_NAME_LENGTH } from '../model/limits';
import { formatCount } from '../text/formatCount';
import { normalizeChoices } from './normalizeChoices';
import type { RawAdjustment, RawField, ReportAdjustment } from './rawRegister';
import { quoteText, shortenText } from './shortenText';

/** `RES` without a period is not reserved: it is the usual name of an ADC's resolution field. */
const RESERVED_NAME_PATTERN = /^\s*(?:[_(]*(?:reserved|rsvd|rsrvd|resvd)[\d_ ]*\)?|res\.|[-–—]+)\s*$/i;

export function isReservedName(name: string): boolean {
  return RESERVED_NAME_PATTERN.test(name);
}

/** Returns '' if `rawName` has no letter or digit. */
function convertToIdentifier(rawName: string): string {
  if (FIELD_NAME_PATTERN.test(rawName)) return rawName.slice(0, MAX_FIELD_NAME_LENGTH);
  const words: string[] = deburr(rawName).toUpperCase().match(/\w+/g) ?? [];
  return words.join('_').replace(/^\d/, '_$&').slice(0, MAX_FIELD_NAME_LENGTH);
}

/** Returns a function that names each of `rawFields` once. A suffix never takes another field's name. */
function createFieldNamer(
  rawFields: readonly RawField[],
): (rawField: RawField, isReserved: boolean) => string {
  const identifierCounts = countBy(rawFields, (rawField) => convertToIdentifier(rawField.name));
  const assignedNames = new Set<string>();
  return (rawField, isReserved) => {
    const identifier = convertToIdentifier(rawField.name);
    let name = identifier || `FIELD_${rawField.lsb}`;
    if (isReserved && (identifier === '' || identifierCounts[identifier] !== 1)) {
      name = getReservedFieldName(rawField);
    }
    if (name !== identifier || assignedNames.has(name)) {
      name = createUniqueFieldName(name, new Set([...assignedNames, ...Object.keys(identifierCounts)]));
    }
    assignedNames.add(name);
    return name;
  };
}

function normalizeReset(
  rawField: RawField,
  reset: RegisterReset | null,
  report: ReportAdjustment,
): string | null {
  const fieldWidth = getFieldWidth(rawField);
  const maxValue = getMaxValue(fieldWidth);
  const { resetValue = null } = rawField;
  if (resetValue !== null) {
    if (resetValue >= 0n && resetValue <= maxValue) return formatHex(resetValue);
    report(`Reset value skipped: ${resetValue} doesn’t fit in ${formatCount(fieldWidth, 'bit')}.`);
    return null;
  }

  if (reset === null) return null;
  const knownMask = extractFieldValue(reset.knownMask, rawField);
  if (knownMask === maxValue) return formatHex(extractFieldValue(reset.value, rawField));
  if (knownMask !== 0n) report('Reset value skipped: only some of its bits are defined.');
  return null;
}

function normalizeColor({ color }: RawField, paletteIndex: number, report: ReportAdjustment): string {
  if (color === undefined) return getPaletteColor(paletteIndex);
  if (v.safeParse(FieldSchema.entries.color, color).success) return color;
  report(`Color ${quoteText(color)} replaced: it isn’t in #RRGGBB form.`);
  return getPaletteColor(paletteIndex);
}

function normalizeNumberFormat(
  { numberFormat = null }: RawField,
  report: ReportAdjustment,
): NumberFormat | null {
  if (numberFormat === null || v.is(FieldSchema.entries.numberFormat, numberFormat)) return numberFormat;
  report('Number format skipped: its scale, offset or unit isn’t valid.');
  return null;
}

/** Converts fields with valid bit ranges, in order, and appends each change to `adjustments`. */
export function normalizeFields(
  rawFields: readonly RawField[],
  reset: RegisterReset | null,
  adjustments: RawAdjustment[],
): Field[] {
  const assignName = createFieldNamer(rawFields);
  const sortedFields = sortFields(rawFields);

  return rawFields.map((rawField, index) => {
    const isReserved =
      rawField.access === 'RSVD' || (!rawField.hasExactAccess && isReservedName(rawField.name));
    const name = assignName(rawField, isReserved);
    const report: ReportAdjustment = (message) => adjustments.push({ fieldName: name, message });

    if (rawField.name === '') report(`Named by its position: ${formatBitRange(rawField)} has no name.`);
    else if (rawField.name !== name) report(`Renamed from ${quoteText(rawField.name)}.`);
    rawField.adjustmentMessages?.forEach((message) => report(message));

    return {
      // Equal input gives equal output, which the import job hashes. A project gets new field ids.
      id: `field-${index}`,
      name,
      lsb: rawField.lsb,
      msb: rawField.msb,
      description: shortenText(rawField.description ?? '', MAX_DESCRIPTION_LENGTH, 'Description', report),
      color: normalizeColor(rawField, sortedFields.indexOf(rawField), report),
      access: isReserved ? 'RSVD' : (rawField.access ?? 'RW'),
      resetValue: normalizeReset(rawField, reset, report),
      choices: normalizeChoices(rawField.choices ?? [], getFieldWidth(rawField), report),
      numberFormat: normalizeNumberFormat(rawField, report),
    };
  });
}
