import { createSyntaxError, ExpressionError } from '../expression/ExpressionError';
import { findBuiltInMacro } from './builtInMacros';
import type { MacroDefinition } from './macro';

export type FindMacro = (name: string) => MacroDefinition | undefined;

type Expansion = { findMacro: FindMacro; stepCount: number };
type MacroCall = { argumentTexts: string[]; endIndex: number };

/** These two limits end circular and exponential definitions, and bound the depth of the parser's recursion. */
const MAX_STEP_COUNT = 200;
const MAX_EXPANSION_LENGTH = 2_000;

const IDENTIFIER_PATTERN = /\b[A-Za-z_]\w*/g;

function assertWithinLimits(text: string, { stepCount }: Expansion): void {
  if (stepCount <= MAX_STEP_COUNT && text.length <= MAX_EXPANSION_LENGTH) return;
  throw new ExpressionError(
    `expansion must end within ${MAX_STEP_COUNT} steps and ${MAX_EXPANSION_LENGTH} characters`,
    'is circular or too long to evaluate',
  );
}

function findIdentifier(text: string, startIndex: number): RegExpExecArray | null {
  IDENTIFIER_PATTERN.lastIndex = startIndex;
  return IDENTIFIER_PATTERN.exec(text);
}

function readCall(text: string, startIndex: number): MacroCall | null {
  const openIndex = text.indexOf('(', startIndex);
  if (openIndex === -1 || text.slice(startIndex, openIndex).trim() !== '') return null;

  const argumentTexts: string[] = [];
  let argumentStartIndex = openIndex + 1;
  let depth = 0;
  for (let index = argumentStartIndex; index < text.length; index++) {
    const character = text[index];
    if (depth === 0 && (character === ',' || character === ')')) {
      argumentTexts.push(text.slice(argumentStartIndex, index));
      argumentStartIndex = index + 1;
    }
    if (character === '(') depth++;
    if (character === ')' && depth-- === 0) return { argumentTexts, endIndex: index + 1 };
  }
  throw createSyntaxError('unclosed argument list');
}

function substituteArguments(
  { body, parameters }: MacroDefinition,
  call: MacroCall,
  expansion: Expansion,
): string {
  // As in C, the operands of the token-pasting operator are not expanded first.
  const argumentTexts = body.includes('##')
    ? call.argumentTexts
    : call.argumentTexts.map((argumentText) => expandText(argumentText, expansion));
  assertWithinLimits(body, expansion);
  return body
    .replace(IDENTIFIER_PATTERN, (name) => argumentTexts[parameters?.indexOf(name) ?? -1] ?? name)
    .replace(/\s*##\s*/g, '');
}

function findDefinition(name: string, { findMacro }: Expansion): MacroDefinition | undefined {
  // Copies of GENMASK depend on BITS_PER_LONG, which only the kernel's build defines.
  if (name === 'GENMASK' || name === 'GENMASK_ULL') return findBuiltInMacro(name);
  return findMacro(name) ?? findBuiltInMacro(name);
}

function expandText(text: string, expansion: Expansion): string {
  assertWithinLimits(text, expansion);
  let result = '';
  let index = 0;
  for (let match = findIdentifier(text, 0); match; match = findIdentifier(text, index)) {
    result += text.slice(index, match.index);
    index = match.index + match[0].length;

    const macro = findDefinition(match[0], expansion);
    const call = macro?.parameters ? readCall(text, index) : null;
    if (!macro || (macro.parameters && !call)) {
      result += match[0];
      continue;
    }
    expansion.stepCount++;
    result += ` ${expandText(call ? substituteArguments(macro, call, expansion) : macro.body, expansion)} `;
    index = call?.endIndex ?? index;
    assertWithinLimits(result, expansion);
  }
  return result + text.slice(index);
}

/** Substitutes text, as C does: with `#define N 1 + 2`, `N * 3` is 7. Throws an `ExpressionError`. */
export function expandMacros(text: string, findMacro: FindMacro): string {
  return expandText(text, { findMacro, stepCount: 0 });
}
