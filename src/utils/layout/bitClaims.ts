import { containsBit, type BitRange } from '../bits/bitRange';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';
import { getValidFields } from './coverage';

/** The one field that claims a bit, or the reason that there is no such field. */
export type BitClaim = Field | 'unassigned' | 'overlap';

type ClaimRun = BitRange & { claim: BitClaim };

/** Returns the claim on each bit, indexed by bit position. */
export function getBitClaims(layout: Layout): BitClaim[] {
  const claims = new Array<BitClaim>(layout.width).fill('unassigned');
  for (const field of getValidFields(layout)) {
    for (let bitIndex = field.lsb; containsBit(field, bitIndex); bitIndex++) {
      claims[bitIndex] = claims[bitIndex] === 'unassigned' ? field : 'overlap';
    }
  }
  return claims;
}

/** Merges adjacent bits with the same claim. The most significant run is first. */
export function getClaimRuns(layout: Layout): ClaimRun[] {
  const runs: ClaimRun[] = [];
  getBitClaims(layout).forEach((claim, bitIndex) => {
    const lastRun = runs.at(-1);
    if (lastRun?.claim === claim) lastRun.msb = bitIndex;
    else runs.push({ claim, lsb: bitIndex, msb: bitIndex });
  });
  return runs.reverse();
}
