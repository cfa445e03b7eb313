import minBy from 'lodash/minBy';

import type { BitRange } from '../bits/bitRange';
import { isReserved, type Field } from '../model/field';

/** The light-theme values, which `Field.color` stores. The theme maps each to its dark counterpart. */
export const FIELD_COLORS = [
  '#225ED0',
  '#0A7568',
  '#A25100',
  '#7B45D6',
  '#B82A6C',
  '#4C7410',
  '#086F96',
  '#856400',
] as const;

export type FieldColor = (typeof FIELD_COLORS)[number];

/** Cycles through the palette, so fields colored in bit order differ from their neighbors. */
export function getPaletteColor(index: number): FieldColor {
  return FIELD_COLORS[index % FIELD_COLORS.length] ?? FIELD_COLORS[0];
}

function getBitDistance(first: BitRange, second: BitRange): number {
  return Math.max(first.lsb - second.msb, second.lsb - first.msb, 0);
}

/** Picks an unused color for a new field at `bitRange`, or else the color whose nearest use is farthest. */
export function pickFieldColor(fields: readonly Field[], bitRange: BitRange): FieldColor {
  const getNearestDistance = (color: FieldColor): number => {
    const coloredFields = fields.filter((field) => field.color === color && !isReserved(field));
    return Math.min(...coloredFields.map((field) => getBitDistance(field, bitRange)));
  };
  return minBy(FIELD_COLORS, (color) => -getNearestDistance(color)) ?? FIELD_COLORS[0];
}
