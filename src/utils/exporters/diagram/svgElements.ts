// The diagram uses presentation attributes only, because many SVG viewers ignore CSS.

export const SVG_COLORS = {
  paper: '#FFFFFF',
  ink: '#14171C',
  muted: '#5B6370',
  reserved: '#E4E7EC',
  error: '#C02535',
} as const;

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 15;
/** The distance from the middle of a line of text to its baseline. */
export const BASELINE_OFFSET = 4;
/** Common monospace fonts advance at most 0.61 em per character, so text can be fitted without measuring. */
export const CHARACTER_WIDTH = 0.61 * FONT_SIZE;

/** `markup` must be escaped. `attributes` starts with a space. */
export function drawText(x: number, y: number, markup: string, attributes = ''): string {
  return `<text x="${x}" y="${y}"${attributes}>${markup}</text>`;
}
