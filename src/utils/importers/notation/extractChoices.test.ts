import { extractChoices } from './extractChoices';

test.each([
  ['Mode. 00: Off 01: Slow 10: Fast', 2, '0=Off, 1=Slow, 2=Fast'],
  ['Parity (0 = even, 1 = odd)', 1, '0=even, 1=odd'],
  ['0h = Off; Fh = Full. Wait after a change.', 4, '0=Off, 15=Full'],
  ['2 = two\n10 = ten', 4, '2=two, 10=ten'],
  ['00 = 1:1\n01 = 1:2', 2, '0=1:1, 1=1:2'],
  ['0b - Off\n1b - On, with a\nwrapped label', 1, '0=Off, 1=On, with a wrapped label'],
  ['00: Off 01: Slow 1x: Auto', 2, '0=Off, 1=Slow, 2=Auto, 3=Auto'],
  ['0 = Off, 1 = On, 2-3 = Reserved', 2, '0=Off, 1=On, 2=Reserved, 3=Reserved'],
  ['0 = Off, 1 = On, 2-255 = Reserved', 8, '0=Off, 1=On'],
  ['‘0’: Off ‘1’: On', 1, '0=Off, 1=On'],
])('extractChoices reads %j', (text, fieldWidth, expected) => {
  expect(
    extractChoices(text, fieldWidth)
      .map(({ value, label }) => `${value}=${label}`)
      .join(', '),
  ).toBe(expected);
});

test.each([
  ['bit ranges', 'Copies bits 7:4 and 3:0', 4],
  ['descriptions of bit ranges', 'Bits 0-3: low digit, bits 4-7: high digit', 8],
  ['a range of channels', 'For channels 0-1: fixed. For channels 2-3: see below', 2],
  ['multipliers', '1x: unity gain, 10x: high gain', 3],
  ['one value', '1 = enabled', 1],
  ['separate lists for reads and writes', 'Read 0: idle 1: busy. Write 0: none 1: start', 1],
  ['a value that does not fit', '0 = off, 4 = on', 2],
  ['values that are valid in binary and in decimal', '0 = off, 1 = slow, 10 = fast', 4],
])('extractChoices ignores %s', (_, text, fieldWidth) => {
  expect(extractChoices(text, fieldWidth)).toEqual([]);
});
