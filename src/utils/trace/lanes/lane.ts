import { getFieldWidth } from '../../bits/bitRange';
import type { Field } from '../../model/field';
import type { Task } from '../../tasks/runTask';
import { createFieldReader, hasNegativeScale, isFloatField, subtractSamples } from '../fieldReader';
import type { Samples } from '../trace';
import { isEnumeration } from '../tracedFields';
import {
  buildExtremesIndex,
  getBucketExtremes,
  getRangeExtremes,
  type Extremes,
  type ExtremesIndex,
} from './extremesIndex';
import { getBucketSize, type Viewport } from './viewport';

export type LaneKind = 'flag' | 'choice' | 'number' | 'constant';

export type Lane = ExtremesIndex & { field: Field; kind: LaneKind };

/** Consecutive samples that are drawn as one column. `endIndex` is exclusive. */
export type Bucket = Extremes & { startIndex: number; endIndex: number };

/** The samples with the lowest and the highest scaled value. */
export type ValueRange = { bottomIndex: number; topIndex: number };

function getLaneKind(field: Field, index: ExtremesIndex): LaneKind {
  const { minIndex, maxIndex } = getRangeExtremes(index, 0, index.sampleCount);
  // Equal extremes do not make a float constant: they ignore NaN and infinity.
  if (subtractSamples(index.reader, maxIndex, minIndex) === 0 && !isFloatField(field)) return 'constant';
  if (getFieldWidth(field) === 1) return 'flag';
  return isEnumeration(field) ? 'choice' : 'number';
}

export function* buildLane(samples: Samples, field: Field): Task<Lane> {
  const index = yield* buildExtremesIndex(createFieldReader(samples, field), samples.lowWords.length);
  return { ...index, field, kind: getLaneKind(field, index) };
}

/** Returns the first and the exclusive last sample of the buckets that cover `viewport`. */
function getBucketRange(
  { sampleCount }: Lane,
  { start, span }: Viewport,
  bucketSize: number,
): [number, number] {
  const endIndex = Math.ceil((start + span) / bucketSize) * bucketSize;
  return [Math.floor(start / bucketSize) * bucketSize, Math.min(endIndex, sampleCount)];
}

/** Reduces the visible samples to at most `maxBucketCount + 1` buckets, which keep every extreme. */
export function listBuckets(lane: Lane, viewport: Viewport, maxBucketCount: number): Bucket[] {
  const bucketSize = getBucketSize(viewport, maxBucketCount);
  const [firstIndex, lastEndIndex] = getBucketRange(lane, viewport, bucketSize);
  const buckets: Bucket[] = [];
  for (let startIndex = firstIndex; startIndex < lastEndIndex; startIndex += bucketSize) {
    const { minIndex, maxIndex } = getBucketExtremes(lane, startIndex, bucketSize);
    buckets.push({
      startIndex,
      endIndex: Math.min(startIndex + bucketSize, lastEndIndex),
      minIndex,
      maxIndex,
    });
  }
  return buckets;
}

/** Covers the same samples as `listBuckets`. */
export function findValueRange(lane: Lane, viewport: Viewport, maxBucketCount: number): ValueRange {
  const bucketRange = getBucketRange(lane, viewport, getBucketSize(viewport, maxBucketCount));
  const { minIndex, maxIndex } = getRangeExtremes(lane, ...bucketRange);
  return hasNegativeScale(lane.field)
    ? { bottomIndex: maxIndex, topIndex: minIndex }
    : { bottomIndex: minIndex, topIndex: maxIndex };
}
