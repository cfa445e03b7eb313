import { getMaxValue } from '../../bits/fieldMath';
import type { SkipReason } from '../trace';
import { parseToken } from './numberTokens';
import { createOriginMatcher } from './origins';
import { SampleAssembler } from './SampleAssembler';
import type { SourceLine } from './sourceLines';
import { iterateTokenRows } from './tokenRows';
import type { TokenRow, TraceFormat } from './traceFormat';

/** A line can be passed to both functions, if only some of its numbers are usable. */
export type LineListener = {
  onSample: (registerValue: bigint, line: SourceLine) => void;
  onSkip: (reason: SkipReason, line: SourceLine) => void;
};

/** Work is counted in characters, plus a fixed cost for each row and token. */
const WORK_PER_STEP = 4_000;
const WORK_PER_ITEM = 20;

/** Passes each sample and each skipped line to the listener. Yields the current line after each step of work. */
export function* decodeLines(
  lines: Iterable<SourceLine>,
  { column, origin, radix, packing, minTokenLength, lineFilter }: TraceFormat,
  width: number,
  { onSample, onSkip }: LineListener,
): Generator<SourceLine, void> {
  const maxValue = getMaxValue(packing ? packing.wordSizeBytes * 8 : width);
  const hasOrigin = createOriginMatcher(origin);
  const assembler = packing && new SampleAssembler(packing, width, (value) => onSample(value, lastLine));
  let lastLine: SourceLine;

  function findSkipReason(row: TokenRow): SkipReason | null {
    if (row.line.isTooLong) return 'line_too_long';
    if (lineFilter !== '' && !row.line.text.includes(lineFilter)) return 'filtered';
    if (row.tokens.length === 0) return row.isMessage ? 'invalid_number' : 'no_value';
    return hasOrigin(row) ? null : 'other_origin';
  }

  function readWord(token: string): bigint | SkipReason {
    const result = parseToken(token, radix);
    if (typeof result !== 'bigint') return result;
    if (result > maxValue) return 'too_wide';
    return token.length < minTokenLength ? 'missing_digits' : result;
  }

  function reportPendingBytes(): void {
    if (assembler?.discardPendingBytes()) onSkip('incomplete_value', lastLine);
  }

  function decodeTokens({
    line,
    tokens,
    isContinuation,
    sizeBytes,
    hasExtraNumbers,
  }: TokenRow): SkipReason | null {
    if (!isContinuation) reportPendingBytes();
    lastLine = line;
    let skipReason: SkipReason | null = hasExtraNumbers ? 'extra_numbers' : null;
    for (let index = 0; index < tokens.length; index++) {
      const result = readWord(tokens[index] as string);
      if (typeof result === 'string') skipReason = result;
      const word = typeof result === 'string' ? null : result;
      if (assembler) assembler.addWord(word, index === tokens.length - 1 ? sizeBytes : undefined);
      else if (word !== null) onSample(word, line);
    }
    return skipReason;
  }

  let stepWork = 0;
  for (const row of iterateTokenRows(lines, column, { lineFilter, counterSlots: origin.counterSlots })) {
    const { line, tokens } = row;
    const isBlank = line.text === '' && !line.isTooLong;
    const skipReason = isBlank ? null : (findSkipReason(row) ?? decodeTokens(row));
    if (skipReason !== null) onSkip(skipReason, line);

    stepWork += line.text.length + WORK_PER_ITEM * (1 + tokens.length);
    if (stepWork >= WORK_PER_STEP) {
      stepWork = 0;
      yield line;
    }
  }
  reportPendingBytes();
}
