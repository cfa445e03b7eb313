import {
  createBitRangeArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../test/support/arbitraries';
import { buildField } from '../../../test/support/layoutFactories';
import { getFieldWidth } from '../bits/bitRange';
import { extractFieldValue } from '../bits/fieldMath';
import { decodeFloat } from '../numberFormat/float';
import { signExtend } from '../numberFormat/scaledValue';
import { createFieldReader, createIntegerReader, subtractSamples } from './fieldReader';
import { createSamples } from './trace';

function readInteger(registerValue, bitRange, isSigned) {
  const { readLow, readHigh } = createIntegerReader(createSamples([registerValue]), bitRange, isSigned);
  return (BigInt(readHigh?.(0) ?? 0) << 32n) + BigInt(readLow(0));
}

test('the integer reader agrees with extractFieldValue and signExtend at every width', () => {
  const caseArbitrary = widthArbitrary.chain((width) =>
    fc.tuple(createValueArbitrary(width), createBitRangeArbitrary(width)),
  );
  fc.assert(
    fc.property(caseArbitrary, ([registerValue, bitRange]) => {
      const fieldValue = extractFieldValue(registerValue, bitRange);
      expect(readInteger(registerValue, bitRange, false)).toBe(fieldValue);
      expect(readInteger(registerValue, bitRange, true)).toBe(
        signExtend(fieldValue, getFieldWidth(bitRange)),
      );
    }),
    { numRuns: 2_000 },
  );
});

test('the integer reader agrees with extractFieldValue on all 2,080 ranges of 64 bits', () => {
  const bitRanges = Array.from({ length: 64 }, (_, msb) =>
    Array.from({ length: msb + 1 }, (_, lsb) => ({ lsb, msb })),
  ).flat();
  fc.assert(
    fc.property(createValueArbitrary(64), (value) =>
      bitRanges.every(
        (bitRange) => readInteger(value, bitRange, false) === extractFieldValue(value, bitRange),
      ),
    ),
    { numRuns: 20 },
  );
});

test.each(['X[15:0]', 'X[39:24]', 'X[31:0]', 'X[47:16]', 'X[63:0]'])(
  'float %s agrees with decodeFloat',
  (notation) => {
    const field = buildField(notation, {
      numberFormat: { encoding: 'float', scale: '1', valueOffset: '0', unit: '' },
    });
    fc.assert(
      fc.property(createValueArbitrary(64), (value) => {
        const expected = decodeFloat(extractFieldValue(value, field), getFieldWidth(field));
        expect(createFieldReader(createSamples([value]), field).readLow(0)).toBe(
          Number.isFinite(expected) ? expected : NaN,
        );
      }),
    );
  },
);

test('values above 2^53 that differ by 1 have a difference of 1', () => {
  const reader = createIntegerReader(createSamples([2n ** 64n - 1n, 2n ** 64n - 2n]), { lsb: 0, msb: 63 });
  expect(subtractSamples(reader, 0, 1)).toBe(1);
});
