import unescape from 'lodash/unescape';

import type { Task } from '../../../tasks/runTask';
import { readLines } from '../../../text/readLines';
import type { VisitCells } from './readCsvRows';

const RULE_PATTERN = /^[\s|+:=\-─-╿]*$/;
const CELL_SEPARATOR_PATTERN = /(?<!\\)\||│/;
const INLINE_MARKUP_PATTERN =
  /\\([!-/:-@[-`{-~])|(<br ?\/?>)|\*\*|`|<\/?(?:b|i|code|sub|sup)>|\[([^[\]]+)\]\([^()]*\)/gi;
const EMPHASIS_PATTERN = /^([*_])(.*[^\\])\1$/;

function removeMarkup(markdown: string): string {
  const text = markdown
    .trim()
    .replace(/^\*\*(.*)\*\*$/, '$1')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(INLINE_MARKUP_PATTERN, (_, escaped?: string, lineBreak?: string, linkText?: string) =>
      lineBreak ? '\n' : (escaped ?? linkText ?? ''),
    );
  return unescape(text.replace(/&nbsp;/g, ' '));
}

/** Reads Markdown tables, and tables drawn with box characters. A line outside a table is one cell. */
export function* readMarkdownRows(text: string, visitCells: VisitCells): Task<void> {
  yield* readLines(text, (line, lineNumber) => {
    if (RULE_PATTERN.test(line)) return;
    const cells = line.trim().replace(/^[|│]/, '').split(CELL_SEPARATOR_PATTERN);
    visitCells(cells.map(removeMarkup), lineNumber);
  });
}
