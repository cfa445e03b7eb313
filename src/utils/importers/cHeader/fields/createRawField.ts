import uniq from 'lodash/uniq';

import { getFieldWidth, type BitRange } from '../../../bits/bitRange';
import type { Access } from '../../../model/access';
import { extractChoices } from '../../notation/extractChoices';
import { parseAccess } from '../../notation/parseAccess';
import type { RawField, ReportAdjustment } from '../../rawRegister';
import { joinCommentLines } from '../commentText';
import { getContiguousRange } from '../masks';
import { readFieldComments } from './fieldComments';
import { readFieldMembers } from './fieldMembers';
import type { FieldProperties, HeaderField } from './headerField';
import { readLabeledProperties } from './labeledFields';

/** Macros take precedence over comments. */
function readVendorProperties(
  field: HeaderField,
  bitRange: BitRange,
  report: ReportAdjustment,
): FieldProperties {
  const { accessText, resetValue, choices } = readFieldMembers(field, bitRange, report);
  const comments = readFieldComments(field);
  return {
    description: joinCommentLines(comments.description.split('\n')),
    accessText: accessText ?? comments.accessText,
    resetValue: resetValue ?? comments.resetValue,
    choices: choices.length > 0 ? choices : extractChoices(comments.description, getFieldWidth(bitRange)),
  };
}

/** Returns `null` for a skipped field. */
export function createRawField(field: HeaderField, registerAccess: Access | undefined): RawField | null {
  if (field.mask === 0n) return null;
  const bitRange = getContiguousRange(field.mask);

  const report: ReportAdjustment = (message) => field.adjustmentMessages.push(message);
  for (const constant of field.definitions.concat(field.members)) constant.adjustmentMessages.forEach(report);

  const { description, accessText, resetValue, choices } =
    field.kind === 'labeled' ? readLabeledProperties(field) : readVendorProperties(field, bitRange, report);
  return {
    name: field.name,
    lsb: bitRange.lsb,
    msb: bitRange.msb,
    description,
    access: accessText === null ? registerAccess : parseAccess(accessText, report),
    hasExactAccess: field.kind === 'labeled',
    resetValue,
    choices,
    adjustmentMessages: uniq(field.adjustmentMessages),
  };
}
