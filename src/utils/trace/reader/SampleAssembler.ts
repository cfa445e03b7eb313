import { decodeBytes, encodeBytes } from '../../bits/byteOrder';
import type { BytePacking } from './traceFormat';

/** Joins or splits a stream of words into samples of the register's width. */
export class SampleAssembler {
  private readonly packing: BytePacking;
  private readonly sampleSizeBytes: number;
  /** `null` stands for a byte of an unreadable word. */
  private pendingBytes: (number | null)[] = [];

  constructor(packing: BytePacking, width: number) {
    this.packing = packing;
    this.sampleSizeBytes = width / 8;
  }

  /**
   * Adds the first `sizeBytes` bytes of `words` and returns the samples that they complete. A `null` word
   * still takes its position: its sample is dropped, and the following samples stay aligned.
   */
  addWords(words: readonly (bigint | null)[], sizeBytes = Infinity): bigint[] {
    const { wordSizeBytes, wordOrder, registerOrder } = this.packing;
    const values: bigint[] = [];
    words.forEach((word, index) => {
      const byteCount = Math.min(wordSizeBytes, sizeBytes - index * wordSizeBytes);
      const bytes =
        word === null ? Array<null>(byteCount).fill(null) : encodeBytes(word, byteCount * 8, wordOrder);
      this.pendingBytes.push(...bytes);
      while (this.pendingBytes.length >= this.sampleSizeBytes) {
        const sampleBytes = this.pendingBytes.splice(0, this.sampleSizeBytes);
        if (sampleBytes.every((byte) => byte !== null)) values.push(decodeBytes(sampleBytes, registerOrder));
      }
    });
    return values;
  }

  /** Returns whether any bytes were pending. */
  discardPendingBytes(): boolean {
    return this.pendingBytes.splice(0).length > 0;
  }
}
