import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import type { Task } from '../../tasks/runTask';
import { visitItems } from '../../tasks/taskSteps';
import { isIgnoredLabel } from './logOrigin';
import { isIntegerToken } from './numberTokens';
import { mapLines, type SourceLine } from './sourceLines';
import { getCellToken, hasContent, isBitToken, selectCellTokens, splitCells } from './tableRows';
import type { CellColumn, ChannelsColumn, ColumnMatch, OriginCell, TableShape } from './traceFormat';

/** Comma is last: where it is the decimal separator, it also occurs in every row. */
const DELIMITERS = ['\t', ';', ','];
/** A longer row is a list of values. */
const MAX_CELL_COUNT = 128;
const ORIGIN_ROW_COUNT = 3;

const ORIGIN_HEADING_PATTERN =
  /^(?:.*(?:name|address|addr)|source|register|reg|offset|peripheral|device|sensor|bus|port|channel|ch|identifier|read|read\/write|r\/w|direction|dir)$/i;

type TableRow = { line: SourceLine; cells: string[] };
type Table = { shape: TableShape; headings: string[]; rows: TableRow[] };

/** `messageLines` are the rows in which one cell holds both a word and a number. */
type TableSurvey = {
  matches: ColumnMatch[];
  messageLines: SourceLine[];
  rowCount: number;
  hasHeader: boolean;
};

/** Requires a leading digit, because headings such as `ADC` and `D0` are valid hex. */
function hasNumericCell({ cells }: TableRow): boolean {
  return cells.some((cell) => /^-?\d[\w.,:+-]*$/.test(getCellToken(cell)));
}

/** `D0,D1` is a header above `1,0`, but a row of hex bytes above `1D,84`. */
function isHeaderOf(cells: string[], dataCells: string[]): boolean {
  const resemblesData = cells.every(
    (cell, index) => isIntegerToken(cell.trim()) && cell.length === dataCells[index]?.length,
  );
  return cells.length >= dataCells.length && !resemblesData && cells.some(hasContent);
}

/** sigrok names some analyzers' channels by number, so that their header looks like data. */
function isNumberedHeader({ cells }: TableRow, nextRow: TableRow): boolean {
  return /^(?:[^,]*,)?0,1,2,3\b/.test(cells.join()) && nextRow.cells.slice(1).every(isBitToken);
}

function* detectTable(lines: readonly SourceLine[], delimiter: string): Task<Table | null> {
  const delimitedLines = lines.filter(({ text }) => text.includes(delimiter));
  const allRows = yield* mapLines(delimitedLines, (line) => {
    const row = { line, cells: splitCells(line.text, delimiter) };
    return { ...row, isData: row.cells.length <= MAX_CELL_COUNT && hasNumericCell(row) };
  });
  const [topRow, nextRow] = allRows.filter(({ isData }) => isData);
  if (topRow && nextRow && isNumberedHeader(topRow, nextRow)) topRow.isData = false;
  const dataRows = allRows.filter(({ isData }) => isData);
  const rowCounts = countBy(dataRows, ({ cells }) => cells.length);
  const firstRow = maxBy(dataRows, ({ cells }) => rowCounts[cells.length]);
  // A list with a comma after each value has no second column.
  if (!firstRow || !dataRows.some(({ cells }) => cells.slice(1).some(hasContent))) return null;

  const remainingLineCount = lines.length - lines.indexOf(firstRow.line);
  const headerRows = allRows
    .slice(0, allRows.indexOf(firstRow))
    .filter(({ cells, isData }) => !isData && isHeaderOf(cells, firstRow.cells));
  // Titles above the header and units below it have fewer filled cells. On a tie the lowest row wins.
  const headerRow = maxBy(headerRows.reverse(), ({ cells }) => cells.filter(hasContent).length);
  const rows = headerRow ? dataRows.filter(({ line }) => line.offset > headerRow.line.offset) : dataRows;
  if (rows.length <= (headerRow ? remainingLineCount : lines.length) / 2) return null;

  const dataOffset = headerRow ? headerRow.line.offset + 1 : 0;
  const cellCount = (headerRow ?? firstRow).cells.length;
  const hasNumberFirst = rows.filter(({ line }) => /^\d/.test(line.text)).length > rows.length / 2;
  return {
    shape: { delimiter, cellCount, dataOffset, hasNumberFirst },
    headings: headerRow?.cells ?? [],
    rows,
  };
}

