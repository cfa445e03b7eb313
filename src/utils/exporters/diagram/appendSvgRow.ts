import { getFieldWidth } from '../../bits/bitRange';
import { formatDigits } from '../../bits/formatValue';
import { isReserved } from '../../model/field';
import { wrapLabel, type DiagramRow, type DiagramSegment } from './diagramRows';
import { BASELINE_OFFSET, CHARACTER_WIDTH, drawText, LINE_HEIGHT, SVG_COLORS } from './svgElements';

export const BIT_WIDTH = 52;
/** The left edge of the boxes. The captions of the lines stand before it. */
export const ROW_X = 72;

const MIN_BOX_HEIGHT = 40;
const BOX_PADDING = 8;
const TICK_LENGTH = 5;
const CAPTION_HEIGHT = 18;
const MAX_HORIZONTAL_LINE_COUNT = 2;
const MAX_VERTICAL_LINE_LENGTH = 20;

const MUTED_GROUP = `<g fill="${SVG_COLORS.muted}">`;

type Label = { lines: string[]; isVertical: boolean; height: number };
type Box = { segment: DiagramSegment; x: number; width: number; label: Label };

/** A label is horizontal if it fits without breaking a word. Otherwise it is rotated, and the box grows. */
function fitLabel(text: string, boxWidth: number): Label {
  const lines = wrapLabel(text, Math.floor((boxWidth - BOX_PADDING) / CHARACTER_WIDTH));
  if (
    lines.length === 1 ||
    (lines.length <= MAX_HORIZONTAL_LINE_COUNT && /_\n|\n\[/.test(lines.join('\n')))
  ) {
    return { lines, isVertical: false, height: lines.length * LINE_HEIGHT };
  }
  for (let maxLength = MAX_VERTICAL_LINE_LENGTH; ; maxLength++) {
    const verticalLines = wrapLabel(text, maxLength);
    if (verticalLines.length * LINE_HEIGHT > boxWidth) continue;
    const height = Math.ceil(Math.max(...verticalLines.map((line) => line.length)) * CHARACTER_WIDTH);
    return { lines: verticalLines, isVertical: true, height };
  }
}

function getBoxPaint({ field }: DiagramSegment): string {
  if (!field) return 'fill="none" stroke-dasharray="3 3" stroke-opacity="0.5"';
  return isReserved(field) ? `fill="${SVG_COLORS.reserved}"` : `fill="${field.color}" fill-opacity="0.14"`;
}

function drawCaption(y: number, caption: string): string {
  return drawText(ROW_X - BOX_PADDING, y, caption, ' text-anchor="end"');
}

function appendLabel(elements: string[], { x, width, label }: Box, centerY: number): void {
  const centerX = x + width / 2;
  const rotation = label.isVertical ? ` transform="rotate(-90 ${centerX} ${centerY})"` : '';
  const firstY = centerY + BASELINE_OFFSET - Math.floor(((label.lines.length - 1) * LINE_HEIGHT) / 2);
  label.lines.forEach((line, index) => {
    if (line !== '') elements.push(drawText(centerX, firstY + index * LINE_HEIGHT, line, rotation));
  });
}

/** Draws the field's access, and under each bit its reset value or "x" if that is unknown. */
function appendAccessAndReset(elements: string[], { segment, x, width }: Box, y: number): void {
  const { field } = segment;
  if (!field) return;
  if (!isReserved(field)) elements.push(drawText(x + width / 2, y, field.access));

  const fieldWidth = getFieldWidth(field);
  const digits = field.resetValue === null ? '' : formatDigits(BigInt(field.resetValue), 2, fieldWidth);
  for (let bitIndex = segment.msb; bitIndex >= segment.lsb; bitIndex--) {
    const digit = digits.length === fieldWidth ? digits.charAt(field.msb - bitIndex) : 'x';
    elements.push(drawText(x + (segment.msb - bitIndex + 0.5) * BIT_WIDTH, y + CAPTION_HEIGHT, digit));
  }
}

function appendLane(elements: string[], row: DiagramRow, lane: DiagramSegment[], top: number): number {
  const boxes = lane.map((segment): Box => {
    const width = getFieldWidth(segment) * BIT_WIDTH;
    const x = ROW_X + (row.msb - segment.msb) * BIT_WIDTH;
    return { segment, x, width, label: fitLabel(segment.label, width) };
  });
  const height = boxes.reduce(
    (max, { label }) => Math.max(max, label.height + 2 * BOX_PADDING),
    MIN_BOX_HEIGHT,
  );
  const bottom = top + height;

  elements.push(`<g stroke="${SVG_COLORS.ink}">`);
  for (const { segment, x, width } of boxes) {
    elements.push(`<rect x="${x}" y="${top}" width="${width}" height="${height}" ${getBoxPaint(segment)}/>`);
  }
  const ticks = `m${BIT_WIDTH} -${TICK_LENGTH}v${TICK_LENGTH}`.repeat(row.msb - row.lsb);
  elements.push(`<path d="M${ROW_X} ${bottom}${ticks}"/>`, '</g>');
  for (const box of boxes) appendLabel(elements, box, top + Math.floor(height / 2));

  const accessY = bottom + CAPTION_HEIGHT;
  elements.push(MUTED_GROUP, drawCaption(accessY, 'Access'), drawCaption(accessY + CAPTION_HEIGHT, 'Reset'));
  for (const box of boxes) appendAccessAndReset(elements, box, accessY);
  elements.push('</g>');
  return accessY + CAPTION_HEIGHT + BOX_PADDING;
}

/** Appends the bit numbers and lanes of `row` to `elements`. Returns the y coordinate of its bottom edge. */
export function appendSvgRow(elements: string[], row: DiagramRow, top: number): number {
  const numberY = top + CAPTION_HEIGHT;
  elements.push(MUTED_GROUP, drawCaption(numberY, 'Bit'));
  for (let bitIndex = row.msb; bitIndex >= row.lsb; bitIndex--) {
    elements.push(drawText(ROW_X + (row.msb - bitIndex + 0.5) * BIT_WIDTH, numberY, String(bitIndex)));
  }
  elements.push('</g>');
  return row.lanes.reduce((laneTop, lane) => appendLane(elements, row, lane, laneTop), numberY + BOX_PADDING);
}
