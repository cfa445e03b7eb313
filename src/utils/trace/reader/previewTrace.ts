import { decodeLines, type DecodedLine } from './decodeLines';
import type { FormatSelection } from './formatOptions';
import { findLineOffset, iterateLines, type SourceLine } from './sourceLines';

const PREVIEW_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 2_000;
/** A line above the first value can hold its origin, as a GDB command does. */
const CONTEXT_LENGTH = 1_000;

/** Decodes the first lines of the selected column as `parseTrace` will. Without a format, it only lists them. */
export function previewTrace(
  text: string,
  { candidate, origin, format }: FormatSelection,
  width: number,
): DecodedLine[] {
  const { firstOffset } = origin ?? candidate;
  const lines: SourceLine[] = [];
  const shownLines: SourceLine[] = [];
  for (const line of iterateLines(text, findLineOffset(text, firstOffset - CONTEXT_LENGTH))) {
    if (shownLines.length === PREVIEW_LINE_COUNT || line.offset > firstOffset + MAX_PREVIEW_LENGTH) break;
    lines.push(line);
    if (line.text !== '' && line.offset >= firstOffset) shownLines.push(line);
  }

  const decodedLines = new Map<SourceLine, DecodedLine>();
  for (const decodedLine of format ? decodeLines(lines, format, width) : []) {
    const isRepeat = decodedLines.has(decodedLine.line);
    // A long line has thousands of values, and a dump's `*` line can stand for millions.
    if (isRepeat && decodedLine.skipReason !== 'incomplete_value') break;
    if (!isRepeat) decodedLines.set(decodedLine.line, decodedLine);
  }
  return shownLines.map((line) => decodedLines.get(line) ?? { line, values: [], skipReason: null });
}
