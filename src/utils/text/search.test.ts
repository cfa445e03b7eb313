import { filterByQuery } from './search';

const NAMES = ['DMA control', 'DMA status', 'Zähler (µs)'];

test.each([
  [' ', NAMES],
  ['dma', ['DMA control', 'DMA status']],
  ['stat  dma', ['DMA status']],
  ['ZÄH (', ['Zähler (µs)']],
  ['dma uart', []],
])('the query %j matches %j', (query, expectedNames) => {
  expect(filterByQuery(NAMES, query, String)).toEqual(expectedNames);
});
