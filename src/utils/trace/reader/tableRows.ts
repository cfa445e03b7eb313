import Papa from 'papaparse';

import { isIntegerToken } from './numberTokens';
import type { SourceLine } from './sourceLines';
import {
  createEmptyRow,
  createMessageRow,
  type CellColumn,
  type ChannelsColumn,
  type OriginTerm,
  type TokenRow,
} from './traceFormat';

const SPACED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(?:\s\d{3})+$/;
/** A first cell that starts with a letter and is not hex. */
const WORD_START_PATTERN = /^(?=[a-z])[\da-f]*[g-z]/i;

/** Each line is split on its own, so that a stray quote in a log cannot swallow the lines after it. */
export function splitCells(lineText: string, delimiter: string): string[] {
  const cells = lineText.split(delimiter);
  if (!lineText.includes('"')) return cells;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as string;
    if (!cell.includes('"')) continue;
    // Setting up the CSV parser costs more than the rest of a line's work, so it gets only the lines that need it.
    if (cell[0] !== '"' || cell.indexOf('"', 1) !== cell.length - 1) {
      return Papa.parse<string[]>(lineText, { delimiter, newline: '\n' }).data[0] ?? [];
    }
    cells[index] = cell.slice(1, -1);
  }
  return cells;
}

/** Saleae can write 97 as `'a' (0x61)` or `0b  0110  0001`, and pandas as `97.0`. Spreadsheets write `7 556`. */
export function getCellToken(cell = ''): string {
  const text = cell.trim();
  if (text.endsWith('.0')) return text.slice(0, -2);
  if (SPACED_DECIMAL_PATTERN.test(text)) return text.replace(/\s/g, ',');
  if (text.startsWith('0b ')) return text.replace(/ /g, '');
  return text.endsWith(')') ? (/\((0x\w+)\)$/.exec(text)?.[1] ?? text) : text;
}

export function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

export function isBitToken(token: string): boolean {
  return token === '0' || token === '1';
}

export function selectCellTokens(cells: string[], column: CellColumn | ChannelsColumn): string[] {
  if (column.kind === 'cell') {
    const token = getCellToken(cells[column.cellIndex]);
    return token === '' ? [] : [token];
  }
  const bits = column.cellIndexes.map((cellIndex) => getCellToken(cells[cellIndex]));
  return bits.every(isBitToken) ? [bits.join('')] : [];
}

/**
 * Returns a function to call with each line in order. An empty origin cell keeps the text above it, since an
 * I²C export names the address only on the first row of a transfer.
 */
export function createTableRowReader(column: CellColumn | ChannelsColumn): (line: SourceLine) => TokenRow {
  const { delimiter, cellCount, dataOffset, hasNumberFirst } = column.table;
  const originCells = column.kind === 'cell' ? column.originCells : [];
  const originTexts = originCells.map(() => '');
  let originTerms: OriginTerm[] = [];

  function updateOrigin(cells: string[]): void {
    originCells.forEach(({ cellIndex }, index) => {
      const text = cells[cellIndex]?.trim();
      if (!text || text === originTexts[index]) return;
      originTexts[index] = text;
      originTerms = originCells.flatMap(({ heading }, termIndex) =>
        originTexts[termIndex] ? [{ text: `${heading} ${originTexts[termIndex]}`.trim() }] : [],
      );
    });
  }

  return (line) => {
    const cells = line.offset < dataOffset ? [] : splitCells(line.text, delimiter);
    // An extra cell shifts the others, whereas missing cells are empty ones that the writer left off the end.
    const hasExtraCell = cells.length > cellCount && cells.slice(cellCount).some(hasContent);
    if (hasExtraCell) return createEmptyRow(line);
    const tokens = selectCellTokens(cells, column);
    if (hasNumberFirst && WORD_START_PATTERN.test(line.text))
      return createMessageRow(line, tokens.filter(isIntegerToken));
    if (cells.length > 1) updateOrigin(cells);
    return { line, tokens, originTerms, isContinuation: true };
  };
}
