export type ByteOrder = 'LE' | 'BE';

/** Returns the `width / 8` bytes of `value`. Little-endian order starts with the least significant byte. */
export function encodeBytes(value: bigint, width: number, byteOrder: ByteOrder): number[] {
  const bytes: number[] = [];
  for (let remainder = value; bytes.length < width / 8; remainder >>= 8n)
    bytes.push(Number(remainder & 0xffn));
  return byteOrder === 'LE' ? bytes : bytes.reverse();
}

export function decodeBytes(bytes: readonly number[], byteOrder: ByteOrder): bigint {
  const appendByte = (value: bigint, byte: number): bigint => (value << 8n) | BigInt(byte);
  return byteOrder === 'LE' ? bytes.reduceRight(appendByte, 0n) : bytes.reduce(appendByte, 0n);
}
