import type { Task } from '../tasks/runTask';

/** A power of two, so that ranges start on the block boundaries of an `ExtremesIndex`. */
const ITEMS_PER_STEP = 4_096;

/** Covers `itemCount` indexes in consecutive ranges, pausing after each. `endIndex` is exclusive. */
export function* visitRanges(
  itemCount: number,
  visitRange: (startIndex: number, endIndex: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += ITEMS_PER_STEP) {
    const endIndex = Math.min(startIndex + ITEMS_PER_STEP, itemCount);
    visitRange(startIndex, endIndex);
    yield endIndex / itemCount;
  }
}

/** Returns the indexes below `itemCount` for which `isSelected` is true. */
export function* collectIndexes(
  itemCount: number,
  isSelected: (index: number) => boolean,
): Task<Uint32Array> {
  const indexes = new Uint32Array(itemCount);
  let selectedCount = 0;
  yield* visitRanges(itemCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (isSelected(index)) indexes[selectedCount++] = index;
    }
  });
  return indexes.slice(0, selectedCount);
}
