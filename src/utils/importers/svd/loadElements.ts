import { UserFacingError } from '../../errors/UserFacingError';
import type { Task } from '../../tasks/runTask';
import { quoteText } from '../shortenText';
import { readFields } from './readFields';
import { createChild, createElement, isPropertyName, setProperty, type SvdElement } from './svdElement';
import { expandEntities } from './xml/expandEntities';
import { getTextContent, parseAttributes, parseNode } from './xml/parseNode';
import { XmlCursor, type StartTag } from './xml/XmlCursor';
import { scanXmlDocument } from './xml/xmlDocument';

const ADDRESSABLE_TAG_NAMES = new Set(['peripheral', 'cluster', 'register']);
const DEFERRED_TAG_NAMES = new Set(['registers', 'cluster', 'register', 'fields']);

/** Stores the next properties of the element that `tag` starts in `element`, and returns the child after them. */
function readProperties(cursor: XmlCursor, tag: StartTag, element: SvdElement): StartTag | null {
  if (tag.isEmpty) return null;
  const storeProperty = (name: string, text: string): void => {
    if (isPropertyName(name)) setProperty(element, name, text);
  };
  for (;;) {
    cursor.readPlainElements(storeProperty);
    const child = cursor.readChildTag(tag);
    if (!child || !isPropertyName(child.localName)) return child;
    storeProperty(
      child.localName,
      getTextContent(parseNode(cursor.document, child, cursor.readSource(child))),
    );
  }
}

/** Reads the properties of a peripheral, cluster or register, and defers the rest of its content. */
function readElement(cursor: XmlCursor, tag: StartTag, parent: SvdElement): SvdElement {
  const element = createChild(parent, tag.localName, parseAttributes(cursor.document, tag));
  for (
    let child = readProperties(cursor, tag, element);
    child;
    child = readProperties(cursor, tag, element)
  ) {
    cursor.skipElement(child);
    if (DEFERRED_TAG_NAMES.has(child.localName)) element.deferredTags.push(child);
  }
  element.sourceRange = { start: tag.start, end: cursor.offset };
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
    if (ADDRESSABLE_TAG_NAMES.has(child.localName)) members.push(readElement(cursor, child, parent));
    else cursor.skipElement(child);
    yield 1;
  }
}

function readDeviceTag(cursor: XmlCursor): StartTag {
  const tag = cursor.seekMarkup('<') ? cursor.readChildTag(null) : null;
  if (tag && /(?:^|:)device$/.test(tag.name)) return tag;
  const cause = tag
    ? `its root element is ${quoteText(tag.name)}, not “device”`
    : 'it has no “device” element';
  throw new UserFacingError(
    `root element must be device, received ${tag?.name ?? 'none'}`,
    `This isn’t a CMSIS-SVD file: ${cause}.`,
  );
}

/** Reads the device and the properties of its peripherals. */
export function* loadDevice(text: string): Task<SvdElement> {
  const document = yield* expandEntities(yield* scanXmlDocument(text));
  const cursor = new XmlCursor(document, 0);
  const tag = readDeviceTag(cursor);
  document.namePrefix = tag.name.slice(0, tag.name.indexOf(':') + 1);

  const device = createElement(document, 'device', null);
  for (let child = readProperties(cursor, tag, device); child; child = readProperties(cursor, tag, device)) {
    if (child.localName === 'peripherals') yield* readMembers(cursor, child, device, device.children);
    else cursor.skipElement(child);
  }
  return device;
}

/** Parses the deferred content of `element`. It changes only at the end, so tasks can overlap or be cancelled. */
export function* loadChildren(element: SvdElement): Task<void> {
  const children: SvdElement[] = [];
  for (const tag of element.deferredTags) {
    const cursor = new XmlCursor(element.document, tag.end);
    if (tag.localName === 'registers') yield* readMembers(cursor, tag, element, children);
    else if (tag.localName === 'fields') readFields(cursor, tag, element, children);
    else children.push(readElement(cursor, tag, element));
    yield 0;
  }
  if (element.deferredTags.length === 0) return;
  element.children = children;
  element.deferredTags = [];
}
