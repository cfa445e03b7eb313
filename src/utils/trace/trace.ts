/**
 * Register values as two 32-bit halves. Loops over them use integer operators, whereas every `bigint`
 * operation allocates.
 */
export type Samples = { lowWords: Uint32Array; highWords: Uint32Array };

/** Parallel arrays that locate lines in `Trace.text`. Line numbers start at 1. */
export type LinePositions = { lineNumbers: Uint32Array; lineOffsets: Uint32Array };

export const SKIP_REASONS = [
  'too_wide',
  'invalid_number',
  'missing_digits',
  'no_prefix',
  'extra_numbers',
  'incomplete_value',
  'line_too_long',
  'other_origin',
  'no_value',
  'filtered',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export type Trace = Samples &
  LinePositions & {
    text: string;
    sampleCount: number;
    skippedLines: Record<SkipReason, LinePositions>;
  };

export const WORD_BIT_COUNT = 32;

export function getLowWord(value: bigint): number {
  return Number(value & 0xffff_ffffn);
}

export function getHighWord(value: bigint): number {
  return Number(value >> 32n);
}

export function createSamples(registerValues: readonly bigint[]): Samples {
  return {
    lowWords: new Uint32Array(registerValues.map(getLowWord)),
    highWords: new Uint32Array(registerValues.map(getHighWord)),
  };
}

export function getSampleValue({ lowWords, highWords }: Samples, sampleIndex: number): bigint {
  return (BigInt(highWords[sampleIndex] ?? 0) << 32n) | BigInt(lowWords[sampleIndex] ?? 0);
}

export function getLineNumber({ lineNumbers }: LinePositions, index: number): number {
  return lineNumbers[index] ?? 0;
}
