import { formatList } from '../text/formatList';

/** An inclusive range of bit positions. Bit 0 is the least significant. */
export type BitRange = { lsb: number; msb: number };

/** Returns 0 for a reversed range, so an invalid field has an empty mask. */
export function getFieldWidth({ lsb, msb }: BitRange): number {
  return Math.max(0, msb - lsb + 1);
}

export function isValidRange({ lsb, msb }: BitRange, width: number): boolean {
  return lsb >= 0 && lsb <= msb && msb < width;
}

export function containsBit({ lsb, msb }: BitRange, bitIndex: number): boolean {
  return bitIndex >= lsb && bitIndex <= msb;
}

export function createBitRange(firstBitIndex: number, secondBitIndex: number): BitRange {
  return { lsb: Math.min(firstBitIndex, secondBitIndex), msb: Math.max(firstBitIndex, secondBitIndex) };
}

export function intersectRanges(first: BitRange, second: BitRange): BitRange | null {
  const lsb = Math.max(first.lsb, second.lsb);
  const msb = Math.min(first.msb, second.msb);
  return lsb <= msb ? { lsb, msb } : null;
}

/** Splits a mask into its runs of 1 bits, least significant first. */
export function getMaskRanges(mask: bigint): BitRange[] {
  const digits = mask.toString(2);
  const bitRanges = [...digits.matchAll(/1+/g)].map((run) => {
    const msb = digits.length - 1 - run.index;
    return { lsb: msb - run[0].length + 1, msb };
  });
  return bitRanges.reverse();
}

/** Datasheet notation: "[6:4]", or "[6]" for one bit. */
export function formatBitRange({ lsb, msb }: BitRange): string {
  return lsb === msb ? `[${lsb}]` : `[${msb}:${lsb}]`;
}

/** Prose notation: "0–3, 5 and 7–31". */
export function formatBitRangeList(bitRanges: readonly BitRange[]): string {
  return formatList(bitRanges.map(({ lsb, msb }) => (lsb === msb ? `${lsb}` : `${lsb}–${msb}`)));
}

export function countRangeBits(bitRanges: readonly BitRange[]): number {
  return bitRanges.reduce((bitCount, bitRange) => bitCount + getFieldWidth(bitRange), 0);
}

/** Prose notation with its noun: "bit 6", "bits 2–3 and 7". */
export function describeBitRanges(bitRanges: readonly BitRange[]): string {
  return `${countRangeBits(bitRanges) === 1 ? 'bit' : 'bits'} ${formatBitRangeList(bitRanges)}`;
}
