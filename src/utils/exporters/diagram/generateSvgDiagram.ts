import { sortFields } from '../../layout/sortFields';
import type { Register } from '../../model/register';
import { describeNumberFormat } from '../../numberFormat/describeNumberFormat';
import { listDiagnostics } from '../listDiagnostics';
import { describeDiagnostic, describeRegister } from '../text/descriptions';
import { joinBlocks, wrapText } from '../text/plainText';
import { escapeXml, XML_DECLARATION } from '../text/xmlText';
import { appendSvgRow, BIT_WIDTH, ROW_X } from './appendSvgRow';
import { createDiagramRows, wrapLabel } from './diagramRows';
import { CHARACTER_WIDTH, drawText, FONT_SIZE, SVG_COLORS } from './svgElements';

const MIN_BITS_PER_ROW = 8;
const MAX_ROW_COUNT = 4;
const MARGIN = 20;
const ROW_GAP = 8;
const TITLE_FONT_SIZE = 18;
const PARAGRAPH_LEADING = 6;
const FONT_FAMILY = "Menlo, Consolas, 'DejaVu Sans Mono', monospace";

type Paragraph = { text: string; color: string; fontSize: number };

/** Returns the y coordinate of the last baseline. */
function appendParagraphs(elements: string[], paragraphs: Paragraph[], top: number, width: number): number {
  let y = top;
  for (const { text, color, fontSize } of paragraphs) {
    const maxLength = Math.floor((width * FONT_SIZE) / (CHARACTER_WIDTH * fontSize));
    const attributes = ` text-anchor="start" font-size="${fontSize}" fill="${color}"`;
    for (const line of wrapText(text, maxLength).flatMap((words) => wrapLabel(words, maxLength))) {
      y += fontSize + PARAGRAPH_LEADING;
      elements.push(drawText(MARGIN, y, escapeXml(line), attributes));
    }
  }
  return y;
}

function createNote(text: string, color: string = SVG_COLORS.muted): Paragraph {
  return { text, color, fontSize: FONT_SIZE };
}

function createNotes(register: Register): Paragraph[] {
  const notes: Paragraph[] = [];
  if (register.fields.some((field) => field.resetValue === null)) {
    notes.push(createNote('x: The reset value is unknown.'));
  }
  for (const { name, numberFormat } of sortFields(register.fields.filter((field) => field.numberFormat))) {
    if (numberFormat) notes.push(createNote(`${name}: ${describeNumberFormat(numberFormat)}.`));
  }
  for (const diagnostic of listDiagnostics(register)) {
    const color = diagnostic.severity === 'error' ? SVG_COLORS.error : SVG_COLORS.muted;
    notes.push(createNote(describeDiagnostic(diagnostic), color));
  }
  return notes;
}

export function generateSvgDiagram(register: Register): string {
  const bitsPerRow = Math.max(MIN_BITS_PER_ROW, register.width / MAX_ROW_COUNT);
  const width = ROW_X + bitsPerRow * BIT_WIDTH + MARGIN;
  const textWidth = width - 2 * MARGIN;
  const title = { text: register.name, color: SVG_COLORS.ink, fontSize: TITLE_FONT_SIZE };

  const elements: string[] = [];
  let y = appendParagraphs(elements, [title, createNote(describeRegister(register))], ROW_GAP, textWidth);
  for (const row of createDiagramRows(register, bitsPerRow)) y = appendSvgRow(elements, row, y + ROW_GAP);
  const height = appendParagraphs(elements, createNotes(register), y + ROW_GAP, textWidth) + MARGIN;

  const size = `width="${width}" height="${height}"`;
  return joinBlocks([
    [
      XML_DECLARATION,
      `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" font-family="${FONT_FAMILY}">`,
      `<title>${escapeXml(register.name)}</title>`,
      // An opaque background keeps the diagram readable on a dark page.
      `<rect ${size} fill="${SVG_COLORS.paper}"/>`,
      `<g font-size="${FONT_SIZE}" text-anchor="middle" fill="${SVG_COLORS.ink}">`,
      elements.join('\n'),
      '</g>',
      '</svg>',
    ],
  ]);
}
