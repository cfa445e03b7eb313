import fc from 'fast-check';

import { REGISTER_WIDTHS } from '../../src/utils/model/register';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 20270109) });

/** Import `fc` from this module, so that every property test is seeded. */
export { fc };

export const widthArbitrary = fc.constantFrom(...REGISTER_WIDTHS);

export function createValueArbitrary(bitCount) {
  return fc.bigInt({ min: 0n, max: 2n ** BigInt(bitCount) - 1n });
}

export function createBitRangeArbitrary(width) {
  const bitIndex = fc.integer({ min: 0, max: width - 1 });
  return fc.tuple(bitIndex, bitIndex).map((pair) => ({ lsb: Math.min(...pair), msb: Math.max(...pair) }));
}

/** Generates non-overlapping ranges in ascending order, with gaps between some of them. */
export function createDisjointRangesArbitrary(width) {
  const boundary = fc.integer({ min: 1, max: width - 1 });
  return fc.uniqueArray(boundary, { maxLength: Math.min(width - 1, 20) }).chain((boundaries) => {
    const lsbs = [0, ...boundaries].sort((first, second) => first - second);
    const bitRanges = lsbs.map((lsb, index) => ({ lsb, msb: (lsbs[index + 1] ?? width) - 1 }));
    return fc.subarray(bitRanges, { minLength: Math.ceil(bitRanges.length / 2) });
  });
}
