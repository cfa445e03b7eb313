import {
  createDisjointRangesArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../test/support/arbitraries';
import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { formatHex } from '../bits/formatValue';
import { compareReference, describeMissingValue } from './compareReference';
import { createReference } from './createReference';
import { decodeExpectedValues } from './expectedValues';
import { recheckReference } from './recheckReference';

const CHECKED_AT = '2027-01-05T10:00:00.000Z';
const LAYOUT = buildLayout(16, ['MODE[6:4]', 'EN[0]']);
const REFERENCE = createReference(
  'project-1',
  { name: 'Capture', rawValue: '0x131', expected: { MODE: '0x3', EN: '0x1' } },
  LAYOUT,
);

test('passes when every expected value is decoded', () => {
  expect(recheckReference(REFERENCE, LAYOUT, CHECKED_AT)).toMatchObject({
    lastStatus: 'pass',
    lastCheckedAt: CHECKED_AT,
    mismatches: [],
  });
});

test('fails with the expected and the actual value when a field has moved', () => {
  expect(recheckReference(REFERENCE, buildLayout(16, ['MODE[7:5]', 'EN[0]']), CHECKED_AT)).toMatchObject({
    lastStatus: 'fail',
    mismatches: [{ fieldName: 'MODE', expected: '0x3', actual: '0x1' }],
  });
});

test('does not check a field that has no expected value', () => {
  expect(compareReference(REFERENCE, buildLayout(16, [...LAYOUT.fields, 'NEW[8]'])).status).toBe('pass');
});

test.each([
  ['field removed', []],
  ['field removed (now SPEED)', [buildField('MODE[6:4]', { name: 'SPEED' })]],
  ['invalid range', ['MODE[20:4]']],
])('fails with "%s"', (expectedMessage, fields) => {
  const { status, rows } = compareReference(REFERENCE, buildLayout(16, [...fields, 'EN[0]']));
  expect(status).toBe('fail');
  expect(rows[0].actual).toBeNull();
  expect(describeMissingValue(rows[0])).toBe(expectedMessage);
});

test('fails without truncating a raw value that is wider than the layout', () => {
  const layout = { ...LAYOUT, width: 8 };
  expect(compareReference(REFERENCE, layout).overflowMessage).toBe('0x131 no longer fits in 8 bits.');
  expect(recheckReference(REFERENCE, layout, CHECKED_AT)).toMatchObject({
    lastStatus: 'fail',
    rawValue: '0x131',
  });
});

test('a pre-filled reference passes against any layout that it was decoded with', () => {
  const caseArbitrary = widthArbitrary.chain((width) =>
    fc.tuple(fc.constant(width), createDisjointRangesArbitrary(width), createValueArbitrary(width)),
  );
  fc.assert(
    fc.property(caseArbitrary, ([width, bitRanges, rawValue]) => {
      const layout = buildLayout(
        width,
        bitRanges.map(({ lsb, msb }) => `F${lsb}[${msb}:${lsb}]`),
      );
      const expected = decodeExpectedValues(layout, rawValue);
      const { status, rows } = compareReference(
        { ...REFERENCE, rawValue: formatHex(rawValue), expected },
        layout,
      );
      expect(status).toBe('pass');
      expect(rows).toHaveLength(bitRanges.length);
    }),
  );
});
