import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import words from 'lodash/words';

import { UserFacingError } from '../../errors/UserFacingError';
import type { Task } from '../../tasks/runTask';
import { formatCount } from '../../text/formatCount';
import { findDumpColumn } from './dumpColumn';
import { findLogColumns } from './logColumns';
import { isIntegerToken, isPrefixedToken } from './numberTokens';
import { collectSurveyLines, MAX_LINE_LENGTH, type SourceLine } from './sourceLines';
import { surveyTable } from './tableColumns';
import type { ColumnMatch, TraceRadix } from './traceFormat';

/** A column that the user can choose, with what its surveyed numbers show about their notation. */
export type ColumnCandidate = Omit<ColumnMatch, 'tokens'> & {
  /** Stays the same when the text is surveyed with another line filter. */
  key: string;
  exampleTokens: string[];
  radixOptions: TraceRadix[];
  /** `null` if the digits give no evidence, so that the user must choose. */
  suggestedRadix: TraceRadix | null;
  maxDigitCount: number;
};

const MAX_CANDIDATE_COUNT = 100;
const MAX_PROFILED_TOKEN_COUNT = 1_000;
const EXAMPLE_TOKEN_COUNT = 3;
const PREFIXED_LINE_WEIGHT = 4;
/** A smaller table may be just one part of a log. */
const MIN_TABLE_LINE_SHARE = 0.5;
/** One stray word such as "ADC" among decimal numbers is no evidence of hex. */
const MIN_HEX_EVIDENCE_SHARE = 0.25;

function getRadixOptions({ column }: ColumnMatch, tokens: string[]): TraceRadix[] {
  if (column.kind === 'dump') return [16];
  if (column.kind === 'channels') return [2];
  if (!tokens.some((token) => /^0x/i.test(token))) return [16, 10, 2];
  return tokens.every(isPrefixedToken) ? ['prefixed'] : [16, 10, 2, 'prefixed'];
}

function suggestRadix(tokens: string[]): TraceRadix | null {
  const unprefixedTokens = tokens.filter((token) => !isPrefixedToken(token));
  if (unprefixedTokens.length === 0) return null;
  if (unprefixedTokens.every((token) => /^0b[01_]+$/.test(token))) return 2;
  const hexTokens = unprefixedTokens.filter((token) => /\d[a-fh]|[a-f]\d/i.test(token));
  return hexTokens.length >= unprefixedTokens.length * MIN_HEX_EVIDENCE_SHARE ? 16 : null;
}

function profileColumn(match: ColumnMatch): ColumnCandidate {
  const { tokens: allTokens, ...properties } = match;
  const tokens = uniq(allTokens.slice(0, MAX_PROFILED_TOKEN_COUNT)).filter(isIntegerToken);
  const radixOptions = getRadixOptions(match, tokens);
  return {
    ...properties,
    key: JSON.stringify(match.column),
    exampleTokens: tokens.slice(0, EXAMPLE_TOKEN_COUNT),
    radixOptions,
    suggestedRadix: (radixOptions.length === 1 ? radixOptions[0] : suggestRadix(tokens)) ?? null,
    maxDigitCount: Math.max(...tokens.map((token) => token.replace(/^0x|^0b(?=[01]{8})/i, '').length)),
  };
}

/** Prefers a column named like the register, then one with `0x`, which timestamps and counters lack. */
function rankMatches(matches: ColumnMatch[], registerName: string): ColumnMatch[] {
  const nameWords = words(registerName.toUpperCase());
  const hasRegisterName = ({ title }: ColumnMatch): boolean =>
    words(title.toUpperCase()).every((word) => nameWords.includes(word));
  const isSpecific = ({ column }: ColumnMatch): boolean => column.kind !== 'last_number';
  const getScore = ({ lineCount, tokens }: ColumnMatch): number =>
    /^0x/i.test(tokens[0] ?? '') ? lineCount * PREFIXED_LINE_WEIGHT : lineCount;
  const frequentMatches = orderBy(matches, [isSpecific, getScore], ['desc', 'desc']).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  return orderBy(frequentMatches, hasRegisterName, 'desc');
}

function* findTextColumns(allLines: SourceLine[], filteredLines: SourceLine[]): Task<ColumnMatch[]> {
  const table = yield* surveyTable(allLines);
  if (!table?.matches.some(({ lineCount }) => lineCount >= allLines.length * MIN_TABLE_LINE_SHARE)) {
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
  for (const match of matches) yield candidates.push(profileColumn(match)) / matches.length;
  return candidates;
}
