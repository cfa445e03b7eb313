export const RADIXES = [16, 10, 2] as const;
export type Radix = (typeof RADIXES)[number];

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

export const LITERAL_PREFIXES: Record<Radix, string> = { 2: '0b', 10: '', 16: '0x' };

/** Formats a value as source code or a debugger expects it: "0x0070", "112", "0b01110000". */
export function formatLiteral(value: bigint, radix: Radix, bitCount: number): string {
  return LITERAL_PREFIXES[radix] + formatDigits(value, radix, bitCount);
}

/** Pads a stored address to 32 bits, as datasheets and debuggers do. */
export function formatAddress(address: string): string {
  return `0x${address.slice(2).padStart(8, '0')}`;
}
