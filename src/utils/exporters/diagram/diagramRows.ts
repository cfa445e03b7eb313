import { formatBitRange, intersectRanges, type BitRange } from '../../bits/bitRange';
import { getValidFields } from '../../layout/coverage';
import { sortFields } from '../../layout/sortFields';
import { isReserved, type Field } from '../../model/field';
import type { Layout } from '../../model/register';

/** The part of a field that lies in one row. `field` is `null` for a gap between fields. */
export type DiagramSegment = BitRange & { field: Field | null; label: string };

/**
 * Each lane covers the row's bits, most significant first. A field that overlaps another goes in a later
 * lane; without overlaps there is exactly one.
 */
export type DiagramRow = BitRange & { lanes: DiagramSegment[][] };

/** As in a datasheet, a field that spans rows shows which of its own bits each part holds: "COUNT[11:4]". */
function getSegmentLabel(field: Field, { lsb, msb }: BitRange): string {
  if (isReserved(field)) return lsb === msb ? 'Res.' : 'Reserved';
  if (lsb === field.lsb && msb === field.msb) return field.name;
  return field.name + formatBitRange({ lsb: lsb - field.lsb, msb: msb - field.lsb });
}

function createRow(sortedFields: Field[], rowRange: BitRange): DiagramRow {
  const lanes: DiagramSegment[][] = [[]];
  const getNextBitIndex = (lane: DiagramSegment[]): number => (lane.at(-1)?.lsb ?? rowRange.msb + 1) - 1;
  const fillGap = (lane: DiagramSegment[], lsb: number): void => {
    const msb = getNextBitIndex(lane);
    if (lsb <= msb) lane.push({ lsb, msb, field: null, label: '' });
  };

  for (const field of sortedFields) {
    const bitRange = intersectRanges(field, rowRange);
    if (!bitRange) continue;
    let lane = lanes.find((candidate) => getNextBitIndex(candidate) >= bitRange.msb);
    if (!lane) lanes.push((lane = []));
    fillGap(lane, bitRange.msb + 1);
    lane.push({ lsb: bitRange.lsb, msb: bitRange.msb, field, label: getSegmentLabel(field, bitRange) });
  }
  for (const lane of lanes) fillGap(lane, rowRange.lsb);
  return { lsb: rowRange.lsb, msb: rowRange.msb, lanes };
}

/** `bitsPerRow` must divide the layout's width. */
export function createDiagramRows(layout: Layout, bitsPerRow: number): DiagramRow[] {
  const sortedFields = sortFields(getValidFields(layout));
  const rows: DiagramRow[] = [];
  for (let lsb = layout.width - bitsPerRow; lsb >= 0; lsb -= bitsPerRow) {
    rows.push(createRow(sortedFields, { lsb, msb: lsb + bitsPerRow - 1 }));
  }
  return rows;
}

/** Breaks a label into lines of at most `maxLength`: after an underscore or before "[" where possible. */
export function wrapLabel(label: string, maxLength: number): string[] {
  if (label.length <= maxLength) return [label];
  const wordEndIndex = Math.max(label.lastIndexOf('_', maxLength - 1) + 1, label.lastIndexOf('[', maxLength));
  const breakIndex = wordEndIndex > 1 ? wordEndIndex : maxLength;
  return [label.slice(0, breakIndex), ...wrapLabel(label.slice(breakIndex), maxLength)];
}
