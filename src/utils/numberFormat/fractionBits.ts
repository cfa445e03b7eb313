import Big from 'big.js';

import { MAX_REGISTER_WIDTH } from '../model/limits';

/** Returns 2 to the power of `-fractionBitCount` as exact decimal text. */
export function getFixedPointScale(fractionBitCount: number): string {
  return new Big('0.5').pow(fractionBitCount).toFixed();
}

/** The inverse of `getFixedPointScale`. Returns `null` for any other scale. */
export function getFractionBitCount(scale: string): number | null {
  const fractionBitCount = Math.round(Math.log2(1 / Number(scale)));
  const isInRange = fractionBitCount >= 0 && fractionBitCount <= MAX_REGISTER_WIDTH;
  return isInRange && getFixedPointScale(fractionBitCount) === scale ? fractionBitCount : null;
}
