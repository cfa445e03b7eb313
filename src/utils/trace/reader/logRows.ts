import { findLabelTokens, type TokenGroup } from './logTokens';
import type { SourceLine } from './sourceLines';
import type { LogColumn, TokenRow } from './traceFormat';

/** Digits alone or hex letters alone, then a word: "3 sensors found", "ADC ready". */
const SENTENCE_PATTERN = /^(?:\d+|[a-f]+) [a-z]/i;

export function selectTokens(tokens: string[], numberIndex: LogColumn['numberIndex']): string[] {
  return numberIndex === 'all' ? tokens : tokens.slice(numberIndex, numberIndex + 1);
}

export function selectLastToken(groups: readonly TokenGroup[]): string[] {
  return groups.flatMap(({ tokens }) => tokens.slice(-1)).slice(-1);
}

function isSentenceStart(token: string, lineText: string): boolean {
  const tokenIndex = ` ${lineText}`.indexOf(` ${token} `);
  return tokenIndex !== -1 && SENTENCE_PATTERN.test(lineText.slice(tokenIndex));
}

/** In a list, a value that is garbled into a word hides the values after it, because it becomes their label. */
function hasExtraNumbers(lineText: string, labelTokens: string[], column: LogColumn): boolean {
  if (column.numberIndex !== 'all') return labelTokens.length > column.usualNumberCount;
  const lastToken = labelTokens.at(-1) ?? '';
  return (
    column.isUsuallyWordless && /\d/.test(lineText.slice(lineText.lastIndexOf(lastToken) + lastToken.length))
  );
}

export function readLogRow(line: SourceLine, column: LogColumn): TokenRow {
  const { label, numberIndex, isUsuallyWordless } = column;
  const labelTokens = findLabelTokens(line.text, label);
  const tokens = selectTokens(labelTokens, numberIndex);
  const lastToken = labelTokens[labelTokens.length - 1] ?? '';
  const isProse = isUsuallyWordless && tokens[0] === lastToken && isSentenceStart(lastToken, line.text);
  return {
    line,
    tokens: isProse ? [] : tokens,
    // "RX: 1D 84" is a frame of its own, so a byte too many or too few does not shift later samples.
    isContinuation: numberIndex !== 'all' || label === '',
    hasExtraNumbers: hasExtraNumbers(line.text, labelTokens, column),
  };
}
