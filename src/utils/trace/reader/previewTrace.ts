import type { SkipReason } from '../trace';
import { decodeLines } from './decodeLines';
import type { FormatSelection } from './formatOptions';
import { findLineOffset, iterateLines, type SourceLine } from './sourceLines';

/** `values` are the first samples of the line. */
type PreviewLine = { line: SourceLine; values: bigint[]; skipReason: SkipReason | null };

const PREVIEW_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 2_000;
const MAX_VALUE_COUNT = 32;
/** A line above the first value can hold its origin, as a GDB command does. */
const CONTEXT_LENGTH = 1_000;
/** A dump's `*` line can stand for millions of rows. */
const MAX_STEP_COUNT = 8;

/** Decodes the first lines of the selected column as `parseTrace` will. Without a format, it only lists them. */
export function previewTrace(
  text: string,
  { candidate, origin, format }: FormatSelection,
  width: number,
): PreviewLine[] {
  const { firstOffset } = origin ?? candidate;
  const lines: SourceLine[] = [];
  const previewLines = new Map<SourceLine, PreviewLine>();
  for (const line of iterateLines(text, findLineOffset(text, firstOffset - CONTEXT_LENGTH))) {
    if (previewLines.size === PREVIEW_LINE_COUNT || line.offset > firstOffset + MAX_PREVIEW_LENGTH) break;
    lines.push(line);
    if (line.text !== '' && line.offset >= firstOffset)
      previewLines.set(line, { line, values: [], skipReason: null });
  }

  if (format) {
    const steps = decodeLines(lines, format, width, {
      onSample: (registerValue, line) => {
        const values = previewLines.get(line)?.values;
        if (values && values.length < MAX_VALUE_COUNT) values.push(registerValue);
      },
      onSkip: (reason, line) => {
        const previewLine = previewLines.get(line);
        // Leftover bytes may continue on a line after the preview.
        if (previewLine && reason !== 'incomplete_value') previewLine.skipReason = reason;
      },
    });
    for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) steps.next();
  }
  return [...previewLines.values()];
}
