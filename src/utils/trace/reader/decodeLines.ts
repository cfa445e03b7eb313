import { getMaxValue } from '../../bits/fieldMath';
import type { SkipReason } from '../trace';
import { iterateDumpRows } from './dumpColumn';
import { readLastToken, readLogRow } from './logColumns';
import { parseToken } from './numberTokens';
import { SampleAssembler } from './SampleAssembler';
import type { SourceLine } from './sourceLines';
import { readTableTokens } from './tableColumns';
import type { TokenRow, TraceColumn, TraceFormat } from './traceFormat';

/** A line can have both values and a `skipReason`, if only some of its numbers are usable. */
export type DecodedLine = { line: SourceLine; values: bigint[]; skipReason: SkipReason | null };

function readTokenRow(line: SourceLine, column: Exclude<TraceColumn, { kind: 'dump' }>): TokenRow {
  switch (column.kind) {
    case 'log':
      return readLogRow(line, column);
    case 'last_number':
      return { line, tokens: readLastToken(line.text), isContinuation: true };
    case 'cell':
    case 'channels':
      return { line, tokens: readTableTokens(line, column), isContinuation: true };
  }
}

function* iterateTokenRows(lines: Iterable<SourceLine>, column: TraceColumn): Generator<TokenRow, void> {
  if (column.kind === 'dump') return yield* iterateDumpRows(lines, column);
  for (const line of lines) yield readTokenRow(line, column);
}

function findRowSkipReason({ line, tokens }: TokenRow, lineFilter: string): SkipReason | null {
  if (line.isTooLong) return 'line_too_long';
  if (line.text === '') return null;
  if (!line.text.includes(lineFilter)) return 'filtered';
  return tokens.length === 0 ? 'no_value' : null;
}

/** Yields each line at least once. A line that leaves bytes of an unfinished sample is yielded again. */
export function* decodeLines(
  lines: Iterable<SourceLine>,
  { column, radix, packing, lineFilter }: TraceFormat,
  width: number,
): Generator<DecodedLine, void> {
  const maxValue = getMaxValue(packing ? packing.wordSizeBytes * 8 : width);
  const assembler = packing && new SampleAssembler(packing, width);
  let previousLine: SourceLine | null = null;

  for (const row of iterateTokenRows(lines, column)) {
    const { line, tokens } = row;
    let skipReason = findRowSkipReason(row, lineFilter);
    if (skipReason !== null || tokens.length === 0) {
      yield { line, values: [], skipReason };
      continue;
    }
    if (previousLine && !row.isContinuation && assembler?.discardPendingBytes()) {
      yield { line: previousLine, values: [], skipReason: 'incomplete_value' };
    }

    if (row.hasExtraNumbers) skipReason = 'extra_numbers';
    const words = tokens.map((token) => {
      const result = parseToken(token, radix);
      if (typeof result === 'bigint' && result <= maxValue) return result;
      skipReason = typeof result === 'bigint' ? 'too_wide' : result;
      return null;
    });
    const values = assembler
      ? assembler.addWords(words, row.sizeBytes)
      : words.filter((word) => word !== null);
    yield { line, values, skipReason };
    previousLine = line;
  }
  if (previousLine && assembler?.discardPendingBytes()) {
    yield { line: previousLine, values: [], skipReason: 'incomplete_value' };
  }
}
