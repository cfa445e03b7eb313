import times from 'lodash/times';

import { formatHex } from '../../src/utils/bits/formatValue';
import { runTaskSync } from '../../src/utils/tasks/runTask';
import { analyzeTrace } from '../../src/utils/trace/analyzeTrace';
import { resolveFormat } from '../../src/utils/trace/reader/formatOptions';
import { parseTrace } from '../../src/utils/trace/reader/parseTrace';
import { surveyTrace } from '../../src/utils/trace/reader/surveyTrace';
import { getSampleValue } from '../../src/utils/trace/trace';

/** Answers the format questions as a user would. `column` and `packing` are the titles on screen. */
export function answerFormat(text, { width = 16, column, originName, radix, packing, lineFilter = '' } = {}) {
  const candidates = runTaskSync(surveyTrace(text, lineFilter));
  const columnKey = candidates.find(({ title }) => title === column)?.key;
  if (column && !columnKey) {
    throw new Error(`column must be one of ${candidates.map(({ title }) => title)}, received ${column}`);
  }
  return resolveFormat(
    candidates,
    { columnKey, originName, radix, packingLabel: packing, lineFilter },
    width,
  );
}

export function parseTraceText(text, answers = {}) {
  return runTaskSync(parseTrace(text, answerFormat(text, answers).format, answers.width ?? 16));
}

/** Returns the samples as hex strings, and the numbers of the skipped lines by reason. */
export function readTrace(text, answers) {
  const trace = parseTraceText(text, answers);
  const skippedEntries = Object.entries(trace.skippedLines)
    .map(([reason, { lineNumbers }]) => [reason, [...lineNumbers]])
    .filter(([, lineNumbers]) => lineNumbers.length > 0);
  return {
    values: Array.from(trace.lowWords, (_, index) => formatHex(getSampleValue(trace, index))),
    skipped: Object.fromEntries(skippedEntries),
  };
}

export function analyzeValues(layout, registerValues) {
  const text = registerValues.map((value) => formatHex(BigInt(value))).join('\n');
  return runTaskSync(analyzeTrace(parseTraceText(text, { width: layout.width }), layout));
}

/** Puts `line` on line 2,751 of 5,001, between two windows of the survey. `{n}` becomes the line's number. */
export function buildLongLog(usualLine, line) {
  return times(5_001, (index) => (index === 2_750 ? line : usualLine).replaceAll('{n}', index + 1)).join(
    '\n',
  );
}
