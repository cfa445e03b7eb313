import sortedLastIndex from 'lodash/sortedLastIndex';

import { findText, getLocalName, type XmlDocument } from './xmlDocument';
import { createSyntaxError, createTruncationError } from './xmlErrors';

/** `start` and `end` are the offsets of the tag itself. An empty element, `<fields/>`, has no end tag. */
export type StartTag = {
  name: string;
  localName: string;
  attributeText: string;
  start: number;
  end: number;
  isEmpty: boolean;
};

const TAG_PATTERN = /<([^\s<>/]+)(?=[\s/>])([^"'<>/]*(?:(?:"[^"]*"|'[^']*')[^"'<>/]*)*)\/?>/y;
const PLAIN_ELEMENT_PATTERN = /[^<]*<(\w+)>([^<&]*)<\/\1>/y;
const ROOT_END_TAG_PATTERN = /<\/(?:[^\s<>]+:)?device\s*>/;
/** Leaves room for comments after the root element. */
const ROOT_END_SEARCH_LENGTH = 20_000;
const NAME_TERMINATORS = '> \t\r\n/';

/** Moves forward through elements without parsing them. Skipping one costs a native string search. */
export class XmlCursor {
  readonly document: XmlDocument;
  offset: number;
  /** The first opaque range that the cursor has not passed. */
  private opaqueIndex: number;

  constructor(document: XmlDocument, offset: number) {
    this.document = document;
    this.offset = offset;
    this.opaqueIndex = sortedLastIndex(document.opaqueEnds, offset);
  }

  /** Moves to the next `searchText` that is outside every opaque range. Returns whether there is one. */
  seekMarkup(searchText: string): boolean {
    const { text, opaqueStarts, opaqueEnds } = this.document;
    let offset = findText(this.document, searchText, this.offset);
    while (offset >= (opaqueStarts[this.opaqueIndex] ?? text.length)) {
      const opaqueEnd = opaqueEnds[this.opaqueIndex++] ?? text.length;
      if (offset < opaqueEnd) offset = findText(this.document, searchText, opaqueEnd);
    }
    this.offset = offset === -1 ? text.length : offset;
    return offset !== -1;
  }

  /** Moves past consecutive elements that hold only plain text, as most do, and passes each to `visitElement`. */
  readPlainElements(visitElement: (name: string, content: string) => void): void {
    for (;;) {
      PLAIN_ELEMENT_PATTERN.lastIndex = this.offset;
      const match = PLAIN_ELEMENT_PATTERN.exec(this.document.text);
      if (!match) return;
      this.offset = PLAIN_ELEMENT_PATTERN.lastIndex;
      visitElement(match[1] ?? '', match[2] ?? '');
    }
  }

  /** Moves past the next start tag, or past the end tag of `parent`, in which case it returns `null`. */
  readChildTag(parent: StartTag | null): StartTag | null {
    if (parent?.isEmpty) return null;
    if (!this.seekMarkup('<')) throw this.createError(parent?.start ?? 0);
    if (!parent || this.document.text[this.offset + 1] !== '/') return this.readStartTag(this.offset, parent);
    this.skipEndTag(this.offset, parent);
    return null;
  }

  /** Moves past the end of the element whose start tag, `tag`, was just read. */
  skipElement(tag: StartTag): void {
    const { text } = this.document;
    let depth = tag.isEmpty ? 0 : 1;
    while (depth > 0) {
      if (!this.seekMarkup(tag.name)) throw this.createError(tag.start);
      const nameOffset = this.offset;
      this.offset += tag.name.length;
      if (!NAME_TERMINATORS.includes(text.charAt(this.offset))) continue;

      if (text[nameOffset - 1] === '<') {
        if (!this.readStartTag(nameOffset - 1, tag).isEmpty) depth++;
      } else if (text[nameOffset - 1] === '/' && text[nameOffset - 2] === '<') {
        this.skipEndTag(nameOffset - 2, tag);
        depth--;
      }
    }
  }

  /** Like `skipElement`, but returns the element's XML. */
  readSource(tag: StartTag): string {
    this.skipElement(tag);
    return this.document.text.slice(tag.start, this.offset);
  }

  private readStartTag(start: number, parent: StartTag | null): StartTag {
    const { text } = this.document;
    TAG_PATTERN.lastIndex = start;
    const match = TAG_PATTERN.exec(text);
    if (!match?.[1]) throw this.createError(parent?.start ?? start);

    this.offset = TAG_PATTERN.lastIndex;
    return {
      name: match[1],
      localName: getLocalName(this.document, match[1]),
      attributeText: match[2] ?? '',
      start,
      end: this.offset,
      isEmpty: text[this.offset - 2] === '/',
    };
  }

  private skipEndTag(start: number, tag: StartTag): void {
    const { text } = this.document;
    const end = text.indexOf('>', start);
    if (end === -1 || text.slice(start + 2, end).trimEnd() !== tag.name) throw this.createError(tag.start);
    this.offset = end + 1;
  }

  private createError(elementOffset: number): Error {
    const { text } = this.document;
    const isComplete = ROOT_END_TAG_PATTERN.test(text.slice(-ROOT_END_SEARCH_LENGTH));
    return isComplete ? createSyntaxError(text, elementOffset) : createTruncationError();
  }
}
