import range from 'lodash/range';

import { runTaskSync } from './runTask';
import { scaleProgress, visitItems } from './taskSteps';

function* createHalfwayTask() {
  yield 0.5;
  return 'result';
}

test('scaleProgress maps progress to the interval of the phase', () => {
  expect([...scaleProgress(createHalfwayTask(), 0.5, 1)]).toEqual([0.75]);
});

test('scaleProgress returns the result of the task', () => {
  expect(runTaskSync(scaleProgress(createHalfwayTask(), 0, 1))).toBe('result');
});

test('visitItems visits each item with its index', () => {
  const visits = [];
  runTaskSync(visitItems(['a', 'b'], (item, index) => visits.push(`${index}${item}`)));
  expect(visits).toEqual(['0a', '1b']);
});

test('visitItems yields between batches of items', () => {
  expect([...visitItems(range(40), () => {})]).toEqual([0.375, 0.775]);
});
