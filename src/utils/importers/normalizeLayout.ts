import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { describeBitRanges, formatBitRange, getMaskRanges, isValidRange } from '../bits/bitRange';
import { combineMasks, extractFieldValue, truncateValue } from '../bits/fieldMath';
import { getReservedFieldName } from '../layout/createField';
import type { RegisterReset } from '../layout/resetValue';
import type { Field } from '../model/field';
import { MAX_FIELD_COUNT, MAX_RECORD_SIZE_BYTES, MAX_REGISTER_WIDTH } from '../model/limits';
import { REGISTER_WIDTHS, type Layout, type RegisterWidth } from '../model/register';
import { formatByteSize } from '../text/byteSize';
import { formatCount } from '../text/formatCount';
import { isWithinRecordLimit } from '../workspace/recordSize';
import { normalizeFields } from './normalizeFields';
import {
  createNote,
  type RawAdjustment,
  type RawField,
  type RawLayout,
  type ReportAdjustment,
} from './rawRegister';

/** A layout with no more choices than this fits in one record even if all of its text is at the limit. */
const MAX_UNMEASURED_CHOICE_COUNT = 512;

/** Returns the narrowest register width that holds `bitCount` bits, or the widest if none does. */
export function getFittingWidth(bitCount: number): RegisterWidth {
  return REGISTER_WIDTHS.find((width) => width >= bitCount) ?? MAX_REGISTER_WIDTH;
}

function selectImportableFields(rawFields: readonly RawField[], adjustments: RawAdjustment[]): RawField[] {
  let fieldCount = 0;
  return rawFields.filter((rawField) => {
    const { name, lsb, msb } = rawField;
    const hasValidRange =
      Number.isInteger(lsb) && Number.isInteger(msb) && isValidRange(rawField, MAX_REGISTER_WIDTH);
    if (hasValidRange && ++fieldCount <= MAX_FIELD_COUNT) return true;

    const cause = hasValidRange
      ? `a layout holds at most ${MAX_FIELD_COUNT} fields`
      : `${formatBitRange(rawField)} isn’t a range within bits ${MAX_REGISTER_WIDTH - 1} to 0`;
    adjustments.push({ fieldName: name, message: `Skipped: ${cause}.` });
    return false;
  });
}

function normalizeWidth(
  rawWidth: number | null,
  rawFields: RawField[],
  adjustments: RawAdjustment[],
): RegisterWidth {
  const report: ReportAdjustment = (message) => adjustments.push({ fieldName: null, message });
  const usedBitCount = rawFields.reduce((bitCount, { msb }) => Math.max(bitCount, msb + 1), 0);
  const width = getFittingWidth(Math.max(rawWidth ?? 0, usedBitCount));
  if (rawWidth === null) {
    adjustments.push(createNote(`No width is given. ${width} bits is the narrowest that holds the fields.`));
  } else if (width < rawWidth) {
    report(`Narrowed from ${rawWidth} to ${width} bits, the widest layout.`);
  } else if (width > rawWidth) {
    const cause = usedBitCount > rawWidth ? ` to hold bit ${usedBitCount - 1}` : '';
    report(`Widened from ${rawWidth} to ${width} bits${cause}.`);
  }
  return width;
}

/** Only fields store reset values, so unassigned bits that reset to 1 need a reserved field. */
function createResetFields(rawFields: RawField[], width: number, reset: RegisterReset | null): RawField[] {
  if (reset === null || reset.value === 0n) return [];
  return getMaskRanges(truncateValue(reset.knownMask, width) & ~combineMasks(rawFields))
    .filter((bitRange) => extractFieldValue(reset.value, bitRange) !== 0n)
    .map((bitRange) => ({
      ...bitRange,
      name: getReservedFieldName(bitRange),
      access: 'RSVD',
      adjustmentMessages: [
        `Added as a reserved field to keep the reset value of ${describeBitRanges([bitRange])}.`,
      ],
    }));
}

/** Removes the longest choice lists from `fields` until they fit in one stored record. */
function enforceRecordLimit(fields: Field[], adjustments: RawAdjustment[]): void {
  if (sumBy(fields, (field) => field.choices.length) <= MAX_UNMEASURED_CHOICE_COUNT) return;
  for (const field of sortBy(fields, ({ choices }) => -choices.length)) {
    if (isWithinRecordLimit(fields)) return;
    const limit = formatByteSize(MAX_RECORD_SIZE_BYTES);
    const message = `${formatCount(field.choices.length, 'choice')} skipped: a layout holds at most ${limit}.`;
    adjustments.push({ fieldName: field.name, message });
    field.choices = [];
  }
}

/** Converts the width and fields of `rawLayout`, and appends each change to `adjustments`. */
export function normalizeLayout(rawLayout: RawLayout, adjustments: RawAdjustment[]): Layout {
  const { reset = null } = rawLayout;
  const sourceFields = selectImportableFields(rawLayout.fields, adjustments);
  const width = normalizeWidth(rawLayout.width, sourceFields, adjustments);
  const resetFields = createResetFields(sourceFields, width, reset);
  const rawFields = selectImportableFields(sourceFields.concat(resetFields), adjustments);
  const fields = normalizeFields(rawFields, reset, adjustments);
  enforceRecordLimit(fields, adjustments);
  return { width, fields };
}
