import { decodeLines, type DecodedLine } from './decodeLines';
import type { FormatSelection } from './formatOptions';
import { iterateLines, type SourceLine } from './sourceLines';

const PREVIEW_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 2_000;

/** Decodes the first lines of the selected column as `parseTrace` will. Without a format, it only lists them. */
export function previewTrace(
  text: string,
  { candidate, format }: FormatSelection,
  width: number,
): DecodedLine[] {
  const lines: SourceLine[] = [];
  for (const line of iterateLines(text, candidate.firstOffset)) {
    if (lines.length === PREVIEW_LINE_COUNT || line.offset > candidate.firstOffset + MAX_PREVIEW_LENGTH)
      break;
    if (line.text !== '') lines.push(line);
  }

  const decodedLines = new Map<SourceLine, DecodedLine>();
  for (const decodedLine of format ? decodeLines(lines, format, width) : []) {
    const isRepeat = decodedLines.has(decodedLine.line);
    // A long line has thousands of values, and a dump's `*` line can stand for millions.
    if (isRepeat && decodedLine.skipReason !== 'incomplete_value') break;
    if (!isRepeat) decodedLines.set(decodedLine.line, decodedLine);
  }
  return lines.map((line) => decodedLines.get(line) ?? { line, values: [], skipReason: null });
}
