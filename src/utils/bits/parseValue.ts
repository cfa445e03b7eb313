import type { ParseResult } from '../errors/parseResult';
import { formatCount } from '../text/formatCount';
import { getMaxValue } from './fieldMath';
import { formatHex, LITERAL_PREFIXES, RADIX_NAMES, type Radix } from './formatValue';

/** In a hex input, "0b11" is either 0xB11 or binary 11. The user decides. */
export type AmbiguousValue = { status: 'ambiguous'; message: string; hexValue: bigint; binaryValue: bigint };

export type ValueParseResult = ParseResult<bigint> | AmbiguousValue;

export const MAX_VALUE_TEXT_LENGTH = 200;

const INVALID_DIGIT_PATTERNS: Record<Radix, RegExp> = { 2: /[^01]/u, 10: /[^0-9]/u, 16: /[^0-9a-fA-F]/u };
const C_SUFFIX_PATTERN = /(?:ul{0,2}|l{1,2}u?)$/i;
const COMMA_GROUPS_PATTERN = /^[1-9]\d{0,2}(?:,\d{3})+$/;

/** Zero-width spaces, joiners and direction marks, which text copied from a web page or a chat can carry. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060]/g;
/** "$1 = " or "SR: ". Only before `0x`, because a debugger's unprefixed digits could be decimal or hex. */
const LABEL_PATTERN = /^[^=:\r\n]*[\w)\]][ \t]*[=:][ \t]*(?=\(?0x)/i;
/** A row of GDB's `info registers`, with or without the name: "r0    0xc0    192". */
const REGISTER_ROW_PATTERN = /^(?:[a-z]\w*[ \t]+)?(0x[0-9a-f]+)(?: {2,}|\t)(\d+)$/i;
/** One space groups digits. A wider gap after a hex literal starts another column. */
const MULTIPLE_VALUES_PATTERN = /[\t\r\n]|0x.*0x|0x[0-9a-f]+ {2}/i;

function createFailure(message: string): ValueParseResult {
  return { status: 'invalid', message };
}

/** Removes what is copied along with a value from a debugger or source code: `UART->SR = (0xC0);`. */
function stripSurroundingText(text: string): string {
  const [, hexColumn, decimalColumn] = REGISTER_ROW_PATTERN.exec(text) ?? [];
  if (hexColumn && BigInt(hexColumn).toString() === decimalColumn) return hexColumn;
  return text
    .replace(LABEL_PATTERN, '')
    .replace(/[;,]$/, '')
    .replace(/^\((.*)\)$/, '$1');
}

function stripRadixNotation(literal: string, radix: Radix): string {
  switch (radix) {
    case 2:
      return literal.replace(/^0b/i, '');
    case 10:
      return COMMA_GROUPS_PATTERN.test(literal) ? literal.replace(/,/g, '') : literal;
    case 16:
      return literal.replace(/^0x|h$/gi, '');
  }
}

function describeInvalidCharacter(character: string, radix: Radix): string {
  if (character === '-' || character === '−') return 'Enter an unsigned value, without a minus sign.';
  if (character === ',' && radix === 10) return 'Commas must separate groups of three digits.';
  return `“${character}” isn’t a ${RADIX_NAMES[radix]} digit.`;
}

export function describeOverflow(value: bigint, bitCount: number, radix: Radix = 16): string {
  const formatNumber = (number: bigint): string => (radix === 10 ? number.toString() : formatHex(number));
  const largestValue = formatNumber(getMaxValue(bitCount));
  return `${formatNumber(value)} doesn’t fit in ${formatCount(bitCount, 'bit')}. The largest value is ${largestValue}.`;
}

/**
 * Parses typed or pasted text as an unsigned value of at most `bitCount` bits.
 * A `0x` prefix selects hex whatever `inputRadix` is.
 */
export function parseValue(text: string, inputRadix: Radix, bitCount: number): ValueParseResult {
  const trimmedText = text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  if (trimmedText.length > MAX_VALUE_TEXT_LENGTH) {
    return createFailure(`A value has at most ${MAX_VALUE_TEXT_LENGTH} characters.`);
  }
  const valueText = stripSurroundingText(trimmedText);
  if (MULTIPLE_VALUES_PATTERN.test(valueText)) return createFailure('Enter one value at a time.');

  const literal = valueText.replace(/[\s_]/g, '').replace(C_SUFFIX_PATTERN, '');
  if (inputRadix === 16 && /^0b[01]+$/i.test(literal)) {
    const message = `${literal} could be hex or binary.`;
    return { status: 'ambiguous', message, hexValue: BigInt(`0x${literal}`), binaryValue: BigInt(literal) };
  }

  const radix = /^0x/i.test(literal) ? 16 : inputRadix;
  const digits = stripRadixNotation(literal, radix);
  if (digits === '') return createFailure(`Enter a ${RADIX_NAMES[radix]} value.`);

  const invalidCharacter = INVALID_DIGIT_PATTERNS[radix].exec(digits)?.[0];
  if (invalidCharacter) return createFailure(describeInvalidCharacter(invalidCharacter, radix));

  const value = BigInt(LITERAL_PREFIXES[radix] + digits);
  if (value > getMaxValue(bitCount)) return createFailure(describeOverflow(value, bitCount, radix));
  return { status: 'valid', value };
}

export function parseHexValue(text: string, bitCount: number): ValueParseResult {
  return parseValue(text, 16, bitCount);
}
