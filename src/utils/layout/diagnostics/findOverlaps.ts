import { intersectRanges, type BitRange } from '../../bits/bitRange';
import type { Field } from '../../model/field';

export type Overlap = { first: Field; second: Field; sharedRange: BitRange };

export function findOverlaps(fields: readonly Field[]): Overlap[] {
  const overlaps: Overlap[] = [];
  fields.forEach((first, index) => {
    for (const second of fields.slice(index + 1)) {
      const sharedRange = intersectRanges(first, second);
      if (sharedRange) overlaps.push({ first, second, sharedRange });
    }
  });
  return overlaps;
}
