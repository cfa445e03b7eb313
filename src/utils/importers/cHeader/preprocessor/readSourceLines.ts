import type { Task } from '../../../tasks/runTask';
import { readLines } from '../../../text/readLines';

/** One logical line of code: continuation lines are joined and comments are set apart. */
export type SourceLine = {
  lineNumber: number;
  code: string;
  /** Comment paragraphs since the previous line of code that a blank line separates from this one. */
  detachedComments: string[];
  /** The comment paragraph directly above. */
  leadingComment: string;
  trailingComment: string;
};

/** A construct that starts at `lineNumber` and is still open at the end of the text. */
export type Truncation = { construct: 'comment' | 'definition' | '#if'; lineNumber: number };

type LineParts = { code: string; comment: string; isInBlockComment: boolean };

const COMMENT_OR_STRING_PATTERN = /\/[*/]|"[^"]*"?/g;
const CONTINUED_COMMENT_PATTERN = /^(?: {12}|\t{3})/;

/** Appends the code and the comments of `text` to `parts`. */
function splitComments(text: string, parts: LineParts): void {
  let index = 0;
  while (index < text.length) {
    if (parts.isInBlockComment) {
      const endIndex = text.indexOf('*/', index);
      parts.comment += text.slice(index, endIndex === -1 ? undefined : endIndex);
      if (endIndex === -1) return;
      parts.isInBlockComment = false;
      index = endIndex + 2;
      continue;
    }

    const slashIndex = text.indexOf('/', index);
    const hasString = slashIndex !== -1 && text.slice(index, slashIndex).includes('"');
    COMMENT_OR_STRING_PATTERN.lastIndex = hasString ? index : slashIndex;
    const match = slashIndex === -1 ? null : COMMENT_OR_STRING_PATTERN.exec(text);
    parts.code += text.slice(index, match?.index);
    if (!match) return;

    index = match.index + match[0].length;
    if (match[0] === '//') {
      parts.comment += text.slice(index);
      return;
    }
    parts.isInBlockComment = match[0] === '/*';
    parts.code += parts.isInBlockComment ? ' ' : match[0];
  }
}

function createSourceLine(): SourceLine {
  return { lineNumber: 0, code: '', detachedComments: [], leadingComment: '', trailingComment: '' };
}

/** Visits each line of code in `text`. A later comment line can still extend its `trailingComment`. */
export function* readSourceLines(
  text: string,
  visitLine: (line: SourceLine) => void,
): Task<Truncation | null> {
  let parts: LineParts = { code: '', comment: '', isInBlockComment: false };
  let continuedText = '';
  let startLineNumber = 1;
  let nextLine = createSourceLine();
  let previousLine: SourceLine | null = null;

  function addLogicalLine(code: string, comment: string, lineText: string): void {
    if (code !== '') {
      previousLine = nextLine;
      previousLine.lineNumber = startLineNumber;
      previousLine.code = code;
      previousLine.trailingComment = comment;
      nextLine = createSourceLine();
      visitLine(previousLine);
    } else if (comment !== '' && previousLine?.trailingComment && CONTINUED_COMMENT_PATTERN.test(lineText)) {
      previousLine.trailingComment += `\n${comment}`;
    } else {
      previousLine = null;
      if (lineText.trim() !== '') {
        nextLine.leadingComment += `${comment}\n`;
      } else if (nextLine.leadingComment !== '') {
        nextLine.detachedComments.push(nextLine.leadingComment);
        nextLine.leadingComment = '';
      }
    }
  }

  // Text copied from a web page or a PDF file has non-breaking spaces.
  const hasNonBreakingSpace = text.includes('\u00A0');
  yield* readLines(text, (physicalLine, lineNumber) => {
    const lineText = (hasNonBreakingSpace ? physicalLine.replaceAll('\u00A0', ' ') : physicalLine).trimEnd();
    // Inside a comment, ESP-IDF ends lines with backslashes that only mark a line break.
    if (lineText.endsWith('\\') && !parts.isInBlockComment) {
      continuedText += lineText.slice(0, -1);
      return;
    }
    splitComments(continuedText + lineText, parts);
    continuedText = '';
    if (parts.isInBlockComment) {
      parts.comment += '\n';
      return;
    }
    addLogicalLine(parts.code.trim(), parts.comment, lineText);
    parts = { code: '', comment: '', isInBlockComment: false };
    startLineNumber = lineNumber + 1;
  });

  if (parts.isInBlockComment) {
    addLogicalLine(parts.code.trim(), parts.comment, '');
    return { construct: 'comment', lineNumber: startLineNumber };
  }
  // An unfinished definition is dropped, since its first lines alone can have another value.
  return continuedText === '' ? null : { construct: 'definition', lineNumber: startLineNumber };
}
