import { parse as parseXml, type TNode } from 'txml/txml';

import type { StartTag } from './XmlCursor';
import { createSyntaxError, type XmlDocument } from './xmlDocument';

const PROPERTY_NAMES = [
  ...['name', 'description', 'prependToName', 'appendToName', 'alternateGroup'],
  ...['baseAddress', 'addressOffset', 'dim', 'dimIncrement', 'dimIndex'],
  ...['width', 'size', 'resetValue', 'resetMask', 'access', 'modifiedWriteValues', 'readAction'],
  ...['bitOffset', 'bitWidth', 'lsb', 'msb', 'bitRange', 'usage', 'value', 'isDefault'],
] as const;

type SvdPropertyName = (typeof PROPERTY_NAMES)[number];

/** The trimmed text of child elements. An empty child element counts as absent. */
export type SvdProperties = Partial<Record<SvdPropertyName, string>>;

/** A device, peripheral, cluster, register, field, enumeratedValues or enumeratedValue element. */
export type SvdElement = {
  document: XmlDocument;
  tagName: string;
  parent: SvdElement | null;
  properties: SvdProperties;
  /** Excludes the grouping elements: a register's children are its fields. */
  children: SvdElement[];
  /** The offsets of a peripheral, cluster or register in the document. */
  sourceRange: { start: number; end: number } | null;
  /** Content that `loadChildren` has yet to parse into `children`. */
  deferredTags: readonly StartTag[];
  /** `resolveElement` sets it to `null` once the base is merged in. */
  derivedFrom: string | null;
  /** An adjustment that results from `derivedFrom`. */
  derivationMessage: string | null;
};

const PROPERTY_NAME_SET: ReadonlySet<string> = new Set(PROPERTY_NAMES);
const IGNORED_MARKUP_PATTERN = /(<!\[CDATA\[[^]*?\]\]>)|<!--[^]*?-->|<\?[^]*?\?>/g;
const NO_TAGS: readonly StartTag[] = [];

export function isPropertyName(tagName: string): tagName is SvdPropertyName {
  return PROPERTY_NAME_SET.has(tagName);
}

export function createElement(document: XmlDocument, tagName: string, parent: SvdElement | null): SvdElement {
  return {
    document,
    tagName,
    parent,
    properties: {},
    children: [],
    sourceRange: null,
    deferredTags: NO_TAGS,
    derivedFrom: null,
    derivationMessage: null,
  };
}

export function getTextContent(node: TNode | string): string {
  if (typeof node === 'string') return node;
  const firstChild = node.children[0];
  const isPlainText = node.children.length === 1 && typeof firstChild === 'string';
  return isPlainText ? firstChild : node.children.map(getTextContent).join('');
}

export function setProperty(element: SvdElement, name: SvdPropertyName, text: string): void {
  const trimmedText = text.trim();
  if (trimmedText !== '') element.properties[name] = trimmedText;
}

export function convertNode(node: TNode, parent: SvdElement): SvdElement {
  const element = createElement(parent.document, node.tagName, parent);
  element.derivedFrom = node.attributes.derivedFrom?.trim() || null;
  node.children.forEach((childNode) => {
    if (typeof childNode === 'string') return;
    const { tagName } = childNode;
    if (isPropertyName(tagName)) {
      setProperty(element, tagName, getTextContent(childNode));
    } else if (tagName === 'enumeratedValue' || tagName === 'field' || tagName === 'enumeratedValues') {
      element.children.push(convertNode(childNode, element));
    }
  });
  return element;
}

/** Parses `source`, the XML of the element that `tag` starts. */
export function parseNode(document: XmlDocument, tag: StartTag, source: string): TNode {
  // txml ends a processing instruction, and a comment that starts with ">", at the first ">".
  const hasIgnoredMarkup = source.includes('<!--') || source.includes('<?');
  const xml = hasIgnoredMarkup ? source.replace(IGNORED_MARKUP_PATTERN, '$1') : source;
  try {
    return parseXml(xml, {
      decodeEntities: xml.includes('&'),
      keepWhitespace: true,
      // The default is HTML's void elements, such as `link`.
      selfClosingTags: [],
    })[0] as TNode;
  } catch (error) {
    throw createSyntaxError(document, tag.start, error);
  }
}

/** Joins the lines of a description: generators wrap and indent it, or break it with a literal `\n`. */
export function getDescription({ description = '' }: SvdProperties): string {
  const isWrapped = description.includes('\n') || description.includes('  ') || description.includes('\\n');
  return isWrapped ? description.replace(/(?:\s|\\n)+/g, ' ').trim() : description;
}
