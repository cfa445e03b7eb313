import {
  createFailedEvaluation,
  evaluateExpression,
  type Evaluation,
} from '../expression/evaluateExpression';
import { expandMacros, type FindMacro } from './expandMacros';

/**
 * - `default`: a compiler takes the branch when nothing is defined outside the text.
 * - `optional`: it takes the branch in another configuration.
 * - `dead`: it never takes the branch, as with `#if 0`.
 */
type BranchState = 'default' | 'optional' | 'dead';

/** An `#if` whose `#endif` has not been reached. */
export type Conditional = {
  lineNumber: number;
  parentState: BranchState;
  state: BranchState;
  hasTrueBranch: boolean;
  hasAlwaysTrueBranch: boolean;
};

type Condition = { isTrue: boolean; isConfigurable: boolean };

const DEFINED_PATTERN = /\bdefined\b\s*(?:\(\s*(\w+)\s*\)|(\w+))/g;

function evaluateCondition(expression: string, findMacro: FindMacro): Condition {
  const resolvedExpression = expression.replace(
    DEFINED_PATTERN,
    (_, enclosedName?: string, bareName?: string) =>
      findMacro(enclosedName ?? bareName ?? '') ? '1' : '__undefined_name',
  );
  let hasUndefinedName = false;
  let evaluation: Evaluation;
  try {
    evaluation = evaluateExpression(expandMacros(resolvedExpression, findMacro), () => {
      hasUndefinedName = true;
    });
  } catch (error) {
    evaluation = createFailedEvaluation(error);
  }
  const { value } = evaluation;
  return { isTrue: value !== null && value !== 0n, isConfigurable: value === null || hasUndefinedName };
}

function getConditionExpression(directive: string, operand: string): string {
  if (directive === 'else') return '1';
  if (directive.endsWith('ndef')) return `!defined ${operand}`;
  return directive.endsWith('def') ? `defined ${operand}` : operand;
}

function enterBranch(conditional: Conditional, { isTrue, isConfigurable }: Condition): void {
  if (conditional.parentState === 'dead' || conditional.hasAlwaysTrueBranch || (!isTrue && !isConfigurable)) {
    conditional.state = 'dead';
  } else {
    conditional.state = isTrue && !conditional.hasTrueBranch ? conditional.parentState : 'optional';
  }
  conditional.hasTrueBranch ||= isTrue;
  conditional.hasAlwaysTrueBranch ||= isTrue && !isConfigurable;
}

export function getBranchState(conditionals: readonly Conditional[]): BranchState {
  return conditionals[conditionals.length - 1]?.state ?? 'default';
}

/** Updates the `conditionals` stack. Other directives, and an excerpt's unmatched `#endif`, are ignored. */
export function applyConditionalDirective(
  conditionals: Conditional[],
  { directive, operand, lineNumber }: { directive: string; operand: string; lineNumber: number },
  findMacro: FindMacro,
): void {
  if (directive === 'endif') conditionals.pop();
  if (!/^(?:(?:el)?if(?:n?def)?|else)$/.test(directive)) return;

  if (directive.startsWith('if')) {
    const state = getBranchState(conditionals);
    conditionals.push({
      lineNumber,
      parentState: state,
      state,
      hasTrueBranch: false,
      hasAlwaysTrueBranch: false,
    });
  }
  const conditional = conditionals[conditionals.length - 1];
  if (conditional)
    enterBranch(conditional, evaluateCondition(getConditionExpression(directive, operand), findMacro));
}
