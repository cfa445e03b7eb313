import type { Task } from '../../tasks/runTask';
import { scaleProgress } from '../../tasks/taskSteps';
import { subtractSamples, type FieldReader, type WordField } from '../fieldReader';
import { visitRanges } from '../visitRanges';

/** The samples that hold a range's smallest and largest number. They are NaN only if the whole range is. */
export type Extremes = { minIndex: number; maxIndex: number };

type Level = { minIndexes: Uint32Array; maxIndexes: Uint32Array };

/** Level `n` holds the extremes of each block of `BLOCK_SIZE * 2^n` samples. The last level has one block. */
export type ExtremesIndex = { reader: FieldReader; sampleCount: number; levels: Level[] };

const BLOCK_SIZE = 128;

function scanWordExtremes(wordField: WordField, startIndex: number, endIndex: number): Extremes {
  const { words, mask, orderBit } = wordField;
  const fullKeyRange = mask >>> 0;
  const extremes = { minIndex: startIndex, maxIndex: startIndex };
  let minKey = Infinity;
  let maxKey = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    const key = ((words[index] ?? 0) & mask) ^ orderBit;
    if (key >= minKey && key <= maxKey) continue;
    if (key < minKey) {
      minKey = key;
      extremes.minIndex = index;
    }
    if (key > maxKey) {
      maxKey = key;
      extremes.maxIndex = index;
    }
    if (maxKey - minKey === fullKeyRange) break;
  }
  return extremes;
}

function scanExtremes(reader: FieldReader, startIndex: number, endIndex: number): Extremes {
  const { readLow, readHigh, wordField } = reader;
  if (wordField) return scanWordExtremes(wordField, startIndex, endIndex);

  let min = { index: startIndex, high: readHigh ? Infinity : 0, low: Infinity };
  let max = { index: startIndex, high: readHigh ? -Infinity : 0, low: -Infinity };
  for (let index = startIndex; index < endIndex; index++) {
    const high = readHigh ? readHigh(index) : 0;
    const low = readLow(index);
    if (high === min.high ? low < min.low : high < min.high) min = { index, high, low };
    if (high === max.high ? low > max.low : high > max.high) max = { index, high, low };
  }
  return { minIndex: min.index, maxIndex: max.index };
}

function mergeExtremes(reader: FieldReader, first: Extremes, second: Extremes): Extremes {
  if (Number.isNaN(reader.readLow(first.minIndex))) return second;
  return {
    minIndex: subtractSamples(reader, second.minIndex, first.minIndex) < 0 ? second.minIndex : first.minIndex,
    maxIndex: subtractSamples(reader, second.maxIndex, first.maxIndex) > 0 ? second.maxIndex : first.maxIndex,
  };
}

function createLevel(blockCount: number): Level {
  return { minIndexes: new Uint32Array(blockCount), maxIndexes: new Uint32Array(blockCount) };
}

function setBlock(level: Level, blockIndex: number, { minIndex, maxIndex }: Extremes): void {
  level.minIndexes[blockIndex] = minIndex;
  level.maxIndexes[blockIndex] = maxIndex;
}

function getBlock({ minIndexes, maxIndexes }: Level, blockIndex: number): Extremes {
  return { minIndex: minIndexes[blockIndex] ?? 0, maxIndex: maxIndexes[blockIndex] ?? 0 };
}

function* buildParentLevel(reader: FieldReader, level: Level): Task<Level> {
  const blockCount = level.minIndexes.length;
  const parentLevel = createLevel(Math.ceil(blockCount / 2));
  yield* visitRanges(blockCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 2) {
      const sibling = getBlock(level, Math.min(index + 1, blockCount - 1));
      setBlock(parentLevel, index / 2, mergeExtremes(reader, getBlock(level, index), sibling));
    }
  });
  return parentLevel;
}

export function* buildExtremesIndex(reader: FieldReader, sampleCount: number): Task<ExtremesIndex> {
  const baseLevel = createLevel(Math.ceil(sampleCount / BLOCK_SIZE));
  yield* visitRanges(sampleCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += BLOCK_SIZE) {
      setBlock(
        baseLevel,
        index / BLOCK_SIZE,
        scanExtremes(reader, index, Math.min(index + BLOCK_SIZE, endIndex)),
      );
    }
  });

  const levels = [baseLevel];
  for (let level = baseLevel; level.minIndexes.length > 1; levels.push(level)) {
    level = yield* scaleProgress(buildParentLevel(reader, level), 1, 1);
  }
  return { reader, sampleCount, levels };
}

/** `bucketSize` is a power of two that divides `startIndex`. The time does not depend on the sample count. */
export function getBucketExtremes(index: ExtremesIndex, startIndex: number, bucketSize: number): Extremes {
  const level = bucketSize >= BLOCK_SIZE && index.levels[Math.round(Math.log2(bucketSize / BLOCK_SIZE))];
  if (level) return getBlock(level, startIndex / bucketSize);
  return scanExtremes(index.reader, startIndex, Math.min(startIndex + bucketSize, index.sampleCount));
}

/** Merges the largest aligned buckets that cover the range. `endIndex` is exclusive. */
export function getRangeExtremes(index: ExtremesIndex, startIndex: number, endIndex: number): Extremes {
  // The last bucket of a trace may be partial.
  const maxEndIndex = endIndex === index.sampleCount ? 2 ** Math.ceil(Math.log2(endIndex)) : endIndex;
  let extremes = { minIndex: startIndex, maxIndex: startIndex };
  for (let sampleIndex = startIndex; sampleIndex < endIndex;) {
    let bucketSize = 1;
    while (sampleIndex % (2 * bucketSize) === 0 && sampleIndex + 2 * bucketSize <= maxEndIndex)
      bucketSize *= 2;
    extremes = mergeExtremes(index.reader, extremes, getBucketExtremes(index, sampleIndex, bucketSize));
    sampleIndex += bucketSize;
  }
  return extremes;
}
