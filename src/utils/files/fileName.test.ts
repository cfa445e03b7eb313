import { parseFileName, sanitizeFileName } from './fileName';

test.each([
  ['rev B #2.h', 'rev B #2.h'],
  ['../../a/b.h', '_.._a_b.h'],
  ['a:b*c?\n.csv', 'a_b_c__.csv'],
  ['photo\u202Egpj.json', 'photo_gpj.json'],
  ['...h', 'untitled.h'],
  ['aux.h', 'aux_.h'],
  [`${'使'.repeat(200)}.json`, `${'使'.repeat(80)}.json`],
])('sanitizeFileName turns %j into %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test.each([
  [' ctrl ', 'ctrl.h'],
  ['ctrl.H', 'ctrl.h'],
  ['ctrl_v1.2', 'ctrl_v1.2.h'],
])('parseFileName reads %j as %j', (text, value) => {
  expect(parseFileName(text, '.h')).toEqual({ status: 'valid', value });
});

test.each([
  ['.h', 'Enter a name.'],
  ['x'.repeat(81), 'Use at most 80 characters.'],
  ['a/b', 'A file name can’t contain / \\ : * ? " < > | or control characters.'],
])('parseFileName rejects %j', (text, message) => {
  expect(parseFileName(text, '.h')).toEqual({ status: 'invalid', message });
});
