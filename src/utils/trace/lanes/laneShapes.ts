import { subtractSamples } from '../fieldReader';
import { findNextRow } from '../sampleRows';
import { getBucketExtremes } from './extremesIndex';
import { findValueRange, listBuckets, type Bucket, type Lane, type ValueRange } from './lane';
import { getBucketSize, getSampleCenter, getViewportFraction, type Viewport } from './viewport';

/** The area in which a lane is drawn, in points. */
export type LaneFrame = { viewport: Viewport; width: number; height: number };

/**
 * A run of one value, that of `sampleIndex`. If `isMixed`, the value changes too often to draw each run.
 * The first and last segments may extend past the frame.
 */
export type Segment = { left: number; right: number; sampleIndex: number; isMixed: boolean };

type LanePlot = ValueRange & { path: string };

/** A bucket is 1.5 to 3 points wide, unless it holds a single sample. */
const MIN_BUCKET_WIDTH = 1.5;

function getMaxBucketCount({ width }: LaneFrame): number {
  return Math.max(1, width / MIN_BUCKET_WIDTH);
}

function getX({ viewport, width }: LaneFrame, position: number): number {
  return getViewportFraction(viewport, position) * width;
}

/** Maps a sample to its height in the lane: 0 at the bottom, 1 at the top, NaN if it has none. */
function createLevelReader(
  { kind, reader }: Lane,
  { bottomIndex, topIndex }: ValueRange,
): (sampleIndex: number) => number {
  if (kind === 'flag') return (sampleIndex) => Math.abs(reader.readLow(sampleIndex));
  const range = subtractSamples(reader, topIndex, bottomIndex);
  const { readLow, readHigh } = reader;
  const bottomLow = readLow(bottomIndex);
  return (sampleIndex) => {
    const difference = readHigh
      ? subtractSamples(reader, sampleIndex, bottomIndex)
      : readLow(sampleIndex) - bottomLow;
    if (difference !== range) return difference / range;
    return range === 0 ? 0.5 : 1;
  };
}

/**
 * Plots a flag or a number as an SVG path of steps, since a register holds its value until the next sample.
 * Each bucket passes through both of its extremes, so a one-sample pulse has its full height at any zoom.
 */
export function plotLane(lane: Lane, frame: LaneFrame): LanePlot {
  const valueRange = findValueRange(lane, frame.viewport, getMaxBucketCount(frame));
  const readLevel = createLevelReader(lane, valueRange);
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
  for (const { minIndex, maxIndex } of listBuckets(lane, frame.viewport, getMaxBucketCount(frame))) {
    stepToSample(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) stepToSample(Math.max(minIndex, maxIndex));
  }
  if (!Number.isNaN(currentY)) commands.push(`H${frame.width}`);
  return { path: commands.join(''), ...valueRange };
}

/** Returns up to two samples of a bucket that differ from the sample before them, by bisection. */
function findEdges(lane: Lane, startIndex: number, bucketSize: number): number[] {
  const { minIndex, maxIndex } = getBucketExtremes(lane, startIndex, bucketSize);
  if (minIndex === maxIndex) return [];
  const middleIndex = startIndex + bucketSize / 2;
  const edges = findEdges(lane, startIndex, bucketSize / 2);
  if (edges.length === 2 || middleIndex >= lane.sampleCount) return edges;
  if (subtractSamples(lane.reader, middleIndex, middleIndex - 1) !== 0) edges.push(middleIndex);
  return [...edges, ...findEdges(lane, middleIndex, bucketSize / 2)].slice(0, 2);
}

/** A plain transition is not a mixed segment, so that a mixed segment always means a short run. */
export function segmentLane(lane: Lane, frame: LaneFrame): Segment[] {
  const runs: { startIndex: number; endIndex: number; isMixed: boolean }[] = [];
  const appendRun = (startIndex: number, endIndex: number, isMixed: boolean): void => {
    const previous = runs[runs.length - 1];
    const isSameRun =
      previous?.isMixed === isMixed &&
      (isMixed || subtractSamples(lane.reader, previous.startIndex, startIndex) === 0);
    if (isSameRun) previous.endIndex = endIndex;
    else runs.push({ startIndex, endIndex, isMixed });
  };

  const bucketSize = getBucketSize(frame.viewport, getMaxBucketCount(frame));
  const buckets = listBuckets(lane, frame.viewport, getMaxBucketCount(frame));
  const isConstant = (bucket: Bucket | undefined): boolean => bucket?.minIndex === bucket?.maxIndex;
  buckets.forEach((bucket, index) => {
    const isIsolated =
      !isConstant(bucket) && isConstant(buckets[index - 1]) && isConstant(buckets[index + 1]);
    const edges = isIsolated ? findEdges(lane, bucket.startIndex, bucketSize) : [];
    const edgeIndex = edges.length === 1 ? edges[0] : undefined;
    if (edgeIndex === undefined) return appendRun(bucket.startIndex, bucket.endIndex, !isConstant(bucket));
    appendRun(bucket.startIndex, edgeIndex, false);
    appendRun(edgeIndex, bucket.endIndex, false);
  });
  return runs
    .map(({ startIndex, endIndex, isMixed }) => ({
      left: getX(frame, startIndex),
      right: getX(frame, endIndex),
      sampleIndex: startIndex,
      isMixed,
    }))
    .filter(({ left, right }) => right > 0 && left < frame.width);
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
