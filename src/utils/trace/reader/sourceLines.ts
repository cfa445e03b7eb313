import trim from 'lodash/trim';

import type { Task } from '../../tasks/runTask';
import type { LinePositions } from '../trace';

/** `text` has no trailing whitespace or terminal escape sequences. `offset` is its index in the source. */
export type SourceLine = { text: string; lineNumber: number; offset: number; isTooLong: boolean };

/** Bounds the work on one line, which cannot be split across time slices. */
export const MAX_LINE_LENGTH = 10_000;

const BYTE_ORDER_MARK = '\uFEFF';
const ESCAPE_CHARACTER = '\u001B';
const ESCAPE_SEQUENCE_PATTERN = new RegExp(`${ESCAPE_CHARACTER}\\[[0-9;?]*[A-Za-z]`, 'g');

const SURVEY_WINDOW_COUNT = 10;
const SURVEY_WINDOW_LINE_COUNT = 100;
const SURVEY_WINDOW_LENGTH = 6_000;

/** Keeps leading whitespace, where a tab stands for an empty cell. */
function cleanLine(rawText: string): string {
  const hasEscapes = rawText.includes(ESCAPE_CHARACTER);
  const text = (hasEscapes ? rawText.replace(ESCAPE_SEQUENCE_PATTERN, '') : rawText).trimEnd();
  // Firmware that transmits its whole buffer sends NULs between the lines.
  return text.includes('\0') ? trim(text, '\0\r ') : text;
}

/** CR ends a line only if the first lines have no LF, so that "\r\r\n" and "\n\r" count as one line ending. */
function getLineTerminator(text: string): string {
  const hasLineFeed = text.lastIndexOf('\n', MAX_LINE_LENGTH + 1) !== -1;
  return !hasLineFeed && text.lastIndexOf('\r', MAX_LINE_LENGTH) !== -1 ? '\r' : '\n';
}

/** Yields every line from `startOffset` on, blank ones included. The first has `lineNumber` 1. */
export function* iterateLines(text: string, startOffset = 0): Generator<SourceLine, void> {
  const terminator = getLineTerminator(text);
  const firstOffset = text[startOffset] === BYTE_ORDER_MARK ? startOffset + 1 : startOffset;
  for (let offset = firstOffset, lineNumber = 1; offset < text.length; lineNumber++) {
    const terminatorOffset = text.indexOf(terminator, offset);
    const endOffset = terminatorOffset === -1 ? text.length : terminatorOffset;
    yield {
      text: cleanLine(text.slice(offset, Math.min(endOffset, offset + MAX_LINE_LENGTH))),
      lineNumber,
      offset,
      isTooLong: endOffset - offset > MAX_LINE_LENGTH,
    };
    offset = endOffset + 1;
  }
}

/** Returns the offset of the line that holds `offset`. */
export function findLineOffset(text: string, offset: number): number {
  return offset <= 0 ? 0 : text.lastIndexOf(getLineTerminator(text), offset) + 1;
}

export function getLineText(text: string, { lineOffsets }: LinePositions, index: number): string {
  return iterateLines(text, lineOffsets[index]).next().value?.text ?? '';
}

/**
 * Returns non-blank lines that contain `lineFilter`, from evenly spaced windows of `text`, so that a long
 * boot banner does not hide the register.
 */
export function* collectSurveyLines(text: string, lineFilter: string): Task<SourceLine[]> {
  const terminator = getLineTerminator(text);
  const surveyLines: SourceLine[] = [];
  let startOffset = 0;
  while (startOffset < text.length) {
    const boundaryOffset = text.indexOf(terminator, startOffset + text.length / SURVEY_WINDOW_COUNT);
    const endOffset = boundaryOffset === -1 ? text.length : boundaryOffset + 1;
    const maxLineCount = surveyLines.length + SURVEY_WINDOW_LINE_COUNT;
    let remainingLength = SURVEY_WINDOW_LENGTH;
    for (const line of iterateLines(text, startOffset)) {
      if (line.offset >= endOffset || surveyLines.length >= maxLineCount || remainingLength <= 0) break;
      if (line.text !== '' && !line.isTooLong && line.text.includes(lineFilter)) {
        surveyLines.push(line);
        remainingLength -= line.text.length;
      }
      yield line.offset / text.length;
    }
    startOffset = endOffset;
  }
  return surveyLines;
}

/** `Array.prototype.map` as a task that can pause after each line. */
export function* mapLines<Result>(
  lines: readonly SourceLine[],
  mapLine: (line: SourceLine) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const line of lines) yield results.push(mapLine(line)) / lines.length;
  return results;
}
