import { BYTES_PER_MB } from '../model/limits';

const BYTES_PER_KB = 1_000;

export function getUtf8SizeBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function roundSize(size: number): number {
  return size < 10 ? Math.round(size * 10) / 10 : Math.round(size);
}

/** Formats a size in decimal units, as iOS and Android do: "612 B", "2.4 KB", "48 KB", "50 MB". */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KB) return `${sizeBytes} B`;
  const sizeKb = roundSize(sizeBytes / BYTES_PER_KB);
  return sizeKb < 1_000 ? `${sizeKb} KB` : `${roundSize(sizeBytes / BYTES_PER_MB)} MB`;
}
