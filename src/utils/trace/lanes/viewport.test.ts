import { getSampleAtFraction, panViewport, revealSample, zoomViewport } from './viewport';

const VIEWPORT = { start: 400, span: 200 };

test.each([
  ['keeps its anchor at the same point', 2, { start: 425, span: 100 }],
  ['stops at the whole trace', 0.01, { start: 0, span: 1_000 }],
  ['stops at eight samples', 1_000, { start: 448, span: 8 }],
])('zoom %s', (_title, scale, expected) => {
  expect(zoomViewport(VIEWPORT, scale, 450, 1_000)).toEqual(expected);
});

test('a trace of fewer than eight samples stays whole', () => {
  expect(zoomViewport({ start: 0, span: 3 }, 4, 1, 3)).toEqual({ start: 0, span: 3 });
});

test.each([
  [0.5, 500],
  [9, 800],
  [-9, 0],
])('panning by %d spans starts at %i', (fraction, start) => {
  expect(panViewport(VIEWPORT, fraction, 1_000).start).toBe(start);
});

test.each([
  [599, 400],
  [700, 600.5],
])('revealing sample %i starts at %d', (sampleIndex, start) => {
  expect(revealSample(VIEWPORT, sampleIndex, 1_000).start).toBe(start);
});

test.each([
  [-1, 400],
  [0.5, 500],
  [1, 599],
])('fraction %d of the width is sample %i', (fraction, sampleIndex) => {
  expect(getSampleAtFraction(VIEWPORT, fraction, 1_000)).toBe(sampleIndex);
});
