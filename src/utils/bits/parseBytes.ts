import type { ParseResult } from '../errors/parseResult';
import { formatCount } from '../text/formatCount';
import { formatDigits } from './formatValue';

/** A hyphen separates only between digits. Anywhere else it is a minus sign. */
const SEPARATOR_PATTERN = /(?:[\s,:;{}[\]()"']|\b-\b|\\x)+/;
const PYTHON_PREFIX_PATTERN = /^\s*b(?=["'])/;
const ESCAPED_STRING_PATTERN = /^(?:\\x[0-9a-f]{2}|[\s"';])+$/i;
const HEX_NOTATION_PATTERN = /^0x|[hu]$/gi;

function createFailure(message: string): ParseResult<number[]> {
  return { status: 'invalid', message };
}

function parseToken(token: string, isInBrackets: boolean): ParseResult<number[]> {
  const digits = token.replace(HEX_NOTATION_PATTERN, '');
  if (!/^[0-9a-f]+$/i.test(digits)) return createFailure(`“${token}” isn’t a hex byte.`);
  if (isInBrackets && /^[1-9]\d+u?$/i.test(token)) {
    return createFailure(
      `In brackets, ${token} could be decimal or hex. Write hex bytes with 0x, or remove the brackets.`,
    );
  }
  if (digits.length <= 2) return { status: 'valid', value: [parseInt(digits, 16)] };
  if (digits !== token)
    return createFailure(`${token} is a number, not bytes in order. Enter it as the value instead.`);
  if (digits.length % 2 === 1)
    return createFailure(`“${token}” has an odd number of digits. A byte has two.`);
  return { status: 'valid', value: [...digits.matchAll(/../g)].map(([pair]) => parseInt(pair, 16)) };
}

/** Parses exactly `byteCount` hex bytes: `78 56`, `7856`, `78:56`, `{0x78, 0x56}` or `\x78\x56`. */
export function parseBytes(text: string, byteCount: number): ParseResult<number[]> {
  const literal = text.replace(PYTHON_PREFIX_PATTERN, '');
  // In a string literal an unescaped "4" is the byte 0x34, not a hex digit.
  const isStringLiteral = literal !== text || text.includes('\\x');
  if (isStringLiteral && !ESCAPED_STRING_PATTERN.test(literal))
    return createFailure('In a string, write every byte as \\x and two hex digits.');

  const isInBrackets = /^\s*[{[(].*,/s.test(text);
  const bytes: number[] = [];
  for (const token of literal.split(SEPARATOR_PATTERN).filter(Boolean)) {
    const result = parseToken(token, isInBrackets);
    if (result.status === 'invalid') return result;
    bytes.push(...result.value);
  }
  if (bytes.length === byteCount) return { status: 'valid', value: bytes };
  return createFailure(`Expected ${formatCount(byteCount, 'byte')}, found ${bytes.length}.`);
}

export function formatByte(byte: number): string {
  return formatDigits(BigInt(byte), 16, 8);
}

export function formatBytes(bytes: readonly number[]): string {
  return bytes.map(formatByte).join(' ');
}
