import {
  createBitRangeArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../test/support/arbitraries';
import { buildField } from '../../../test/support/layoutFactories';
import { extractFieldValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { runTaskSync } from '../tasks/runTask';
import { FILTER_OPERATORS, findNextRow, findPreviousRow, findRowIndex, findSampleRows } from './sampleRows';
import { createSamples } from './trace';

function listRows(values, mode, filter = null, anomalyIndexes = []) {
  const samples = createSamples(values.map(BigInt));
  return [...runTaskSync(findSampleRows(samples, mode, filter, Uint32Array.from(anomalyIndexes)))];
}

test('changes are the first sample and each that differs from the one before', () => {
  expect(listRows([0, 0, 5, 5, 5n + 2n ** 63n], 'changes')).toEqual([0, 2, 4]);
});

test('filtered rows agree with extractFieldValue at every width', () => {
  const caseArbitrary = widthArbitrary.chain((width) =>
    fc.tuple(fc.array(createValueArbitrary(width), { minLength: 1 }), createBitRangeArbitrary(width)),
  );
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom(...FILTER_OPERATORS), ([values, bitRange], operator) => {
      const fieldValues = values.map((value) => extractFieldValue(value, bitRange));
      const operand = fieldValues.at(-1);
      const filter = {
        field: buildField('X[0]', bitRange),
        condition: { operator, fieldValue: formatHex(operand) },
      };
      const matchingIndexes = [...fieldValues.keys()].filter((index) => {
        const value = fieldValues[index];
        return { '=': value === operand, '≠': value !== operand, '<': value < operand, '>': value > operand }[
          operator
        ];
      });

      expect(listRows(values, 'all', filter)).toEqual(matchingIndexes);
      expect(listRows(values, 'changes', filter)).toEqual(
        matchingIndexes.filter((index) => fieldValues[index] !== fieldValues[index - 1]),
      );
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['0.5', [0]],
  ['-0.5', [2]],
])('a signed field with scale %s is compared by its scaled value', (scale, rows) => {
  const field = buildField('T[7:0]', {
    numberFormat: { encoding: 'signed', scale, valueOffset: '0', unit: '' },
  });
  expect(listRows([0xff, 0, 1], 'all', { field, condition: { operator: '<', fieldValue: '0x0' } })).toEqual(
    rows,
  );
});

test('a filter narrows the anomalies', () => {
  const filter = { field: buildField('EN[0]'), condition: { operator: '=', fieldValue: '0x1' } };
  expect(listRows([1, 0x80, 0x81], 'anomalies', filter, [1, 2])).toEqual([2]);
});

test.each([
  [1, undefined, 0, 3],
  [3, undefined, 0, 8],
  [5, 3, 0, 8],
  [8, 3, 1, undefined],
])(
  'sample %i among rows 3 and 8 has previous %s, row index %i and next %s',
  (index, previous, rowIndex, next) => {
    const rows = Uint32Array.of(3, 8);
    expect([findPreviousRow(rows, index), findRowIndex(rows, index), findNextRow(rows, index)]).toEqual([
      previous,
      rowIndex,
      next,
    ]);
  },
);
