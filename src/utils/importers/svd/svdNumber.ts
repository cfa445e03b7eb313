const NUMBER_PATTERN = /^\+?(0x[\da-f]+|(?:#|0b)[01]+|\d+)([kmgt])?$/i;
const MAX_NUMBER_LENGTH = 300;
const SCALE_SUFFIXES = 'kmgt';

/** Parses the schema's scaledNonNegativeInteger. A leading zero does not mean octal, and `4k` is 4096. */
export function parseSvdNumber(text: string | undefined): bigint | null {
  const match = text === undefined || text.length > MAX_NUMBER_LENGTH ? null : NUMBER_PATTERN.exec(text);
  const literal = match?.[1];
  if (literal === undefined) return null;

  const value = BigInt(literal[0] === '#' ? `0b${literal.slice(1)}` : literal);
  const suffix = match?.[2]?.toLowerCase();
  return suffix === undefined ? value : value << BigInt(10 * (SCALE_SUFFIXES.indexOf(suffix) + 1));
}

/** Parses a count or a bit index. */
export function parseSvdInteger(text: string | undefined): number | null {
  const value = parseSvdNumber(text);
  return value === null || value > Number.MAX_SAFE_INTEGER ? null : Number(value);
}
