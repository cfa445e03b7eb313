import type { Field } from '../model/field';
import { formatList } from '../text/formatList';
import { formatFieldLabel } from './formatFieldLabel';
import { sortFields } from './sortFields';

export function findFieldsBeyondWidth(fields: readonly Field[], width: number): Field[] {
  return sortFields(fields.filter((field) => Math.max(field.lsb, field.msb) >= width));
}

/** Names the fields that block a change to `width`, or returns `undefined` if all of them fit. */
export function describeWidthConflict(fields: readonly Field[], width: number): string | undefined {
  const labels = findFieldsBeyondWidth(fields, width).map(formatFieldLabel);
  if (labels.length === 0) return undefined;
  const [verb, pronoun] = labels.length === 1 ? ['doesn’t', 'it'] : ['don’t', 'them'];
  return `${formatList(labels)} ${verb} fit in ${width} bits. Move or delete ${pronoun} first.`;
}
