import type { Register } from '../../model/register';
import { escapeMarkdownLine, formatCodeSpan } from '../text/markdownText';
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

/** Doc comments are Markdown, and `cargo test` runs their code blocks, so user text is escaped. */
function formatDocComment(text: string, marker = '///'): string[] {
  return wrapText(text, COMMENT_LINE_LENGTH).map((line) => `${marker} ${escapeMarkdownLine(line)}`.trimEnd());
}

function getConstantType({ type, literal }: CodeConstant, width: number): string {
  if (type === 'address') return isWideAddress(literal) ? 'u64' : 'usize';
  return type === 'bit_count' ? 'u32' : `u${width}`;
}

function formatConstants(constants: CodeConstant[], width: number): string[] {
  return constants.map((constant) => {
    const definition = `pub const ${constant.name}: ${getConstantType(constant, width)} = ${constant.literal};`;
    return constant.comment ? [...formatDocComment(constant.comment), definition].join('\n') : definition;
  });
}

function formatFunction(docLines: string[], signature: string, expression: string): string[] {
  return [...docLines, '#[inline]', '#[must_use]', `pub const fn ${signature} {`, `    ${expression}`, '}'];
}

/** Function names start with a verb, so a field named TYPE or IN never becomes a keyword. */
function formatField({ field, heading, comment, constants, signBit }: CodeField, width: number): string[][] {
  const { name } = field;
  const lowerName = name.toLowerCase();
  const type = `u${width}`;
  const commentLines = formatDocComment(comment);
  return [
    [`// ${heading}`, ...formatConstants(constants, width)],
    formatFunction(
      [`/// Returns ${formatCodeSpan(name)}.`, ...(commentLines.length > 0 ? ['///', ...commentLines] : [])],
      `get_${lowerName}(reg: ${type}) -> ${type}`,
      `(reg & ${name}_MASK) >> ${name}_SHIFT`,
    ),
    signBit === null
      ? []
      : formatFunction(
          [`/// Returns ${formatCodeSpan(name)}, sign-extended.`],
          `extract_signed_${lowerName}(reg: ${type}) -> i${width}`,
          `(get_${lowerName}(reg) ^ ${signBit}).wrapping_sub(${signBit}) as i${width}`,
        ),
    formatFunction(
      [`/// Returns \`reg\` with ${formatCodeSpan(name)} set to the low bits of \`value\`.`],
      `set_${lowerName}(reg: ${type}, value: ${type}) -> ${type}`,
      `(reg & !${name}_MASK) | ((value << ${name}_SHIFT) & ${name}_MASK)`,
    ),
  ];
}

function formatSafeWrite(safeWrite: SafeWrite, width: number): string[] {
  const example = `set_${safeWrite.exampleField.name.toLowerCase()}(safe_write(reg), value)`;
  return formatFunction(
    [...formatDocComment(safeWrite.comment), `/// ${formatCodeSpan(example)}`],
    `safe_write(reg: u${width}) -> u${width}`,
    formatSafeWriteExpression(safeWrite, { notOperator: '!' }),
  );
}

function getAllowedLints(fields: CodeField[]): string[] {
  const lints = ['dead_code'];
  if (fields.some(({ field }) => /^_|__/.test(field.name))) lints.push('non_snake_case');
  if (fields.some(({ constants }) => constants.some(({ name }) => name.includes('x')))) {
    lints.push('non_upper_case_globals');
  }
  return lints;
}

/** The module imports nothing, so it builds in a `no_std` crate. Only a crate root may have that attribute. */
export function generateRustModule(register: Register): string {
  const { title, comment, constants, fields, safeWrite } = buildCodeModel(register);
  return joinBlocks([
    formatDocComment(`${title}\n\n${comment}`, '//!'),
    [`#![allow(${getAllowedLints(fields).join(', ')})]`],
    formatConstants(constants, register.width),
    ...fields.flatMap((field) => formatField(field, register.width)),
    safeWrite ? formatSafeWrite(safeWrite, register.width) : [],
  ]);
}
