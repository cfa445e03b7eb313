import { isReserved } from '../model/field';
import type { Layout } from '../model/register';
import { formatCount } from '../text/formatCount';

/** Summarizes a layout for a list row: "32-bit · 8 fields". Reserved ranges are not counted. */
export function describeLayout({ width, fields }: Layout): string {
  const fieldCount = fields.filter((field) => !isReserved(field)).length;
  return `${width}-bit · ${formatCount(fieldCount, 'field')}`;
}
