import { parsePreview } from './parsePreview';

test('keeps every line of a 30,000-line header', () => {
  const { content, truncationNotice } = parsePreview({
    kind: 'c_header',
    text: '#define CTRL_MODE_OPTION_255 0xFFUL\n'.repeat(30_000),
  });

  expect([content.lines.length, truncationNotice]).toEqual([30_000, null]);
});

test('shows only the start of a 50 MB backup, in lines of bounded length', () => {
  const { content, truncationNotice } = parsePreview({ kind: 'backup', text: 'x'.repeat(50_000_000) });

  expect([content.lines.length, truncationNotice]).toEqual([188, 'Showing the start of the file']);
});

test('indents a backup without changing its strings', () => {
  const { content } = parsePreview({ kind: 'backup', text: '{"a":[],\n"b":["x, {y}"]}' });

  expect(content.lines).toEqual(['{', '  "a": [],', '  "b": [', '    "x, {y}"', '  ]', '}']);
});

test.each([
  [500, null],
  [501, 'Showing the first 500 rows'],
])('a CSV of %i rows has the notice %j', (rowCount, truncationNotice) => {
  const preview = parsePreview({
    kind: 'trace_csv',
    text: `Line,Value\r\n${'1,0x0\r\n'.repeat(rowCount)}`,
  });

  expect([preview.content.rows.length, preview.truncationNotice]).toEqual([500, truncationNotice]);
});

test('does not split Markdown at a blank line inside a code fence', () => {
  const { content } = parsePreview({ kind: 'markdown', text: '# A\n\n```text\n1\n\n2\n```\n\nB\n' });

  expect(content.blocks).toEqual(['# A', '```text\n1\n\n2\n```', 'B']);
});

test('repeats the titles in each part of a long Markdown table', () => {
  const { content } = parsePreview({ kind: 'markdown', text: `| A |\n| - |\n${'| 1 |\n'.repeat(21)}` });

  expect(content.blocks[1]).toBe('| A |\n| - |\n| 1 |');
});
