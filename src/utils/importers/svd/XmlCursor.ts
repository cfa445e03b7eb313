import sortedLastIndex from 'lodash/sortedLastIndex';

import { createSyntaxError, createTruncationError, type XmlDocument } from './xmlDocument';

/** `start` and `end` are the offsets of the tag itself. An empty element, `<fields/>`, has no end tag. */
export type StartTag = { name: string; start: number; end: number; isEmpty: boolean };

const TAG_PATTERN = /<(\/?)([^\s<>/]+)(?=[\s/>])[^"'<>]*(?:(?:"[^"]*"|'[^']*')[^"'<>]*)*>/y;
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
    let offset = text.indexOf(searchText, this.offset);
    while (offset >= (opaqueStarts[this.opaqueIndex] ?? text.length)) {
      const opaqueEnd = opaqueEnds[this.opaqueIndex++] ?? text.length;
      if (offset < opaqueEnd) offset = text.indexOf(searchText, opaqueEnd);
    }
    this.offset = offset === -1 ? text.length : offset;
    return offset !== -1;
  }

  /** Moves past the next start tag, or past the end tag of `parent`, in which case it returns `null`. */
  readChildTag(parent: StartTag | null): StartTag | null {
    if (parent?.isEmpty) return null;
    if (!this.seekMarkup('<')) throw this.createError(parent?.start ?? 0);
    return this.readTag(this.offset, parent);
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
        if (!this.readTag(nameOffset - 1, tag)?.isEmpty) depth++;
      } else if (text[nameOffset - 1] === '/' && text[nameOffset - 2] === '<') {
        this.offset = text.indexOf('>', this.offset) + 1 || text.length;
        depth--;
      }
    }
  }

  /** Like `skipElement`, but returns the element's XML. */
  readSource(tag: StartTag): string {
    this.skipElement(tag);
    return this.document.text.slice(tag.start, this.offset);
  }

  private readTag(start: number, parent: StartTag | null): StartTag | null {
    const { text } = this.document;
    TAG_PATTERN.lastIndex = start;
    const match = TAG_PATTERN.exec(text);
    const name = match?.[2];
    const isEndTag = match?.[1] === '/';
    if (name === undefined || (isEndTag && name !== parent?.name))
      throw this.createError(parent?.start ?? start);

    this.offset = TAG_PATTERN.lastIndex;
    return isEndTag ? null : { name, start, end: this.offset, isEmpty: text[this.offset - 2] === '/' };
  }

  private createError(elementOffset: number): Error {
    const isTruncated = !/<\/device\s*>/.test(this.document.text);
    return isTruncated ? createTruncationError() : createSyntaxError(this.document, elementOffset);
  }
}
