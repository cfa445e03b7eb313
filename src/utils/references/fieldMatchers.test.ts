import { createBitRangeArbitrary, createValueArbitrary, fc } from '../../../test/support/arbitraries';
import { buildLayout } from '../../../test/support/layoutFactories';
import { extractFieldValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { findFailingFieldNames } from './fieldMatchers';

test.each([
  ['F[31:24]', '0x89'],
  ['F[35:28]', '0x78'],
  ['F[39:32]', '0x67'],
  ['F[63]', '0x1'],
  ['F[8:0]', '0x1EF'],
  ['F[63:0]', '0xF123456789ABCDEF'],
])('%s of 0xF123456789ABCDEF matches %s', (notation, expectedHex) => {
  expect(findFailingFieldNames(buildLayout(64, [notation]), 0xf123456789abcdefn, { F: expectedHex })).toEqual(
    [],
  );
});

test('an expected value that is wider than its field fails', () => {
  expect(findFailingFieldNames(buildLayout(8, ['F[0]']), 0x3n, { F: '0x3' })).toEqual(['F']);
});

test('a flipped bit fails exactly the field that contains it', () => {
  fc.assert(
    fc.property(createBitRangeArbitrary(64), createValueArbitrary(64), ({ lsb, msb }, rawValue) => {
      const layout = buildLayout(64, [`F[${msb}:${lsb}]`]);
      const expected = { F: formatHex(extractFieldValue(rawValue, { lsb, msb })) };
      for (let bitIndex = 0; bitIndex < 64; bitIndex++) {
        expect(findFailingFieldNames(layout, rawValue ^ (1n << BigInt(bitIndex)), expected)).toEqual(
          bitIndex >= lsb && bitIndex <= msb ? ['F'] : [],
        );
      }
    }),
  );
});
