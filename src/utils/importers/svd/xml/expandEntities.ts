import { UserFacingError } from '../../../errors/UserFacingError';
import { MAX_SVD_SIZE_BYTES } from '../../../model/limits';
import type { Task } from '../../../tasks/runTask';
import { quoteText } from '../../shortenText';
import { XmlCursor } from './XmlCursor';
import { scanXmlDocument, type XmlDocument } from './xmlDocument';

// Entities can reference each other, so a small file can expand without bound.
const MAX_ENTITY_DEPTH = 8;
const MAX_REFERENCE_COUNT = 1_000_000;

const DECLARATION_PATTERN = /^<!ENTITY\s+(\S+)\s+(?:"([^"]*)"|'([^']*)')?/;
const REFERENCE_PATTERN = /&(?!(?:amp|lt|gt|quot|apos);)([^\s#&;<]+);/y;

/** An external entity has no value, because it names a file that is never read. */
type EntityValues = Map<string, string | undefined>;

function createEntityError(name: string, cause: string): UserFacingError {
  return new UserFacingError(
    `entity ${name} cannot be expanded`,
    `The XML entity ${quoteText(`&${name};`)} ${cause}. Replace it with its text, then import the file again.`,
  );
}

/** Reads the declarations before the root element. The first declaration of a name is the binding one. */
function readEntityValues(document: XmlDocument): EntityValues {
  const cursor = new XmlCursor(document, 0);
  cursor.seekMarkup('<');
  const values: EntityValues = new Map();
  for (const [index, start] of document.opaqueStarts.entries()) {
    if (start > cursor.offset) break;
    const match = DECLARATION_PATTERN.exec(document.text.slice(start, document.opaqueEnds[index]));
    if (match?.[1] && !values.has(match[1])) values.set(match[1], match[2] ?? match[3]);
  }
  return values;
}

/** Replaces each reference to an entity that the DOCTYPE declares. A replacement can hold any markup. */
export function* expandEntities(document: XmlDocument, depth = 0): Task<XmlDocument> {
  const values = readEntityValues(document);
  if (values.size === 0) return document;

  const { text } = document;
  const parts: string[] = [];
  let partStart = 0;
  let expandedLength = text.length;
  for (const cursor = new XmlCursor(document, 0); cursor.seekMarkup('&'); cursor.offset++) {
    yield 1;
    REFERENCE_PATTERN.lastIndex = cursor.offset;
    const name = REFERENCE_PATTERN.exec(text)?.[1];
    if (name === undefined) continue;

    const value = values.get(name);
    if (value === undefined) throw createEntityError(name, 'isn’t defined in this file');
    expandedLength += value.length;
    if (
      depth === MAX_ENTITY_DEPTH ||
      parts.length === MAX_REFERENCE_COUNT ||
      expandedLength > MAX_SVD_SIZE_BYTES
    ) {
      throw createEntityError(name, 'expands to too much text');
    }
    parts.push(text.slice(partStart, cursor.offset) + value);
    partStart = REFERENCE_PATTERN.lastIndex;
  }
  if (parts.length === 0) return document;
  return yield* expandEntities(yield* scanXmlDocument(parts.join('') + text.slice(partStart)), depth + 1);
}
