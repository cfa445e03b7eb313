import { iterateDumpRows } from './dumpColumn';
import { createLogRowReader, selectLastToken } from './logRows';
import { tokenizeLogLine } from './logTokens';
import type { SourceLine } from './sourceLines';
import { createTableRowReader } from './tableRows';
import { createEmptyRow, type DumpColumn, type TokenRow, type TraceColumn } from './traceFormat';

/** The survey passes `null` for `counterSlots`, since it needs each row's own counters to find them. */
type RowOptions = { lineFilter: string; counterSlots: readonly string[] | null };

function createRowReader(
  column: Exclude<TraceColumn, DumpColumn>,
  counterSlots: RowOptions['counterSlots'],
): (line: SourceLine) => TokenRow {
  switch (column.kind) {
    case 'log':
      return createLogRowReader(column, counterSlots);
    case 'last_number':
      return (line) => ({ line, tokens: selectLastToken(tokenizeLogLine(line.text)), isContinuation: true });
    case 'cell':
    case 'channels':
      return createTableRowReader(column);
  }
}

function* iterateLineRows(
  lines: Iterable<SourceLine>,
  column: Exclude<TraceColumn, DumpColumn>,
  { lineFilter, counterSlots }: RowOptions,
): Generator<TokenRow, void> {
  const readRow = createRowReader(column, counterSlots);
  for (const line of lines) {
    // The survey does not see a filtered line, so it must not set the origin of later lines.
    const isFiltered = lineFilter !== '' && !line.text.includes(lineFilter);
    yield isFiltered ? createEmptyRow(line) : readRow(line);
  }
}

export function iterateTokenRows(
  lines: Iterable<SourceLine>,
  column: TraceColumn,
  options: RowOptions,
): Iterable<TokenRow> {
  return column.kind === 'dump' ? iterateDumpRows(lines, column) : iterateLineRows(lines, column, options);
}
