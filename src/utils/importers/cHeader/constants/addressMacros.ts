import { parseIntegerType } from '../expression/integerTypes';
import { isContiguousMask } from '../masks';
import type { RegisterFacts } from '../registerFacts';
import { getCommentText, getTrailingDescription } from './commentText';
import { isAlias, isPicoHexLiteral, type Constant } from './constant';
import { hasPrefix, removeLastWord } from './macroNames';

const ADDRESS_SUFFIX_PATTERN = /_(?:REG_)?(?:OFFSET|OFFS|OFST|OFS|ADDR)$|_(?:ADDRESS|REG)$/;
const ADDRESS_WORD_PATTERN = /(^|_)(?:REG|O)_/;
const OFFSET_NAME_PATTERN = /_O_|_OF(?:FSET|FS|ST|S)$/;
const NON_ADDRESS_NAME_PATTERN = /_(?:BASE|RESET_?VALUE|RESET_BITS)$/i;

/** Returns the type name of a macro such as `((UART_Type *)UART0_BASE)`, or else ''. */
export function getPointeeTypeName({ notation, expandedBody }: Constant): string {
  return notation === 'pointer' ? (/\(([\w\s]+)\*/.exec(expandedBody)?.[1]?.trim() ?? '') : '';
}

/** The Pico SDK addresses its OTP registers by row. */
function isRowAddress(constant: Constant): boolean {
  return constant.name.endsWith('_ROW') && isPicoHexLiteral(constant);
}

/** `UART_O_CTRL`, `UART_CTRL_OFFSET` and `UART_REG_CTRL` all give `UART_CTRL`. */
export function getRegisterName(constant: Constant): string {
  const { name, notation } = constant;
  if (isRowAddress(constant)) return removeLastWord(name);
  if (ADDRESS_SUFFIX_PATTERN.test(name)) return name.replace(ADDRESS_SUFFIX_PATTERN, '');
  return notation === 'pointer' ? name.replace(/_R$/, '') : name.replace(ADDRESS_WORD_PATTERN, '$1');
}

/**
 * Whether the name or the notation shows that `constant` is an address. ST's `I2C_SR1_ADDR` is not one: it is
 * cast like a mask, and it follows other macros of its register.
 */
export function isExplicitAddress(constant: Constant): boolean {
  const { name, notation, value, macro, heading, previous } = constant;
  if (notation === 'pointer' || notation === 'address' || isRowAddress(constant)) return true;
  if (!ADDRESS_SUFFIX_PATTERN.test(name)) return name.includes('_O_');
  if (/int\d+_t/.test(macro.body) && isContiguousMask(value ?? 0n)) return false;
  if (heading || !previous) return true;
  return !hasPrefix(previous.name, getRegisterName(constant)) || ADDRESS_SUFFIX_PATTERN.test(previous.name);
}

/** Any plain number can be an address. The fields that name or follow it decide. */
export function canBeAddress(constant: Constant): boolean {
  const { name, notation, value, next, isUsed } = constant;
  if (isUsed || notation === 'shift' || NON_ADDRESS_NAME_PATTERN.test(name)) return false;
  if (notation === 'pointer') return parseIntegerType(getPointeeTypeName(constant)) !== null;
  if (notation === 'address') return true;
  if (value === null || isAlias(constant)) return false;
  if (notation === 'hex' || isExplicitAddress(constant)) return true;
  return next !== null && hasPrefix(next.name, name) && (next.isUsed || next.notation !== 'decimal');
}

export function getAddressFacts(constant: Constant): RegisterFacts {
  const { name, value, macro } = constant;
  const leadingText = getCommentText(macro.line.leadingComment).replace(`${name} register`, '').trim();
  const facts: RegisterFacts = {
    description: getTrailingDescription(macro.line) || leadingText || undefined,
    width: parseIntegerType(getPointeeTypeName(constant))?.bitCount,
  };
  if (value !== null) return { ...facts, [OFFSET_NAME_PATTERN.test(name) ? 'offset' : 'address']: value };

  // The base is a parameter, or it is defined in another file.
  const offset = /^[^+]+\+\s*\(?(0x[\da-f]+)[ul]*[\s)]*$/i.exec(macro.body)?.[1];
  return offset ? { ...facts, offset: BigInt(offset) } : facts;
}
