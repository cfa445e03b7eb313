import range from 'lodash/range';

import { createValueArbitrary, fc } from '../../../test/support/arbitraries';
import { decodeFloat, encodeFloat } from './float';

const view = new DataView(new ArrayBuffer(8));
const finiteArbitrary = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((number) => number !== 0);

test('decodeFloat agrees with DataView on binary32', () => {
  fc.assert(
    fc.property(createValueArbitrary(32), (bits) => {
      view.setUint32(0, Number(bits));
      expect(decodeFloat(bits, 32)).toBe(view.getFloat32(0));
    }),
  );
});

test('decodeFloat agrees with DataView on binary64', () => {
  fc.assert(
    fc.property(createValueArbitrary(64), (bits) => {
      view.setBigUint64(0, bits);
      expect(decodeFloat(bits, 64)).toBe(view.getFloat64(0));
    }),
  );
});

test('encodeFloat agrees with DataView on binary64', () => {
  fc.assert(
    fc.property(finiteArbitrary, (number) => {
      view.setFloat64(0, number);
      expect(encodeFloat(number, 64)).toBe(view.getBigUint64(0));
    }),
  );
});

test('encodeFloat rounds to binary32 as DataView does', () => {
  fc.assert(
    fc.property(fc.double({ min: 1e-46, max: 3e38, noNaN: true }), (number) => {
      view.setFloat32(0, number);
      expect(encodeFloat(number, 32)).toBe(BigInt(view.getUint32(0)));
    }),
  );
});

test('every finite positive binary16 number survives decoding and encoding', () => {
  const changedValues = range(0x7c00).filter(
    (bits) => encodeFloat(decodeFloat(BigInt(bits), 16), 16) !== BigInt(bits),
  );
  expect(changedValues).toEqual([]);
});

test.each([
  [2049, 2048],
  [2051, 2052],
])('encodeFloat rounds the binary16 tie %d to the even %d', (number, expectedNumber) => {
  expect(decodeFloat(encodeFloat(number, 16), 16)).toBe(expectedNumber);
});
