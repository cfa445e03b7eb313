import { buildLayout } from '../../../test/support/layoutFactories';
import { suggestBitRange } from './suggestBitRange';

test('the first suggestion is the lowest unassigned bit', () => {
  expect(suggestBitRange(buildLayout(8, ['A[1:0]']))).toEqual({ msb: 2, lsb: 2 });
});

test.each([
  ['continues upward with the same width', ['A[1:0]'], { msb: 3, lsb: 2 }],
  ['continues downward from the top', ['A[7:6]'], { msb: 5, lsb: 4 }],
  ['narrows to the free bits', ['A[2:0]', 'B[7:4]'], { msb: 3, lsb: 3 }],
  ['is null in a full layout', ['A[7:0]'], null],
])('the suggestion after a field %s', (_description, fields, expectedRange) => {
  const layout = buildLayout(8, fields);
  expect(suggestBitRange(layout, layout.fields[0])).toEqual(expectedRange);
});
