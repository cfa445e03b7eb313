import { getNumberValue, parseNumber } from '../notation/parseNumber';
import type { TextLine } from './tableSections';

/** What the text above a table states about its register. */
export type Caption = {
  /** From a line that calls it a register: "Table 8-3. CTRL Register Field Descriptions". */
  name?: string;
  /** From a Markdown heading or a line of one word, which may be just a title. */
  title?: string;
  address?: bigint;
  resetValue?: bigint;
  width?: number;
};

const MAX_CAPTION_LINE_LENGTH = 200;

const IDENTIFIER = String.raw`([A-Z][a-z]?[A-Z\d_]\w*)`;
const NAME_PATTERNS = [
  String.raw`\b(?:[Rr]egister|REGISTER)\b[^(]*\(${IDENTIFIER}\)`,
  String.raw`^(?:#+ )?(?:Register|REGISTER)(?: [Nn]ame)?(?: [\d.-]+)?:? ${IDENTIFIER}`,
  String.raw`\b${IDENTIFIER}\)? [Rr]egister\b`,
  `^Name: ?${IDENTIFIER}$`,
].map((pattern) => new RegExp(pattern));
const NON_NAME_PATTERN = /^(?:MAP|FIELDS?|BITS?|DESCRIPTIONS?|TABLE|SUMMARY)$/;

const NUMBER = String.raw`(0x[\da-f_]+(?: [\da-fx]{4}\b)*|[\da-f][\da-f_]*h)\b(?! ?\+)`;
const ADDRESS_PATTERN = new RegExp(String.raw`\b(?:address|offset|at)[ :=]+${NUMBER}`, 'i');
const RESET_PATTERN = new RegExp(String.raw`\breset(?: value)?[ :=]+${NUMBER}(?! for)`, 'i');
const WIDTH_PATTERN = /\b(8|16|32|64)[- ]bit register\b/i;
const TITLE_PATTERN = /^#+ (?!Fields$|Layout$)(.+)|^([A-Z][A-Z\d_]+)$/;

function findNumber(text: string, pattern: RegExp): bigint | undefined {
  const literal = pattern.exec(text)?.[1];
  return literal === undefined ? undefined : (getNumberValue(parseNumber(literal), 16) ?? undefined);
}

export function findRegisterName(text: string): string | undefined {
  if (text.length > MAX_CAPTION_LINE_LENGTH) return undefined;
  return NAME_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(
    (name) => name && !NON_NAME_PATTERN.test(name),
  );
}

/** The first statement of each fact wins: a title comes before the prose that mentions other registers. */
export function parseCaption(lines: readonly TextLine[]): Caption {
  const caption: Caption = {};
  for (const { text } of lines) {
    if (text.length > MAX_CAPTION_LINE_LENGTH) continue;
    const titleMatch = TITLE_PATTERN.exec(text);
    const width = WIDTH_PATTERN.exec(text)?.[1];
    if (!text.endsWith('.')) caption.name ??= findRegisterName(text);
    caption.title = titleMatch?.[1] ?? titleMatch?.[2] ?? caption.title;
    caption.address ??= findNumber(text, ADDRESS_PATTERN);
    caption.resetValue ??= findNumber(text, RESET_PATTERN);
    if (width) caption.width ??= Number(width);
  }
  return caption;
}
