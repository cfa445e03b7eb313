import { getMaxValue, truncateValue } from '../../../bits/fieldMath';
import { createSyntaxError, ExpressionError } from './ExpressionError';

type IntegerType = { bitCount: number; isSigned: boolean };

/** `value` is always within the range of `type`. */
export type CInteger = { value: bigint; type: IntegerType };

/** The size of `long`: 32 bits on microcontrollers, 64 bits on 64-bit Linux. */
export type LongBitCount = 32 | 64;

export const INT_TYPE: IntegerType = { bitCount: 32, isSigned: true };
export const POINTER_TYPE: IntegerType = { bitCount: 64, isSigned: false };

const SIZED_TYPE_PATTERN = /(?:^|\s)_{0,2}(u_?int|int|u|s)(8|16|32|64)(?:_t)?(?:\s|$)/i;
const KEYWORD_TYPE_PATTERN = /\b(?:unsigned|signed|char|short|int|long)\b/;
const LITERAL_PATTERN = /^(?:(0x[\da-f]+|0b[01]+)|0([0-7]*)|([1-9]\d*))(u?l{0,2}|l{1,2}u)$/i;

function getKeywordBitCount(typeName: string, longBitCount: LongBitCount): number {
  if (/\bchar\b/.test(typeName)) return 8;
  if (/\bshort\b/.test(typeName)) return 16;
  if (/\blong\s+long\b/.test(typeName)) return 64;
  return /\blong\b/.test(typeName) ? longBitCount : INT_TYPE.bitCount;
}

/** Accepts qualifiers around the name: "volatile uint16_t", "unsigned long", "__u8". */
export function parseIntegerType(typeName: string, longBitCount: LongBitCount = 32): IntegerType | null {
  const [, kind, bitCount] = SIZED_TYPE_PATTERN.exec(typeName) ?? [];
  if (kind) return { bitCount: Number(bitCount), isSigned: !/^u/i.test(kind) };
  if (!KEYWORD_TYPE_PATTERN.test(typeName)) return null;
  return { bitCount: getKeywordBitCount(typeName, longBitCount), isSigned: !typeName.includes('unsigned') };
}

export function convertInteger(value: bigint, type: IntegerType): CInteger {
  const unsignedValue = truncateValue(value, type.bitCount);
  const isNegative = type.isSigned && unsignedValue > getMaxValue(type.bitCount - 1);
  return { value: isNegative ? unsignedValue - getMaxValue(type.bitCount) - 1n : unsignedValue, type };
}

/** C's integer promotion. */
export function promoteType(type: IntegerType): IntegerType {
  return type.bitCount < INT_TYPE.bitCount ? INT_TYPE : type;
}

/** C's usual arithmetic conversions. */
export function getCommonType(left: IntegerType, right: IntegerType): IntegerType {
  if (left.bitCount === right.bitCount) return promoteType(left.isSigned ? right : left);
  return promoteType(left.bitCount > right.bitCount ? left : right);
}

/** A literal has the narrowest type that its suffix allows and that holds its value. */
export function parseIntegerLiteral(literal: string, longBitCount: LongBitCount): CInteger {
  const match = LITERAL_PATTERN.exec(literal);
  if (!match) throw createSyntaxError(`invalid literal ${literal}`);
  const [, prefixedDigits, octalDigits, decimalDigits, suffix = ''] = match;
  const value = BigInt(prefixedDigits ?? decimalDigits ?? `0o0${octalDigits}`);

  const hasUnsignedSuffix = /u/i.test(suffix);
  const longCount = suffix.length - Number(hasUnsignedSuffix);
  for (const bitCount of [INT_TYPE.bitCount, longBitCount, 64].slice(longCount)) {
    const isSigned = !hasUnsignedSuffix && value <= getMaxValue(bitCount - 1);
    const allowsUnsigned = hasUnsignedSuffix || decimalDigits === undefined || bitCount === 64;
    if (isSigned || (allowsUnsigned && value <= getMaxValue(bitCount))) {
      return { value, type: { bitCount, isSigned } };
    }
  }
  throw new ExpressionError(`literal must fit in 64 bits, received ${literal}`, 'doesn’t fit in 64 bits');
}
