import { getFieldWidth, type BitRange } from '../../bits/bitRange';
import type { SvdProperties } from './svdElement';
import { parseSvdInteger } from './svdNumber';

const BIT_RANGE_PATTERN = /^\[\s*(\d+)\s*(?::\s*(\d+)\s*)?\]$/;

function createRange(lsb: number | null, msb: number | null): BitRange | null {
  return lsb === null || msb === null ? null : { lsb, msb };
}

/** Reads any of the three notations. The result is as written, so `lsb` can exceed `msb`. */
export function parseBitPosition({
  bitOffset,
  bitWidth = '1',
  lsb,
  msb,
  bitRange,
}: SvdProperties): BitRange | null {
  if (bitOffset !== undefined) {
    const offset = parseSvdInteger(bitOffset);
    const fieldWidth = parseSvdInteger(bitWidth);
    return offset === null || !fieldWidth ? null : { lsb: offset, msb: offset + fieldWidth - 1 };
  }
  if (bitRange === undefined) return createRange(parseSvdInteger(lsb), parseSvdInteger(msb));

  const match = BIT_RANGE_PATTERN.exec(bitRange);
  return match && createRange(parseSvdInteger(match[2] ?? match[1]), parseSvdInteger(match[1]));
}

/** The notations exclude each other, so the one that a derived field uses masks the one that it inherits. */
export function getBitPositionOverrides(own: SvdProperties, base: SvdProperties): SvdProperties {
  if (own.bitOffset !== undefined || own.bitWidth !== undefined) {
    const baseRange = parseBitPosition(base);
    return baseRange ? { bitOffset: String(baseRange.lsb), bitWidth: String(getFieldWidth(baseRange)) } : {};
  }
  const hasOtherNotation = (own.bitRange ?? own.lsb ?? own.msb) !== undefined;
  return hasOtherNotation ? { bitOffset: undefined, bitRange: undefined } : {};
}
