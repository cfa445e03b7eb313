import type { Task } from '../../tasks/runTask';
import { getLineTemplate, tokenizeLogLine, type LabelledToken } from './logTokens';
import { isIntegerToken } from './numberTokens';
import { mapLines, type SourceLine } from './sourceLines';
import type { ColumnMatch, LogColumn, TokenRow, TraceColumn } from './traceFormat';

/** Later numbers after one label are offered only as part of "every number". */
const MAX_NUMBER_INDEX = 15;

type LabelOccurrence = { line: SourceLine; template: string; tokens: string[] };

function selectTokens(tokens: string[], numberIndex: LogColumn['numberIndex']): string[] {
  if (numberIndex === 'only') return tokens.slice(0, 1);
  return numberIndex === 'all' ? tokens : tokens.slice(numberIndex, numberIndex + 1);
}

function groupTokensByLabel(labelledTokens: readonly LabelledToken[]): Map<string, string[]> {
  const tokensByLabel = new Map<string, string[]>();
  for (const { token, label } of labelledTokens) {
    const tokens = tokensByLabel.get(label);
    if (tokens) tokens.push(token);
    else tokensByLabel.set(label, [token]);
  }
  return tokensByLabel;
}

export function readLogRow(line: SourceLine, { label, numberIndex }: LogColumn): TokenRow {
  const tokens = tokenizeLogLine(line.text)
    .filter((labelledToken) => labelledToken.label === label)
    .map(({ token }) => token);
  // "RX: 1D 84" is a frame of its own, so a byte too many or too few does not shift later samples.
  const isFrame = numberIndex === 'all' && label !== '';
  const hasExtraNumbers = numberIndex === 'only' && tokens.length > 1;
  return { line, tokens: selectTokens(tokens, numberIndex), isContinuation: !isFrame, hasExtraNumbers };
}

export function readLastToken(lineText: string): string[] {
  const lastToken = tokenizeLogLine(lineText).pop();
  return lastToken ? [lastToken.token] : [];
}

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

function getColumnTitle({ label, numberIndex }: LogColumn, hasSeveralNumbers: boolean): string {
  const name = label.replace(/[=:]$/, '');
  if (numberIndex === 'all') return name === '' ? 'Every number' : `${name}, every number`;
  if (!hasSeveralNumbers || numberIndex === 'only') return name === '' ? 'Number' : name;
  return name === '' ? `Number ${numberIndex + 1}` : `${name}, number ${numberIndex + 1}`;
}

/** Rejects prose such as "added a bad", whose words consist of hex letters. */
function hasPlausibleValues({ tokens }: ColumnMatch, label: string): boolean {
  return /^$|[=:]$/.test(label) ? tokens.length > 0 : tokens.some((token) => /\d/.test(token));
}

function* findLabelColumns(label: string, occurrences: LabelOccurrence[]): Task<ColumnMatch[]> {
  const matchColumn = (numberIndex: LogColumn['numberIndex'], hasSeveralNumbers: boolean): ColumnMatch => {
    const column: LogColumn = { kind: 'log', label, numberIndex };
    const selections = occurrences.map((item) => ({
      ...item,
      tokens: selectTokens(item.tokens, numberIndex),
    }));
    return createMatch(column, getColumnTitle(column, hasSeveralNumbers), selections);
  };

  const tokenCount = Math.max(...occurrences.map(({ tokens }) => tokens.length));
  const matchesByIndex = new Map<number, ColumnMatch>();
  for (let numberIndex = 0; numberIndex < tokenCount && numberIndex <= MAX_NUMBER_INDEX; numberIndex++) {
    const match = matchColumn(numberIndex, true);
    if (hasPlausibleValues(match, label)) matchesByIndex.set(numberIndex, match);
    yield numberIndex / tokenCount;
  }
  if (matchesByIndex.size > 1) return [...matchesByIndex.values(), matchColumn('all', true)];
  return [...matchesByIndex.keys()].map((numberIndex) =>
    matchColumn(tokenCount === 1 ? 'only' : numberIndex, false),
  );
}

export function* findLogColumns(lines: readonly SourceLine[]): Task<ColumnMatch[]> {
  const occurrencesByLabel = new Map<string, LabelOccurrence[]>();
  const lastOccurrences = yield* mapLines(lines, (line): LabelOccurrence => {
    const template = getLineTemplate(line.text);
    const labelledTokens = tokenizeLogLine(line.text);
    for (const [label, tokens] of groupTokensByLabel(labelledTokens)) {
      const occurrences = occurrencesByLabel.get(label) ?? [];
      occurrences.push({ line, template, tokens });
      occurrencesByLabel.set(label, occurrences);
    }
    return { line, template, tokens: labelledTokens.slice(-1).map(({ token }) => token) };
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
