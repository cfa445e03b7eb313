import { UserFacingError } from '../../../errors/UserFacingError';

/** `construct` was opened at `lineNumber`, and the text ends before its `terminator`. */
export function createTruncatedHeaderError(
  construct: string,
  terminator: string,
  lineNumber: number,
): UserFacingError {
  return new UserFacingError(
    `${construct} at line ${lineNumber} is not terminated by ${terminator}`,
    `This header is cut off: the ${construct} on line ${lineNumber} never ends. Use the whole file, or add ${terminator} at the end.`,
  );
}
