import { getFieldWidth } from '../../bits/bitRange';
import type { Field } from '../../model/field';
import type { Task } from '../../tasks/runTask';
import { createFieldReader, hasNegativeScale, isFloatField, subtractSamples } from '../fieldReader';
import type { Samples } from '../trace';
import { isEnumeration } from '../tracedFields';
import {
  buildExtremesIndex,
  getBucketExtremes,
  mergeExtremes,
  type Extremes,
  type ExtremesIndex,
} from './extremesIndex';
import { getBucketSize, type Viewport } from './viewport';

export type LaneKind = 'flag' | 'choice' | 'number' | 'constant';

export type Lane = ExtremesIndex & { field: Field; kind: LaneKind };

/** Consecutive samples that are drawn as one column. `endIndex` is exclusive. */
export type Bucket = Extremes & { startIndex: number; endIndex: number };

/** `bottomIndex` and `topIndex` are the samples with the lowest and highest scaled value in `buckets`. */
export type LaneSummary = { buckets: Bucket[]; bottomIndex: number; topIndex: number };

function getLaneKind(field: Field, index: ExtremesIndex): LaneKind {
  const wholeTraceSize = getBucketSize({ start: 0, span: index.sampleCount }, 1);
  const { minIndex, maxIndex } = getBucketExtremes(index, 0, wholeTraceSize);
  // Equal extremes do not make a float constant: they ignore NaN and infinity.
  if (subtractSamples(index.reader, maxIndex, minIndex) === 0 && !isFloatField(field)) return 'constant';
  if (getFieldWidth(field) === 1) return 'flag';
  return isEnumeration(field) ? 'choice' : 'number';
}

export function* buildLane(samples: Samples, field: Field): Task<Lane> {
  const index = yield* buildExtremesIndex(createFieldReader(samples, field), samples.lowWords.length);
  return { ...index, field, kind: getLaneKind(field, index) };
}

/** Reduces the visible samples to at most `maxBucketCount + 1` buckets, which keep every extreme. */
export function summarizeLane(lane: Lane, viewport: Viewport, maxBucketCount: number): LaneSummary {
  const { reader, sampleCount, field } = lane;
  const bucketSize = getBucketSize(viewport, maxBucketCount);
  const firstIndex = Math.floor(viewport.start / bucketSize) * bucketSize;
  const visibleEnd = Math.min(viewport.start + viewport.span, sampleCount);

  const buckets: Bucket[] = [];
  for (let startIndex = firstIndex; startIndex < visibleEnd; startIndex += bucketSize) {
    const { minIndex, maxIndex } = getBucketExtremes(lane, startIndex, bucketSize);
    buckets.push({
      startIndex,
      endIndex: Math.min(startIndex + bucketSize, sampleCount),
      minIndex,
      maxIndex,
    });
  }
  const { minIndex, maxIndex } = buckets.reduce<Extremes>(
    (extremes, bucket) => mergeExtremes(reader, extremes, bucket),
    { minIndex: firstIndex, maxIndex: firstIndex },
  );
  return hasNegativeScale(field)
    ? { buckets, bottomIndex: maxIndex, topIndex: minIndex }
    : { buckets, bottomIndex: minIndex, topIndex: maxIndex };
}
