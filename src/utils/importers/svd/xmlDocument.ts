import { UserFacingError } from '../../errors/UserFacingError';
import type { Task } from '../../tasks/runTask';
import { formatInteger } from '../../text/formatCount';
import { quoteText } from '../shortenText';

/**
 * XML text with the offsets of its opaque ranges: comments, CDATA sections, processing instructions and
 * declarations. In well-formed XML, every "<" outside those ranges starts a tag.
 */
export type XmlDocument = { text: string; opaqueStarts: number[]; opaqueEnds: number[] };

const OPAQUE_DELIMITERS = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
];

/** Stops at the "[" of a DOCTYPE, so each declaration of its internal subset is a separate range. */
const DECLARATION_PATTERN = /<![^"'>[]*(?:(?:"[^"]*"|'[^']*')[^"'>[]*)*[>[]/y;
const CUSTOM_ENTITY_PATTERN = /&(?!(?:amp|lt|gt|quot|apos);)[A-Za-z_][\w.-]*;/;

export function createTruncationError(): UserFacingError {
  return new UserFacingError(
    'XML text ends before the root element is closed',
    'This SVD file is incomplete: it ends before its closing </device> tag. Download or copy it again.',
  );
}

export function createSyntaxError({ text }: XmlDocument, offset: number, cause?: unknown): UserFacingError {
  let lineNumber = 1;
  for (
    let index = text.indexOf('\n');
    index !== -1 && index < offset;
    index = text.indexOf('\n', index + 1)
  ) {
    lineNumber++;
  }
  return new UserFacingError(
    `XML is not well formed in the element at offset ${offset}`,
    `The XML element at line ${formatInteger(lineNumber)} has a missing or mismatched tag.`,
    { cause },
  );
}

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

/** A declared entity can expand to any markup, so ignoring a reference to it could drop registers. */
function assertNoCustomEntities(text: string): void {
  const reference = CUSTOM_ENTITY_PATTERN.exec(text)?.[0];
  if (reference === undefined) return;
  throw new UserFacingError(
    `XML text references the custom entity ${reference}`,
    `This file uses the custom XML entity ${quoteText(reference)}. Expand its entities, then import it again.`,
  );
}

export function* scanXmlDocument(text: string): Task<XmlDocument> {
  const document: XmlDocument = { text, opaqueStarts: [], opaqueEnds: [] };
  const findOffset = (prefix: string, start: number): number => {
    const offset = text.indexOf(prefix, start);
    return offset === -1 ? text.length : offset;
  };

  let declarationOffset = findOffset('<!', 0);
  let instructionOffset = findOffset('<?', 0);
  while (Math.min(declarationOffset, instructionOffset) < text.length) {
    const start = Math.min(declarationOffset, instructionOffset);
    const end = findOpaqueEnd(text, start);
    document.opaqueStarts.push(start);
    document.opaqueEnds.push(end);
    if (declarationOffset < end) declarationOffset = findOffset('<!', end);
    if (instructionOffset < end) instructionOffset = findOffset('<?', end);
    yield 0;
  }

  if (document.opaqueStarts.some((start) => text.startsWith('<!ENTITY', start))) assertNoCustomEntities(text);
  return document;
}
