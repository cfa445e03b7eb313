import { matchAccess } from '../../notation/parseAccess';
import type { RegisterFacts } from '../registerFacts';
import { getCommentLines, joinCommentLines } from './commentText';

/** A comment that introduces the macros of one register. */
export type Heading = {
  comment: string;
  /** The register as macro names spell it, with or without its peripheral. `null` in a prose heading. */
  identifier: string | null;
  facts: RegisterFacts;
};

type HeadingContent = Omit<Heading, 'comment'>;

export const MAX_HEADING_LENGTH = 300;
const KEYWORD_PATTERN = /register|bit ?fields|bit masks|bit definition|@name|Offset:/i;

const NAME = String.raw`([A-Z]\w*[A-Z\d](?:[ .](?!REGISTER)[A-Z][A-Z\d_]*)?)(?![\w-])`;
const HEADING_WORD =
  '(?:[Rr]egisters?|REGISTER|[Bb]its?|[Bb]itfields|[Ff]ields|[Mm]asks|and|positions|[Dd]efinitions?)';

/** The first group is the identifier; the second, if any, the description. */
const IDENTIFIER_PATTERNS = [
  `^Register *: *${NAME}`,
  String.raw`^@name (\w+) - (.*)`,
  `[Bb]it ?(?:[Dd]efinitions?|[Ff]ields) +(?:for|of|in)(?: the)? +${NAME}`,
  `^${NAME}(?: +${HEADING_WORD})+[ .:]*$`,
].map((pattern) => new RegExp(pattern));

/** "WDT_CONFIG : (WDT Offset: 0x1) (R/W 8) Configuration" */
const MICROCHIP_PATTERN =
  /^(\w+) : \((\w+) Offset: (?:(0x[\dA-Fa-f]+)|[^)]*)\)(?: \((R?[ /]+W?) *(\d+)\))? *(.*)/;
const PROSE_PATTERN =
  /^(?!Bits? \d|\w+ the ).*\bregister(?: (?:bits|fields|bit fields|definitions?))*[ .:]*(?:\([^)]*\))?$/i;

function parseMicrochipHeading(line: string): HeadingContent | null {
  const [, identifier, groupName, offset, accessText = '', width, description] =
    MICROCHIP_PATTERN.exec(line) ?? [];
  if (!identifier) return null;
  const facts: RegisterFacts = { description, groupName, access: matchAccess(accessText)?.access };
  if (offset) facts.offset = BigInt(offset);
  if (width) facts.width = Number(width);
  return { identifier, facts };
}

function parseHeadingLine(line: string): HeadingContent | null {
  if (line.length > MAX_HEADING_LENGTH || !KEYWORD_PATTERN.test(line)) return null;
  for (const pattern of IDENTIFIER_PATTERNS) {
    const match = pattern.exec(line);
    // TI's headings name the offset macro, `UART_O_LCRH`.
    if (match?.[1])
      return { identifier: match[1].replace(/[ .]|_O_/, '_'), facts: { description: match[2] } };
  }
  return parseMicrochipHeading(line);
}

function parseHeading(comment: string): HeadingContent | null {
  if (!KEYWORD_PATTERN.test(comment)) return null;
  const lines = getCommentLines(comment).filter((line) => line !== '');
  for (const [index, line] of lines.entries()) {
    if (/^(?:Field|Description) *:/i.test(line)) return null;
    const heading = parseHeadingLine(line);
    if (!heading) continue;
    heading.facts.description ??= /^Description ?: (.*)/.exec(joinCommentLines(lines.slice(index + 1)))?.[1];
    return heading;
  }
  const [line = ''] = lines;
  const isProse = lines.length === 1 && line.length <= MAX_HEADING_LENGTH && PROSE_PATTERN.test(line);
  return isProse ? { identifier: null, facts: { description: line.replace(/ definitions?$/i, '') } } : null;
}

/** Returns the last heading among `comments`, preferring one that identifies its register. */
export function findHeading(comments: readonly string[]): Heading | null {
  let result: Heading | null = null;
  for (const comment of comments) {
    const content = parseHeading(comment);
    if (content && (content.identifier !== null || !result?.identifier)) result = { comment, ...content };
  }
  return result;
}

/** Returns the prefix of `stem` that ends with the heading's identifier: `LPUART_BAUD` for "BAUD". */
export function matchHeading(heading: Heading | null, stem: string): string | null {
  if (!heading?.identifier) return null;
  if (stem === heading.identifier) return stem;
  const index = `_${stem}`.indexOf(`_${heading.identifier}_`);
  return index === -1 ? null : stem.slice(0, index + heading.identifier.length);
}
