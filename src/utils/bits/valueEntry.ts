import { formatDigits, type Radix } from './formatValue';
import { parseValue, type ValueParseResult } from './parseValue';

/** A value being typed. `text` is `null` until the first key, which replaces the current value. */
export type ValueEntry = { radix: Radix; text: string | null };

/** Keypad digits in hex follow this prefix, so that "0B1" is never taken for a binary literal. */
const HEX_PREFIX = '0x';

export function getEmptyEntryText(radix: Radix): string {
  return radix === 16 ? HEX_PREFIX : '';
}

export function appendDigit({ radix, text }: ValueEntry, digit: string): string {
  return (text || getEmptyEntryText(radix)) + digit;
}

export function deleteLastDigit({ radix, text }: ValueEntry, currentValue: bigint): string {
  const emptyText = getEmptyEntryText(radix);
  const currentText = text ?? emptyText + formatDigits(currentValue, radix);
  return currentText === emptyText ? emptyText : currentText.slice(0, -1);
}

/** Like `parseValue`, but text with no digits yet is 0, as on a calculator. */
export function parseEntryText(text: string, radix: Radix, width: number): ValueParseResult {
  const isEmpty = text === '' || text.toLowerCase() === HEX_PREFIX;
  return isEmpty ? { status: 'valid', value: 0n } : parseValue(text, radix, width);
}
