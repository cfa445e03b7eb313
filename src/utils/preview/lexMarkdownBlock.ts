import chunk from 'lodash/chunk';
import once from 'lodash/once';
import MarkdownIt, { type Token } from 'markdown-it';

export type TextSpan = { text: string; style?: 'code' | 'strong' | 'emphasis' };

/** `isChecked` is `undefined` for an item without a checkbox. */
export type MarkdownListItem = { spans: TextSpan[]; isChecked: boolean | undefined };

export type MarkdownNode =
  | { type: 'heading'; depth: number; spans: TextSpan[] }
  | { type: 'paragraph'; spans: TextSpan[] }
  | { type: 'code'; text: string }
  | { type: 'list'; items: MarkdownListItem[] }
  | { type: 'table'; titles: TextSpan[][]; rows: TextSpan[][][] };

const CHECKBOX_PATTERN = /^\[([ x])\] /;
const STYLES_BY_TOKEN_TYPE: Record<string, TextSpan['style']> = {
  strong_open: 'strong',
  em_open: 'emphasis',
};

// Not marked: React Native's Babel preset renumbers the backreferences of the patterns that it composes.
const getParser = once(() => new MarkdownIt({ html: true }));

function convertToSpans({ children }: Token): TextSpan[] {
  const spans: TextSpan[] = [];
  let style: TextSpan['style'];
  for (const { type, tag, nesting, content } of children ?? []) {
    if (nesting !== 0) style = STYLES_BY_TOKEN_TYPE[type];
    else if (tag === 'br' || (type === 'html_inline' && content === '<br>')) spans.push({ text: '\n' });
    else if (content !== '') spans.push({ text: content, style: type === 'code_inline' ? 'code' : style });
  }
  return spans;
}

function convertToListItem(token: Token): MarkdownListItem {
  const spans = convertToSpans(token);
  const mark = CHECKBOX_PATTERN.exec(token.content)?.[1];
  if (mark === undefined) return { spans, isChecked: undefined };
  const text = spans.shift()?.text.replace(CHECKBOX_PATTERN, '');
  return { spans: text ? [{ text }, ...spans] : spans, isChecked: mark === 'x' };
}

/** `markdown` is one heading, paragraph, code fence, list or table. */
export function lexMarkdownBlock(markdown: string): MarkdownNode {
  const tokens = getParser().parse(markdown, {});
  const [firstToken] = tokens;
  const inlineTokens = tokens.filter(({ type }) => type === 'inline');
  switch (firstToken?.type) {
    case 'heading_open':
      return {
        type: 'heading',
        depth: firstToken.markup.length,
        spans: inlineTokens.flatMap(convertToSpans),
      };
    case 'fence':
      return { type: 'code', text: firstToken.content.trimEnd() };
    case 'bullet_list_open':
      return { type: 'list', items: inlineTokens.map(convertToListItem) };
    case 'table_open': {
      const columnCount = tokens.filter(({ type }) => type === 'th_open').length;
      const [titles = [], ...rows] = chunk(inlineTokens.map(convertToSpans), columnCount);
      return { type: 'table', titles, rows };
    }
    default:
      return { type: 'paragraph', spans: inlineTokens.flatMap(convertToSpans) };
  }
}
