import { MAX_REGISTER_WIDTH } from '../../model/limits';
import type { BytePacking } from './traceFormat';

/** Joins or splits a stream of words into samples. It moves bytes between buffers, since `bigint` shifts allocate. */
export class SampleAssembler {
  private readonly packing: BytePacking;
  private readonly sampleSizeBytes: number;
  private readonly onSample: (registerValue: bigint) => void;
  // Both buffers are little-endian.
  private readonly wordView = new DataView(new ArrayBuffer(MAX_REGISTER_WIDTH / 8));
  private readonly sampleView = new DataView(new ArrayBuffer(MAX_REGISTER_WIDTH / 8));
  private pendingByteCount = 0;
  private hasUnreadableByte = false;

  constructor(packing: BytePacking, width: number, onSample: (registerValue: bigint) => void) {
    this.onSample = onSample;
    this.packing = packing;
    this.sampleSizeBytes = width / 8;
  }

  /**
   * Calls `onSample` for each sample that `word` completes. A `null` word still takes its position: its sample
   * is dropped, and the following samples stay aligned. For the last word of a row, `rowSizeBytes` tells
   * whether the word is partial.
   */
  addWord(word: bigint | null, rowSizeBytes: number | undefined): void {
    const { wordView, sampleView, sampleSizeBytes } = this;
    const { wordSizeBytes, wordOrder, registerOrder } = this.packing;
    const byteCount = (rowSizeBytes ?? 0) % wordSizeBytes || wordSizeBytes;
    wordView.setBigUint64(0, word ?? 0n, true);
    for (let index = 0; index < byteCount; index++) {
      if (word === null) this.hasUnreadableByte = true;
      const byte = wordView.getUint8(wordOrder === 'LE' ? index : byteCount - 1 - index);
      const byteIndex = this.pendingByteCount++;
      sampleView.setUint8(registerOrder === 'LE' ? byteIndex : sampleSizeBytes - 1 - byteIndex, byte);
      if (this.pendingByteCount < sampleSizeBytes) continue;
      if (!this.hasUnreadableByte) this.onSample(sampleView.getBigUint64(0, true));
      this.discardPendingBytes();
    }
  }

  /** Returns whether any bytes were pending. */
  discardPendingBytes(): boolean {
    const hasPendingBytes = this.pendingByteCount > 0;
    this.pendingByteCount = 0;
    this.hasUnreadableByte = false;
    return hasPendingBytes;
  }
}
