import orderBy from 'lodash/orderBy';
import words from 'lodash/words';

import { UserFacingError } from '../../errors/UserFacingError';
import type { Task } from '../../tasks/runTask';
import { formatCount } from '../../text/formatCount';
import { findDumpColumn, REPEAT_MARKER } from './dumpColumn';
import { findLogColumns } from './logColumns';
import { findOrigins, type Origin } from './origins';
import { profileColumn, type ColumnCandidate } from './profileColumn';
import { collectSurveyLines, MAX_LINE_LENGTH, type SourceLine } from './sourceLines';
import { surveyTable } from './tableColumns';
import { iterateTokenRows } from './tokenRows';
import type { ColumnMatch } from './traceFormat';

const MAX_CANDIDATE_COUNT = 100;
const PREFIXED_LINE_WEIGHT = 4;
/** A smaller table may be just one part of a log. */
const MIN_TABLE_LINE_SHARE = 0.5;

/**
 * Prefers a column named like the register, then a frequent one with `0x`, which timestamps and counters lack,
 * then one whose numbers vary. Addresses come last.
 */
function rankMatches(matches: ColumnMatch[], registerName: string): ColumnMatch[] {
  const nameWords = words(registerName.toUpperCase());
  const hasRegisterName = ({ title }: ColumnMatch): boolean =>
    words(title.toUpperCase()).every((word) => nameWords.includes(word));
  const isSpecific = ({ column, isAddress }: ColumnMatch): boolean =>
    column.kind !== 'last_number' && !isAddress;
  const getScore = ({ lineCount, tokens }: ColumnMatch): number =>
    /^0x/i.test(tokens[0] ?? '') ? lineCount * PREFIXED_LINE_WEIGHT : lineCount;
  const isVarying = ({ tokens }: ColumnMatch): boolean => tokens.some((token) => token !== tokens[0]);
  const rankedMatches = orderBy(matches, [isSpecific, getScore, isVarying], ['desc', 'desc', 'desc']);
  return orderBy(rankedMatches.slice(0, MAX_CANDIDATE_COUNT), hasRegisterName, 'desc');
}

function* findTextColumns(allLines: SourceLine[], filteredLines: SourceLine[]): Task<ColumnMatch[]> {
  const table = yield* surveyTable(allLines);
  if (!table?.matches[0] || table.rowCount < allLines.length * MIN_TABLE_LINE_SHARE) {
    return [...(table?.matches ?? []), ...(yield* findLogColumns(filteredLines))];
  }

  // A cell can hold a log message such as "STATUS=0x1D84", and rows without a header can be one long list.
  const logMatches = (yield* findLogColumns(table.hasHeader ? table.messageLines : filteredLines)).filter(
    ({ column }) => column.kind === 'log' && (column.label !== '' || column.numberIndex === 'all'),
  );
  return [...table.matches, ...logMatches];
}

/** Finds the columns that could hold the register, the most likely first, from a bounded share of `text`. */
export function* surveyTrace(text: string, lineFilter = '', registerName = ''): Task<ColumnCandidate[]> {
  if (/(?:[^\0]\0){6}/.test(text.slice(0, 100))) {
    throw new UserFacingError(
      'text must be UTF-8, found a NUL after every character',
      'This file is saved as UTF-16. Save it as UTF-8 and try again.',
    );
  }
  const allLines = yield* collectSurveyLines(text, '');
  const filteredLines = lineFilter === '' ? allLines : yield* collectSurveyLines(text, lineFilter);
  const matches = rankMatches(yield* findTextColumns(allLines, filteredLines), registerName);

  const dump = yield* findDumpColumn(filteredLines);
  if (dump?.isLikely) matches.unshift(dump.match);
  else if (dump) matches.push(dump.match);

  if (matches.length === 0 && lineFilter === '') {
    throw new UserFacingError(
      'text must contain an integer, found none on the surveyed lines',
      `No register values were found. A log needs hex, decimal or binary numbers, on lines of at most ${formatCount(MAX_LINE_LENGTH, 'character')}.`,
    );
  }

  const candidates: ColumnCandidate[] = [];
  // Between two windows of the survey, a repeat marker could stand for millions of rows.
  const originLines = filteredLines.filter((line) => line.text.trim() !== REPEAT_MARKER);
  for (const match of matches) {
    const listOrigins = (): Task<Origin[]> =>
      findOrigins(
        iterateTokenRows(originLines, match.column, { lineFilter, counterSlots: null }),
        registerName,
      );
    yield candidates.push(profileColumn(match, listOrigins)) / matches.length;
  }
  if (candidates[0]) yield* candidates[0].listOrigins();
  return candidates;
}
