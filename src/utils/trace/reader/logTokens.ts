import escapeRegExp from 'lodash/escapeRegExp';

/**
 * A word and the tokens in a value's position after it, which may be timestamps or garbled. The tokens before
 * the first word of a line have an empty `label`.
 */
export type TokenGroup = { label: string; tokens: string[] };

const DATE = String.raw`\d{4}-\d\d-\d\d`;
/** Python's default. Without the date, the comma could separate two cells. */
const COMMA_TIME = String.raw`${DATE} \d\d:\d\d:\d\d,\d{3}(?= )`;
const CLOCK_TIME = String.raw`${COMMA_TIME}|(?:${DATE}[T ])?\d+:\d\d(?::\d\d(?:[.:]\d+(?:,\d{3}(?=\]))?)?|\.\d+)`;
const EXPONENTIAL = String.raw`\d+(?:\.\d+)?[eE][-+]\d+`;
/** What terminals show for a corrupted byte: a control character, Arduino's "⸮" or U+FFFD. */
const NOISE = String.raw`\x00-\x08\x0E-\x1F\x7F-\x9F\u2E2E\uFFFD`;
/** Includes noise, Latin-1 letters and the "'h" of Verilog, which must invalidate a number, not shorten it. */
const NUMBER_TAIL = String.raw`[\w\xC0-\xFF${NOISE}]*(?:(?:\.\d|'\w)\w*)*`;
const NUMBER = String.raw`(?:\d|\B[-−]\d|[${NOISE}](?=[\dA-Fa-f]+\b))${NUMBER_TAIL}`;
/** Latin, other alphabets and CJK. */
const LETTERS = String.raw`A-Za-z_\u00C0-\u1FFF\u3040-\uD7FF`;
const NAME_PART = String.raw`[${LETTERS}\d${NOISE}]*`;
/** `STATUS`, `REG[3]`, `GPIOA->IDR`, `uart.status` or sigrok's `spi-1`. */
const NAME = String.raw`[${LETTERS}]${NAME_PART}(?:(?:->|\.(?=[A-Za-z])|\[\w+\]|-\d+(?=:))${NAME_PART})*`;
const GDB_HISTORY_NAME = String.raw`\$\d+(?= =)`;
/** The kernel's log level, as in "<6>". */
const KERNEL_LEVEL = String.raw`^<\d>`;
const WORD = String.raw`(?:${NAME}|${KERNEL_LEVEL}|${GDB_HISTORY_NAME})(?:"?[ \t\xA0]*[=:])?`;
/** Most tokens. `NUMBER` matches them too, but only after every form of timestamp has failed. */
const PLAIN_NUMBER = String.raw`\d\w*(?![^ ,])`;

const TOKEN_PATTERN = new RegExp([PLAIN_NUMBER, WORD, CLOCK_TIME, DATE, EXPONENTIAL, NUMBER].join('|'), 'g');
const TOKEN_SPLIT_PATTERN = new RegExp(`(${TOKEN_PATTERN.source})`);
const TIMESTAMP_PATTERN = new RegExp(String.raw`^[[(]?\s*(${CLOCK_TIME}|${EXPONENTIAL}|-?\d+\.\d+)`);
/** A print statement uses one letter case, so "Bad" is not a number. */
const HEX_WORD_PATTERN = /^(?:[\dA-F]+(?:h|(?:_[\dA-F]{4})*)|[\da-f]+(?:_[\da-f]{4})*)$/;

const NUMBER_START_CHARACTERS = '0123456789-−';
const HEX_LETTERS = 'ABCDEFabcdef';
const LABEL_END_CHARACTERS = '=:';
const LABEL_PADDING_CHARACTERS = '" \t\xA0';
const NOISE_START_PATTERN = new RegExp(`^[${NOISE}]`);

/** GDB numbers each printed value, so `$1 =` and `$2 =` share this label. */
export const GDB_LABEL = '$=';

/** Drops spacing and quotes. */
function normalizeLabel(word: string): string {
  if (word[0] === '$') return GDB_LABEL;
  return LABEL_PADDING_CHARACTERS.includes(word.charAt(word.length - 2)) ? word.replace(/[\s"]+/, '') : word;
}

/** A word of hex letters is a value, except as in `ADC 0x1F`, where it names the value after it. */
function isValueToken(token: string, nextToken: string | undefined): boolean {
  const firstCharacter = token.charAt(0);
  if (NUMBER_START_CHARACTERS.includes(firstCharacter)) return true;
  if (LABEL_END_CHARACTERS.includes(token.charAt(token.length - 1))) return false;
  if (!HEX_LETTERS.includes(firstCharacter)) return NOISE_START_PATTERN.test(token);
  return !nextToken?.startsWith('0x') && HEX_WORD_PATTERN.test(token);
}

/** Returns the unlabelled group, then one group for each word. */
export function tokenizeLogLine(lineText: string): TokenGroup[] {
  const tokens = lineText.match(TOKEN_PATTERN) ?? [];
  let group: TokenGroup = { label: '', tokens: [] };
  const groups = [group];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as string;
    if (isValueToken(token, tokens[index + 1])) {
      group.tokens.push(token);
    } else {
      group = { label: normalizeLabel(token), tokens: [] };
      groups.push(group);
    }
  }
  return groups;
}

/** Returns `label` without its `=` or `:`. */
export function getLabelName(label: string): string {
  return LABEL_END_CHARACTERS.includes(label.charAt(label.length - 1)) ? label.slice(0, -1) : label;
}

/** Returns a pattern for `token` and for the numbers that are written in the same way. */
function generalizeNumber(token: string): string {
  if (/^0x[\dA-Fa-f]+$/.test(token)) return String.raw`0x[\dA-Fa-f]+`;
  if (/^\d[\dA-Fa-f]*$/.test(token)) return String.raw`\d[\dA-Fa-f]*`;
  return escapeRegExp(token).replace(/\d+/g, String.raw`\d+`);
}

/**
 * Returns a pattern for `lineText` with other numbers, except for `fixedTokens`. Its group captures the token in
 * the position of `valueToken`. Returns `null` if that position is not unique.
 */
export function createLinePattern(
  lineText: string,
  valueToken: string,
  fixedTokens: string[],
): RegExp | null {
  // Even indexes hold the text between the tokens.
  const parts = lineText.split(TOKEN_SPLIT_PATTERN);
  const valueIndex = parts.indexOf(valueToken);
  if (valueIndex !== parts.lastIndexOf(valueToken)) return null;
  // Another value could join these characters in one token, as a sign or an exponent.
  if (/[\w−-]$/.test(parts.slice(0, valueIndex).join('')) || parts[valueIndex + 1]?.[0] === '-') return null;
  const partPatterns = parts.map((part, index) => {
    if (index % 2 === 0) return escapeRegExp(part).replace(/ +/g, ' +');
    // Elsewhere on the line, a word of hex letters could be a label.
    const isLastHexWord = index === parts.length - 2 && parts.at(-1) === '' && /^[\da-f]+$/i.test(part);
    if (index === valueIndex) return `(${isLastHexWord ? '[\\dA-F]+|[\\da-f]+' : generalizeNumber(part)})`;
    return /^[\d$]/.test(part) && !fixedTokens.includes(part) ? generalizeNumber(part) : escapeRegExp(part);
  });
  return new RegExp(`^${partPatterns.join('')}$`);
}

/** Returns the timestamp that starts the line, as written, or an empty string. */
export function findTimestamp(lineText: string): string {
  return TIMESTAMP_PATTERN.exec(lineText)?.[1] ?? '';
}
