import { parseValue } from '../../bits/parseValue';
import type { TraceRadix } from './traceFormat';

/** Wider than any token that `parseValue` accepts, so that an overflow is told apart from a bad digit. */
const UNBOUNDED_BIT_COUNT = 1_024;

const INTEGER_PATTERN = /^(?:0x[\da-f_]+[ul]*|[\da-f][\da-f_]*h?|\d+[ul]+|\d{1,3}(?:,\d{3})+)$/i;
const PREFIXED_HEX_PATTERN = /^0x[\da-f]+$/i;
const PLAIN_DIGITS: Record<Exclude<TraceRadix, 'prefixed'>, { pattern: RegExp; prefix: string }> = {
  2: { pattern: /^[01]+$/, prefix: '0b' },
  10: { pattern: /^\d{1,20}$/, prefix: '' },
  16: { pattern: /^[\da-f]+$/i, prefix: '0x' },
};

/** Whether `token` is an unsigned integer in at least one radix. */
export function isIntegerToken(token: string): boolean {
  return INTEGER_PATTERN.test(token);
}

/** Zero counts as prefixed, because printf's `%#x` prints it without `0x`. */
export function isPrefixedToken(token: string): boolean {
  return /^(?:0x|0+$)/i.test(token);
}

export function parseToken(token: string, radix: TraceRadix): bigint | 'no_prefix' | 'invalid_number' {
  // Plain digits bypass `parseValue`, which takes several times as long to accept every notation.
  if (token[1] === 'x' && PREFIXED_HEX_PATTERN.test(token)) return BigInt(token);
  if (radix !== 'prefixed' && PLAIN_DIGITS[radix].pattern.test(token)) {
    return BigInt(PLAIN_DIGITS[radix].prefix + token);
  }
  if (!isIntegerToken(token)) return 'invalid_number';
  if (radix === 'prefixed' && !isPrefixedToken(token)) return 'no_prefix';

  const literal = radix === 2 ? token.replace(/^([01]+)b$/, '$1') : token;
  const result = parseValue(literal, radix === 'prefixed' ? 16 : radix, UNBOUNDED_BIT_COUNT);
  return result.status === 'valid' ? result.value : 'invalid_number';
}
