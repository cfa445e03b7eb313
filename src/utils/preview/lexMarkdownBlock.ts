import { Lexer, type MarkedToken, type Token } from 'marked';

export type TextSpan = { text: string; style?: 'code' | 'strong' | 'emphasis' };

/** `isChecked` is `undefined` for an item without a checkbox. */
export type MarkdownListItem = { spans: TextSpan[]; isChecked: boolean | undefined };

export type MarkdownNode =
  | { type: 'heading'; depth: number; spans: TextSpan[] }
  | { type: 'paragraph'; spans: TextSpan[] }
  | { type: 'code'; text: string }
  | { type: 'list'; items: MarkdownListItem[] }
  | { type: 'table'; titles: TextSpan[][]; rows: TextSpan[][][] };

function convertToSpans(tokens: Token[], style?: TextSpan['style']): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): TextSpan[] => {
    switch (token.type) {
      case 'checkbox':
        return [];
      case 'codespan':
        return [{ text: token.text, style: 'code' }];
      case 'strong':
        return convertToSpans(token.tokens, 'strong');
      case 'em':
        return convertToSpans(token.tokens, 'emphasis');
      case 'escape':
        return [{ text: token.text, style }];
      case 'text':
        return token.tokens ? convertToSpans(token.tokens, style) : [{ text: token.text, style }];
      default:
        return [{ text: token.type === 'br' || token.raw === '<br>' ? '\n' : token.raw, style }];
    }
  });
}

function convertToNode(token: MarkedToken): MarkdownNode {
  const convertCell = ({ tokens }: { tokens: Token[] }): TextSpan[] => convertToSpans(tokens);
  switch (token.type) {
    case 'heading':
      return { type: 'heading', depth: token.depth, spans: convertToSpans(token.tokens) };
    case 'code':
      return { type: 'code', text: token.text };
    case 'list':
      return {
        type: 'list',
        items: token.items.map(({ tokens, checked }) => ({
          spans: convertToSpans(tokens),
          isChecked: checked,
        })),
      };
    case 'table':
      return {
        type: 'table',
        titles: token.header.map(convertCell),
        rows: token.rows.map((row) => row.map(convertCell)),
      };
    default:
      return {
        type: 'paragraph',
        spans: convertToSpans(token.type === 'paragraph' ? token.tokens : [token]),
      };
  }
}

/** Syntax that no exporter writes, such as a link, stays visible as its source text. */
export function lexMarkdownBlock(markdown: string): MarkdownNode[] {
  return (Lexer.lex(markdown) as MarkedToken[]).filter(({ type }) => type !== 'space').map(convertToNode);
}
