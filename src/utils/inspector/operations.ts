import { truncateValue } from '../bits/fieldMath';
import { parseInteger } from '../bits/parseInteger';
import { parseHexValue, type ValueParseResult } from '../bits/parseValue';
import { getRegisterReset } from '../layout/resetValue';
import type { Layout } from '../model/register';

const LOGIC_OPERATORS = {
  and: (value: bigint, operand: bigint): bigint => value & operand,
  or: (value: bigint, operand: bigint): bigint => value | operand,
  xor: (value: bigint, operand: bigint): bigint => value ^ operand,
};

const SHIFT_OPERATORS = {
  shift_left: (value: bigint, shiftCount: bigint): bigint => value << shiftCount,
  shift_right: (value: bigint, shiftCount: bigint): bigint => value >> shiftCount,
};

type LogicOperator = keyof typeof LOGIC_OPERATORS;
type ShiftOperator = keyof typeof SHIFT_OPERATORS;
export type Operator = LogicOperator | ShiftOperator | 'not' | 'reset';

export type OperationForm = { operator: Operator; operandText: string; shiftText: string };

export function isLogicOperator(operator: Operator): operator is LogicOperator {
  return operator in LOGIC_OPERATORS;
}

export function isShiftOperator(operator: Operator): operator is ShiftOperator {
  return operator in SHIFT_OPERATORS;
}

/** A bit whose reset is unknown keeps its value. */
function applyReset(registerValue: bigint, layout: Layout): bigint {
  const { value, knownMask } = getRegisterReset(layout);
  return (registerValue & ~knownMask) | value;
}

/** Returns the result truncated to the layout's width, or the error in the operation's input. */
export function evaluateOperation(
  { operator, operandText, shiftText }: OperationForm,
  registerValue: bigint,
  layout: Layout,
): ValueParseResult {
  const createResult = (value: bigint): ValueParseResult => ({
    status: 'valid',
    value: truncateValue(value, layout.width),
  });

  if (isLogicOperator(operator)) {
    const operand = parseHexValue(operandText, layout.width);
    return operand.status === 'valid'
      ? createResult(LOGIC_OPERATORS[operator](registerValue, operand.value))
      : operand;
  }
  if (isShiftOperator(operator)) {
    const shiftCount = parseInteger(shiftText, layout.width);
    if (shiftCount === null)
      return { status: 'invalid', message: `Enter a shift from 0 to ${layout.width}.` };
    return createResult(SHIFT_OPERATORS[operator](registerValue, BigInt(shiftCount)));
  }
  return createResult(operator === 'not' ? ~registerValue : applyReset(registerValue, layout));
}
