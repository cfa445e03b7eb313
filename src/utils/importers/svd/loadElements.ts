import { UserFacingError } from '../../errors/UserFacingError';
import type { Task } from '../../tasks/runTask';
import { quoteText } from '../shortenText';
import {
  convertNode,
  createElement,
  getTextContent,
  isPropertyName,
  parseNode,
  setProperty,
  type SvdElement,
} from './svdElement';
import { XmlCursor, type StartTag } from './XmlCursor';
import { scanXmlDocument } from './xmlDocument';

const ADDRESSABLE_TAG_NAMES = new Set(['peripheral', 'cluster', 'register']);
const DEFERRED_TAG_NAMES = new Set(['registers', 'cluster', 'register', 'fields']);

/** Moves past the child that `tag` starts, and stores its text in `element` if it is a property. */
function readChild(cursor: XmlCursor, tag: StartTag, element: SvdElement): void {
  if (tag.isEmpty || !isPropertyName(tag.name)) return cursor.skipElement(tag);

  const source = cursor.readSource(tag);
  const content = source.slice(tag.end - tag.start, source.lastIndexOf('<'));
  const hasMarkup = content.includes('<') || content.includes('&');
  setProperty(
    element,
    tag.name,
    hasMarkup ? getTextContent(parseNode(cursor.document, tag, source)) : content,
  );
}

function convertStartTag(tag: StartTag, parent: SvdElement): SvdElement {
  const { document } = parent;
  const source = document.text.slice(tag.start, tag.end);
  if (!source.includes('=')) return createElement(document, tag.name, parent);
  return convertNode(parseNode(document, tag, tag.isEmpty ? source : `${source}</${tag.name}>`), parent);
}

/** Reads the properties of a peripheral, cluster or register, and defers the rest of its content. */
function readElement(cursor: XmlCursor, tag: StartTag, parent: SvdElement): SvdElement {
  const element = convertStartTag(tag, parent);
  const deferredTags: StartTag[] = [];
  for (let child = cursor.readChildTag(tag); child; child = cursor.readChildTag(tag)) {
    readChild(cursor, child, element);
    if (DEFERRED_TAG_NAMES.has(child.name)) deferredTags.push(child);
  }
  element.sourceRange = { start: tag.start, end: cursor.offset };
  element.deferredTags = deferredTags;
  return element;
}

/** Appends the members of `<peripherals>` or `<registers>` to `members`. */
function* readMembers(
  cursor: XmlCursor,
  tag: StartTag,
  parent: SvdElement,
  members: SvdElement[],
): Task<void> {
  for (let child = cursor.readChildTag(tag); child; child = cursor.readChildTag(tag)) {
    if (ADDRESSABLE_TAG_NAMES.has(child.name)) members.push(readElement(cursor, child, parent));
    else cursor.skipElement(child);
    yield cursor.offset / cursor.document.text.length;
  }
}

function readFields(cursor: XmlCursor, tag: StartTag, register: SvdElement, fields: SvdElement[]): void {
  parseNode(cursor.document, tag, cursor.readSource(tag)).children.forEach((node) => {
    if (typeof node === 'object' && node.tagName === 'field') fields.push(convertNode(node, register));
  });
}

/** Reads the device and the properties of its peripherals. */
export function* loadDevice(text: string): Task<SvdElement> {
  const document = yield* scanXmlDocument(text);
  const cursor = new XmlCursor(document, 0);
  const tag = cursor.seekMarkup('<') ? cursor.readChildTag(null) : null;
  if (tag?.name !== 'device') {
    const cause = tag
      ? `its root element is ${quoteText(tag.name)}, not “device”`
      : 'it has no “device” element';
    throw new UserFacingError(
      `root element must be device, received ${tag?.name ?? 'none'}`,
      `This isn’t a CMSIS-SVD file: ${cause}.`,
    );
  }

  const device = createElement(document, tag.name, null);
  for (let child = cursor.readChildTag(tag); child; child = cursor.readChildTag(tag)) {
    if (child.name === 'peripherals') yield* readMembers(cursor, child, device, device.children);
    else readChild(cursor, child, device);
  }
  return device;
}

/** Parses the deferred content of `element`. It changes only at the end, so tasks can overlap or be cancelled. */
export function* loadChildren(element: SvdElement): Task<void> {
  const children: SvdElement[] = [];
  for (const tag of element.deferredTags) {
    const cursor = new XmlCursor(element.document, tag.end);
    if (tag.name === 'registers') yield* readMembers(cursor, tag, element, children);
    else if (tag.name === 'fields') readFields(cursor, tag, element, children);
    else children.push(readElement(cursor, tag, element));
    yield 0;
  }
  if (element.deferredTags.length === 0) return;
  element.children = children;
  element.deferredTags = [];
}
