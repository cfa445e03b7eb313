import Big from 'big.js';

import type { ParseResult } from '../errors/parseResult';
import { MAX_DECIMAL_LENGTH } from '../model/limits';

const DECIMAL_PATTERN = /^-?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d{1,3})?$/i;
const COMMA_GROUPS_PATTERN = /^-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;

/** Parses a typed real number exactly: "−12.5", "+3", "1,250.5", "6.25e-2". */
export function parseDecimal(text: string): ParseResult<Big> {
  const literal = text.replace(/[\s_]/g, '').replace(/[−–]/g, '-').replace(/^\+/, '');
  if (literal.length > MAX_DECIMAL_LENGTH) {
    return { status: 'invalid', message: `A number has at most ${MAX_DECIMAL_LENGTH} characters.` };
  }

  const digits = COMMA_GROUPS_PATTERN.test(literal) ? literal.replace(/,/g, '') : literal;
  if (digits.includes(',')) return { status: 'invalid', message: 'Use a point for decimals, as in 0.5.' };
  if (!DECIMAL_PATTERN.test(digits))
    return { status: 'invalid', message: 'Enter a decimal number, such as −12.5.' };
  return { status: 'valid', value: new Big(digits) };
}
