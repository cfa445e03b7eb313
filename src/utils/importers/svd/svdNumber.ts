import times from 'lodash/times';

/** Most numbers are bit indices and small values, and a lookup is faster than a match. */
const SMALL_NUMBERS = new Map(times(65, (value) => [String(value), BigInt(value)]));
const NUMBER_PATTERN = /^\+?(0x[\da-f]+|(?:#|0b)[01]+|\d+)([kmgt])?$/i;
const MAX_NUMBER_LENGTH = 300;
const MAX_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const SCALE_SUFFIXES = 'kmgt';

/** Parses the schema's scaledNonNegativeInteger. A leading zero does not mean octal, and `4k` is 4096. */
export function parseSvdNumber(text: string | undefined): bigint | null {
  if (text === undefined || text.length > MAX_NUMBER_LENGTH) return null;
  const smallNumber = SMALL_NUMBERS.get(text);
  if (smallNumber !== undefined) return smallNumber;

  const match = NUMBER_PATTERN.exec(text);
  const literal = match?.[1];
  if (literal === undefined) return null;

  const value = BigInt(literal[0] === '#' ? `0b${literal.slice(1)}` : literal);
  const suffix = match?.[2]?.toLowerCase();
  return suffix === undefined ? value : value << BigInt(10 * (SCALE_SUFFIXES.indexOf(suffix) + 1));
}

/** Parses a count or a bit index. */
export function parseSvdInteger(text: string | undefined): number | null {
  const value = parseSvdNumber(text);
  return value === null || value > MAX_INTEGER ? null : Number(value);
}
