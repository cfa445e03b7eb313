import type { NumberFormat } from '../model/field';

const ENCODING_LABELS: Record<NumberFormat['encoding'], string> = {
  unsigned: 'Unsigned',
  signed: 'Two’s complement',
  float: 'IEEE 754 float',
};

/** Omits the parts that have no effect: "Two’s complement, scale 0.0625, unit °C". */
export function describeNumberFormat({ encoding, scale, valueOffset, unit }: NumberFormat): string {
  const parts = [ENCODING_LABELS[encoding]];
  if (scale !== '1') parts.push(`scale ${scale}`);
  if (valueOffset !== '0') parts.push(`offset ${valueOffset}`);
  if (unit !== '') parts.push(`unit ${unit}`);
  return parts.join(', ');
}
