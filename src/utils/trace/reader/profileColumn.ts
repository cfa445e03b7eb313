import uniq from 'lodash/uniq';

import type { Task } from '../../tasks/runTask';
import { memoizeTask } from '../../tasks/taskSteps';
import { isIntegerToken, isPrefixedToken } from './numberTokens';
import type { Origin } from './origins';
import type { ColumnMatch, TraceColumn, TraceRadix } from './traceFormat';

/** A column that the user can choose, with what its surveyed numbers show about their notation. */
export type ColumnCandidate = Omit<ColumnMatch, 'tokens'> & {
  /** Stays the same when the text is surveyed with another line filter. */
  key: string;
  exampleTokens: string[];
  radixOptions: TraceRadix[];
  /** `null` if the digits give no evidence, so that the user must choose. */
  suggestedRadix: TraceRadix | null;
  maxDigitCount: number;
  minTokenLength: number;
  /** Memoized, and run only for a column that is shown, since it reads the surveyed lines again. */
  listOrigins: () => Task<Origin[]>;
};

const MAX_PROFILED_TOKEN_COUNT = 1_000;
const EXAMPLE_TOKEN_COUNT = 3;
/** One stray word such as "ADC" among decimal numbers is no evidence of hex. */
const MIN_HEX_EVIDENCE_SHARE = 0.25;
/** With more exceptions, or in a list short enough to be typed, the shorter numbers are taken as written. */
const MIN_PADDED_SHARE = 0.98;

function getRadixOptions({ column }: ColumnMatch, tokens: string[]): TraceRadix[] {
  if (column.kind === 'dump') return [16];
  if (column.kind === 'channels') return [2];
  if (!tokens.some((token) => /^0x/i.test(token))) return [16, 10, 2];
  return tokens.every(isPrefixedToken) ? ['prefixed'] : [16, 10, 2, 'prefixed'];
}

function suggestRadix(tokens: string[]): TraceRadix | null {
  const unprefixedTokens = tokens.filter((token) => !isPrefixedToken(token));
  if (unprefixedTokens.length === 0) return null;
  if (unprefixedTokens.every((token) => /^(?:0b[01_]+|[01]{4,}b)$/.test(token))) return 2;
  const hexTokens = unprefixedTokens.filter((token) => /\d[a-fh]|[a-f]\d/i.test(token));
  return hexTokens.length >= unprefixedTokens.length * MIN_HEX_EVIDENCE_SHARE ? 16 : null;
}

/** Returns the length to which a log pads its numbers with zeros, or 0 if it does not. */
function getPaddedLength({ kind }: TraceColumn, tokens: string[]): number {
  const length = tokens.find((token) => /^(?:0x)?0[\da-f]+$/i.test(token) && !token.startsWith('0b'))?.length;
  if (kind !== 'log' || length === undefined) return 0;
  const paddedCount = tokens.filter((token) => token.length === length).length;
  return paddedCount >= tokens.length * MIN_PADDED_SHARE ? length : 0;
}

function getColumnKey(column: TraceColumn): string {
  return JSON.stringify(column.kind === 'log' ? [column.label, column.numberIndex] : column);
}

export function profileColumn(match: ColumnMatch, listOrigins: () => Task<Origin[]>): ColumnCandidate {
  const { tokens: allTokens, ...properties } = match;
  const profiledTokens = allTokens.slice(0, MAX_PROFILED_TOKEN_COUNT);
  const tokens = uniq(profiledTokens).filter(isIntegerToken);
  const radixOptions = getRadixOptions(match, tokens);
  return {
    ...properties,
    key: getColumnKey(match.column),
    exampleTokens: tokens.slice(0, EXAMPLE_TOKEN_COUNT),
    radixOptions,
    suggestedRadix: (radixOptions.length === 1 ? radixOptions[0] : suggestRadix(tokens)) ?? null,
    maxDigitCount: Math.max(...tokens.map((token) => token.replace(/^0x|^0b(?=[01]{8})/i, '').length)),
    minTokenLength: getPaddedLength(match.column, profiledTokens),
    listOrigins: memoizeTask(listOrigins),
  };
}
