import groupBy from 'lodash/groupBy';

import {
  countRangeBits,
  createBitRange,
  describeBitRanges,
  formatBitRangeList,
  isValidRange,
} from '../../bits/bitRange';
import type { Field } from '../../model/field';
import type { Layout } from '../../model/register';
import { formatList } from '../../text/formatList';
import { getUnassignedRanges, getValidFields } from '../coverage';
import { formatFieldLabel } from '../formatFieldLabel';
import { diagnoseChoices, diagnoseResetDisagreement, diagnoseResetOverflow } from './diagnoseResets';
import type { Diagnostic } from './diagnostic';
import { findOverlaps, type Overlap } from './findOverlaps';

function diagnoseRange(field: Field, width: number): Diagnostic[] {
  if (isValidRange(field, width)) return [];
  const cause = field.lsb > field.msb ? 'has its LSB above its MSB' : `extends past bit ${width - 1}`;
  return [
    {
      kind: 'invalid_range',
      severity: 'error',
      property: 'bitRange',
      title: 'Invalid range',
      message: `${formatFieldLabel(field)} ${cause}.`,
      fieldIds: [field.id],
      bitRanges: [createBitRange(field.lsb, field.msb)],
    },
  ];
}

function diagnoseOverlap({ first, second, sharedRange }: Overlap): Diagnostic {
  const pronoun = sharedRange.lsb === sharedRange.msb ? 'it' : 'them';
  return {
    kind: 'overlap',
    severity: 'error',
    property: 'bitRange',
    title: `Overlap on ${describeBitRanges([sharedRange])}`,
    message: `${formatFieldLabel(first)} and ${formatFieldLabel(second)} both claim ${pronoun}.`,
    fieldIds: [first.id, second.id],
    bitRanges: [sharedRange],
  };
}

function diagnoseNames(fields: Field[]): Diagnostic[] {
  return Object.values(groupBy(fields, (field) => field.name.toUpperCase()))
    .filter((collidingFields) => collidingFields.length > 1)
    .map((collidingFields) => ({
      kind: 'naming_collision',
      severity: 'error',
      property: 'name',
      title: 'Naming collision',
      message: `${formatList(collidingFields.map(formatFieldLabel))} have the same name.`,
      fieldIds: collidingFields.map((field) => field.id),
      bitRanges: collidingFields.map((field) => createBitRange(field.lsb, field.msb)),
    }));
}

function diagnoseUnassignedBits(layout: Layout): Diagnostic[] {
  const bitRanges = getUnassignedRanges(layout);
  if (bitRanges.length === 0) return [];
  const rangeList = formatBitRangeList(bitRanges);
  const subject = countRangeBits(bitRanges) === 1 ? `Bit ${rangeList} belongs` : `${rangeList} belong`;
  return [
    {
      kind: 'unassigned_bits',
      severity: 'warning',
      property: 'bitRange',
      title: 'Unassigned bits',
      message: `${subject} to no field.`,
      fieldIds: [],
      bitRanges,
    },
  ];
}

/** Returns every error, then the warning for unassigned bits if there are any. */
export function diagnoseLayout(layout: Layout): Diagnostic[] {
  const validFields = getValidFields(layout);
  const overlaps = findOverlaps(validFields);
  return [
    ...layout.fields.flatMap((field) => diagnoseRange(field, layout.width)),
    ...overlaps.map(diagnoseOverlap),
    ...diagnoseNames(layout.fields),
    ...validFields.flatMap(diagnoseResetOverflow),
    ...overlaps.flatMap(diagnoseResetDisagreement),
    ...validFields.flatMap(diagnoseChoices),
    ...diagnoseUnassignedBits(layout),
  ];
}
