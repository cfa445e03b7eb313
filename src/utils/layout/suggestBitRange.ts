import { getFieldWidth, type BitRange } from '../bits/bitRange';
import type { Layout } from '../model/register';
import { getUnassignedRanges } from './coverage';

/**
 * Suggests unassigned bits for a new field, or `null` if there are none. After `previousRange` it continues
 * with the same width in whichever direction is free. Otherwise it starts at the lowest unassigned bit.
 */
export function suggestBitRange(layout: Layout, previousRange?: BitRange): BitRange | null {
  const freeRanges = getUnassignedRanges(layout);
  const extraBitCount = previousRange ? getFieldWidth(previousRange) - 1 : 0;
  const rangeAbove = freeRanges.find(({ lsb }) => lsb - 1 === previousRange?.msb);
  const rangeBelow = freeRanges.find(({ msb }) => msb + 1 === previousRange?.lsb);
  if (rangeBelow && !rangeAbove) {
    return { msb: rangeBelow.msb, lsb: Math.max(rangeBelow.lsb, rangeBelow.msb - extraBitCount) };
  }

  const freeRange = rangeAbove ?? freeRanges[0];
  return freeRange
    ? { lsb: freeRange.lsb, msb: Math.min(freeRange.msb, freeRange.lsb + extraBitCount) }
    : null;
}
