import { findCommandOperands, getOriginTerms } from './logOrigin';
import { createLinePattern, getLabelName, tokenizeLogLine, type TokenGroup } from './logTokens';
import { omitCounters } from './origins';
import type { SourceLine } from './sourceLines';
import {
  createEmptyRow,
  createMessageRow,
  type LogColumn,
  type OriginTerm,
  type TokenRow,
} from './traceFormat';

/** Digits alone or hex letters alone, then a word: "3 sensors found", "ADC ready". */
const SENTENCE_PATTERN = /^(?:\d+|[a-f]+) [a-z]/i;
/** Compiling a pattern costs as much as tokenizing several lines. */
const ROWS_PER_TEMPLATE = 16;
const MAX_TEMPLATE_COUNT = 8;
const MAX_TEMPLATE_LINE_LENGTH = 500;

type RowTemplate = { pattern: RegExp; originTerms: TokenRow['originTerms'] };

export function selectTokens(tokens: string[], numberIndex: LogColumn['numberIndex']): string[] {
  return numberIndex === 'all' ? tokens : tokens.slice(numberIndex, numberIndex + 1);
}

export function selectLastToken(groups: readonly TokenGroup[]): string[] {
  return groups.flatMap(({ tokens }) => tokens.slice(-1)).slice(-1);
}

/** The number after "SR:" or "SR =" is a value, whatever follows it. */
function canBeMessage({ label, isUsuallyLast }: LogColumn): boolean {
  return isUsuallyLast && getLabelName(label) === label;
}

function isSentenceStart(token: string, lineText: string): boolean {
  const tokenIndex = ` ${lineText}`.lastIndexOf(` ${token} `);
  return tokenIndex !== -1 && SENTENCE_PATTERN.test(lineText.slice(tokenIndex));
}

/** In a list, a value that is garbled into a word hides the values after it, because it becomes their label. */
function hasExtraNumbers(lineText: string, labelTokens: string[], column: LogColumn): boolean {
  if (column.numberIndex !== 'all') return labelTokens.length > column.usualNumberCount;
  const lastToken = labelTokens.at(-1) ?? '';
  return (
    column.isUsuallyLast && /\d/.test(lineText.slice(lineText.lastIndexOf(lastToken) + lastToken.length))
  );
}

/** A label can occur several times on a line. Its numbers are counted across the occurrences. */
function findOriginTerms(groups: readonly TokenGroup[], { label, numberIndex }: LogColumn): OriginTerm[] {
  let tokenIndex = numberIndex === 'all' ? 0 : numberIndex;
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const group = groups[groupIndex] as TokenGroup;
    if (group.label !== label) continue;
    if (tokenIndex < group.tokens.length) return getOriginTerms(groups, groupIndex, tokenIndex);
    tokenIndex -= group.tokens.length;
  }
  return [];
}

function readLogRow(line: SourceLine, column: LogColumn, commandTerms: OriginTerm[]): TokenRow {
  const { label, numberIndex } = column;
  const groups = tokenizeLogLine(line.text);
  const labelTokens = groups.flatMap((group) => (group.label === label ? group.tokens : []));
  const tokens = selectTokens(labelTokens, numberIndex);
  const lastToken = labelTokens[labelTokens.length - 1] ?? '';
  const isFollowedByWord = groups.at(-1)?.label !== label;
  if (
    canBeMessage(column) &&
    isFollowedByWord &&
    tokens[0] === lastToken &&
    isSentenceStart(lastToken, line.text)
  )
    return createMessageRow(line, tokens);
  return {
    line,
    tokens,
    originTerms: commandTerms.concat(findOriginTerms(groups, column)),
    // "RX: 1D 84" is a frame of its own, so a byte too many or too few does not shift later samples.
    isContinuation: numberIndex !== 'all' || label === '',
    hasExtraNumbers: hasExtraNumbers(line.text, labelTokens, column),
  };
}

/** Returns a pattern for the lines that differ from `row` only in their value, timestamps and counters. */
function createRowPattern(row: TokenRow, column: LogColumn, counterSlots: readonly string[]): RegExp | null {
  const { line, tokens, originTerms = [], hasExtraNumbers: hasExtras } = row;
  const canStartSentence = canBeMessage(column) && line.text.includes(`${tokens[0]} `);
  if (column.numberIndex === 'all' || tokens[0] === undefined || hasExtras || canStartSentence) return null;
  if (line.text.length > MAX_TEMPLATE_LINE_LENGTH) return null;
  return createLinePattern(line.text, tokens[0], omitCounters(originTerms, counterSlots));
}

/**
 * Returns a function to call with each line in order. With `counterSlots`, most lines are read by the pattern of
 * an earlier line, in a tenth of the time of tokenizing, and their rows repeat that line's counters.
 */
export function createLogRowReader(
  column: LogColumn,
  counterSlots: readonly string[] | null,
): (line: SourceLine) => TokenRow {
  const labelName = getLabelName(column.label);
  const isUnlabelled = column.label === '';
  let commandTerms: OriginTerm[] = [];
  let templates: RowTemplate[] = [];
  let tokenizedRowCount = 0;

  function readCommand({ text }: SourceLine): boolean {
    const operands = isUnlabelled || text[0] === '(' ? findCommandOperands(text) : undefined;
    if (operands !== undefined && operands !== commandTerms[0]?.text) {
      commandTerms = [{ text: operands }];
      templates = [];
    }
    return operands !== undefined;
  }

  return (line) => {
    for (let index = 0; index < templates.length; index++) {
      const { pattern, originTerms } = templates[index] as RowTemplate;
      const token = pattern.exec(line.text)?.[1];
      if (token !== undefined) return { line, tokens: [token], originTerms, isContinuation: true };
    }
    if (readCommand(line) || !line.text.includes(labelName)) return createEmptyRow(line);

    const row = readLogRow(line, column, isUnlabelled || line.text[0] === '$' ? commandTerms : []);
    if (counterSlots && row.tokens.length > 0 && tokenizedRowCount++ % ROWS_PER_TEMPLATE === 0) {
      const pattern = createRowPattern(row, column, counterSlots);
      if (pattern)
        templates = [
          { pattern, originTerms: row.originTerms },
          ...templates.slice(0, MAX_TEMPLATE_COUNT - 1),
        ];
    }
    return row;
  };
}
