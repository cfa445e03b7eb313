import pad from 'lodash/pad';
import range from 'lodash/range';

import { getFieldWidth, type BitRange } from '../../bits/bitRange';
import type { Layout } from '../../model/register';
import { createDiagramRows, wrapLabel, type DiagramRow, type DiagramSegment } from './diagramRows';

// One byte per row fits 80 columns and leaves 8 characters for the name of a flag.
const BITS_PER_ROW = 8;
const COLUMNS_PER_BIT = 9;

function getColumnCount(bitRange: BitRange): number {
  return getFieldWidth(bitRange) * COLUMNS_PER_BIT - 1;
}

function drawLane(lane: DiagramSegment[]): string[] {
  const border = `+${lane.map((segment) => '-'.repeat(getColumnCount(segment))).join('+')}+`;
  const cells = lane.map((segment) => {
    const columnCount = getColumnCount(segment);
    return { columnCount, labelLines: wrapLabel(segment.label, columnCount) };
  });
  const lineCount = Math.max(...cells.map(({ labelLines }) => labelLines.length));
  const textLines = range(lineCount).map(
    (index) =>
      `|${cells.map(({ columnCount, labelLines }) => pad(labelLines[index], columnCount)).join('|')}|`,
  );
  return [border, ...textLines, border];
}

function drawRow({ lsb, msb, lanes }: DiagramRow): string[] {
  const bitNumbers = range(msb, lsb - 1).map((bitIndex) => pad(String(bitIndex), COLUMNS_PER_BIT - 1));
  return [` ${bitNumbers.join(' ')}`.trimEnd(), ...lanes.flatMap(drawLane)];
}

/** Draws the layout in ASCII. Long names wrap; none is abbreviated. */
export function drawTextDiagram(layout: Layout): string {
  return createDiagramRows(layout, BITS_PER_ROW)
    .map((row) => drawRow(row).join('\n'))
    .join('\n\n');
}
