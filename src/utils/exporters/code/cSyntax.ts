import type { RegisterWidth } from '../../model/register';

/**
 * A mask must be as wide as the register, or `value & ~MASK` clears the upper bits. `int` has 16 bits on AVR
 * and MSP430, so 32 bits need `UL`.
 */
export const C_LITERAL_SUFFIXES: Record<RegisterWidth, string> = { 8: 'U', 16: 'U', 32: 'UL', 64: 'ULL' };

/** The macros of <stdint.h> that have the three parts of a generated name. */
const STANDARD_MACRO_PATTERN = /^(?:U?INT_(?:LEAST|FAST)\d+|SIG_ATOMIC)_(?:MIN|MAX|WIDTH)$/;

/** No other generated name ends in an underscore, so the one that avoids <stdint.h> causes no collision. */
export function formatMacroName(symbolPrefix: string, name: string): string {
  const macroName = `${symbolPrefix}_${name}`;
  return STANDARD_MACRO_PATTERN.test(macroName) ? `${macroName}_` : macroName;
}

/** Inserts a space into each trigraph and comment delimiter. */
export function escapeCommentLine(line: string): string {
  return line.replace(/\?\?(?=[=/'()!<>-])|\*(?=\/)|\/(?=\*)/g, '$& ');
}

/**
 * Formats printable lines as a block comment. Unlike `//`, it cannot swallow code when a line ends in a
 * backslash: the next line starts with a space, so the spliced text forms no delimiter.
 */
export function formatCComment(lines: readonly string[]): string {
  const escapedLines = lines.map(escapeCommentLine);
  if (escapedLines.length === 1) return `/* ${escapedLines[0]} */`;
  return ['/*', ...escapedLines.map((line) => ` * ${line}`.trimEnd()), ' */'].join('\n');
}
