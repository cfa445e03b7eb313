type NullResult = { status: 'valid'; value: null };

/** Treats blank text as `null`, and parses anything else with `parseText`. */
export function parseOptional<Result>(
  text: string,
  parseText: (text: string) => Result,
): Result | NullResult {
  return text.trim() === '' ? { status: 'valid', value: null } : parseText(text);
}
