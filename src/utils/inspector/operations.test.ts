import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { describeUnknownReset } from './describeUnknownReset';
import { evaluateOperation } from './operations';

test.each([
  [{ operator: 'and', operandText: '3C' }, 0x0cn],
  [{ operator: 'or', operandText: '3C' }, 0x3fn],
  [{ operator: 'xor', operandText: '3C' }, 0x33n],
  [{ operator: 'not' }, 0xf0n],
  [{ operator: 'shift_left', shiftText: '0' }, 0x0fn],
  [{ operator: 'shift_left', shiftText: '6' }, 0xc0n],
  [{ operator: 'shift_left', shiftText: '8' }, 0n],
  [{ operator: 'shift_right', shiftText: '2' }, 0x03n],
])('evaluateOperation applies %j to 0x0F in 8 bits', (form, value) => {
  expect(evaluateOperation(form, 0x0fn, buildLayout(8))).toEqual({ status: 'valid', value });
});

test.each([
  [{ operator: 'shift_right', shiftText: '9' }, 'Enter a shift from 0 to 8.'],
  [{ operator: 'or', operandText: '100' }, '0x100 doesn’t fit in 8 bits. The largest value is 0xFF.'],
])('evaluateOperation rejects %j in 8 bits', (form, message) => {
  expect(evaluateOperation(form, 0n, buildLayout(8))).toEqual({ status: 'invalid', message });
});

const PARTLY_KNOWN_LAYOUT = buildLayout(8, [buildField('LO[3:0]', { resetValue: '0x5' }), 'HI[6:4]']);

test('reset leaves the bits whose reset is unknown unchanged', () => {
  expect(evaluateOperation({ operator: 'reset' }, 0xffn, PARTLY_KNOWN_LAYOUT).value).toBe(0xf5n);
});

test('describeUnknownReset names the fields and the unassigned bits', () => {
  expect(describeUnknownReset(PARTLY_KNOWN_LAYOUT)).toBe('HI and unassigned bit 7');
});
