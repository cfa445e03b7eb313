import { getFieldWidth, type BitRange } from './bitRange';

/** Returns the largest unsigned value of `bitCount` bits, which is also their all-ones mask. */
export function getMaxValue(bitCount: number): bigint {
  return (1n << BigInt(bitCount)) - 1n;
}

export function getFieldMask(bitRange: BitRange): bigint {
  return getMaxValue(getFieldWidth(bitRange)) << BigInt(bitRange.lsb);
}

export function combineMasks(bitRanges: readonly BitRange[]): bigint {
  return bitRanges.reduce((mask, bitRange) => mask | getFieldMask(bitRange), 0n);
}

export function truncateValue(value: bigint, bitCount: number): bigint {
  return value & getMaxValue(bitCount);
}

export function isBitSet(value: bigint, bitIndex: number): boolean {
  return ((value >> BigInt(bitIndex)) & 1n) === 1n;
}

export function extractFieldValue(registerValue: bigint, bitRange: BitRange): bigint {
  return truncateValue(registerValue >> BigInt(bitRange.lsb), getFieldWidth(bitRange));
}

/** Bits of `fieldValue` beyond the field's width are discarded; a negative value is two's complement. */
export function insertFieldValue(registerValue: bigint, bitRange: BitRange, fieldValue: bigint): bigint {
  const mask = getFieldMask(bitRange);
  return (registerValue & ~mask) | ((fieldValue << BigInt(bitRange.lsb)) & mask);
}

export type RangeOperation = 'set' | 'clear' | 'invert';

export function applyRangeOperation(
  registerValue: bigint,
  bitRange: BitRange,
  operation: RangeOperation,
): bigint {
  const mask = getFieldMask(bitRange);
  switch (operation) {
    case 'set':
      return registerValue | mask;
    case 'clear':
      return registerValue & ~mask;
    case 'invert':
      return registerValue ^ mask;
  }
}
