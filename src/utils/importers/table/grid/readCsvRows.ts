import Papa from 'papaparse';

import { UserFacingError } from '../../../errors/UserFacingError';
import type { Task } from '../../../tasks/runTask';
import { detectNewline } from '../../../text/readLines';

export type VisitCells = (cells: string[], rowNumber: number) => void;

/** `length` is that of the text before the first row with a quoting error. */
type ParsedChunk = { rows: string[][]; length: number; errorCode: string | null };

const CHUNK_LENGTH = 4_096;

function parseChunk(chunk: string, delimiter: string, newline: '\n' | '\r'): ParsedChunk {
  const result: ParsedChunk = { rows: [], length: 0, errorCode: null };
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline,
    step: ({ data, errors, meta }, parser) => {
      if (errors[0]) {
        result.errorCode = errors[0].code;
        parser.abort();
      } else if (meta.cursor > result.length) {
        result.rows.push(data);
        result.length = meta.cursor;
      }
    },
  });
  return result.errorCode === null ? { ...result, length: chunk.length } : result;
}

function createTruncationError(rowNumber: number): UserFacingError {
  return new UserFacingError(
    `quoted cell in row ${rowNumber} is not terminated`,
    `This table is cut off: a quoted cell in row ${rowNumber} never ends. Use the whole file, or add the closing quote.`,
  );
}

/** Parses delimited text in chunks of whole lines. The last cell of a CRLF row can end with its CR. */
export function* readCsvRows(text: string, delimiter: string, visitCells: VisitCells): Task<void> {
  const newline = detectNewline(text);
  const findLineEnd = (index: number): number => text.indexOf(newline, index) + 1 || text.length;
  let startIndex = text.startsWith('\uFEFF') ? 1 : 0;
  let chunkLength = CHUNK_LENGTH;
  let rowNumber = 0;

  while (startIndex < text.length) {
    const endIndex = findLineEnd(startIndex + chunkLength);
    const { rows, length, errorCode } = parseChunk(text.slice(startIndex, endIndex), delimiter, newline);
    for (const cells of rows) visitCells(cells, ++rowNumber);
    startIndex += length;

    if (errorCode === 'InvalidQuotes') {
      // A cell such as `"Safe" mode` is not quoted. Read as such, it would swallow the rows after it.
      const lineEndIndex = findLineEnd(startIndex);
      visitCells(text.slice(startIndex, lineEndIndex).split(delimiter), ++rowNumber);
      startIndex = lineEndIndex;
    } else if (errorCode !== null && endIndex === text.length) {
      throw createTruncationError(rowNumber + 1);
    }
    // A quoted cell that is longer than a chunk needs a longer one.
    chunkLength = errorCode === 'MissingQuotes' && length === 0 ? chunkLength * 2 : CHUNK_LENGTH;
    yield startIndex / text.length;
  }
}
