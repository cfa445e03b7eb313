import type { SourceLine } from './preprocessor/readSourceLines';

const BOILERPLATE_PATTERN =
  /^[\s*!<]*(?:0x[\da-f]+\s*$|(?:Position|Bit mask) of \w+ field|(?:Shift value|Bit mask) for \w+\s*$)/i;
/** SVDConv writes "EN (Bit 3)" and "EN (Bitfield-Mask: 0x01)". */
const GENERATED_COMMENT_PATTERN = /^!< (?:\w+ \w+: )?[A-Z][A-Z\d_]\w* \(Bit(?: \d+|field-Mask: \w+)\)\s*$/;
const RULE_PATTERN = /[-*=_#/]{4,}|\*{2,}/g;
const DOXYGEN_PATTERN = /[@\\](?:brief\b|[{}])/g;
const LINE_MARKER_PATTERN = /^[\s*!</]+/;

/** Returns the lines of `comment` without rules, comment markers and Doxygen commands. Some may be empty. */
export function getCommentLines(comment: string): string[] {
  if (comment === '') return [];
  return comment
    .replace(RULE_PATTERN, ' ')
    .replace(DOXYGEN_PATTERN, '')
    .split('\n')
    .map((line) => line.replace(LINE_MARKER_PATTERN, '').trimEnd());
}

export function joinCommentLines(lines: readonly string[]): string {
  return lines
    .join(' ')
    .replace(/\s{2,}|\t/g, ' ')
    .trim();
}

export function getCommentText(comment: string): string {
  return comment === '' ? '' : joinCommentLines(getCommentLines(comment));
}

/** Returns '' for a comment that only repeats the macro's value or role. Removes Microchip's "(WDT_CONFIG)". */
export function getTrailingDescription({ trailingComment }: SourceLine): string {
  if (
    trailingComment === '' ||
    BOILERPLATE_PATTERN.test(trailingComment) ||
    GENERATED_COMMENT_PATTERN.test(trailingComment)
  )
    return '';
  return getCommentText(trailingComment).replace(/^\([A-Z\d]+_[^)]*\) /, '');
}
