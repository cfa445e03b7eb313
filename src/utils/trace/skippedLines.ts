import range from 'lodash/range';

import { SKIP_REASONS, type SkipReason, type Trace } from './trace';

/** `index` is into the skipped lines of `reason`, or `null` for the heading above them. */
export type SkippedLineRow = { reason: SkipReason; index: number | null };

export function countSkippedLines({ skippedLines }: Trace): number {
  return SKIP_REASONS.reduce((lineCount, reason) => lineCount + skippedLines[reason].lineNumbers.length, 0);
}

/** A header, a boot message or a filtered line loses no value, so it raises no warning. */
export function isExpectedSkip(reason: SkipReason): boolean {
  return reason === 'no_value' || reason === 'filtered';
}

export function hasLostValues({ skippedLines }: Trace): boolean {
  return SKIP_REASONS.some(
    (reason) => !isExpectedSkip(reason) && skippedLines[reason].lineNumbers.length > 0,
  );
}

export function describeSkipReason(reason: SkipReason, width: number): string {
  const descriptions: Record<SkipReason, string> = {
    no_value: 'No value',
    other_origin: 'Another source',
    filtered: 'Filtered out',
    no_prefix: 'No 0x prefix',
    invalid_number: 'Not a register value',
    missing_digits: 'Missing digits',
    too_wide: `Wider than ${width} bits`,
    extra_numbers: 'Extra numbers',
    incomplete_value: 'Leftover bytes',
    line_too_long: 'Line too long',
  };
  return descriptions[reason];
}

/** Orders all skipped lines by reason, and lists those from `startIndex` to the exclusive `endIndex`. */
export function listSkippedLines(
  { skippedLines }: Trace,
  startIndex: number,
  endIndex: number,
): SkippedLineRow[] {
  let precedingCount = 0;
  return SKIP_REASONS.flatMap((reason) => {
    const lineCount = skippedLines[reason].lineNumbers.length;
    const indexes = range(
      Math.max(0, startIndex - precedingCount),
      Math.min(lineCount, endIndex - precedingCount),
      1,
    );
    precedingCount += lineCount;
    return indexes.length === 0 ? [] : [null, ...indexes].map((index) => ({ reason, index }));
  });
}
