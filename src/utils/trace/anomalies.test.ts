import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { analyzeValues } from '../../../test/support/traceFactories';
import { describeSample } from './describeSample';

const CHOICES = [
  { value: '0x0', label: 'IDLE' },
  { value: '0x1', label: 'RUN' },
];
const NUMBER_FORMAT = { encoding: 'unsigned', scale: '1', valueOffset: '0', unit: '' };

function listAnomalies(width, fields, registerValues) {
  const analysis = analyzeValues(buildLayout(width, fields), registerValues);
  return Array.from(analysis.anomalyIndexes, (index) => [
    index,
    ...describeSample(analysis, index).anomalies.map(({ message }) => message),
  ]);
}

test('marks an undefined choice', () => {
  expect(listAnomalies(8, [buildField('STATE[7:0]', { choices: CHOICES })], [0, 3, 1])).toEqual([
    [1, 'STATE is 0x3, which is none of its choices.'],
  ]);
});

test('tells apart choices above 2^53', () => {
  const field = buildField('KEY[63:0]', { choices: [{ value: '0xFFFFFFFFFFFFFFFF', label: 'ERASED' }] });
  expect(listAnomalies(64, [field], [2n ** 64n - 1n, 2n ** 64n - 2n])).toEqual([
    [1, 'KEY is 0xFFFFFFFFFFFFFFFE, which is none of its choices.'],
  ]);
});

test('marks set reserved and unassigned bits in both halves of a 64-bit value', () => {
  const fields = ['EN[0]', buildField('RSVD[31:1]', { access: 'RSVD' })];
  expect(listAnomalies(64, fields, [1, 2n ** 31n, 3n << 62n])).toEqual([
    [1, 'Reserved bit 31 set.'],
    [2, 'Unassigned bits 62–63 set.'],
  ]);
});

test('a reserved bit that resets to 1 is marked when it is 0', () => {
  const fields = [buildField('RSVD[7:0]', { access: 'RSVD', resetValue: '0x80' })];
  expect(listAnomalies(8, fields, [0x80, 0])).toEqual([[1, 'Reserved bit 7 cleared.']]);
});

test('marks a float that is not finite', () => {
  const field = buildField('GAIN[15:0]', { numberFormat: { ...NUMBER_FORMAT, encoding: 'float' } });
  expect(listAnomalies(16, [field], [0x3c00, 0x7e00])).toEqual([
    [1, 'GAIN is 0x7E00, which isn’t a finite number.'],
  ]);
});

test('a flag or a scaled field may have values without a choice', () => {
  const fields = [
    buildField('ERR[0]', { choices: [CHOICES[1]] }),
    buildField('LEVEL[7:1]', { choices: CHOICES, numberFormat: NUMBER_FORMAT }),
  ];
  expect(listAnomalies(8, fields, [0x00, 0xf0])).toEqual([]);
});
