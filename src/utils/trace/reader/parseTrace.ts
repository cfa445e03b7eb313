import mapValues from 'lodash/mapValues';

import { UserFacingError } from '../../errors/UserFacingError';
import { MAX_TRACE_SAMPLE_COUNT } from '../../model/limits';
import type { Task } from '../../tasks/runTask';
import { formatCount, formatInteger } from '../../text/formatCount';
import {
  getHighWord,
  getLowWord,
  SKIP_REASONS,
  WORD_BIT_COUNT,
  type LinePositions,
  type SkipReason,
  type Trace,
} from '../trace';
import { Uint32List } from '../Uint32List';
import { decodeLines, type LineListener } from './decodeLines';
import { iterateLines, type SourceLine } from './sourceLines';
import type { TraceFormat } from './traceFormat';

class LinePositionList {
  private readonly lineNumbers = new Uint32List();
  private readonly lineOffsets = new Uint32List();

  push({ lineNumber, offset }: SourceLine): void {
    this.lineNumbers.push(lineNumber);
    this.lineOffsets.push(offset);
  }

  toPositions(): LinePositions {
    return { lineNumbers: this.lineNumbers.toArray(), lineOffsets: this.lineOffsets.toArray() };
  }
}

function createSampleLimitError({ lineNumber }: SourceLine): UserFacingError {
  return new UserFacingError(
    `sampleCount must be at most ${MAX_TRACE_SAMPLE_COUNT}, exceeded on line ${lineNumber}`,
    `A trace holds at most ${formatCount(MAX_TRACE_SAMPLE_COUNT, 'sample')}. Split the log before line ${formatInteger(lineNumber)}.`,
  );
}

export function* parseTrace(text: string, format: TraceFormat, width: number): Task<Trace> {
  const lowWords = new Uint32List();
  const highWords = new Uint32List();
  const sampleLines = new LinePositionList();
  const skippedLines = Object.fromEntries(
    SKIP_REASONS.map((reason) => [reason, new LinePositionList()]),
  ) as Record<SkipReason, LinePositionList>;

  const listener: LineListener = {
    onSample: (registerValue, line) => {
      if (lowWords.length === MAX_TRACE_SAMPLE_COUNT) throw createSampleLimitError(line);
      lowWords.push(getLowWord(registerValue));
      highWords.push(width > WORD_BIT_COUNT ? getHighWord(registerValue) : 0);
      sampleLines.push(line);
    },
    onSkip: (reason, line) => skippedLines[reason].push(line),
  };
  for (const { offset } of decodeLines(iterateLines(text), format, width, listener))
    yield offset / text.length;

  return {
    text,
    sampleCount: lowWords.length,
    lowWords: lowWords.toArray(),
    highWords: highWords.toArray(),
    ...sampleLines.toPositions(),
    skippedLines: mapValues(skippedLines, (lines) => lines.toPositions()),
  };
}
