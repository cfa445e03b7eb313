import { parseTraceText } from '../../../test/support/traceFactories';
import { hasLostValues, listSkippedLines } from './skippedLines';

test.each([
  [0, 1, ['too_wide null', 'too_wide 0']],
  [1, 3, ['too_wide null', 'too_wide 1', 'no_value null', 'no_value 0']],
  [3, 9, ['no_value null', 'no_value 1']],
])('skipped lines %i to %i have a heading for each reason among them', (startIndex, endIndex, expected) => {
  const trace = parseTraceText('boot\n0x1\n0x10000\nready\n0x20000');
  const rows = listSkippedLines(trace, startIndex, endIndex);
  expect(rows.map(({ reason, index }) => `${reason} ${index}`)).toEqual(expected);
});

test.each([
  ['boot\n0x1', false],
  ['0x1\n0x10000', true],
])('hasLostValues of %j is %s', (text, expected) => {
  expect(hasLostValues(parseTraceText(text))).toBe(expected);
});
