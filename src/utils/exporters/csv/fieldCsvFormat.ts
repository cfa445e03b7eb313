import type { Choice } from '../../model/field';

/** In file order. `mask` and `diagnostics` are derived; `mask` is zero-padded to the register's width. */
export const FIELD_CSV_COLUMN_TITLES = {
  name: 'Name',
  // Separate columns, because a spreadsheet converts "6:4" to a time of day.
  msb: 'MSB',
  lsb: 'LSB',
  mask: 'Mask',
  access: 'Access',
  resetValue: 'Reset',
  description: 'Description',
  choices: 'Choices',
  encoding: 'Encoding',
  scale: 'Scale',
  valueOffset: 'Value offset',
  unit: 'Unit',
  color: 'Color',
  diagnostics: 'Diagnostics',
} as const;

export type FieldCsvColumn = keyof typeof FIELD_CSV_COLUMN_TITLES;

const CHOICE_PATTERN = /(0x(?:0|[1-9A-F][0-9A-F]*))=((?:[^\\;]|\\[\\;])+)/g;

/** Formats "0x0=OFF; 0x1=ON". A backslash escapes `;` and `\` in a label. */
export function formatChoicesCell(choices: readonly Choice[]): string {
  return choices.map(({ value, label }) => `${value}=${label.replace(/[\\;]/g, '\\$&')}`).join('; ');
}

/** The exact inverse of `formatChoicesCell`. Returns `null` for text that it cannot have produced. */
export function parseChoicesCell(cell: string): Choice[] | null {
  const choices = [...cell.matchAll(CHOICE_PATTERN)].map(([, value = '', label = '']) => ({
    value,
    label: label.replace(/\\([\\;])/g, '$1'),
  }));
  return formatChoicesCell(choices) === cell ? choices : null;
}
