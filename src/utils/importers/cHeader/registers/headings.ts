import { GENERATED_FILE_NOTICE } from '../../../exporters/code/codeModel';
import { matchAccess } from '../../notation/parseAccess';
import { getCommentLines, joinCommentLines } from '../commentText';
import type { RegisterFacts } from './registerFacts';

/** A comment that introduces the macros of one register. */
export type Heading = {
  /** The register as macro names spell it, with or without its peripheral. `null` in a prose heading. */
  identifier: string | null;
  /** The project's name, in a generated header. */
  title?: string;
  facts: RegisterFacts;
};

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
const GENERATED_TITLE_PATTERN = /^(.*): (\d+)-bit register(?: of (.*?))??(?: at 0x[\dA-F]+)?\.$/;

function parseGeneratedHeading(lines: string[]): Heading | null {
  const paragraphs = lines
    .join('\n')
    .trim()
    .split('\n\n')
    .map((paragraph) => joinCommentLines(paragraph.split('\n')));
  const [titleText = '', ...otherParagraphs] = paragraphs;
  const [, title, width, groupName] =
    GENERATED_TITLE_PATTERN.exec(titleText.slice(0, MAX_HEADING_LENGTH)) ?? [];
  if (title === undefined) return null;
  const description = otherParagraphs
    .filter((paragraph) => paragraph !== GENERATED_FILE_NOTICE && !paragraph.startsWith('Overlap on bit'))
    .join('\n\n');
  return { identifier: null, title, facts: { width: Number(width), groupName, description } };
}

function parseMicrochipHeading(line: string): Heading | null {
  const [, identifier, groupName, offset, accessText = '', width, description] =
    MICROCHIP_PATTERN.exec(line) ?? [];
  if (!identifier) return null;
  const facts: RegisterFacts = { description, groupName, access: matchAccess(accessText)?.access };
  if (offset) facts.offset = BigInt(offset);
  if (width) facts.width = Number(width);
  return { identifier, facts };
}

function parseHeadingLine(line: string): Heading | null {
  if (line.length > MAX_HEADING_LENGTH || !KEYWORD_PATTERN.test(line)) return null;
  for (const pattern of IDENTIFIER_PATTERNS) {
    const match = pattern.exec(line);
    // TI's headings name the offset macro, `UART_O_LCRH`.
    if (match?.[1])
      return { identifier: match[1].replace(/[ .]|_O_/, '_'), facts: { description: match[2] } };
  }
  return parseMicrochipHeading(line);
}

function parseHeading(comment: string): Heading | null {
  if (!KEYWORD_PATTERN.test(comment)) return null;
  const allLines = getCommentLines(comment);
  if (comment.includes(GENERATED_FILE_NOTICE)) return parseGeneratedHeading(allLines);

  const lines = allLines.filter((line) => line !== '');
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

export function isHeadingComment(comment: string): boolean {
  return parseHeading(comment) !== null;
}

/** Returns the last heading among `comments`, preferring one that identifies its register. */
export function findHeading(comments: readonly string[]): Heading | null {
  let result: Heading | null = null;
  for (const comment of comments) {
    const heading = parseHeading(comment);
    if (heading?.title !== undefined) return heading;
    if (heading && (heading.identifier !== null || !result?.identifier)) result = heading;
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
