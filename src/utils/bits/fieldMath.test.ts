import { createBitRangeArbitrary, createValueArbitrary, fc } from '../../../test/support/arbitraries';
import { buildField } from '../../../test/support/layoutFactories';
import { REGISTER_WIDTHS } from '../model/register';
import { applyRangeOperation, extractFieldValue, getFieldMask, insertFieldValue } from './fieldMath';

test.each([
  ['MODE[6:4]', 0x70n],
  ['DATA[31:0]', 0xffff_ffffn],
  ['DATA[63:0]', 0xffff_ffff_ffff_ffffn],
  ['NX[63]', 0x8000_0000_0000_0000n],
  ['REVERSED[2:5]', 0n],
])('getFieldMask returns the mask of %s', (notation, expectedMask) => {
  expect(getFieldMask(buildField(notation))).toBe(expectedMask);
});

test.each([
  ['LO[7:0]', 0xa5n, 0xa5n],
  ['HI[39:32]', 0xa5n, 0n],
  ['MID[35:28]', 0xa_b000_0000n, 0xabn],
])('extractFieldValue returns %s of %d', (notation, registerValue, expectedValue) => {
  expect(extractFieldValue(registerValue, buildField(notation))).toBe(expectedValue);
});

test('insertFieldValue keeps a negative value out of the neighboring field', () => {
  expect(insertFieldValue(0n, buildField('A[3:0]'), -2n)).toBe(0x0en);
});

test.each([
  ['set', 0xbdn],
  ['clear', 0x81n],
  ['invert', 0x99n],
])('applyRangeOperation applies %s to bits 5:2 of 0xA5', (operation, expectedValue) => {
  expect(applyRangeOperation(0xa5n, { msb: 5, lsb: 2 }, operation)).toBe(expectedValue);
});

describe.each(REGISTER_WIDTHS)('in %d bits', (width) => {
  const valueArbitrary = createValueArbitrary(width);
  const rangeArbitrary = createBitRangeArbitrary(width);
  const formatBits = (value) => value.toString(2).padStart(width, '0');

  test('extractFieldValue equals a slice of the binary digits', () => {
    fc.assert(
      fc.property(valueArbitrary, rangeArbitrary, (registerValue, { lsb, msb }) => {
        const digits = formatBits(registerValue).slice(width - 1 - msb, width - lsb);
        expect(extractFieldValue(registerValue, { lsb, msb })).toBe(BigInt(`0b${digits}`));
      }),
    );
  });

  test('insertFieldValue replaces the digits of the field and no others', () => {
    fc.assert(
      fc.property(
        valueArbitrary,
        rangeArbitrary,
        valueArbitrary,
        (registerValue, { lsb, msb }, fieldValue) => {
          const digits = formatBits(registerValue);
          const fieldDigits = formatBits(fieldValue).slice(lsb - msb - 1);
          const expectedDigits = digits.slice(0, width - 1 - msb) + fieldDigits + digits.slice(width - lsb);
          expect(formatBits(insertFieldValue(registerValue, { lsb, msb }, fieldValue))).toBe(expectedDigits);
        },
      ),
    );
  });
});
