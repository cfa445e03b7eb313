export type Radix = 2 | 10 | 16;

export const RADIX_LABELS: Record<Radix, string> = { 2: 'BIN', 10: 'DEC', 16: 'HEX' };
export const RADIX_NAMES: Record<Radix, string> = { 2: 'binary', 10: 'decimal', 16: 'hex' };

/** Returns the digits alone. Binary and hex are zero-padded to hold `bitCount` bits. */
export function formatDigits(value: bigint, radix: Radix, bitCount = 0): string {
  const digits = value.toString(radix).toUpperCase();
  if (radix === 10) return digits;
  return digits.padStart(radix === 2 ? bitCount : Math.ceil(bitCount / 4), '0');
}

/** Without `bitCount` this is the stored form, "0x70". With it, the value is padded: "0x00000070". */
export function formatHex(value: bigint, bitCount = 0): string {
  return `0x${formatDigits(value, 16, bitCount)}`;
}

/** Separates groups of four digits, counted from the right: "1 0110". */
export function groupDigits(digits: string, separator = ' '): string {
  return digits.replace(/\B(?=(\w{4})+$)/g, separator);
}
