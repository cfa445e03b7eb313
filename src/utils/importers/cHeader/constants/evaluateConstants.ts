import type { Task } from '../../../tasks/runTask';
import { visitItems } from '../../../tasks/taskSteps';
import {
  createFailedEvaluation,
  evaluateExpression,
  type Evaluation,
} from '../expression/evaluateExpression';
import { expandMacros } from '../preprocessor/expandMacros';
import type { Macro } from '../preprocessor/macro';
import type { Constant, Notation } from './constant';
import { findHeading } from './headings';

type Expression = { expandedBody: string; evaluation: Evaluation; notation: Notation };

const PARAMETERS_FAILURE: Evaluation = { value: null, assumes32BitLong: false, failure: 'takes parameters' };

/** Vendors repeat a few hundred short expressions, such as `(0x1UL << (5U))`, throughout a header. */
const MAX_CACHED_EXPRESSION_COUNT = 10_000;

function getNotation(expandedBody: string): Notation {
  if (/\*\s*(?:const\s*)?\)/.test(expandedBody)) return 'pointer';
  if (/0x\w+[\s)]*\+|\+[\s(]*0x/i.test(expandedBody)) return 'address';
  if (expandedBody.includes('<<')) return 'shift';
  return /0[xb]/i.test(expandedBody) ? 'hex' : 'decimal';
}

function createExpression(expandedBody: string, evaluation = evaluateExpression(expandedBody)): Expression {
  return { expandedBody, evaluation, notation: getNotation(expandedBody) };
}

function describeConflict({ name, line, conflictingLineNumber }: Macro): string {
  return `${name} is defined differently on line ${conflictingLineNumber}. The definition on line ${line.lineNumber} is used.`;
}

/** Evaluates every macro that has a body. */
export function* evaluateConstants(macros: ReadonlyMap<string, Macro>): Task<Constant[]> {
  const constants: Constant[] = [];
  const expressionCache = new Map<string, Expression>();
  let adjustmentMessages: string[] = [];

  function findMacro(name: string): Macro | undefined {
    const macro = macros.get(name);
    if (macro?.conflictingLineNumber) adjustmentMessages.push(describeConflict(macro));
    return macro;
  }

  function evaluateMacro({ body, parameters }: Macro): Expression {
    if (parameters) return createExpression(body, PARAMETERS_FAILURE);
    try {
      const expandedBody = expandMacros(body, findMacro);
      const cachedExpression = expressionCache.get(expandedBody);
      if (cachedExpression) return cachedExpression;

      const expression = createExpression(expandedBody);
      if (expressionCache.size < MAX_CACHED_EXPRESSION_COUNT) expressionCache.set(expandedBody, expression);
      return expression;
    } catch (error) {
      return createExpression(body, createFailedEvaluation(error));
    }
  }

  function addConstant(macro: Macro): void {
    if (macro.body === '') return;
    adjustmentMessages = macro.conflictingLineNumber ? [describeConflict(macro)] : [];
    const { expandedBody, evaluation, notation } = evaluateMacro(macro);
    if (evaluation.assumes32BitLong)
      adjustmentMessages.push(`${macro.name} is evaluated with a 32-bit long.`);

    const previous = constants[constants.length - 1] ?? null;
    const constant: Constant = {
      macro,
      name: macro.name[0] === '_' ? macro.name.replace(/^_+/, '') : macro.name,
      index: constants.length,
      previous,
      next: null,
      value: evaluation.value,
      failure: evaluation.failure,
      expandedBody,
      notation,
      heading: macro.precedingComments.length > 0 ? findHeading(macro.precedingComments) : null,
      adjustmentMessages,
      isUsed: false,
    };
    if (previous) previous.next = constant;
    constants.push(constant);
  }

  yield* visitItems(Array.from(macros.values()), addConstant);
  return constants;
}
