import minBy from 'lodash/minBy';

import { subtractSamples } from '../fieldReader';
import { findNextRow, findPreviousRow } from '../sampleRows';
import { findValueRange, type Lane } from './lane';
import type { Viewport } from './viewport';

/** In a plot, a step counts as an edge if it covers this share of the visible range. */
const MIN_PLOT_EDGE_SHARE = 0.25;
const RANGE_BUCKET_COUNT = 64;

function getEdgeThreshold(lane: Lane, viewport: Viewport): number {
  if (lane.kind !== 'number') return 0;
  const { topIndex, bottomIndex } = findValueRange(lane, viewport, RANGE_BUCKET_COUNT);
  return Math.abs(subtractSamples(lane.reader, topIndex, bottomIndex)) * MIN_PLOT_EDGE_SHARE;
}

/**
 * A finger covers thousands of samples of a long trace. Returns the first sample after the lane's nearest edge
 * within `radius` samples, or `sampleIndex` if there is none. Either edge of a one-sample pulse gives the pulse.
 */
export function snapToEdge(lane: Lane, viewport: Viewport, sampleIndex: number, radius: number): number {
  if (radius < 1 || lane.kind === 'constant') return sampleIndex;
  const threshold = getEdgeThreshold(lane, viewport);
  const isEdge = (index: number): boolean =>
    index > 0 &&
    index < lane.sampleCount &&
    Math.abs(subtractSamples(lane.reader, index, index - 1)) > threshold;

  for (let distance = 0; distance <= radius; distance++) {
    const earlierIndex = sampleIndex - distance;
    if (isEdge(earlierIndex)) return isEdge(earlierIndex - 1) ? earlierIndex - 1 : earlierIndex;
    if (isEdge(sampleIndex + distance)) return sampleIndex + distance;
  }
  return sampleIndex;
}

/** Returns the nearest of the sorted `markerIndexes` within `radius` samples, or else `sampleIndex`. */
export function snapToMarker(markerIndexes: Uint32Array, sampleIndex: number, radius: number): number {
  const getDistance = (index = Infinity): number => Math.abs(index - sampleIndex);
  const neighbors = [
    findPreviousRow(markerIndexes, sampleIndex),
    findNextRow(markerIndexes, sampleIndex - 1),
  ];
  const nearestIndex = minBy(neighbors, getDistance);
  return nearestIndex !== undefined && getDistance(nearestIndex) <= radius ? nearestIndex : sampleIndex;
}
