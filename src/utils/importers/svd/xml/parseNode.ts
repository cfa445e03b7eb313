import { parse as parseXml, type TNode } from 'txml/txml';

import type { StartTag } from './XmlCursor';
import type { XmlDocument } from './xmlDocument';
import { createSyntaxError } from './xmlErrors';

/**
 * Markup that txml misreads. It ends a processing instruction, and a comment that starts with ">", at the
 * first ">". It reads `script` and `style` as HTML, and never returns if their end tag is missing.
 */
const MISREAD_PREFIXES = ['<!--', '<?', '<script', '<style'];
const MISREAD_MARKUP_PATTERN = /(<!\[CDATA\[[^]*?\]\]>)|<!--[^]*?-->|<\?[^]*?\?>|(<\/?(?:script|style))/g;
const PLAIN_ATTRIBUTE_PATTERN = /^ (\w+)="([^"&]*)"$/;

/** Removes comments and processing instructions, and renames `script` and `style` elements. */
function replaceMisreadMarkup(source: string): string {
  if (!MISREAD_PREFIXES.some((prefix) => source.includes(prefix))) return source;
  return source.replace(
    MISREAD_MARKUP_PATTERN,
    (_, cdata?: string, tagStart?: string) => cdata ?? (tagStart ? `${tagStart}_` : ''),
  );
}

/** Parses `source`, the XML of the element that `tag` starts. */
export function parseNode(document: XmlDocument, tag: StartTag, source: string): TNode {
  try {
    return parseXml(replaceMisreadMarkup(source), {
      decodeEntities: source.includes('&'),
      keepWhitespace: true,
      // The default is HTML's void elements, such as `link`.
      selfClosingTags: [],
    })[0] as TNode;
  } catch (error) {
    throw createSyntaxError(document.text, tag.start, error);
  }
}

export function getTextContent(node: TNode | string): string {
  if (typeof node === 'string') return node;
  const firstChild = node.children[0];
  const isPlainText = node.children.length === 1 && typeof firstChild === 'string';
  return isPlainText ? firstChild : node.children.map(getTextContent).join('');
}

export function parseAttributes(document: XmlDocument, tag: StartTag): TNode['attributes'] {
  if (tag.attributeText === '') return {};
  const match = PLAIN_ATTRIBUTE_PATTERN.exec(tag.attributeText);
  if (match?.[1]) return { [match[1]]: match[2] ?? '' };
  return parseNode(document, tag, `<${tag.name}${tag.attributeText}/>`).attributes;
}
