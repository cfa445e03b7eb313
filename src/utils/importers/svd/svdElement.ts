import type { StartTag } from './xml/XmlCursor';
import type { XmlDocument } from './xml/xmlDocument';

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
  deferredTags: StartTag[];
  /** `resolveElement` sets it to `null` once the base is merged in. */
  derivedFrom: string | null;
  /** An adjustment that results from `derivedFrom`. */
  derivationMessage: string | null;
};

const PROPERTY_NAME_SET: ReadonlySet<string> = new Set(PROPERTY_NAMES);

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
    deferredTags: [],
    derivedFrom: null,
    derivationMessage: null,
  };
}

export function createChild(
  parent: SvdElement,
  tagName: string,
  attributes: Record<string, string | null>,
): SvdElement {
  const element = createElement(parent.document, tagName, parent);
  element.derivedFrom = attributes.derivedFrom?.trim() || null;
  return element;
}

export function setProperty(element: SvdElement, name: SvdPropertyName, text: string): void {
  const trimmedText = text.trim();
  if (trimmedText !== '') element.properties[name] = trimmedText;
}

/** Joins the lines of a description: generators wrap and indent it, or break it with a literal `\n`. */
export function getDescription({ description = '' }: SvdProperties): string {
  const isWrapped =
    description.includes('\n') ||
    description.includes('\r') ||
    description.includes('  ') ||
    description.includes('\\n');
  return isWrapped ? description.replace(/(?:\s|\\n)+/g, ' ').trim() : description;
}
