import type { BitRange } from '../../bits/bitRange';

export function isSingleBit(mask: bigint): boolean {
  return mask !== 0n && (mask & (mask - 1n)) === 0n;
}

export function isContiguousMask(mask: bigint): boolean {
  // Filling the zeros below the run and adding 1 carries through the whole run.
  return mask !== 0n && (((mask | (mask - 1n)) + 1n) & mask) === 0n;
}

/** `mask` must be contiguous. */
export function getContiguousRange(mask: bigint): BitRange {
  const digits = mask.toString(2);
  const msb = digits.length - 1;
  return { lsb: msb - digits.lastIndexOf('1'), msb };
}

export function containsMask(outerMask: bigint, innerMask: bigint): boolean {
  return (outerMask & innerMask) === innerMask;
}

export function mergeMasks(items: readonly { mask: bigint }[]): bigint {
  return items.reduce((mergedMask, { mask }) => mergedMask | mask, 0n);
}

export function hasOverlap(items: readonly { mask: bigint }[]): boolean {
  let mergedMask = 0n;
  for (const { mask } of items) {
    if ((mergedMask & mask) !== 0n) return true;
    mergedMask |= mask;
  }
  return false;
}

/** Returns the mask of the least significant 1 bit, or 0 if there is none. */
export function getLowestBit(mask: bigint): bigint {
  return mask ^ (mask & (mask - 1n));
}
