const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/**
 * Controls, unpaired surrogates and noncharacters are illegal in XML or in source files. Bidirectional
 * controls can make a comment display as code, so gcc and rustc reject them.
 */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\uFEFF\uFFFE\uFFFF]/gu;

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Splits user text into trimmed lines of printable characters. Blank text has no lines. */
export function splitTextLines(text: string): string[] {
  const trimmedText = text.trim();
  if (trimmedText === '') return [];
  if (PRINTABLE_ASCII_PATTERN.test(trimmedText)) return [trimmedText];
  return trimmedText
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(/\t/g, ' ').replace(UNPRINTABLE_PATTERN, '').trim());
}

/** Returns user text as one line of printable characters. */
export function flattenText(text: string): string {
  return splitTextLines(text).filter(Boolean).join(' ');
}

function wrapLine(line: string, maxLength: number): string[] {
  const lines: string[] = [];
  let remainder = line;
  while (remainder.length > maxLength) {
    const lastFittingIndex = remainder.lastIndexOf(' ', maxLength);
    const breakIndex = lastFittingIndex > 0 ? lastFittingIndex : remainder.indexOf(' ');
    if (breakIndex < 0) break;
    lines.push(remainder.slice(0, breakIndex).trimEnd());
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return [...lines, remainder];
}

/** Like `splitTextLines`, and also breaks at spaces. A word longer than `maxLength` stays whole. */
export function wrapText(text: string, maxLength: number): string[] {
  return splitTextLines(text).flatMap((line) => wrapLine(line, maxLength));
}

/** Joins blocks of lines into a file, with `blankLineCount` empty lines between them. Skips empty blocks. */
export function joinBlocks(blocks: readonly string[][], blankLineCount = 1): string {
  const blockTexts = blocks.filter((lines) => lines.length > 0).map((lines) => lines.join('\n'));
  return `${blockTexts.join('\n'.repeat(blankLineCount + 1))}\n`;
}

/** Pads each cell to the longest cell of its column, ignoring cells longer than `maxPaddedLength`. */
export function alignColumns(rows: readonly string[][], maxPaddedLength = Infinity): string[][] {
  const columnLengths: number[] = [];
  for (const row of rows) {
    row.forEach(({ length }, index) => {
      if (length <= maxPaddedLength) columnLengths[index] = Math.max(columnLengths[index] ?? 0, length);
    });
  }
  return rows.map((row) => row.map((cell, index) => cell.padEnd(columnLengths[index] ?? 0)));
}
