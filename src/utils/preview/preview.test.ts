import { highlightLine } from './highlightLine';
import { lexMarkdownBlock } from './lexMarkdownBlock';
import { parsePreview } from './parsePreview';

describe('parsePreview', () => {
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
});

test.each([
  ['.h', '#define A1 0x7UL /* if */', ['keyword #define', 'number 0x7UL', 'comment /* if */']],
  ['.h', ' * return 1', ['comment  * return 1']],
  ['.rs', 'pub const A: u8 = 4;', ['keyword pub', 'keyword const', 'number 4']],
  ['.py', '    """Return A."""', ['string     """Return A."""']],
  ['.py', 'Line 2 of a docstring', ['string Line 2 of a docstring']],
  ['.py', 'A = 0x1  # a', ['number 0x1', 'comment # a']],
  ['.svd', '<size>16</size>', ['keyword <size', 'keyword >', 'number 16', 'keyword </size', 'keyword >']],
  ['.txt', '#define 1', []],
])('highlightLine tokenizes the %s line %j without changing its text', (extension, line, expected) => {
  const tokens = highlightLine(line, extension);

  expect(tokens.filter(({ type }) => type).map(({ type, text }) => `${type} ${text}`)).toEqual(expected);
  expect(tokens.map(({ text }) => text).join('')).toBe(line);
});

describe('lexMarkdownBlock', () => {
  test('resolves escapes and line breaks in a table cell', () => {
    const { rows } = lexMarkdownBlock('| A |\n| - |\n| \\<b\\> \\| \\&amp;<br>x |');

    expect(rows[0][0].map(({ text }) => text).join('')).toBe('<b> | &amp;\nx');
  });

  test('reads the state of checklist items', () => {
    expect(lexMarkdownBlock('- [x] `EN`\n- [ ] **Fail**').items).toEqual([
      { isChecked: true, spans: [{ text: 'EN', style: 'code' }] },
      { isChecked: false, spans: [{ text: 'Fail', style: 'strong' }] },
    ]);
  });
});
