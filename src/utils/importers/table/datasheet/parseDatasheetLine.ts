import { createBitRange, type BitRange } from '../../../bits/bitRange';
import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import { parseBitsCell } from '../cells/parseBitsCell';
import { isColumnTitle, parseTableHeader, type Column, type TableHeader } from '../tableColumns';
import type { TableCells } from '../tableSections';
import { splitNameAndDescription } from '../cells/combinedCells';
import { matchCell } from './matchCell';

/**
 * A line that may start a row. A wrapped description can look the same, so `evidence` ranks it:
 * - `cells`: it has an access cell, or the word "Bit" and an identifier.
 * - `identifier`: its name is written like one.
 * - `word`: its name is an ordinary word.
 */
export type RowStart = { cells: TableCells; bitRange: BitRange; evidence: 'cells' | 'identifier' | 'word' };

/** The columns of rows that were copied without their titles. Access and reset are optional. */
export const DEFAULT_HEADER: TableHeader = {
  columns: ['bits', 'name', 'access', 'resetValue', 'access', 'description'],
  ignoredTitles: [],
  isFieldCsv: false,
  radixes: {},
};

const MAX_HEADER_LENGTH = 150;
const MAX_TITLE_WORD_COUNT = 3;

const LEADING_TITLES_PATTERN = /^bits? (?:field(?! name)|name|desc)(?!.* bits?\b)/i;
const IDENTIFIER_PATTERN = /^.+[A-Z\d_]|^[A-Z]$/;
const RESERVED_PATTERN = /^(?:res|reserved|unused|unimplemented|not used)\b/i;
/** "0: Off" or "1 = On". */
const CHOICE_PATTERN = /^\d+ ?(?:=|:(?!\d| \d+ [A-Z]{2}))/;

/** The app's annotation list has a mask where other rows have their reset value: "[0] EN 0x01 RW reset 0x0". */
const ANNOTATION_ROW_PATTERN = /^(\[[\d:]+\] \w+) 0x[\dA-F]+ (\w+) reset (\w+)/;

/** `line` has single spaces. Takes the longest known title at each position. */
export function parseDatasheetHeader(line: string): TableHeader | null {
  if (line.length > MAX_HEADER_LENGTH) return null;
  const words = line.split(/ (?![(#])/);
  const titles: string[] = [];
  while (words.length > 0) {
    // Each of the first words of "Bit Field Description" and "Bit Name Type" is a title of its own.
    let wordCount = titles.length < 2 && LEADING_TITLES_PATTERN.test(line) ? 1 : MAX_TITLE_WORD_COUNT;
    while (wordCount > 0 && !isColumnTitle(words.slice(0, wordCount).join(' '))) wordCount--;
    if (wordCount === 0) return null;
    titles.push(words.splice(0, wordCount).join(' '));
  }
  return parseTableHeader(titles);
}

function getEvidence({ bits = '', name = '', access, description }: TableCells): RowStart['evidence'] {
  const hasIdentifier = /\w/.test(name)
    ? IDENTIFIER_PATTERN.test(name) || RESERVED_PATTERN.test(name)
    : RESERVED_PATTERN.test(description ?? '');
  if ((access !== undefined && /\w/.test(access)) || (hasIdentifier && /bit/i.test(bits))) return 'cells';
  return hasIdentifier ? 'identifier' : 'word';
}

/** A name can have spaces where the titles show that an access cell ends it. */
function matchSpacedName(text: string, column: Column, header: TableHeader): string | undefined {
  const { columns } = header;
  if (column !== 'name' || header === DEFAULT_HEADER || columns[columns.indexOf(column) + 1] !== 'access')
    return undefined;
  return /^[A-Z]\w*(?: [A-Z\d]\w*){0,3}?(?= (?:R\/W\w*|R[WO]?|WO)(?: |$))/.exec(text)?.[0];
}

/** Reads the cells that come before the description. The rest of `line` is the description. */
export function parseRowStart(line: string, header: TableHeader): RowStart | null {
  if (CHOICE_PATTERN.test(line)) return null;
  const cells: TableCells = {};
  let rest = line.replace(ANNOTATION_ROW_PATTERN, '$1 $2 $3');
  for (const column of header.columns) {
    if (column === 'description') break;
    if (column === null || cells[column] !== undefined) continue;
    const cell =
      matchSpacedName(rest, column, header) ??
      matchCell(rest, column, header !== DEFAULT_HEADER || /\w/.test(cells.access ?? ''));
    if (cell === undefined) {
      if (column === 'bits' || column === 'lsb') return null;
      continue;
    }
    cells[column] = cell.startsWith('•') ? cell.slice(1).trimStart() : cell;
    // "Bit 7 – EN: Enable" has punctuation between its cells.
    const separatorPattern = column === 'bits' && /bit/i.test(cell) ? /^(?: [-–—]|:)? ?/ : /^(?: ?:|[,.])? ?/;
    rest = rest.slice(cell.length);
    rest = rest.slice(separatorPattern.exec(rest)?.[0].length);
  }

  const bitsText = cells.bits ?? `${cells.msb ?? cells.lsb}:${cells.lsb}`;
  // "Bits 16, 2:0" is a row too, so that it is reported as skipped.
  const range = parseBitsCell(bitsText) ?? parseBitsCell(bitsText.split(',', 1)[0] ?? '');
  if (!range) return null;
  const bitRange = createBitRange(range.first, range.last);
  if (rest !== '') cells.description = rest;
  const hasNameColumn = header.columns.includes('name');
  const evidence = getEvidence(hasNameColumn ? cells : { ...cells, ...splitNameAndDescription(rest) });
  const isPlainNumber = range.first === range.last && cells.name === undefined && hasNameColumn;
  if (evidence !== 'cells' && (isPlainNumber || bitRange.msb >= MAX_REGISTER_WIDTH)) return null;

  return { cells, bitRange, evidence };
}

/** Moves the cells that follow the description out of the first of its lines that ends with all of them. */
export function extractTrailingCells(cells: TableCells, { columns }: TableHeader): void {
  const trailingColumns = columns.slice(columns.indexOf('description') + 1);
  if (cells.description === undefined || trailingColumns.length === 0 || !columns.includes('description'))
    return;

  const lines = cells.description.split('\n').map((line) => line.split(' '));
  const words = lines.find((lineWords) =>
    trailingColumns.every((column, index) =>
      matchCell(lineWords.at(index - trailingColumns.length) ?? '', column, true),
    ),
  );
  if (!words) return;
  words.splice(-trailingColumns.length).forEach((cell, index) => {
    const column = trailingColumns[index];
    if (column) cells[column] = cell;
  });
  cells.description = lines
    .map((lineWords) => lineWords.join(' '))
    .join('\n')
    .trim();
}
