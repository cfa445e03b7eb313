import groupBy from 'lodash/groupBy';

import { describeBitRanges, getFieldWidth, getMaskRanges } from '../../bits/bitRange';
import { getFieldMask, getMaxValue } from '../../bits/fieldMath';
import { formatHex } from '../../bits/formatValue';
import type { Field } from '../../model/field';
import { formatList } from '../../text/formatList';
import { formatFieldLabel } from '../formatFieldLabel';
import { getPositionedReset } from '../resetValue';
import type { Diagnostic } from './diagnostic';
import type { Overlap } from './findOverlaps';

function createFieldConflict(field: Field, property: 'resetValue' | 'choices', message: string): Diagnostic {
  return {
    kind: 'conflicting_reset',
    severity: 'error',
    property,
    title: property === 'choices' ? 'Conflicting choice' : 'Conflicting reset',
    message: `${formatFieldLabel(field)} ${message}`,
    fieldIds: [field.id],
    bitRanges: [{ lsb: field.lsb, msb: field.msb }],
  };
}

function describeCapacity(field: Field): string {
  const fieldWidth = getFieldWidth(field);
  const subject = fieldWidth === 1 ? '1 bit holds' : `${fieldWidth} bits hold`;
  return `${subject} at most ${formatHex(getMaxValue(fieldWidth))}`;
}

export function diagnoseResetOverflow(field: Field): Diagnostic[] {
  if (field.resetValue === null || getPositionedReset(field) !== null) return [];
  const message = `resets to ${field.resetValue}, but ${describeCapacity(field)}.`;
  return [createFieldConflict(field, 'resetValue', message)];
}

export function diagnoseChoices(field: Field): Diagnostic[] {
  if (field.choices.length === 0) return [];
  const maxValue = getMaxValue(getFieldWidth(field));
  const overflowMessages = field.choices
    .filter((choice) => BigInt(choice.value) > maxValue)
    .map((choice) => `has the choice ${choice.label} = ${choice.value}, but ${describeCapacity(field)}.`);
  const duplicateMessages = Object.entries(groupBy(field.choices, (choice) => choice.value))
    .filter(([, choices]) => choices.length > 1)
    .map(([value, choices]) => `uses ${value} for ${formatList(choices.map((choice) => choice.label))}.`);
  return [...overflowMessages, ...duplicateMessages].map((message) =>
    createFieldConflict(field, 'choices', message),
  );
}

export function diagnoseResetDisagreement({ first, second, sharedRange }: Overlap): Diagnostic[] {
  const firstReset = getPositionedReset(first);
  const secondReset = getPositionedReset(second);
  if (firstReset === null || secondReset === null) return [];

  const bitRanges = getMaskRanges((firstReset ^ secondReset) & getFieldMask(sharedRange));
  if (bitRanges.length === 0) return [];

  const fieldLabels = formatList([first, second].map(formatFieldLabel));
  return [
    {
      kind: 'conflicting_reset',
      severity: 'error',
      property: 'resetValue',
      title: 'Conflicting reset',
      message: `${fieldLabels} reset ${describeBitRanges(bitRanges)} to different values.`,
      fieldIds: [first.id, second.id],
      bitRanges,
    },
  ];
}
