/** The outcome of parsing typed text. `message` is shown beside the input. */
export type ParseResult<Value> = { status: 'valid'; value: Value } | { status: 'invalid'; message: string };

/** Returns the message of a result that is not valid. */
export function getParseError(result: { status: string; message?: string }): string | undefined {
  return result.message;
}
