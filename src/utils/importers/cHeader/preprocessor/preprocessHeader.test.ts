import { getField, getLayouts, getMessages } from '../../../../../test/support/importSummaries';
import { parseCHeader } from '../parseCHeader';

test.each([
  ['a continuation line with CRLF', '#define CTRL_EN \\\r\n  BIT(3)\r\n'],
  ['CR line ends', '// Control\r#define CTRL_EN BIT(3)\r'],
  ['a byte order mark and non-breaking spaces', '\uFEFF#define\u00A0CTRL_EN\u00A0(1\u00A0<<\u00A03)'],
  ['a comment inside a definition', '#  define CTRL_EN (1 /* one\nbit */ << 3)'],
  [
    'commented-out definitions',
    '/*\n#define CTRL_A BIT(0)\n*/\n// #define CTRL_B BIT(1)\n#define CTRL_EN BIT(3)',
  ],
  ['a comment marker in a string', '#define PATH "a/*"\n#define CTRL_EN BIT(3)'],
  ['#if 0', '#if 0\n#if 1\n#define CTRL_A BIT(0)\n#endif\n#else\n#define CTRL_EN BIT(3)\n#endif'],
  [
    'a decided #elif',
    '#define REV 2\n#if REV == 1\n#define CTRL_A BIT(0)\n#elif defined(REV)\n#define CTRL_EN BIT(3)\n#else\n#define CTRL_B BIT(1)\n#endif',
  ],
  ['an optional branch', '#if defined(HAS_CTRL) && HAS_CTRL\n#define CTRL_EN BIT(3)\n#endif'],
  ['a start inside a comment and an #if', ' * the end. */\n#define CTRL_EN BIT(3)\n#endif'],
  ['#undef', '#define CTRL_EN BIT(0)\n#undef CTRL_EN\n#define CTRL_EN BIT(3)'],
  ['textual substitution', '#define N 1 + 1\n#define CTRL_EN BIT(N * 2)'],
  ['token pasting', '#define UNSIGNED(x) x ## u\n#define CTRL_EN (UNSIGNED(1) << 3)'],
  ['enumerators', 'enum { A = 2, B };\n#define CTRL_EN BIT(B)'],
])('handles %s', (_, text) => {
  const result = parseCHeader(text);
  expect(getLayouts(result)).toEqual({ CTRL: 'EN[3]' });
  expect(getMessages(result, 'EN')).toEqual([]);
});

test.each([
  ['#if', '#ifndef FAN_H\n#define FAN_H\n#define CTRL_EN BIT(3)', 1],
  ['comment', '#define CTRL_EN BIT(3) /* Enab', 1],
  ['definition', '#define CTRL_EN BIT(3)\n#define CTRL_MODE_MASK 0x7 \\', 2],
])('an excerpt that ends inside a %s is imported, and that is listed', (construct, text, lineNumber) => {
  const result = parseCHeader(text);
  expect(getLayouts(result)).toEqual({ CTRL: 'EN[3]' });
  expect(getMessages(result)).toContain(
    `The text may be cut off: the ${construct} on line ${lineNumber} never ends. Check that its last line is complete.`,
  );
});

test('a conditional redefinition uses the default branch, and is listed on each field that depends on it', () => {
  const result = parseCHeader(
    '#ifdef REV_B\n#define FIRST 4\n#else\n#define FIRST 2\n#endif\n#define CTRL_EN BIT(FIRST)',
  );
  expect(getField(result, 'EN').lsb).toBe(2);
  expect(getMessages(result, 'EN')).toEqual([
    'FIRST is defined differently on line 2. The definition on line 4 is used.',
  ]);
});
