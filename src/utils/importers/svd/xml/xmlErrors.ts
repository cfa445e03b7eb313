import { UserFacingError } from '../../../errors/UserFacingError';
import { formatInteger } from '../../../text/formatCount';

export function createTruncationError(): UserFacingError {
  return new UserFacingError(
    'XML text ends before the root element is closed',
    'This SVD file is incomplete: it ends before its closing </device> tag. Download or copy it again.',
  );
}

function getLineNumber(text: string, offset: number): number {
  let lineNumber = 1;
  let lineEnd = text.indexOf('\n');
  while (lineEnd !== -1 && lineEnd < offset) {
    lineNumber++;
    lineEnd = text.indexOf('\n', lineEnd + 1);
  }
  return lineNumber;
}

export function createSyntaxError(text: string, offset: number, cause?: unknown): UserFacingError {
  return new UserFacingError(
    `XML is not well formed in the element at offset ${offset}`,
    `The XML element at line ${formatInteger(getLineNumber(text, offset))} has a missing or mismatched tag.`,
    { cause },
  );
}
