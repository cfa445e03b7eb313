import { runTaskSync } from '../tasks/runTask';
import { readLines } from './readLines';

function collectLines(text) {
  const lines = [];
  runTaskSync(readLines(text, (line, lineNumber) => lines.push(`${lineNumber}:${line}`)));
  return lines;
}

test.each(['a\n\nb', 'a\n\nb\n', 'a\r\n\r\nb\r\n', 'a\r\rb\r'])(
  'readLines splits %j into three lines',
  (text) => {
    expect(collectLines(text)).toEqual(['1:a', '2:', '3:b']);
  },
);

test('readLines numbers lines across chunks', () => {
  const lines = collectLines('0123456789\r\n'.repeat(5000));
  expect(lines).toHaveLength(5000);
  expect(lines[4999]).toBe('5000:0123456789');
});
