import chunk from 'lodash/chunk';
import Papa from 'papaparse';

import { removeFormulaGuard } from '../exporters/csv/csvText';
import { FILE_TYPES, type GeneratedFile } from '../files/generatedFile';
import { formatCount } from '../text/formatCount';
import { truncateText } from '../text/truncateText';

export type PreviewContent =
  | { type: 'lines'; lines: string[]; extension: string }
  /** Each block is Markdown that can be lexed alone, when it scrolls into view. */
  | { type: 'markdown'; blocks: string[] }
  | { type: 'table'; titles: string[]; rows: string[][] }
  | { type: 'svg'; xml: string };

/** `truncationNotice` is `null` when `content` is the whole file. */
export type Preview = { content: PreviewContent; truncationNotice: string | null };

// These limits bound the work of opening a preview, whatever the size of the file.
const MAX_TEXT_LENGTH = 3_000_000;
const MAX_BACKUP_TEXT_LENGTH = 30_000;
const MAX_TABLE_ROW_COUNT = 500;
const MAX_BLOCK_LINE_COUNT = 20;
const MAX_LINE_LENGTH = 160;

const JSON_TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"?|\[\]|\{\}|[[\]{},:]|\s+/g;

/** Works on tokens, because `JSON.parse` would reject the truncated start of a large file. */
function indentJson(text: string): string {
  let depth = 0;
  const breakLine = (): string => '\n'.padEnd(2 * depth + 1);
  return text.replace(JSON_TOKEN_PATTERN, (token) => {
    if (token === '{' || token === '[') {
      depth++;
      return token + breakLine();
    }
    if (token === '}' || token === ']') {
      depth--;
      return breakLine() + token;
    }
    if (token === ',') return token + breakLine();
    return token === ':' ? ': ' : token.trim();
  });
}

/** Breaks long lines, so that every row of the list has the same height. */
function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (const line of text.trimEnd().split('\n')) {
    let startIndex = 0;
    while (line.length - startIndex > MAX_LINE_LENGTH) {
      const part = truncateText(line.slice(startIndex, startIndex + MAX_LINE_LENGTH + 1), MAX_LINE_LENGTH);
      lines.push(part);
      startIndex += part.length;
    }
    lines.push(startIndex === 0 ? line : line.slice(startIndex));
  }
  return lines;
}

/** Splits a long table or list, so that no block is slow to render. Each part of a table repeats its titles. */
function splitLongBlock(block: string): string[] {
  if (!/^[|-] /.test(block)) return [block];
  const lines = block.split('\n');
  const titleLines = lines.splice(0, block.startsWith('|') ? 2 : 0);
  return chunk(lines, MAX_BLOCK_LINE_COUNT).map((rows) => [...titleLines, ...rows].join('\n'));
}

function splitMarkdownBlocks(text: string): string[] {
  // Splitting on a capture group puts each code fence, which can hold blank lines, at an odd index.
  return text
    .split(/^(```[^`]*```)$/m)
    .flatMap((part, index) => (index % 2 === 1 ? [part] : part.trim().split('\n\n')))
    .filter(Boolean)
    .flatMap(splitLongBlock);
}

function parseTable(text: string): Preview {
  const options: Papa.ParseConfig<string[]> = {
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
    // One row for the titles, and one more to detect truncation.
    preview: MAX_TABLE_ROW_COUNT + 2,
    // Fast mode splits the whole text into lines before it applies `preview`.
    fastMode: false,
  };
  const [titles = [], ...rows] = Papa.parse<string[]>(text, options).data.map((row) =>
    row.map(removeFormulaGuard),
  );
  return {
    content: { type: 'table', titles, rows: rows.slice(0, MAX_TABLE_ROW_COUNT) },
    truncationNotice:
      rows.length > MAX_TABLE_ROW_COUNT
        ? `Showing the first ${formatCount(MAX_TABLE_ROW_COUNT, 'row')}`
        : null,
  };
}

export function parsePreview({ kind, text: fullText }: GeneratedFile): Preview {
  const { extension } = FILE_TYPES[kind];
  if (extension === '.svg') return { content: { type: 'svg', xml: fullText }, truncationNotice: null };

  const text = truncateText(fullText, kind === 'backup' ? MAX_BACKUP_TEXT_LENGTH : MAX_TEXT_LENGTH);
  if (extension === '.csv') return parseTable(text);
  return {
    content:
      extension === '.md'
        ? { type: 'markdown', blocks: splitMarkdownBlocks(text) }
        : { type: 'lines', lines: splitLines(kind === 'backup' ? indentJson(text) : text), extension },
    truncationNotice: text.length < fullText.length ? 'Showing the start of the file' : null,
  };
}
