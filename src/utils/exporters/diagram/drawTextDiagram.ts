import pad from 'lodash/pad';
import range from 'lodash/range';

import { getFieldWidth } from '../../bits/bitRange';
import type { Layout } from '../../model/register';
import { createDiagramRows, wrapLabel, type DiagramRow, type DiagramSegment } from './diagramRows';

const BITS_PER_ROW = 8;
const MIN_COLUMNS_PER_BIT = 5;
/** Keeps a row within 80 columns. */
const PREFERRED_MAX_COLUMNS_PER_BIT = 9;
/** Keeps a row within 100 columns. */
const MAX_COLUMNS_PER_BIT = 12;

/** Widens the bits to the preferred maximum to keep a label on one line, and beyond it to keep a word whole. */
function getColumnsPerBit(rows: DiagramRow[]): number {
  const columnCounts = rows
    .flatMap(({ lanes }) => lanes.flat())
    .flatMap((segment) => {
      const fitText = (text: string, maxCount: number): number =>
        Math.min(Math.ceil((text.length + 1) / getFieldWidth(segment)), maxCount);
      const words = segment.label.match(/[A-Z0-9]+_?/g) ?? [];
      return [
        fitText(segment.label, PREFERRED_MAX_COLUMNS_PER_BIT),
        ...words.map((word) => fitText(word, MAX_COLUMNS_PER_BIT)),
      ];
    });
  return Math.max(MIN_COLUMNS_PER_BIT, ...new Set(columnCounts));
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
