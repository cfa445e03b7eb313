import { buildLayout } from '../../../test/support/layoutFactories';
import { diffValues } from './diffValues';

test('lists the changed fields of a 64-bit value, most significant first', () => {
  const layout = buildLayout(64, ['LO[7:0]', 'MID[15:8]', 'HI[63:56]']);
  const { fieldChanges } = diffValues(layout, 0x0100_0000_0000_55a5n, 0x8100_0000_0000_55a4n);
  expect(fieldChanges.map(({ field, before, after }) => [field.name, before, after])).toEqual([
    ['HI', 0x01n, 0x81n],
    ['LO', 0xa5n, 0xa4n],
  ]);
});

test('reports changed bits that belong to no field', () => {
  expect(diffValues(buildLayout(8, ['EN[0]']), 0x01n, 0x8dn)).toEqual({
    changedMask: 0x8cn,
    changedRanges: [
      { lsb: 2, msb: 3 },
      { lsb: 7, msb: 7 },
    ],
    fieldChanges: [],
  });
});

test('does not decode a field with an invalid range', () => {
  expect(diffValues(buildLayout(8, ['WIDE[11:4]']), 0x00n, 0xf0n).fieldChanges).toEqual([]);
});
