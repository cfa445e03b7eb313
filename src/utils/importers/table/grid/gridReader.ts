import { removeFormulaGuard } from '../../../exporters/csv/csvText';
import { quoteText } from '../../shortenText';
import { parseBitsCell } from '../cells/parseBitsCell';
import { parseTableHeader, type Column, type TableHeader } from '../tableColumns';
import {
  appendCellLine,
  appendRow,
  getPositionText,
  openSection,
  type TableCells,
  type TableRow,
  type TableSection,
} from '../tableSections';
import { splitCombinedCells } from '../cells/combinedCells';
import type { VisitCells } from './readCsvRows';

const TEXT_COLUMNS: readonly Column[] = ['description', 'choices', 'unit'];

/** A table copied from a web page has each line of a description, such as "1h = On", as a row of its own. */
const CHOICE_LINE_PATTERN = /^\d\w* ?[=:] /;

const NON_ASCII_PATTERN = /[^ -~]/;

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function cleanCell(rawCell: string, column: Column, { isFieldCsv }: TableHeader): string {
  // In the app's own export, spaces at the ends of a text are the user's.
  if (isFieldCsv && TEXT_COLUMNS.includes(column)) return rawCell;
  const cell = rawCell.trim();
  if (!NON_ASCII_PATTERN.test(cell)) return cell;
  if (TEXT_COLUMNS.includes(column)) return cell.replace(/\u00A0/g, ' ').replace(/\r\n?/g, '\n');
  // Compatibility normalization converts full-width digits and letters, and non-breaking spaces.
  return cell.normalize('NFKC');
}

function createRow(rawCells: string[], rowNumber: number, header: TableHeader, delimiter: string): TableRow {
  const { columns } = header;
  const row: TableRow = { rowNumber, cells: {}, header, adjustmentMessages: [] };
  for (let index = 0; index < columns.length; index++) {
    const column = columns[index];
    const text = column ? cleanCell(rawCells[index] ?? '', column, header) : '';
    if (column && text !== '') row.cells[column] = removeFormulaGuard(text);
  }
  if (rawCells.length <= columns.length) return row;

  const extraText = rawCells.slice(columns.length).filter(hasText).join(delimiter).trimEnd();
  if (extraText !== '' && columns.at(-1) === 'description') {
    row.cells.description = `${row.cells.description ?? ''}${delimiter}${extraText}`;
  } else if (extraText !== '') {
    row.adjustmentMessages.push(
      `Row ${rowNumber} has more cells than the table has columns. ${quoteText(extraText)} is skipped.`,
    );
  }
  return row;
}

/** A row without bits or a name continues the row above, with more description or with one choice. */
function continueRow(previousRow: TableRow, { description, choices }: TableCells): void {
  if (choices !== undefined && description !== undefined && /^\w+$/.test(choices)) {
    appendCellLine(previousRow, 'choices', `${choices} = ${description}`);
    return;
  }
  if (choices !== undefined) appendCellLine(previousRow, 'choices', choices);
  if (description !== undefined) appendCellLine(previousRow, 'description', description);
}

/** Returns a function that takes the cells of each row in turn, and appends the result to `sections`. */
export function createGridReader(sections: TableSection[], delimiter: string): VisitCells {
  let header: TableHeader | null = null;

  function addCaptionLine(rawCells: string[], rowNumber: number): void {
    const section = openSection(sections);
    const line = { rowNumber, text: rawCells.filter(hasText).join(' ').trim() };
    section.captionLines.push(line);
    if (header) section.strayLines.push(line);
  }

  function addRow(row: TableRow): void {
    splitCombinedCells(row.cells, row.header);
    appendRow(sections, row);
  }

  /** Handles a row that does not start a field in the usual way. */
  function addOtherRow(rawCells: string[], row: TableRow): void {
    const { cells } = row;
    const [firstCell = ''] = rawCells;
    const previousRow = sections.at(-1)?.rows.at(-1);
    const isContinuation = Object.keys(cells).every(
      (column) => column === 'description' || column === 'choices',
    );
    const isLoneText =
      rawCells.filter(hasText).length === 1 &&
      cells.register === undefined &&
      !parseBitsCell(cells.bits ?? '');
    if (previousRow && isContinuation) continueRow(previousRow, cells);
    else if (previousRow && isLoneText && CHOICE_LINE_PATTERN.test(firstCell))
      continueRow(previousRow, { description: firstCell.trim() });
    else if (isLoneText) addCaptionLine(rawCells, row.rowNumber);
    else addRow(row);
  }

  return (rawCells, rowNumber) => {
    if (!rawCells.some(hasText) || rawCells[0]?.startsWith('```')) return;
    if (rawCells[0] === 'Total') return addCaptionLine(rawCells, rowNumber);
    // In Markdown, a line without a separator ends the table.
    if (delimiter === '|' && rawCells.length === 1) header = null;
    const row = header && createRow(rawCells, rowNumber, header, delimiter);
    if (row?.cells.name !== undefined && /\d/.test(getPositionText(row.cells) ?? '')) return addRow(row);

    const newHeader = parseTableHeader(rawCells);
    if (newHeader) {
      header = newHeader;
      openSection(sections).strayLines = [];
    } else if (row) {
      addOtherRow(rawCells, row);
    } else {
      addCaptionLine(rawCells, rowNumber);
    }
  };
}
