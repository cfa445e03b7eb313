import { createValueArbitrary, fc, widthArbitrary } from '../../../../test/support/arbitraries';
import { answerFormat, parseTraceText, readTrace } from '../../../../test/support/traceFactories';
import { formatHex } from '../../bits/formatValue';
import { runTaskSync } from '../../tasks/runTask';
import { resolveFormat } from './formatOptions';
import { parseTrace } from './parseTrace';
import { previewTrace } from './previewTrace';
import { getLineText } from './sourceLines';
import { surveyTrace } from './surveyTrace';

test('values of every width survive printing and reading in every radix', () => {
  const caseArbitrary = widthArbitrary.chain((width) =>
    fc.tuple(fc.constant(width), fc.array(createValueArbitrary(width), { minLength: 1 })),
  );
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom(2, 10, 16), ([width, values], radix) => {
      const text = values.map((value, index) => `[${index}.5] SR=${value.toString(radix)}`).join('\r\n');
      expect(readTrace(text, { width, radix })).toEqual({
        values: values.map((value) => formatHex(value)),
        skipped: {},
      });
    }),
  );
});

test('every non-blank line of arbitrary text gives a sample or is reported', () => {
  const fragments = ['0x1F', '12', 'FF', 'SR=', ...' ,;"\t\n\n-.:é['];
  const textArbitrary = fc
    .array(fc.constantFrom(...fragments), { size: 'medium' })
    .map((parts) => `0x1\n${parts.join('')}`);
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const lineNumbers = text.split('\n').flatMap((line, index) => (line.trim() === '' ? [] : [index + 1]));
      const candidates = runTaskSync(surveyTrace(text)).filter(({ column }) => column.kind !== 'dump');
      for (const candidate of candidates) {
        const { format } = resolveFormat([candidate], { radix: 16, lineFilter: '' }, 16);
        const trace = runTaskSync(parseTrace(text, format, 16));
        const readLines = [trace, ...Object.values(trace.skippedLines)].flatMap((lines) => [
          ...lines.lineNumbers,
        ]);
        expect(new Set(readLines)).toEqual(new Set(lineNumbers));
      }
    }),
  );
});

test('a sample keeps the number and text of its line', () => {
  const trace = parseTraceText('\uFEFFboot\r\n\r\n\x1B[31mSR=0x1\x1B[0m\r\nSR=0x2');
  expect([...trace.lineNumbers]).toEqual([3, 4]);
  expect(getLineText(trace.text, trace, 0)).toBe('SR=0x1');
});

test('an over-long line is reported, not cut', () => {
  expect(readTrace(`0x1\n${'0x2 '.repeat(3_000)}\n0x3`)).toEqual({
    values: ['0x1', '0x3'],
    skipped: { line_too_long: [2] },
  });
});

test('UTF-16 text is refused by name', () => {
  const text = Buffer.from('\uFEFF0x1D84\r\n', 'utf16le').toString('utf8');
  expect(() => readTrace(text)).toThrow('text must be UTF-8');
});

test('more than 1,000,000 samples are refused', () => {
  const text = `00000000 ${' 00'.repeat(16)}\n*\nfffffff0`;
  expect(() => readTrace(text, { width: 8 })).toThrow(
    'sampleCount must be at most 1000000, exceeded on line 2',
  );
});

test('parsing reports rising progress', () => {
  const text = '0x1D84\n'.repeat(1_000);
  const progressValues = [...parseTrace(text, answerFormat(text).format, 16)];
  expect(progressValues.length).toBeGreaterThan(5);
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
});

test('the preview starts at the first line with a value', () => {
  const text = 'banner\nSR=0x1\n\nboot';
  const lines = previewTrace(text, answerFormat(text), 16);
  expect(lines.map(({ line, values, skipReason }) => [line.text, values, skipReason])).toEqual([
    ['SR=0x1', [1n], null],
    ['boot', [], 'no_value'],
  ]);
});
