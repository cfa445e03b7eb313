import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

import type { Task } from '../../tasks/runTask';
import { findCommandOperands, isIgnoredLabel, isSelector } from './logOrigin';
import { selectLastToken, selectTokens } from './logRows';
import { getLabelName, tokenizeLogLine } from './logTokens';
import { isIntegerToken } from './numberTokens';
import { mapLines, type SourceLine } from './sourceLines';
import type { ColumnMatch, LogColumn, TraceColumn } from './traceFormat';

/** Later numbers after one label are offered only as part of "every number". */
const MAX_NUMBER_INDEX = 15;

/** `template` is the line without its numbers and log level. Lines that one print statement wrote share it. */
type LabelOccurrence = { line: SourceLine; template: string; isLast: boolean; tokens: string[] };

function createMatch(column: TraceColumn, title: string, occurrences: LabelOccurrence[]): ColumnMatch {
  const matches = occurrences.filter(({ tokens }) => tokens.some(isIntegerToken));
  return {
    column,
    title,
    tokens: matches.flatMap(({ tokens }) => tokens),
    lineCount: matches.length,
    firstOffset: matches[0]?.line.offset ?? 0,
    isAmbiguous: matches.some(({ template }) => template !== matches[0]?.template),
  };
}

function getColumnTitle(label: string, numberIndex: LogColumn['numberIndex']): string {
  const name = getLabelName(label);
  if (numberIndex === 'all') return name === '' ? 'Every number' : `${name}, every number`;
  return name === '' ? `Number ${numberIndex + 1}` : `${name}, number ${numberIndex + 1}`;
}

/** Recognizes the first number of "addr=0x40", "reg 0x40 0x1D84" and "[0x40] = 0x1D84". */
function startsWithAddress({ line, tokens }: LabelOccurrence, { label, numberIndex }: LogColumn): boolean {
  const isFirst = numberIndex === 0 || numberIndex === 'all';
  const [, remainder = ''] = line.text.split(tokens[0] ?? '');
  const isNamedAddress = /addr/i.test(label) || (isSelector({ label, tokens }) && remainder.includes('0x'));
  return (isFirst && isNamedAddress) || /^\]? ?[:=]/.test(remainder);
}

function matchLogColumn(
  label: string,
  numberIndex: LogColumn['numberIndex'],
  allOccurrences: LabelOccurrence[],
): ColumnMatch {
  const occurrences = allOccurrences.filter(({ tokens }) => selectTokens(tokens, numberIndex).length > 0);
  const numberCounts = occurrences.map(({ tokens }) => tokens.length);
  const frequencies = countBy(numberCounts);
  const column: LogColumn = {
    kind: 'log',
    label,
    numberIndex,
    usualNumberCount: maxBy(numberCounts, (numberCount) => frequencies[numberCount]) ?? 0,
    isUsuallyLast: occurrences.filter(({ isLast }) => isLast).length > occurrences.length / 2,
  };
  const selections = occurrences.map((item) => ({ ...item, tokens: selectTokens(item.tokens, numberIndex) }));
  return {
    ...createMatch(column, getColumnTitle(label, numberIndex), selections),
    isAddress: selections[0] && startsWithAddress(selections[0], column),
  };
}

/** Rejects prose such as "added a bad", whose words consist of hex letters. */
function hasPlausibleValues({ tokens }: ColumnMatch, label: string): boolean {
  return /^$|[=:]$/.test(label) ? tokens.length > 0 : tokens.some((token) => /\d/.test(token));
}

function* findLabelColumns(label: string, occurrences: LabelOccurrence[]): Task<ColumnMatch[]> {
  const tokenCount = Math.max(...occurrences.map(({ tokens }) => tokens.length));
  const matches: ColumnMatch[] = [];
  for (let numberIndex = 0; numberIndex < tokenCount && numberIndex <= MAX_NUMBER_INDEX; numberIndex++) {
    const match = matchLogColumn(label, numberIndex, occurrences);
    if (hasPlausibleValues(match, label)) matches.push(match);
    yield numberIndex / tokenCount;
  }
  if (matches.length > 1) return [...matches, matchLogColumn(label, 'all', occurrences)];
  return matches.map((match) => ({ ...match, title: getLabelName(label) || 'Number' }));
}

export function* findLogColumns(lines: readonly SourceLine[]): Task<ColumnMatch[]> {
  const occurrencesByLabel = new Map<string, LabelOccurrence[]>();
  const lastOccurrences = yield* mapLines(lines, (line): LabelOccurrence => {
    const groups = findCommandOperands(line.text) ? [] : tokenizeLogLine(line.text);
    const template = groups.flatMap(({ label }) => (isIgnoredLabel(label) ? [] : label)).join(' ');
    for (const { label, tokens } of groups) {
      if (tokens.length === 0) continue;
      const occurrences = occurrencesByLabel.get(label) ?? [];
      const previous = occurrences.at(-1);
      if (previous?.line === line) previous.tokens.push(...tokens);
      else occurrences.push({ line, template, isLast: label === groups.at(-1)?.label, tokens });
      occurrencesByLabel.set(label, occurrences);
    }
    return { line, template, isLast: true, tokens: selectLastToken(groups) };
  });

  const matches: ColumnMatch[] = [];
  for (const [label, occurrences] of occurrencesByLabel) {
    matches.push(...(yield* findLabelColumns(label, occurrences)));
  }

  // Serves logs whose label varies from line to line, such as a log level before the value.
  const lastNumber = createMatch({ kind: 'last_number' }, 'Last number of each line', lastOccurrences);
  const isLastNumberUseful =
    matches.length > 1 && matches.every(({ lineCount }) => lineCount < lastNumber.lineCount);
  return isLastNumberUseful ? [...matches, lastNumber] : matches;
}
