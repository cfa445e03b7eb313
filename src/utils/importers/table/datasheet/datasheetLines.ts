import type { TextLine } from '../tableSections';
import { DEFAULT_HEADER, parseRowStart } from './parseDatasheetLine';

const IRREGULAR_SPACING_PATTERN = /\s{2,}|[^\S ]/g;

const PARAGRAPH_START = String.raw`Bits? \d\d?(?:[:,] ?\d\d?)* (?:Reserved\b|[A-Z][A-Z\d_]*(?:\[[\d:]+\])? ?:)`;
const ROW_START = String.raw`\d\d?(?:[-:]\d\d?)? [A-Z][A-Z\d_]+ (?:R/W\w*|R[WO]?|WO?) \w*[\dh]\b`;

/** The space before a row that follows the text of another row on the same line. */
const ROW_BOUNDARY_PATTERN = new RegExp(
  String.raw` (?:(?=${PARAGRAPH_START})|(?=${ROW_START})(?<=[a-z.] )(?<![Bb]its? |to ))`,
);

/** Appends `rawText` to `lines`, so that each row starts a line. PDF viewers both join and split rows. */
export function appendDatasheetLine(lines: TextLine[], rawText: string, rowNumber: number): void {
  // Markdown rows that were copied without their titles.
  const plainText = rawText.startsWith('|') ? rawText.replace(/[|`]|\*\*/g, ' ') : rawText;
  const text = plainText.replace(IRREGULAR_SPACING_PATTERN, ' ').trim();
  if (text === '') return;
  if (ROW_BOUNDARY_PATTERN.test(text)) {
    for (const rowText of text.split(ROW_BOUNDARY_PATTERN)) lines.push({ rowNumber, text: rowText });
    return;
  }
  const previousLine = text.includes(' ') ? undefined : lines.at(-1);
  const start = previousLine && parseRowStart(`${previousLine.text} ${text}`, DEFAULT_HEADER);
  if (start && start.cells.description === undefined) previousLine.text += ` ${text}`;
  else lines.push({ rowNumber, text });
}
