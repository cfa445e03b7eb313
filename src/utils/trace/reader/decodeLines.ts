import { getMaxValue } from '../../bits/fieldMath';
import type { SkipReason } from '../trace';
import { parseToken } from './numberTokens';
import { createOriginMatcher } from './origins';
import { SampleAssembler } from './SampleAssembler';
import type { SourceLine } from './sourceLines';
import { iterateTokenRows } from './tokenRows';
import type { TokenRow, TraceFormat } from './traceFormat';

/** A line can have both values and a `skipReason`, if only some of its numbers are usable. */
export type DecodedLine = { line: SourceLine; values: bigint[]; skipReason: SkipReason | null };

const MAX_VALUES_PER_YIELD = 128;

function findRowSkipReason({ line, tokens }: TokenRow, lineFilter: string): SkipReason | null {
  if (line.isTooLong) return 'line_too_long';
  if (line.text === '') return null;
  if (lineFilter !== '' && !line.text.includes(lineFilter)) return 'filtered';
  return tokens.length === 0 ? 'no_value' : null;
}

/** Yields each line at least once. One with many values, or with leftover bytes, is yielded again. */
export function* decodeLines(
  lines: Iterable<SourceLine>,
  { column, origin, radix, packing, minTokenLength, lineFilter }: TraceFormat,
  width: number,
): Generator<DecodedLine, void> {
  const maxValue = getMaxValue(packing ? packing.wordSizeBytes * 8 : width);
  const assembler = packing && new SampleAssembler(packing, width);
  const hasOrigin = createOriginMatcher(origin);
  let previousLine: SourceLine | null = null;

  function readWord(token: string): bigint | SkipReason {
    const result = parseToken(token, radix);
    if (typeof result !== 'bigint') return result;
    if (result > maxValue) return 'too_wide';
    return token.length < minTokenLength ? 'missing_digits' : result;
  }

  for (const row of iterateTokenRows(lines, column, { lineFilter, counterSlots: origin.counterSlots })) {
    const { line, tokens } = row;
    let skipReason = findRowSkipReason(row, lineFilter);
    if (skipReason === null && tokens.length > 0 && !hasOrigin(row)) skipReason = 'other_origin';
    if (skipReason !== null || tokens.length === 0) {
      yield { line, values: [], skipReason };
      continue;
    }
    if (previousLine && !row.isContinuation && assembler?.discardPendingBytes()) {
      yield { line: previousLine, values: [], skipReason: 'incomplete_value' };
    }

    if (row.hasExtraNumbers) skipReason = 'extra_numbers';
    let values: bigint[] = [];
    for (let index = 0; index < tokens.length; index++) {
      if (values.length >= MAX_VALUES_PER_YIELD) {
        yield { line, values, skipReason: null };
        values = [];
      }
      const result = readWord(tokens[index] as string);
      if (typeof result === 'string') skipReason = result;
      const word = typeof result === 'string' ? null : result;
      if (assembler) assembler.addWord(word, values, index === tokens.length - 1 ? row.sizeBytes : undefined);
      else if (word !== null) values.push(word);
    }
    yield { line, values, skipReason };
    previousLine = line;
  }
  if (previousLine && assembler?.discardPendingBytes()) {
    yield { line: previousLine, values: [], skipReason: 'incomplete_value' };
  }
}
