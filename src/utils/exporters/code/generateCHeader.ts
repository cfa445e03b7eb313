import { getFieldWidth } from '../../bits/bitRange';
import { getMaxValue } from '../../bits/fieldMath';
import { formatHex } from '../../bits/formatValue';
import type { Register } from '../../model/register';
import { joinBlocks, wrapText } from '../text/plainText';
import {
  buildCodeModel,
  COMMENT_LINE_LENGTH,
  formatSafeWriteExpression,
  isWideAddress,
  type CodeConstant,
  type CodeField,
  type SafeWrite,
} from './codeModel';
import { C_LITERAL_SUFFIXES, formatCComment, formatMacroName } from './cSyntax';

function getLiteralSuffix({ width }: Register, { type, literal }: CodeConstant): string {
  if (type === 'address') return C_LITERAL_SUFFIXES[isWideAddress(literal) ? 64 : 32];
  return type === 'bit_count' ? 'U' : C_LITERAL_SUFFIXES[width];
}

function formatConstant(register: Register, constant: CodeConstant): string {
  const macroName = formatMacroName(register.symbolPrefix, constant.name);
  const definition = `#define ${macroName} ${constant.literal}${getLiteralSuffix(register, constant)}`;
  return constant.comment ? `${definition} ${formatCComment([constant.comment])}` : definition;
}

/** Every macro evaluates each argument once, so `reg` can be a volatile register that a read changes. */
function formatField(
  register: Register,
  { field, heading, comment, constants, signBit }: CodeField,
): string[] {
  const name = `${register.symbolPrefix}_${field.name}`;
  const suffix = C_LITERAL_SUFFIXES[register.width];
  // Masking `value` before the shift also converts it to the register's type.
  const maxValue = formatHex(getMaxValue(getFieldWidth(field))) + suffix;
  const signedGetterLines = [
    `#define ${name}_GET_SIGNED(reg) \\`,
    `    ((int${register.width}_t)((${name}_GET(reg) ^ ${signBit}${suffix}) - ${signBit}${suffix}))`,
  ];
  return [
    formatCComment([heading, ...wrapText(comment, COMMENT_LINE_LENGTH)]),
    ...constants.map((constant) => formatConstant(register, constant)),
    `#define ${name}_GET(reg) \\`,
    `    (((reg) & ${name}_MASK) >> ${name}_SHIFT)`,
    ...(signBit === null ? [] : signedGetterLines),
    `#define ${name}_SET(reg, value) \\`,
    `    (((reg) & ~${name}_MASK) | (((value) & ${maxValue}) << ${name}_SHIFT))`,
  ];
}

function formatSafeWrite({ symbolPrefix, width }: Register, safeWrite: SafeWrite): string[] {
  const macroName = `${symbolPrefix}_SAFE_WRITE`;
  const example = `    reg = ${symbolPrefix}_${safeWrite.exampleField.name}_SET(${macroName}(reg), value);`;
  const expression = formatSafeWriteExpression(safeWrite, {
    operand: '(reg)',
    literalSuffix: C_LITERAL_SUFFIXES[width],
  });
  return [
    formatCComment([...wrapText(safeWrite.comment, COMMENT_LINE_LENGTH), '', example]),
    `#define ${macroName}(reg) (${expression})`,
  ];
}

/** Throws if `register` has an error that would make the code wrong. */
export function generateCHeader(register: Register): string {
  const { title, comment, constants, fields, safeWrite } = buildCodeModel(register);
  const includeGuard = `${register.symbolPrefix}_H`;
  return joinBlocks([
    [formatCComment(wrapText(`${title}\n\n${comment}`, COMMENT_LINE_LENGTH))],
    [`#ifndef ${includeGuard}`, `#define ${includeGuard}`],
    ['#include <stdint.h>'],
    constants.map((constant) => formatConstant(register, constant)),
    ...fields.map((field) => formatField(register, field)),
    safeWrite ? formatSafeWrite(register, safeWrite) : [],
    [`#endif /* ${includeGuard} */`],
  ]);
}
