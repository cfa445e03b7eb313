import type { SourceLine } from '../preprocessor/readSourceLines';

const BOILERPLATE_PATTERN =
  /^[\s*!<]*(?:0x[\da-f]+\s*$|(?:Position|Bit mask) of \w+ field|(?:Shift value|Bit mask) for \w+\s*$)/i;
/** SVDConv writes "EN (Bit 3)" and "EN (Bitfield-Mask: 0x01)". */
const SVDCONV_PATTERN = /^!< (?:\w+ \w+: )?[A-Z][A-Z\d_]\w* \(Bit(?: \d+|field-Mask: \w+)\)\s*$/;
const RULE_PATTERN = /[-*=_#/]{4,}|\*{2,}|\\+$/gm;
const DOXYGEN_PATTERN = /[@\\](?:brief\b|[{}])/g;
const TEXT_START_PATTERN = /[^\s*!</]/;

// On Hermes, a `replace` that finds nothing costs several times more than the searches that guard it here.
const MARKUP_CHARACTER_PATTERN = /[-*=_#/@\\]/;

function removeLineMarker(line: string): string {
  const startIndex = line.search(TEXT_START_PATTERN);
  return startIndex === -1 ? '' : line.slice(startIndex).trimEnd();
}

/** Returns the lines of `comment` without rules, comment markers and Doxygen commands. Some may be empty. */
export function getCommentLines(comment: string): string[] {
  if (comment === '') return [];
  const text = MARKUP_CHARACTER_PATTERN.test(comment)
    ? comment.replace(RULE_PATTERN, ' ').replace(DOXYGEN_PATTERN, '')
    : comment;
  return text.split('\n').map(removeLineMarker);
}

export function joinCommentLines(lines: readonly string[]): string {
  const text = lines.join(' ').trim();
  return text.includes('  ') || text.includes('\t') ? text.replace(/\s{2,}|\t/g, ' ') : text;
}

export function getCommentText(comment: string): string {
  return joinCommentLines(getCommentLines(comment));
}

/** Returns '' for a comment that only repeats the macro's value or role. Removes Microchip's "(WDT_CONFIG)". */
export function getTrailingDescription({ trailingComment }: SourceLine): string {
  if (
    trailingComment === '' ||
    BOILERPLATE_PATTERN.test(trailingComment) ||
    SVDCONV_PATTERN.test(trailingComment)
  )
    return '';
  const text = getCommentText(trailingComment);
  return text.startsWith('(') ? text.replace(/^\([A-Z\d]+_[^)]*\) /, '') : text;
}
