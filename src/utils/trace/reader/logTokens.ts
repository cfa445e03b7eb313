/** A token in a value's position, with the word before it. It may be a timestamp or garbled. */
export type LabelledToken = { token: string; label: string };

const DATE = String.raw`\d{4}-\d\d-\d\d`;
const CLOCK_TIME = String.raw`(?:${DATE}[T ])?\d+:\d\d(?::\d\d(?:[.:]\d+(?:,\d{3}(?=\]))?)?|\.\d+)`;
const EXPONENTIAL = String.raw`\d+(?:\.\d+)?[eE][-+]\d+`;
/** Includes U+FFFD, so that a corrupted byte invalidates the number instead of shortening it. */
const NUMBER = String.raw`(?:\B[-−])?\d[\w\uFFFD]*(?:\.\d\w*)*`;
/** Latin, other alphabets and CJK. */
const LETTERS = String.raw`A-Za-z_\u00C0-\u1FFF\u3040-\uD7FF`;
/** `STATUS`, `REG[3]`, `GPIOA->IDR`, `uart.status` or sigrok's `spi-1`. */
const NAME = String.raw`[${LETTERS}](?:[${LETTERS}\d\uFFFD]+|->|\.(?=[A-Za-z])|\[\w+\]|-\d+(?=:))*`;
const GDB_HISTORY_NAME = String.raw`\$\d+(?= =)`;
const WORD = String.raw`(?:${NAME}|${GDB_HISTORY_NAME})(?:"?\s*[=:])?`;

const TOKEN_PATTERN = new RegExp([WORD, CLOCK_TIME, DATE, EXPONENTIAL, NUMBER].join('|'), 'g');
const NUMBER_START_CHARACTERS = '0123456789-−';
const HEX_WORD_PATTERN = /^(?:[\dA-Fa-f]+(?:_[\dA-Fa-f]{4})*|[\dA-F]+h)$/;
const TIMESTAMP_PATTERN = new RegExp(String.raw`^[[(]?\s*(${CLOCK_TIME}|${EXPONENTIAL}|-?\d+\.\d+)`);

/** Drops spacing and quotes. GDB numbers each printed value, so `$1=` and `$2=` become one label. */
function normalizeLabel(word: string): string {
  return word.startsWith('$') ? '$=' : word.replace(/[\s"]+/, '');
}

/** A word of hex letters is a value, except as in `ADC 0x1F`, where it names the value after it. */
function isValueToken(token: string, nextToken = ''): boolean {
  if (NUMBER_START_CHARACTERS.includes(token.charAt(0))) return true;
  return !nextToken.startsWith('0x') && HEX_WORD_PATTERN.test(token);
}

export function tokenizeLogLine(lineText: string): LabelledToken[] {
  const tokens = lineText.match(TOKEN_PATTERN) ?? [];
  const labelledTokens: LabelledToken[] = [];
  let label = '';
  tokens.forEach((token, index) => {
    if (isValueToken(token, tokens[index + 1])) labelledTokens.push({ token, label });
    else label = normalizeLabel(token);
  });
  return labelledTokens;
}

/** Returns the line without its numbers. Lines that one print statement wrote share a template. */
export function getLineTemplate(lineText: string): string {
  const tokens = lineText.match(TOKEN_PATTERN) ?? [];
  const words = tokens.filter((token, index) => !isValueToken(token, tokens[index + 1]));
  return words.map(normalizeLabel).join(' ');
}

/** Returns the timestamp that starts the line, as written, or an empty string. */
export function findTimestamp(lineText: string): string {
  return TIMESTAMP_PATTERN.exec(lineText)?.[1] ?? '';
}
