import sortedIndex from 'lodash/sortedIndex';

import type { Task } from '../../../tasks/runTask';
import { createTruncationError } from './xmlErrors';

/**
 * XML text with the offsets of its opaque ranges: comments, CDATA sections, processing instructions and
 * declarations. In well-formed XML, every "<" outside those ranges starts a tag.
 */
export type XmlDocument = {
  text: string;
  opaqueStarts: number[];
  opaqueEnds: number[];
  /** Every offset of `INDEXED_NAME`. */
  nameOffsets: number[];
  /** The namespace prefix of the root element with its colon, or ''. */
  namePrefix: string;
};

/** A string search cannot be interrupted, so a text over `MAX_UNCHUNKED_LENGTH` is searched in chunks. */
export const CHUNK_LENGTH = 30_000;
const MAX_UNCHUNKED_LENGTH = 2_000_000;

/** One `registers` element can span most of the text, which is too long to search for its end tag at once. */
const INDEXED_NAME = 'registers';

const OPAQUE_DELIMITERS = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
];

/** Stops at the "[" of a DOCTYPE, so each declaration of its internal subset is a separate range. */
const DECLARATION_PATTERN = /<![^"'>[]*(?:(?:"[^"]*"|'[^']*')[^"'>[]*)*[>[]/y;

function findOpaqueEnd(text: string, start: number): number {
  const delimiters = OPAQUE_DELIMITERS.find(({ opening }) => text.startsWith(opening, start));
  if (delimiters) {
    const closingOffset = text.indexOf(delimiters.closing, start + delimiters.opening.length);
    if (closingOffset === -1) throw createTruncationError();
    return closingOffset + delimiters.closing.length;
  }
  DECLARATION_PATTERN.lastIndex = start;
  if (!DECLARATION_PATTERN.test(text)) throw createTruncationError();
  return DECLARATION_PATTERN.lastIndex;
}

function scanChunk(document: XmlDocument, chunkStart: number, chunkLength: number): void {
  const { text, opaqueStarts, opaqueEnds, nameOffsets } = document;
  // Hermes copies a slice, even one of the whole string.
  const chunk =
    chunkLength === text.length
      ? text
      : text.slice(chunkStart, chunkStart + chunkLength + INDEXED_NAME.length);

  /** A search slows down at each match of its first character, so it leaves out the common `prefix`. */
  function listOffsets(prefix: string, suffix: string): number[] {
    const offsets: number[] = [];
    let index = chunk.indexOf(suffix);
    while (index !== -1 && index < chunkLength) {
      const offset = chunkStart + index - prefix.length;
      if (text.startsWith(prefix, offset)) offsets.push(offset);
      index = chunk.indexOf(suffix, index + 1);
    }
    return offsets;
  }

  listOffsets(INDEXED_NAME.slice(0, 2), INDEXED_NAME.slice(2)).forEach((offset) => nameOffsets.push(offset));
  const starts = listOffsets('<', '!').concat(listOffsets('<', '?'));
  for (const start of starts.sort((first, second) => first - second)) {
    if (start < (opaqueEnds[opaqueEnds.length - 1] ?? 0)) continue;
    opaqueStarts.push(start);
    opaqueEnds.push(findOpaqueEnd(text, start));
  }
}

export function* scanXmlDocument(text: string): Task<XmlDocument> {
  const document: XmlDocument = { text, opaqueStarts: [], opaqueEnds: [], nameOffsets: [], namePrefix: '' };
  const chunkLength = text.length > MAX_UNCHUNKED_LENGTH ? CHUNK_LENGTH : text.length;
  for (let chunkStart = 0; chunkStart < text.length; chunkStart += chunkLength) {
    scanChunk(document, chunkStart, chunkLength);
    yield chunkStart / text.length;
  }
  return document;
}

/** Returns the same as `document.text.indexOf(searchText, start)`. */
export function findText({ text, nameOffsets }: XmlDocument, searchText: string, start: number): number {
  if (searchText !== INDEXED_NAME) return text.indexOf(searchText, start);
  return nameOffsets[sortedIndex(nameOffsets, start)] ?? -1;
}

/** Removes the root element's prefix. Any other prefix is kept, so `vendor:name` is not read as `name`. */
export function getLocalName({ namePrefix }: XmlDocument, name: string): string {
  return namePrefix !== '' && name.startsWith(namePrefix) ? name.slice(namePrefix.length) : name;
}
