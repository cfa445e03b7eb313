import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { getMaxValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { formatSafeWriteExpression } from '../exporters/code/codeModel';
import { C_LITERAL_SUFFIXES } from '../exporters/code/cSyntax';
import { findOverlaps } from '../layout/diagnostics/findOverlaps';
import type { Access } from '../model/access';
import type { Field } from '../model/field';
import type { Layout, RegisterWidth } from '../model/register';
import { formatList } from '../text/formatList';
import { listWritableFields, type WritePlan, type WritePreview } from './previewWrite';

type WriteNote = { tone: 'error' | 'warning' | 'neutral'; title: string; message: string };

export const TRIGGER_VERBS: Partial<Record<Access, string>> = {
  W1C: 'clear',
  W0C: 'clear',
  W1S: 'set',
  W1T: 'toggle',
};

/** A C statement that is safe whatever the register holds when it runs. `reg` is a volatile pointer. */
export function formatWriteStatement(plan: WritePlan, width: RegisterWidth): string {
  const literalSuffix = C_LITERAL_SUFFIXES[width];
  if (plan.clearMask === 0n && plan.setMask === 0n) return '*reg = *reg;';
  // No bit of the result comes from the read, which a write-only register may not permit.
  if ((plan.clearMask | plan.setMask) === getMaxValue(width))
    return `*reg = ${formatHex(plan.setMask)}${literalSuffix};`;
  return `*reg = ${formatSafeWriteExpression(plan, { operand: '*reg', literalSuffix })};`;
}

function formatNames(fields: readonly Field[]): string {
  return formatList(fields.map((field) => field.name));
}

function describeHazards(hazardFields: Field[]): string {
  const fieldsByVerb = groupBy(hazardFields, (field) => TRIGGER_VERBS[field.access]);
  const labelField = ({ name, access }: Field): string => `${name} (${access})`;
  return Object.entries(fieldsByVerb)
    .map(([verb, fields]) => `${verb} ${formatList(fields.map(labelField))}`)
    .join(', and ');
}

function findOverlappingWritableFields(layout: Layout): Field[] {
  const overlaps = findOverlaps(listWritableFields(layout));
  return uniq(overlaps.flatMap(({ first, second }) => [first, second]));
}

/** Lists what the user must know about the write, most serious first. */
export function listWriteNotes(preview: WritePreview, layout: Layout): WriteNote[] {
  const { unspecifiedFields, hazardFields, readClearedFields, defaultedFields } = preview;
  const overlappingFields = findOverlappingWritableFields(layout);
  const notes: WriteNote[] = [];
  if (unspecifiedFields.length > 0) {
    notes.push({
      tone: 'error',
      title: `Give a value for ${formatNames(unspecifiedFields)}`,
      message: 'A write-only field can’t be read back, and there is no reset value to use instead.',
    });
  }
  if (overlappingFields.length > 0) {
    notes.push({
      tone: 'warning',
      title: `${formatNames(overlappingFields)} overlap`,
      message: 'Writing one of them also writes the bits that it shares.',
    });
  }
  if (hazardFields.length > 0) {
    notes.push({
      tone: 'warning',
      title: 'A plain read-modify-write is unsafe',
      message: `It would also ${describeHazards(hazardFields)}. This write doesn’t.`,
    });
  }
  if (readClearedFields.length > 0) {
    notes.push({
      tone: 'warning',
      title: `The read clears ${formatNames(readClearedFields)}`,
      message: 'Keep the value that you read if you still need it.',
    });
  }
  if (defaultedFields.length > 0) {
    notes.push({
      tone: 'neutral',
      title: `Reset value used for ${formatNames(defaultedFields)}`,
      message: 'A write-only field can’t be read back. Tick it to write another value.',
    });
  }
  return notes;
}
