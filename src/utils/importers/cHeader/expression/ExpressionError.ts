import { UserFacingError } from '../../../errors/UserFacingError';

/** A macro is not an integer constant. `userMessage` follows the macro's name: "divides by zero". */
export class ExpressionError extends UserFacingError {}

export function createSyntaxError(detail: string): ExpressionError {
  return new ExpressionError(
    `expression must be an integer constant: ${detail}`,
    'isn’t an integer constant',
  );
}
