const TOKEN_TYPES = ['comment', 'keyword', 'string', 'number'] as const;

type CodeTokenType = (typeof TOKEN_TYPES)[number];

/** `type` is `undefined` for text without highlighting. */
type CodeToken = { type: CodeTokenType | undefined; text: string };

const STRING_PATTERN = /"(?:[^"\\]|\\.)*"/;
/** Every line of a generated Python module that is not a statement or a comment. */
const DOCSTRING_LINE_PATTERN = /^(?!\w+ = \d|def |# | {4}return ).+/;
const NUMBER_PATTERN = /\b(?:0x[\dA-F]+|\d+)U?L*\b/;

/** Returns a pattern with one capture group for each of `TOKEN_TYPES`. */
function combinePatterns(
  commentPattern: RegExp,
  keywordPattern: RegExp,
  stringPattern = STRING_PATTERN,
): RegExp {
  const patterns = [commentPattern, keywordPattern, stringPattern, NUMBER_PATTERN];
  return new RegExp(patterns.map(({ source }) => `(${source})`).join('|'), 'g');
}

const C_PATTERN = combinePatterns(/\/\*.*|^ \*.*/, /^#\w+|\b(?:do|if|int|return|void|while)\b/);

const PATTERNS_BY_EXTENSION: Record<string, RegExp> = {
  '.h': C_PATTERN,
  '.c': C_PATTERN,
  '.rs': combinePatterns(/\/\/.*/, /^#.*|\b(?:as|const|fn|pub)\b/),
  '.py': combinePatterns(/#.*/, /^def\b|^ +return\b/, DOCSTRING_LINE_PATTERN),
  '.svd': combinePatterns(/<!--.*/, /<[/?]?\w+|\??>/),
  '.json': combinePatterns(/\bnull\b/, /"\w+":/),
};

/**
 * Tokenizes one line without reading the others, so only visible lines cost time. This relies on the
 * exporters' regular output, in which every line of a block comment has a marker.
 */
export function highlightLine(line: string, extension: string): CodeToken[] {
  const pattern = PATTERNS_BY_EXTENSION[extension];
  const tokens: CodeToken[] = [];
  let endIndex = 0;
  for (const match of pattern ? line.matchAll(pattern) : []) {
    const type = TOKEN_TYPES.find((_type, index) => match[index + 1] !== undefined);
    tokens.push({ type: undefined, text: line.slice(endIndex, match.index) }, { type, text: match[0] });
    endIndex = match.index + match[0].length;
  }
  return [...tokens, { type: undefined, text: line.slice(endIndex) }].filter(({ text }) => text !== '');
}
