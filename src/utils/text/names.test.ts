import { createUniqueName, parseName } from './names';

test('parseName collapses white space', () => {
  expect(parseName('  DMA\n control ')).toEqual({ status: 'valid', value: 'DMA control' });
});

test.each([
  [' ', 'Enter a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('parseName rejects %j', (text, message) => {
  expect(parseName(text)).toEqual({ status: 'invalid', message });
});

test.each([
  [[], 'DMA'],
  [['DMA'], 'DMA (copy)'],
  [['DMA', 'DMA (copy)'], 'DMA (copy 2)'],
])('createUniqueName avoids %j', (usedNames, expectedName) => {
  expect(createUniqueName('DMA', new Set(usedNames), 'copy')).toBe(expectedName);
});

test('createUniqueName shortens a long name without splitting a surrogate pair', () => {
  const name = '🔧'.repeat(30);
  expect(createUniqueName(name, new Set([name]), 'copy')).toBe(`${'🔧'.repeat(26)} (copy)`);
});
