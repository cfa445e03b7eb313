import pad from 'lodash/pad';
import range from 'lodash/range';

import { getFieldWidth } from '../../bits/bitRange';
import type { Layout } from '../../model/register';
import { createDiagramRows, wrapLabel, type DiagramRow, type DiagramSegment } from './diagramRows';

const BITS_PER_ROW = 8;
const MIN_COLUMNS_PER_BIT = 5;
/** Keeps a row within 80 columns. */
const MAX_COLUMNS_PER_BIT = 9;

/** Returns the fewest columns with which no label wraps, within the limits. */
function getColumnsPerBit(rows: DiagramRow[]): number {
  const columnCounts = rows
    .flatMap(({ lanes }) => lanes.flat())
    .map((segment) => Math.ceil((segment.label.length + 1) / getFieldWidth(segment)));
  return Math.min(Math.max(MIN_COLUMNS_PER_BIT, ...columnCounts), MAX_COLUMNS_PER_BIT);
}

function drawLane(lane: DiagramSegment[], columnsPerBit: number): string[] {
  const cells = lane.map((segment) => {
    const columnCount = getFieldWidth(segment) * columnsPerBit - 1;
    return { columnCount, labelLines: wrapLabel(segment.label, columnCount) };
  });
  const border = `+${cells.map(({ columnCount }) => '-'.repeat(columnCount)).join('+')}+`;
  const lineCount = Math.max(...cells.map(({ labelLines }) => labelLines.length));
  const textLines = range(lineCount).map(
    (index) =>
      `|${cells.map(({ columnCount, labelLines }) => pad(labelLines[index], columnCount)).join('|')}|`,
  );
  return [border, ...textLines, border];
}

function drawRow({ lsb, msb, lanes }: DiagramRow, columnsPerBit: number): string[] {
  const bitNumbers = range(msb, lsb - 1).map((bitIndex) => pad(String(bitIndex), columnsPerBit - 1));
  return [` ${bitNumbers.join(' ')}`.trimEnd(), ...lanes.flatMap((lane) => drawLane(lane, columnsPerBit))];
}

/** Draws the layout in ASCII. Long names wrap; none is abbreviated. */
export function drawTextDiagram(layout: Layout): string {
  const rows = createDiagramRows(layout, BITS_PER_ROW);
  const columnsPerBit = getColumnsPerBit(rows);
  return rows.map((row) => drawRow(row, columnsPerBit).join('\n')).join('\n\n');
}
