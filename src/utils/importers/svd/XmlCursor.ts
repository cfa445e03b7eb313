import { createSyntaxError, createTruncationError, findMarkup, type XmlDocument } from './xmlDocument';

/** `start` and `end` are the offsets of the tag itself. An empty element, `<fields/>`, has no end tag. */
export type StartTag = { name: string; start: number; end: number; isEmpty: boolean };

const TAG_PATTERN = /<(\/?)([^\s<>/]+)(?=[\s/>])[^"'<>]*(?:(?:"[^"]*"|'[^']*')[^"'<>]*)*>/y;
const NAME_TERMINATORS = '> \t\r\n/';

/** Locates elements without parsing them. Skipping an element costs about one native string search. */
export class XmlCursor {
  readonly document: XmlDocument;
  offset: number;

  constructor(document: XmlDocument, offset: number) {
    this.document = document;
    this.offset = offset;
  }

  /** Moves past the next start tag, or past the end tag of `parent`, in which case it returns `null`. */
  readChildTag(parent: StartTag | null): StartTag | null {
    if (parent?.isEmpty) return null;
    const start = findMarkup(this.document, '<', this.offset);
    if (start === -1) throw this.createError(parent?.start ?? 0);
    return this.readTag(start, parent);
  }

  /** Moves past the end of the element that `tag` starts. */
  skipElement(tag: StartTag): void {
    const { text } = this.document;
    let depth = tag.isEmpty ? 0 : 1;
    this.offset = tag.end;
    while (depth > 0) {
      const nameOffset = findMarkup(this.document, tag.name, this.offset);
      if (nameOffset === -1) throw this.createError(tag.start);
      this.offset = nameOffset + tag.name.length;

      const start = text[nameOffset - 1] === '/' ? nameOffset - 2 : nameOffset - 1;
      if (text[start] !== '<' || !NAME_TERMINATORS.includes(text.charAt(this.offset))) continue;
      const nestedTag = this.readTag(start, tag);
      if (nestedTag === null) depth--;
      else if (!nestedTag.isEmpty) depth++;
    }
  }

  /** Moves past the end of the element that `tag` starts, and returns the element's XML. */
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
