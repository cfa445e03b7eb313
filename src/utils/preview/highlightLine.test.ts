import { highlightLine } from './highlightLine';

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
