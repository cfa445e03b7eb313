import type { BitRange } from '../bits/bitRange';

/** Returns a copy in datasheet order, most significant field first. Stored order is creation order. */
export function sortFields<Item extends BitRange>(fields: readonly Item[]): Item[] {
  return [...fields].sort((first, second) => second.msb - first.msb || second.lsb - first.lsb);
}
