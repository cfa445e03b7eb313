import { createSyntaxError, ExpressionError } from './ExpressionError';
import { convertInteger, getCommonType, INT_TYPE, promoteType, type CInteger } from './integerTypes';

type Operation = (left: bigint, right: bigint) => bigint | boolean;

function assertDivisor(divisor: bigint): bigint {
  if (divisor === 0n) throw new ExpressionError('divisor must not be 0', 'divides by zero');
  return divisor;
}

const BINARY_OPERATIONS: Record<string, Operation> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / assertDivisor(right),
  '%': (left, right) => left % assertDivisor(right),
  '&': (left, right) => left & right,
  '|': (left, right) => left | right,
  '^': (left, right) => left ^ right,
  '==': (left, right) => left === right,
  '!=': (left, right) => left !== right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

export function convertBoolean(isTrue: boolean): CInteger {
  return { value: isTrue ? 1n : 0n, type: INT_TYPE };
}

function applyShift(operator: '<<' | '>>', operand: CInteger, shiftCount: bigint): CInteger {
  const type = promoteType(operand.type);
  if (shiftCount < 0n || shiftCount >= BigInt(type.bitCount)) {
    throw new ExpressionError(
      `shiftCount must be between 0 and ${type.bitCount - 1}, received ${shiftCount}`,
      `shifts a ${type.bitCount}-bit value by ${shiftCount}`,
    );
  }
  return convertInteger(operator === '<<' ? operand.value << shiftCount : operand.value >> shiftCount, type);
}

export function applyBinaryOperator(operator: string, left: CInteger, right: CInteger): CInteger {
  if (operator === '<<' || operator === '>>') return applyShift(operator, left, right.value);
  const applyOperation = BINARY_OPERATIONS[operator];
  if (!applyOperation) throw createSyntaxError(`unsupported operator ${operator}`);

  const type = getCommonType(left.type, right.type);
  const result = applyOperation(
    convertInteger(left.value, type).value,
    convertInteger(right.value, type).value,
  );
  return typeof result === 'boolean' ? convertBoolean(result) : convertInteger(result, type);
}

/** A dereference evaluates to its address, which is what a register macro states. */
export function applyUnaryOperator(operator: string, operand: CInteger): CInteger {
  const type = promoteType(operand.type);
  switch (operator) {
    case '!':
      return convertBoolean(operand.value === 0n);
    case '~':
      return convertInteger(~operand.value, type);
    case '-':
      return convertInteger(-operand.value, type);
    default:
      return { value: operand.value, type };
  }
}
