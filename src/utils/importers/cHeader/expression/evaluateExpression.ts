import { truncateValue } from '../../../bits/fieldMath';
import { createSyntaxError, ExpressionError } from './ExpressionError';
import {
  convertInteger,
  parseIntegerLiteral,
  parseIntegerType,
  POINTER_TYPE,
  type CInteger,
  type LongBitCount,
} from './integerTypes';
import { applyBinaryOperator, applyUnaryOperator, convertBoolean } from './operators';
import { parseExpression, type ExpressionNode } from './parseExpression';

export type Evaluation =
  | { value: bigint; assumes32BitLong: boolean; failure: null }
  | { value: null; assumes32BitLong: false; failure: string };

type Context = { longBitCount: LongBitCount; visitUndefinedName: (name: string) => void };

function rejectUndefinedName(name: string): never {
  throw new ExpressionError(
    `identifier ${name} is not defined`,
    `needs ${name}, which this text doesn’t define`,
  );
}

function evaluateNode(node: ExpressionNode, context: Context): CInteger {
  switch (node.type) {
    case 'IntegerLiteral':
      return parseIntegerLiteral(node.literal, context.longBitCount);
    case 'Identifier':
      context.visitUndefinedName(node.name);
      return convertBoolean(false);
    case 'CallExpression':
      if (node.callee.type !== 'Identifier') throw createSyntaxError('callee is not an identifier');
      return evaluateNode(node.callee, context);
    case 'CastExpression': {
      const type = node.typeName.includes('*') ? null : parseIntegerType(node.typeName, context.longBitCount);
      return convertInteger(evaluateNode(node.argument, context).value, type ?? POINTER_TYPE);
    }
    case 'UnaryExpression':
      return applyUnaryOperator(node.operator, evaluateNode(node.argument, context));
    case 'BinaryExpression': {
      const left = evaluateNode(node.left, context);
      if (node.operator === '&&') return convertBoolean(left.value !== 0n && isTrue(node.right, context));
      if (node.operator === '||') return convertBoolean(left.value !== 0n || isTrue(node.right, context));
      return applyBinaryOperator(node.operator, left, evaluateNode(node.right, context));
    }
    case 'ConditionalExpression':
      return evaluateNode(isTrue(node.test, context) ? node.consequent : node.alternate, context);
    default:
      throw createSyntaxError('unsupported node type');
  }
}

function isTrue(node: ExpressionNode, context: Context): boolean {
  return evaluateNode(node, context).value !== 0n;
}

export function createFailedEvaluation(error: unknown): Evaluation {
  if (!(error instanceof ExpressionError)) throw error;
  return { value: null, assumes32BitLong: false, failure: error.userMessage };
}

function evaluateInContext(expression: string, context: Context): Evaluation {
  try {
    const { value, type } = evaluateNode(parseExpression(expression), context);
    return { value: truncateValue(value, type.bitCount), assumes32BitLong: false, failure: null };
  } catch (error) {
    return createFailedEvaluation(error);
  }
}

/**
 * Evaluates a C expression whose macros are already expanded. A negative result is returned as its two's
 * complement. An identifier is a failure, unless `visitUndefinedName` is given: then it is 0, as in `#if`.
 *
 * A header does not state the size of `long`. It is 64 bits, so that `1UL << 40` is valid, except where a
 * complement such as `~0UL` is valid in both sizes and differs.
 */
export function evaluateExpression(
  expression: string,
  visitUndefinedName: Context['visitUndefinedName'] = rejectUndefinedName,
): Evaluation {
  const wideResult = evaluateInContext(expression, { longBitCount: 64, visitUndefinedName });
  if (wideResult.value === null || !/~|(?:^|\()\s*-/.test(expression)) return wideResult;

  const narrowResult = evaluateInContext(expression, { longBitCount: 32, visitUndefinedName });
  if (narrowResult.value === null || narrowResult.value === wideResult.value) return wideResult;
  return { ...narrowResult, assumes32BitLong: true };
}
