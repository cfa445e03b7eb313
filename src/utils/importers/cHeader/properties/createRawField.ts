import uniq from 'lodash/uniq';

import { getFieldWidth } from '../../../bits/bitRange';
import type { Access } from '../../../model/access';
import { extractChoices } from '../../notation/extractChoices';
import { parseAccess } from '../../notation/parseAccess';
import type { RawAdjustment, RawField, ReportAdjustment } from '../../rawRegister';
import { joinCommentLines } from '../constants/commentText';
import type { HeaderField } from '../fields/headerField';
import { getContiguousRange } from '../masks';
import { readFieldComments } from './fieldComments';
import { readFieldMembers } from './fieldMembers';

export function describeSkippedField({ name, skipReason }: HeaderField): RawAdjustment {
  return { fieldName: name, message: `Skipped: ${skipReason}.` };
}

/** `field` must not be skipped. What its macros state takes precedence over its comments. */
export function createRawField(field: HeaderField, registerAccess: Access | undefined): RawField {
  const { name, mask, definitions, members, adjustmentMessages } = field;
  const report: ReportAdjustment = (message) => adjustmentMessages.push(message);
  for (const constant of definitions.concat(members)) constant.adjustmentMessages.forEach(report);

  const bitRange = getContiguousRange(mask);
  const macros = readFieldMembers(field, bitRange, report);
  const comments = readFieldComments(field);
  const accessText = macros.accessText ?? comments.accessText;
  return {
    name,
    lsb: bitRange.lsb,
    msb: bitRange.msb,
    description: joinCommentLines(comments.description.split('\n')),
    access: accessText === null ? registerAccess : parseAccess(accessText, report),
    resetValue: macros.resetValue ?? comments.resetValue,
    choices:
      macros.choices.length > 0
        ? macros.choices
        : extractChoices(comments.description, getFieldWidth(bitRange)),
    adjustmentMessages: uniq(adjustmentMessages),
  };
}