function* matchColumn(
  { rows }: Table,
  column: CellColumn | ChannelsColumn,
  title: string,
): Task<ColumnMatch> {
  const tokens: string[] = [];
  let firstOffset = 0;
  yield* visitItems(rows, ({ line, cells }) => {
    const [token = ''] = selectCellTokens(cells, column);
    if (!isIntegerToken(token)) return;
    if (tokens.length === 0) firstOffset = line.offset;
    tokens.push(token);
  });
  return { column, title, tokens, lineCount: tokens.length, firstOffset, isAmbiguous: true };
}

function* matchChannels(table: Table, cellIndexes: number[]): Task<ColumnMatch[]> {
  if (cellIndexes.length < 2) return [];
  const matchOrder = (orderedIndexes: number[], lsbPosition: string): Task<ColumnMatch> => {
    const column: ChannelsColumn = { kind: 'channels', table: table.shape, cellIndexes: orderedIndexes };
    return matchColumn(table, column, `${cellIndexes.length} channels, ${lsbPosition} is bit 0`);
  };
  return [yield* matchOrder([...cellIndexes].reverse(), 'first'), yield* matchOrder(cellIndexes, 'last')];
}

function isName(cell: string): boolean {
  return /^[a-z_][\w.]*$/i.test(cell) && !/^[\da-f]+$/i.test(cell) && !isIgnoredLabel(cell);
}

/** Without a header, they are the cells before the value that hold a name in each of the first rows. */
function findOriginCells({ headings, rows }: Table, valueIndex: number): OriginCell[] {
  if (headings.length > 0) {
    return headings
      .map((heading, cellIndex) => ({ cellIndex, heading: heading.trim() }))
      .filter(({ cellIndex, heading }) => cellIndex !== valueIndex && ORIGIN_HEADING_PATTERN.test(heading));
  }
  const firstRows = rows.slice(0, ORIGIN_ROW_COUNT);
  return range(valueIndex)
    .filter((cellIndex) => firstRows.every(({ cells }) => isName(cells[cellIndex]?.trim() ?? '')))
    .map((cellIndex) => ({ cellIndex, heading: '' }));
}

function* matchColumns(table: Table): Task<ColumnMatch[]> {
  const { shape, headings } = table;
  const cellMatches: ColumnMatch[] = [];
  const channelIndexes: number[] = [];
  for (const cellIndex of range(shape.cellCount)) {
    const heading = headings[cellIndex] ?? '';
    const isDistinct = hasContent(heading) && headings.indexOf(heading) === headings.lastIndexOf(heading);
    const title = isDistinct ? heading.trim() : `Column ${cellIndex + 1}`;
    const originCells = findOriginCells(table, cellIndex);
    const match = yield* matchColumn(table, { kind: 'cell', table: shape, cellIndex, originCells }, title);
    if (match.lineCount > 0) cellMatches.push({ ...match, isAddress: /addr|offset/i.test(title) });
    if (match.lineCount > table.rows.length / 2 && match.tokens.every(isBitToken))
      channelIndexes.push(cellIndex);
    yield cellIndex / shape.cellCount;
  }
  return [...(yield* matchChannels(table, channelIndexes)), ...cellMatches];
}

/** Returns `null` unless most of `lines` are rows of one table. */
export function* surveyTable(lines: readonly SourceLine[]): Task<TableSurvey | null> {
  for (const delimiter of DELIMITERS) {
    const table = yield* detectTable(lines, delimiter);
    if (!table) continue;
    const messageLines: SourceLine[] = [];
    yield* visitItems(table.rows, ({ line, cells }) => {
      if (cells.some((cell) => /[a-z_][\d"]*[ =:]+[\da-f]/i.test(cell))) messageLines.push(line);
    });
    return {
      matches: yield* matchColumns(table),
      messageLines,
      rowCount: table.rows.length,
      hasHeader: table.headings.length > 0,
    };
  }
  return null;
}
