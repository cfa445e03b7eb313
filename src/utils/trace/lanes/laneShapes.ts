import clamp from 'lodash/clamp';

import { subtractSamples } from '../fieldReader';
import { findNextRow } from '../sampleRows';
import { summarizeLane, type Bucket, type Lane, type LaneSummary } from './lane';
import { getBucketSize, getSampleCenter, getViewportFraction, type Viewport } from './viewport';

/** The area in which a lane is drawn, in points. */
export type LaneFrame = { viewport: Viewport; width: number; height: number };

/** A run of one value, that of `sampleIndex`. If `isMixed`, the value changes too often to draw each run. */
export type Segment = { left: number; right: number; sampleIndex: number; isMixed: boolean };

export type LanePlot = Omit<LaneSummary, 'buckets'> & { path: string };

/** A bucket is 1.5 to 3 points wide, unless it holds a single sample. */
const MIN_BUCKET_WIDTH = 1.5;

function getMaxBucketCount({ width }: LaneFrame): number {
  return Math.max(1, width / MIN_BUCKET_WIDTH);
}

function getX({ viewport, width }: LaneFrame, position: number): number {
  return getViewportFraction(viewport, position) * width;
}

/** Maps a sample to its height in the lane: 0 at the bottom, 1 at the top, NaN if it has none. */
function createLevelReader({ kind, reader }: Lane, summary: LaneSummary): (sampleIndex: number) => number {
  if (kind === 'flag') return (sampleIndex) => Math.abs(reader.readLow(sampleIndex));
  const range = subtractSamples(reader, summary.topIndex, summary.bottomIndex);
  return (sampleIndex) => {
    const difference = subtractSamples(reader, sampleIndex, summary.bottomIndex);
    if (difference !== range) return difference / range;
    return range === 0 ? 0.5 : 1;
  };
}

/**
 * Plots a flag or a number as an SVG path of steps, since a register holds its value until the next sample.
 * Each bucket passes through both of its extremes, so a one-sample pulse has its full height at any zoom.
 */
export function plotLane(lane: Lane, frame: LaneFrame): LanePlot {
  const summary = summarizeLane(lane, frame.viewport, getMaxBucketCount(frame));
  const readLevel = createLevelReader(lane, summary);
  const commands: string[] = [];
  let currentY = NaN;

  const stepToSample = (sampleIndex: number): void => {
    const y = Math.round((1 - readLevel(sampleIndex)) * frame.height);
    if (y === currentY) return;
    const x = Math.round(getX(frame, sampleIndex));
    if (!Number.isNaN(currentY)) commands.push(Number.isNaN(y) ? `H${x}` : `H${x}V${y}`);
    else if (!Number.isNaN(y)) commands.push(`M${x} ${y}`);
    currentY = y;
  };
  for (const { minIndex, maxIndex } of summary.buckets) {
    stepToSample(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) stepToSample(Math.max(minIndex, maxIndex));
  }
  if (!Number.isNaN(currentY)) commands.push(`H${frame.width}`);
  return { path: commands.join(''), bottomIndex: summary.bottomIndex, topIndex: summary.topIndex };
}

export function segmentLane(lane: Lane, frame: LaneFrame): Segment[] {
  const hasEqualValues = (firstIndex: number, secondIndex: number): boolean =>
    subtractSamples(lane.reader, firstIndex, secondIndex) === 0;
  const toSegment = ({ startIndex, endIndex, minIndex, maxIndex }: Bucket): Segment => ({
    left: clamp(getX(frame, startIndex), 0, frame.width),
    right: clamp(getX(frame, endIndex), 0, frame.width),
    sampleIndex: startIndex,
    isMixed: minIndex !== maxIndex,
  });

  const segments: Segment[] = [];
  for (const segment of summarizeLane(lane, frame.viewport, getMaxBucketCount(frame)).buckets.map(
    toSegment,
  )) {
    const previous = segments[segments.length - 1];
    const isSameRun =
      previous?.isMixed === segment.isMixed &&
      (segment.isMixed || hasEqualValues(previous.sampleIndex, segment.sampleIndex));
    if (isSameRun) previous.right = segment.right;
    else segments.push(segment);
  }
  return segments;
}

/** Returns an SVG path with a vertical line for each bucket that holds one of the sorted `sampleIndexes`. */
export function plotMarkers(sampleIndexes: Uint32Array, frame: LaneFrame): string {
  const { start, span } = frame.viewport;
  const bucketSize = getBucketSize(frame.viewport, getMaxBucketCount(frame));
  const commands: string[] = [];
  let sampleIndex = findNextRow(sampleIndexes, Math.floor(start) - 1);
  while (sampleIndex !== undefined && sampleIndex < start + span) {
    commands.push(`M${Math.round(getX(frame, getSampleCenter(sampleIndex)))} 0V${frame.height}`);
    sampleIndex = findNextRow(sampleIndexes, sampleIndex | (bucketSize - 1));
  }
  return commands.join('');
}
