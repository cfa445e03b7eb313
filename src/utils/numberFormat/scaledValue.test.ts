import { createValueArbitrary, fc } from '../../../test/support/arbitraries';
import { getFixedPointScale, getFractionBitCount } from './fractionBits';
import { parseScaledValue } from './parseScaledValue';
import { formatScaledValue } from './scaledValue';

const UNSIGNED = { encoding: 'unsigned', scale: '1', valueOffset: '0', unit: '' };
const SIGNED = { ...UNSIGNED, encoding: 'signed' };
const FLOAT = { ...UNSIGNED, encoding: 'float' };
const CELSIUS = { ...SIGNED, scale: '0.0625', unit: '°C' };

function formatValue(fieldValue, fieldWidth, numberFormat) {
  return formatScaledValue({ lsb: 0, msb: fieldWidth - 1, numberFormat }, fieldValue);
}

test.each([
  ['−200', 0xf38n, 12, SIGNED],
  ['−1', 1n, 1, SIGNED],
  ['−0.3125 °C', 0xfffbn, 16, CELSIUS],
  ['0 °C', 0n, 16, CELSIUS],
  ['−9223372036854775808', 0x8000_0000_0000_0000n, 64, SIGNED],
  ['1844674407370955161.5', 0xffff_ffff_ffff_ffffn, 64, { ...UNSIGNED, scale: '0.1' }],
  ['−39.7', 3n, 8, { ...UNSIGNED, scale: '0.1', valueOffset: '-40' }],
  ['65504', 0x7bffn, 16, FLOAT],
  ['0.1', 0x3dcccccdn, 32, FLOAT],
  ['5e-324', 1n, 64, FLOAT],
  ['−0', 0x8000n, 16, FLOAT],
  ['−Infinity', 0xfc00n, 16, FLOAT],
  ['NaN', 0x7fc00000n, 32, FLOAT],
])(
  'formatScaledValue gives %s for raw %d in %d bits',
  (expectedText, fieldValue, fieldWidth, numberFormat) => {
    expect(formatValue(fieldValue, fieldWidth, numberFormat)).toBe(expectedText);
  },
);

test('a float format on a 12-bit field has no scaled value', () => {
  expect(formatValue(1n, 12, FLOAT)).toBeNull();
});

test.each([
  ['-2', 4, SIGNED, 0xen, null],
  ['−25 °C', 12, CELSIUS, 0xe70n, null],
  ['-0.01', 8, CELSIUS, 0n, '0 °C'],
  ['21.7', 12, CELSIUS, 347n, '21.6875 °C'],
  ['1.5', 16, FLOAT, 0x3e00n, null],
  ['-0.0', 32, FLOAT, 0x80000000n, null],
  ['1.00000005960464478', 32, FLOAT, 0x3f800001n, '1.0000001192092896'],
  ['1.00000017881393432', 32, FLOAT, 0x3f800001n, '1.0000001192092896'],
  ['2049', 16, FLOAT, 0x6800n, '2048'],
  ['0.1', 32, FLOAT, 0x3dcccccdn, '0.10000000149011612'],
])('parseScaledValue encodes %s in %d bits', (text, fieldWidth, numberFormat, fieldValue, roundedText) => {
  expect(parseScaledValue(text, fieldWidth, numberFormat)).toEqual({
    status: 'valid',
    value: { fieldValue, roundedText },
  });
});

test.each([
  ['8', 8, CELSIUS, 'Enter a value from −8 to 7.9375 °C.'],
  ['1', 4, { ...UNSIGNED, scale: '-1' }, 'Enter a value from −15 to 0.'],
  ['70000', 16, FLOAT, 'That’s too large for a 16-bit float.'],
  ['1,5', 8, CELSIUS, 'Use a point for decimals, as in 0.5.'],
  ['warm', 8, CELSIUS, 'Enter a decimal number, such as −12.5.'],
])('parseScaledValue rejects %s in %d bits', (text, fieldWidth, numberFormat, message) => {
  expect(parseScaledValue(text, fieldWidth, numberFormat)).toEqual({ status: 'invalid', message });
});

test('typing the scaled value of a 64-bit integer gives its raw value back exactly', () => {
  const numberFormat = { ...SIGNED, scale: '-0.003', valueOffset: '273.15', unit: 'K' };
  fc.assert(
    fc.property(createValueArbitrary(64), (fieldValue) => {
      const result = parseScaledValue(formatValue(fieldValue, 64, numberFormat), 64, numberFormat);
      expect(result.value).toEqual({ fieldValue, roundedText: null });
    }),
  );
});

test('15 fraction bits give an exact scale', () => {
  expect(getFixedPointScale(15)).toBe('0.000030517578125');
});

test.each([
  ['1', 0],
  ['0.0625', 4],
  ['0.1', null],
  ['-0.5', null],
])('a scale of %s has %s fraction bits', (scale, expectedCount) => {
  expect(getFractionBitCount(scale)).toBe(expectedCount);
});
