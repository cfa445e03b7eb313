import type { Register } from '../../model/register';
import { joinBlocks, wrapText } from '../text/plainText';
import {
  buildCodeModel,
  formatSafeWriteExpression,
  type CodeConstant,
  type CodeField,
  type SafeWrite,
} from './codeModel';

// The limits of PEP 8.
const DOCSTRING_LINE_LENGTH = 72;
const TOP_LEVEL_BLANK_LINE_COUNT = 2;

/** Escapes backslashes, and each quote that could be part of a closing `"""`. */
function formatDocstring(text: string): string[] {
  const [summary = '', ...detailLines] = wrapText(text, DOCSTRING_LINE_LENGTH).map((line) =>
    line.replace(/\\|"(?="|$)/g, '\\$&'),
  );
  return detailLines.length === 0 ? [`"""${summary}"""`] : [`"""${summary}`, ...detailLines, '"""'];
}

function formatConstant({ name, literal, comment }: CodeConstant): string {
  return comment ? `${name} = ${literal}  # ${comment}` : `${name} = ${literal}`;
}

function formatFunction(signature: string, docstring: string, expression: string): string[] {
  const bodyLines = [...formatDocstring(docstring), `return ${expression}`];
  return [`def ${signature} -> int:`, ...bodyLines.map((line) => line && `    ${line}`)];
}

/** Function names start with a verb, so a field named IN or IF never becomes a keyword. */
function formatField({ field: { name }, heading, comment, constants, signBit }: CodeField): string[][] {
  const lowerName = name.toLowerCase();
  return [
    [`# ${heading}`, ...constants.map(formatConstant)],
    formatFunction(
      `get_${lowerName}(reg: int)`,
      `Return ${name}.\n\n${comment.trim()}`,
      `(reg & ${name}_MASK) >> ${name}_SHIFT`,
    ),
    signBit === null
      ? []
      : formatFunction(
          `extract_signed_${lowerName}(reg: int)`,
          `Return ${name}, sign-extended.`,
          `(get_${lowerName}(reg) ^ ${signBit}) - ${signBit}`,
        ),
    formatFunction(
      `set_${lowerName}(reg: int, value: int)`,
      `Return reg with ${name} set to the low bits of value.`,
      `(reg & ~${name}_MASK) | ((value << ${name}_SHIFT) & ${name}_MASK)`,
    ),
  ];
}

function formatSafeWrite(safeWrite: SafeWrite): string[] {
  const example = `set_${safeWrite.exampleField.name.toLowerCase()}(safe_write(reg), value)`;
  return formatFunction(
    'safe_write(reg: int)',
    `Return the safe value to write.\n\n${safeWrite.comment}\n${example}`,
    formatSafeWriteExpression(safeWrite, {}),
  );
}

export function generatePythonModule(register: Register): string {
  const { title, comment, constants, fields, safeWrite } = buildCodeModel(register);
  const blocks = [
    // Python reads "coding:" in a "#" line as the encoding only on line 1 or 2, which this docstring fills.
    formatDocstring(`${title}\n\n${comment}`),
    constants.map(formatConstant),
    ...fields.flatMap(formatField),
    safeWrite ? formatSafeWrite(safeWrite) : [],
  ];
  return joinBlocks(blocks, TOP_LEVEL_BLANK_LINE_COUNT);
}
