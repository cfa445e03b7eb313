import range from 'lodash/range';

import { createBitRangeArbitrary, fc } from '../../../../test/support/arbitraries';
import { buildField, buildLayout } from '../../../../test/support/layoutFactories';
import { REGISTER_WIDTHS } from '../../model/register';
import { diagnoseLayout } from './diagnoseLayout';

function getMessages(kind, width, fields) {
  return diagnoseLayout(buildLayout(width, fields))
    .filter((diagnostic) => diagnostic.kind === kind)
    .map(({ message }) => message);
}

test('a reversed range is invalid', () => {
  expect(getMessages('invalid_range', 8, ['MODE[2:5]'])).toEqual(['MODE [2:5] has its LSB above its MSB.']);
});

test('a range past the width is invalid', () => {
  expect(getMessages('invalid_range', 8, ['MODE[8:6]'])).toEqual(['MODE [8:6] extends past bit 7.']);
});

test('an overlap names both fields and both ranges', () => {
  expect(getMessages('overlap', 8, ['MODE[6:4]', 'READY[6]'])).toEqual([
    'MODE [6:4] and READY [6] both claim it.',
  ]);
});

test('names that differ only in case collide', () => {
  expect(getMessages('naming_collision', 8, ['EN[0]', 'en[1]'])).toEqual([
    'EN [0] and en [1] have the same name.',
  ]);
});

test('unassigned bits are listed as ranges', () => {
  expect(getMessages('unassigned_bits', 8, ['A[1:0]', 'B[6:4]'])).toEqual(['2–3 and 7 belong to no field.']);
});

test('reserved bits count as assigned', () => {
  expect(diagnoseLayout(buildLayout(8, ['EN[0]', buildField('RSVD[7:1]', { access: 'RSVD' })]))).toEqual([]);
});

test('a reset value wider than its field conflicts', () => {
  const field = buildField('DIV[1:0]', { resetValue: '0x5' });
  expect(getMessages('conflicting_reset', 8, [field])).toEqual([
    'DIV [1:0] resets to 0x5, but 2 bits hold at most 0x3.',
  ]);
});

test('a choice wider than its field conflicts', () => {
  const field = buildField('EN[0]', { choices: [{ value: '0x2', label: 'AUTO' }] });
  expect(getMessages('conflicting_reset', 8, [field])).toEqual([
    'EN [0] has the choice AUTO = 0x2, but 1 bit holds at most 0x1.',
  ]);
});

test('two choices with one value conflict', () => {
  const choices = [
    { value: '0x0', label: 'OFF' },
    { value: '0x0', label: 'IDLE' },
  ];
  expect(getMessages('conflicting_reset', 8, [buildField('EN[0]', { choices })])).toEqual([
    'EN [0] uses 0x0 for OFF and IDLE.',
  ]);
});

test('overlapping fields whose resets disagree conflict', () => {
  const fields = [
    buildField('MODE[6:4]', { resetValue: '0x4' }),
    buildField('READY[6]', { resetValue: '0x0' }),
  ];
  expect(getMessages('conflicting_reset', 8, fields)).toEqual([
    'MODE [6:4] and READY [6] reset bit 6 to different values.',
  ]);
});

test('overlapping fields whose resets agree do not conflict', () => {
  const fields = [
    buildField('MODE[6:4]', { resetValue: '0x4' }),
    buildField('READY[6]', { resetValue: '0x1' }),
  ];
  expect(getMessages('conflicting_reset', 8, fields)).toEqual([]);
});

test.each([
  [32, '0xFFFFFFFF'],
  [64, '0xFFFFFFFFFFFFFFFF'],
])('an all-ones choice fits a field of %d bits', (width, value) => {
  const field = buildField(`DATA[${width - 1}:0]`, { choices: [{ value, label: 'ALL' }] });
  expect(diagnoseLayout(buildLayout(width, [field]))).toEqual([]);
});

describe.each(REGISTER_WIDTHS)('in %d bits', (width) => {
  const listBits = (bitRanges) => bitRanges.flatMap(({ lsb, msb }) => range(lsb, msb + 1));

  test.each([
    ['unassigned_bits', (claimCount) => claimCount === 0],
    ['overlap', (claimCount) => claimCount > 1],
  ])('%s covers the bits found by counting the claims on each', (kind, isAffected) => {
    fc.assert(
      fc.property(fc.array(createBitRangeArbitrary(width), { maxLength: 5 }), (bitRanges) => {
        const fields = bitRanges.map(({ lsb, msb }, index) => `F${index}[${msb}:${lsb}]`);
        const diagnostics = diagnoseLayout(buildLayout(width, fields)).filter(
          (diagnostic) => diagnostic.kind === kind,
        );
        const claimedBits = listBits(bitRanges);
        const expectedBits = range(width).filter((bitIndex) =>
          isAffected(claimedBits.filter((claimed) => claimed === bitIndex).length),
        );
        expect(new Set(diagnostics.flatMap((diagnostic) => listBits(diagnostic.bitRanges)))).toEqual(
          new Set(expectedBits),
        );
      }),
    );
  });
});
