import { createValueArbitrary, fc } from '../../../test/support/arbitraries';
import { REGISTER_WIDTHS } from '../model/register';
import { decodeBytes, encodeBytes } from './byteOrder';
import { formatBytes, parseBytes } from './parseBytes';

test.each([
  '78 56 34 12',
  '78563412',
  '78:56:34:12',
  '78-56-34-12\n',
  '{0x78, 0x56, 0x34, 0x12};',
  '"\\x78\\x56\\x34\\x12"',
  "b'\\x78\\x56\\x34\\x12'",
  '[78 56 34 12]',
])('parseBytes reads %j', (text) => {
  expect(parseBytes(text, 4)).toEqual({ status: 'valid', value: [0x78, 0x56, 0x34, 0x12] });
});

test.each([
  ['78 56 34', 'Expected 4 bytes, found 3.'],
  ['78 56 34 12 00', 'Expected 4 bytes, found 5.'],
  ['78 5G 34 12', '“5G” isn’t a hex byte.'],
  ['[-1, 0, 0, 0]', '“-1” isn’t a hex byte.'],
  ["b'\\x00\\x004\\x12'", 'In a string, write every byte as \\x and two hex digits.'],
  ['7856341', '“7856341” has an odd number of digits. A byte has two.'],
  ['0x12345678', '0x12345678 is a number, not bytes in order. Enter it as the value instead.'],
  [
    '{18, 52, 86, 12}',
    'In brackets, 18 could be decimal or hex. Write hex bytes with 0x, or remove the brackets.',
  ],
])('parseBytes rejects %j', (text, message) => {
  expect(parseBytes(text, 4)).toEqual({ status: 'invalid', message });
});

test.each(REGISTER_WIDTHS)('a %d-bit value survives encoding to byte text and decoding', (width) => {
  fc.assert(
    fc.property(createValueArbitrary(width), fc.constantFrom('LE', 'BE'), (value, byteOrder) => {
      const text = formatBytes(encodeBytes(value, width, byteOrder));
      expect(decodeBytes(parseBytes(text, width / 8).value, byteOrder)).toBe(value);
    }),
  );
});
