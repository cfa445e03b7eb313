import { getMaxValue, truncateValue } from '../bits/fieldMath';

/** Stored fraction bits of IEEE 754 binary16, binary32 and binary64. */
const FRACTION_WIDTHS = { 16: 10, 32: 23, 64: 52 } as const;
const MAX_SIGNIFICANT_DIGIT_COUNT = 17;

export type FloatWidth = keyof typeof FRACTION_WIDTHS;

export function isFloatWidth(fieldWidth: number): fieldWidth is FloatWidth {
  return fieldWidth in FRACTION_WIDTHS;
}

type FloatLayout = { fractionWidth: number; exponentBias: number; infinityBits: bigint; signBit: bigint };

function getFloatLayout(floatWidth: FloatWidth): FloatLayout {
  const fractionWidth = FRACTION_WIDTHS[floatWidth];
  const exponentWidth = floatWidth - 1 - fractionWidth;
  return {
    fractionWidth,
    exponentBias: 2 ** (exponentWidth - 1) - 1,
    infinityBits: getMaxValue(exponentWidth) << BigInt(fractionWidth),
    signBit: 1n << BigInt(floatWidth - 1),
  };
}

export function decodeFloat(fieldValue: bigint, floatWidth: FloatWidth): number {
  const { fractionWidth, exponentBias, infinityBits, signBit } = getFloatLayout(floatWidth);
  const sign = (fieldValue & signBit) === 0n ? 1 : -1;
  const magnitudeBits = fieldValue & ~signBit;
  if (magnitudeBits > infinityBits) return NaN;
  if (magnitudeBits === infinityBits) return sign * Infinity;

  const biasedExponent = Number(magnitudeBits >> BigInt(fractionWidth));
  const fraction = Number(truncateValue(magnitudeBits, fractionWidth));
  // A subnormal number has no implicit leading 1 and shares the exponent of the smallest normal number.
  const significand = biasedExponent === 0 ? fraction : fraction + 2 ** fractionWidth;
  return sign * significand * 2 ** (Math.max(biasedExponent, 1) - exponentBias - fractionWidth);
}

function getBinaryExponent(magnitude: number): number {
  const exponent = Math.floor(Math.log2(magnitude));
  // Math.log2 rounds up to an integer just below a power of two.
  return 2 ** exponent > magnitude ? exponent - 1 : exponent;
}

function roundToNearest(number: number, tieDirection: number): number {
  if (number % 1 !== 0.5) return Math.round(number);
  return tieDirection === 0 ? 2 * Math.round(number / 2) : number + tieDirection / 2;
}

/**
 * Rounds to nearest, ties to even. Returns `null` if the result is not finite.
 * If `number` is itself rounded, `tieDirection` is 1 where the exact magnitude is larger, and -1 where it is smaller.
 */
export function encodeFloat(number: number, floatWidth: FloatWidth, tieDirection = 0): bigint | null {
  if (!Number.isFinite(number)) return null;
  const { fractionWidth, exponentBias, infinityBits, signBit } = getFloatLayout(floatWidth);
  const magnitude = Math.abs(number);
  const exponent = Math.max(getBinaryExponent(magnitude), 1 - exponentBias);
  const significand = roundToNearest(magnitude / 2 ** (exponent - fractionWidth), tieDirection);
  // The significand's leading 1, and any carry from rounding, add into the exponent bits.
  const magnitudeBits = (BigInt(exponent + exponentBias - 1) << BigInt(fractionWidth)) + BigInt(significand);
  if (magnitudeBits >= infinityBits) return null;
  return number < 0 || Object.is(number, -0) ? magnitudeBits | signBit : magnitudeBits;
}

/** Returns the number with the fewest digits that encodes to `fieldValue`: 0.1, not 0.10000000149011612. */
export function decodeShortestFloat(fieldValue: bigint, floatWidth: FloatWidth): number {
  const number = decodeFloat(fieldValue, floatWidth);
  if (!Number.isFinite(number) || Number.isSafeInteger(number)) return number;
  for (let digitCount = 1; digitCount < MAX_SIGNIFICANT_DIGIT_COUNT; digitCount++) {
    const candidate = Number(number.toPrecision(digitCount));
    if (encodeFloat(candidate, floatWidth) === fieldValue) return candidate;
  }
  return number;
}
