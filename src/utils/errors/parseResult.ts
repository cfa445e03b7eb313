/** The outcome of parsing typed text. `message` is shown beside the input. */
export type ParseResult<Value> = { status: 'valid'; value: Value } | { status: 'invalid'; message: string };
