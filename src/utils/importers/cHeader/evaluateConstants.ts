import type { Task } from '../../tasks/runTask';
import { visitItems } from '../../tasks/taskSteps';
import type { Constant, Notation } from './constant';
import { createFailedEvaluation, evaluateExpression, type Evaluation } from './expression/evaluateExpression';
import { expandMacros } from './preprocessor/expandMacros';
import type { Macro } from './preprocessor/macro';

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
