import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { getRegisterReset } from './resetValue';

test('a field without a reset value leaves its bits unknown', () => {
  const layout = buildLayout(8, [buildField('LO[3:0]', { resetValue: '0x5' }), 'HI[7:4]']);
  expect(getRegisterReset(layout)).toEqual({ value: 0x05n, knownMask: 0x0fn });
});

test('a reset value of 0 is known', () => {
  const layout = buildLayout(8, [buildField('HI[7:4]', { resetValue: '0x0' })]);
  expect(getRegisterReset(layout)).toEqual({ value: 0n, knownMask: 0xf0n });
});

test('a reset value that is too wide is unknown, not truncated', () => {
  const layout = buildLayout(8, [buildField('DIV[1:0]', { resetValue: '0x5' })]);
  expect(getRegisterReset(layout)).toEqual({ value: 0n, knownMask: 0n });
});

test('a bit on which overlapping fields disagree is unknown', () => {
  const layout = buildLayout(8, [
    buildField('A[1:0]', { resetValue: '0x3' }),
    buildField('B[1]', { resetValue: '0x0' }),
  ]);
  expect(getRegisterReset(layout)).toEqual({ value: 1n, knownMask: 1n });
});
