import { formatDigits } from './formatValue';
import { parseValue } from './parseValue';

test.each([
  ['8180', 16, 0x8180n],
  ['0xdead_BEEF', 16, 0xdeadbeefn],
  ['0X 8000 0001\r\n', 16, 0x80000001n],
  ['0x70UL', 16, 0x70n],
  ['0FFh', 16, 0xffn],
  ['0b2', 16, 0xb2n],
  ['0x0b11', 16, 0xb11n],
  ['0x10', 10, 16n],
  ['0x10', 2, 16n],
  ['010', 10, 10n],
  ['42u', 10, 42n],
  ['1,234,567', 10, 1234567n],
  ['18446744073709551615', 10, 0xffff_ffff_ffff_ffffn],
  ['0b1010_0101', 2, 0xa5n],
  ['1010\u00A00101', 2, 0xa5n],
  ['\u200B0x1F\u200E', 16, 0x1fn],
  ['0x1F;', 16, 0x1fn],
  ['(0x1FU),', 16, 0x1fn],
  ['$1 = 0xc0', 10, 0xc0n],
  ['USART1->SR = 0x000000C0;', 16, 0xc0n],
  ['0x40021000:\t0x00000083', 16, 0x83n],
  ['0xc0                192', 16, 0xc0n],
  ['r0             0xc0                192', 10, 0xc0n],
  ['r0             0xc0\t192', 16, 0xc0n],
  ['0x12 18', 16, 0x1218n],
])('parseValue reads %j in radix %d', (text, radix, value) => {
  expect(parseValue(text, radix, 64)).toEqual({ status: 'valid', value });
});

test.each([
  ['', 16, 8, 'Enter a hex value.'],
  ['0x', 16, 8, 'Enter a hex value.'],
  ['1G', 16, 8, '“G” isn’t a hex digit.'],
  ['102', 2, 8, '“2” isn’t a binary digit.'],
  ['1.5', 10, 8, '“.” isn’t a decimal digit.'],
  ['12,34', 10, 16, 'Commas must separate groups of three digits.'],
  ['-1', 10, 8, 'Enter an unsigned value, without a minus sign.'],
  ['12\n34', 16, 16, 'Enter one value at a time.'],
  ['0xc0      191', 16, 32, 'Enter one value at a time.'],
  ['CR=0x1 SR=0x2', 16, 16, 'Enter one value at a time.'],
  ['$1 = 192', 16, 16, '“$” isn’t a hex digit.'],
  ['CR |= 0x10', 16, 16, '“R” isn’t a hex digit.'],
  ['0x40021000: 00000083', 16, 64, '“:” isn’t a hex digit.'],
  ['(0x1 << 4)', 16, 16, '“<” isn’t a hex digit.'],
  ['100', 16, 8, '0x100 doesn’t fit in 8 bits. The largest value is 0xFF.'],
  [
    '18446744073709551616',
    10,
    64,
    '18446744073709551616 doesn’t fit in 64 bits. The largest value is 18446744073709551615.',
  ],
])('parseValue rejects %j in radix %d and %d bits', (text, radix, bitCount, message) => {
  expect(parseValue(text, radix, bitCount)).toEqual({ status: 'invalid', message });
});

test('parseValue reports both readings of 0b11 in a hex input', () => {
  expect(parseValue('0b11', 16, 16)).toMatchObject({
    status: 'ambiguous',
    hexValue: 0xb11n,
    binaryValue: 3n,
  });
});

test.each([
  ['0x20000000000001', 64, '9007199254740993'],
  ['0x80000001', 32, '2147483649'],
])('%s in %d bits converts to decimal exactly', (text, width, expectedDigits) => {
  expect(formatDigits(parseValue(text, 16, width).value, 10)).toBe(expectedDigits);
});
