import MarkdownIt from 'markdown-it';

const parser = new MarkdownIt({ html: true, linkify: true });

/** Any markup other than a code span or a line break appears as `{token_type}`, so that it fails a comparison. */
function getTokenText({ type, content }) {
  if (type === 'text' || type === 'code_inline') return content;
  if (type === 'softbreak') return ' ';
  return type === 'hardbreak' || content === '<br>' ? '\n' : `{${type}}`;
}

/** Returns the rendered text of `markdown`, by kind of block. A table is an array of rows, titles first. */
export function parseMarkdown(markdown) {
  const document = { headings: [], paragraphs: [], listItems: [], tables: [], otherBlockTypes: [] };
  parser.parse(markdown, {}).forEach((token, index, tokens) => {
    const text = tokens[index + 1]?.children?.map(getTokenText).join('');
    if (token.type === 'heading_open') document.headings.push(text);
    else if (token.type === 'paragraph_open')
      document[token.level > 0 ? 'listItems' : 'paragraphs'].push(text);
    else if (token.type === 'table_open') document.tables.push([]);
    else if (token.type === 'tr_open') document.tables.at(-1).push([]);
    else if (/^t[hd]_open$/.test(token.type)) document.tables.at(-1).at(-1).push(text);
    else if (token.nesting === 0 && token.type !== 'inline') document.otherBlockTypes.push(token.type);
  });
  return document;
}
