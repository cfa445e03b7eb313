import type { Task } from '../../tasks/runTask';
import { visitItems } from '../../tasks/taskSteps';
import { createFailedEvaluation, evaluateExpression, type Evaluation } from './expression/evaluateExpression';
import { expandMacros } from './preprocessor/expandMacros';
import type { Macro } from './preprocessor/macro';

/** How a value is written, which is evidence of its purpose: `1 << 4` is a mask, `BASE + 0x10` an address. */
export type Notation = 'pointer' | 'address' | 'shift' | 'hex' | 'decimal';

export type Constant = {
  macro: Macro;
  /** The macro's name without leading underscores. */
  name: string;
  /** The index in the list of constants, which is in source order. */
  index: number;
  /** `null` if the macro is not an integer constant. `failure` then gives the reason. */
  value: bigint | null;
  failure: string | null;
  expandedBody: string;
  notation: Notation;
  /** The assumptions that `value` depends on. */
  adjustmentMessages: string[];
  /** Set when a field or a register accounts for this constant. */
  isUsed: boolean;
};

const PARAMETERS_FAILURE: Evaluation = { value: null, assumes32BitLong: false, failure: 'takes parameters' };

/** Vendors repeat a few hundred short expressions, such as `(0x1UL << (5U))`, throughout a header. */
const MAX_CACHED_EVALUATION_COUNT = 10_000;

function getNotation(expandedBody: string): Notation {
  if (expandedBody.includes('*') && /\*\s*(?:const\s*)?\)/.test(expandedBody)) return 'pointer';
  if (expandedBody.includes('+') && /0x\w+[\s)]*\+|\+[\s(]*0x/i.test(expandedBody)) return 'address';
  if (expandedBody.includes('<<')) return 'shift';
  return /0[xb]/i.test(expandedBody) ? 'hex' : 'decimal';
}

function describeConflict({ name, line, conflictingLineNumber }: Macro): string {
  return `${name} is defined differently on line ${conflictingLineNumber}. The definition on line ${line.lineNumber} is used.`;
}

/** Whether the body only names other macros: `OTHER` or `(RX | TX)`. */
export function isAlias({ macro }: Constant): boolean {
  return /^[\w\s()|]+$/.test(macro.body) && !/\b(?:\d|BIT\d)|\w\s*\(/.test(macro.body);
}

/** Whether the body inverts a mask: `~(3 << 4)`, but not the all-ones value in `~0U << 4`. */
export function isComplement({ macro }: Constant): boolean {
  return /^[\w\s()]*~(?!0[ul]*\b)/i.test(macro.body);
}

export function isPicoHexLiteral({ macro }: Constant): boolean {
  return macro.body.startsWith('_u(0x');
}

/** Returns the consecutive constants after `constant` that satisfy `isIncluded`. */
export function takeFollowingConstants(
  constant: Constant,
  constants: readonly Constant[],
  isIncluded: (next: Constant) => boolean,
): Constant[] {
  const following: Constant[] = [];
  for (let next = constants[constant.index + 1]; next && isIncluded(next); next = constants[next.index + 1]) {
    following.push(next);
  }
  return following;
}

/** Evaluates every macro that has a body. */
export function* evaluateConstants(macros: ReadonlyMap<string, Macro>): Task<Constant[]> {
  const constants: Constant[] = [];
  const evaluationCache = new Map<string, Evaluation>();
  let adjustmentMessages: string[] = [];

  function findMacro(name: string): Macro | undefined {
    const macro = macros.get(name);
    if (macro?.conflictingLineNumber) adjustmentMessages.push(describeConflict(macro));
    return macro;
  }

  function evaluateWithCache(expression: string): Evaluation {
    const cachedEvaluation = evaluationCache.get(expression);
    if (cachedEvaluation) return cachedEvaluation;
    if (evaluationCache.size === MAX_CACHED_EVALUATION_COUNT) evaluationCache.clear();
    const evaluation = evaluateExpression(expression);
    evaluationCache.set(expression, evaluation);
    return evaluation;
  }

  yield* visitItems(Array.from(macros.values()), (macro) => {
    if (macro.body === '') return;
    adjustmentMessages = macro.conflictingLineNumber ? [describeConflict(macro)] : [];
    let expandedBody = macro.body;
    let evaluation = PARAMETERS_FAILURE;
    try {
      if (macro.parameters === null) {
        expandedBody = expandMacros(macro.body, findMacro);
        evaluation = evaluateWithCache(expandedBody);
      }
    } catch (error) {
      evaluation = createFailedEvaluation(error);
    }
    if (evaluation.assumes32BitLong)
      adjustmentMessages.push(`${macro.name} is evaluated with a 32-bit long.`);

    constants.push({
      macro,
      name: macro.name.startsWith('_') ? macro.name.replace(/^_+/, '') : macro.name,
      index: constants.length,
      value: evaluation.value,
      failure: evaluation.failure,
      expandedBody,
      notation: getNotation(expandedBody),
      adjustmentMessages,
      isUsed: false,
    });
  });
  return constants;
}
