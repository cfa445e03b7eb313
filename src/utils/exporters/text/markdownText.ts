import { alignColumns, splitTextLines } from './plainText';

/** Padding to a long description would make every row of the table change when that description does. */
const MAX_PADDED_CELL_LENGTH = 24;

/**
 * Inline syntax of CommonMark and GitHub, including `$` for math and the triggers of an automatic link.
 * A bit range such as "[6:4]" is literal unless a link destination follows it.
 */
const INLINE_SYNTAX_PATTERN = /[\\`*<>|&~#$@]|\[(?![\d:]+\](?![(:]))|:(?=\/\/)/g;
/** An underscore between two letters or digits is literal, so `RX_FIFO` needs no escape. */
const EDGE_UNDERSCORES_PATTERN = /\b_+|_+\b/g;
/** Each alternative ends in the character to escape: a list marker, a heading underline, or "www.". */
const MARKER_PATTERN = /^[-+=:]|^\d+[.)](?= |$)|\bwww\./gi;

/** Escapes one line from `splitTextLines`, so that it renders as the same characters in any block. */
export function escapeMarkdownLine(line: string): string {
  return line
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(EDGE_UNDERSCORES_PATTERN, (underscores) => '\\_'.repeat(underscores.length))
    .replace(MARKER_PATTERN, (marker) => `${marker.slice(0, -1)}\\${marker.slice(-1)}`);
}

/** Escapes user text as one source line. `<br>` is the only line break that a table cell can hold. */
export function escapeMarkdown(text: string): string {
  return splitTextLines(text).map(escapeMarkdownLine).join('<br>');
}

/** Escapes user text as paragraphs that keep their line breaks. */
export function formatParagraphs(text: string): string[] {
  return splitTextLines(text).map(
    (line, index, lines) => escapeMarkdownLine(line) + (line && lines[index + 1] ? '\\' : ''),
  );
}

/** `text` must be an identifier or a number: it is not escaped. Empty text stays empty. */
export function formatCodeSpan(text: string): string {
  return text && `\`${text}\``;
}

export function formatHeading(depth: number, markdown: string): string[] {
  return [`${'#'.repeat(depth)} ${markdown}`];
}

/** `titles` and the cells of `rows` are Markdown. */
export function formatTable(titles: string[], rows: string[][]): string[] {
  const [titleCells = [], ...bodyRows] = alignColumns([titles, ...rows], MAX_PADDED_CELL_LENGTH);
  const delimiterCells = titleCells.map((cell) => '-'.repeat(cell.length));
  return [titleCells, delimiterCells, ...bodyRows].map((cells) => `| ${cells.join(' | ')} |`);
}
