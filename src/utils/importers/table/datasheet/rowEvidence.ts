import { getFieldWidth } from '../../../bits/bitRange';
import type { TextLine } from '../tableSections';
import { DEFAULT_HEADER, parseRowStart, type RowStart } from './parseDatasheetLine';

/** A choice's label can wrap, so the next choice is searched in this many lines. */
const LOOKAHEAD_LINE_COUNT = 3;

/** The longest description of a first row. */
const MAX_DESCRIPTION_LINE_COUNT = 20;

/** Returns `NaN` unless the line starts with a number in binary, or in hex after "0x". */
function parseLeadingValue({ text }: TextLine): number {
  const [, binaryDigits = '', hexLiteral] = /^(?:([01]+)|(0x[\dA-F]+)) /.exec(text) ?? [];
  return hexLiteral ? Number(hexLiteral) : Number.parseInt(binaryDigits, 2);
}

/** Returns the lines of a list such as "0 DMA off", "1 DMA on" that starts at `index`. They resemble rows. */
export function findChoiceLines(lines: readonly TextLine[], index: number): TextLine[] {
  const choiceLines: TextLine[] = [];
  let candidates = lines.slice(index, index + 1);
  let startIndex = index;
  for (;;) {
    const offset = candidates.findIndex(({ text }) => /^\d/.test(text));
    const line = candidates[offset];
    if (!line || parseLeadingValue(line) !== choiceLines.length) break;
    choiceLines.push(line);
    startIndex += offset + 1;
    candidates = lines.slice(startIndex, startIndex + LOOKAHEAD_LINE_COUNT);
  }
  return choiceLines.length > 1 ? choiceLines : [];
}

function isAdjacent({ bitRange }: RowStart, other: RowStart): boolean {
  return bitRange.msb === other.bitRange.lsb - 1 || bitRange.lsb === other.bitRange.msb + 1;
}

/** Decides a line without `cells` evidence. Datasheets list every bit, so a real row adjoins the previous one. */
export function continuesTable(start: RowStart, previous: RowStart): boolean {
  if (start.evidence === 'identifier') return isAdjacent(start, previous) || previous.evidence !== 'cells';
  return isAdjacent(start, previous) && (previous.evidence === 'word' || getFieldWidth(start.bitRange) > 1);
}

/** Without column titles, prose such as "10 MHz clock" is a first row only if a second row adjoins it. */
export function startsTable(start: RowStart, lines: readonly TextLine[], index: number): boolean {
  if (start.evidence === 'identifier') {
    const nextEvidence = parseRowStart(lines[index + 1]?.text ?? '', DEFAULT_HEADER)?.evidence ?? 'word';
    const isUpperCase = !/[a-z]/.test(start.cells.name ?? '');
    if (start.cells.bits?.includes(':') || (isUpperCase && (nextEvidence !== 'word' || lines.length === 1)))
      return true;
  }
  return lines.slice(index + 1, index + MAX_DESCRIPTION_LINE_COUNT).some(({ text }) => {
    const next = parseRowStart(text, DEFAULT_HEADER);
    const hasRange = next !== null && getFieldWidth(start.bitRange) + getFieldWidth(next.bitRange) > 2;
    return (
      next !== null &&
      isAdjacent(next, start) &&
      (hasRange || (start.evidence !== 'word' && next.evidence !== 'word'))
    );
  });
}
