import jsep from 'jsep';

import { createSyntaxError } from './ExpressionError';
import { parseIntegerType } from './integerTypes';

/** The nodes that an integer constant expression can contain. jsep produces others, which are rejected. */
export type ExpressionNode =
  | { type: 'IntegerLiteral'; literal: string }
  | { type: 'CastExpression'; typeName: string; argument: ExpressionNode }
  | { type: 'Identifier'; name: string }
  | { type: 'CallExpression'; callee: ExpressionNode }
  | { type: 'UnaryExpression'; operator: string; argument: ExpressionNode }
  | { type: 'BinaryExpression'; operator: string; left: ExpressionNode; right: ExpressionNode }
  | {
      type: 'ConditionalExpression';
      test: ExpressionNode;
      consequent: ExpressionNode;
      alternate: ExpressionNode;
    };

/** A number, or the parenthesized type name of a cast. */
const C_TOKEN_PATTERN = /(\d[\w.']*)|\(([\w\s]+(?:\*\s*(?:const\s*)?)?)\)/y;

/** A typedef such as `reg_t` has an unknown size, which matters only to a complement or a negation. */
function isTypeName(text: string, expression: string): boolean {
  return (
    text.includes('*') ||
    parseIntegerType(text) !== null ||
    (text.trimEnd().endsWith('_t') && !/[~-]/.test(expression))
  );
}

/** Teaches jsep the two parts of C that JavaScript lacks. */
function parseCToken(this: jsep.HookScope, result: { node?: jsep.Expression }): void {
  C_TOKEN_PATTERN.lastIndex = this.index;
  const match = C_TOKEN_PATTERN.exec(this.expr);
  if (!match) return;

  const literal = match[1];
  const typeName = match[2] ?? '';
  if (literal) {
    this.index += match[0].length;
    result.node = { type: 'IntegerLiteral', literal: literal.replace(/'/g, '') };
  } else if (isTypeName(typeName, this.expr)) {
    this.index += match[0].length;
    const argument = this.gobbleToken() || this.throwError('Expected an operand after the cast');
    result.node = { type: 'CastExpression', typeName, argument };
  }
}

jsep.hooks.add('gobble-token', parseCToken);
jsep.addUnaryOp('*');

export function parseExpression(expression: string): ExpressionNode {
  try {
    return jsep(expression) as ExpressionNode;
  } catch (error) {
    throw createSyntaxError(String(error));
  }
}
