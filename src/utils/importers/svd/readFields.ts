import type { TNode } from 'txml/txml';

import { createChild, isPropertyName, setProperty, type SvdElement } from './svdElement';
import { getTextContent, parseNode } from './xml/parseNode';
import type { StartTag, XmlCursor } from './xml/XmlCursor';
import { getLocalName } from './xml/xmlDocument';

/** Converts a field, a list of enumerated values or one value. */
function convertNode({ attributes, children }: TNode, tagName: string, parent: SvdElement): SvdElement {
  const element = createChild(parent, tagName, attributes);
  for (let index = 0; index < children.length; index++) {
    const node = children[index];
    if (typeof node !== 'object') continue;
    const name = getLocalName(parent.document, node.tagName);
    if (isPropertyName(name)) {
      setProperty(element, name, getTextContent(node));
    } else if (name === 'enumeratedValue' || name === 'enumeratedValues') {
      element.children.push(convertNode(node, name, element));
    }
  }
  return element;
}

/** Parses the `<fields>` element that `tag` starts, and appends its members to `fields`. */
export function readFields(
  cursor: XmlCursor,
  tag: StartTag,
  register: SvdElement,
  fields: SvdElement[],
): void {
  parseNode(cursor.document, tag, cursor.readSource(tag)).children.forEach((node) => {
    if (typeof node === 'object' && getLocalName(cursor.document, node.tagName) === 'field') {
      fields.push(convertNode(node, 'field', register));
    }
  });
}
