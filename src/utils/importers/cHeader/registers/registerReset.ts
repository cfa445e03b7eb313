import { getMaxValue } from '../../../bits/fieldMath';
import type { RegisterReset } from '../../../layout/resetValue';
import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import type { Constant } from '../constant';
import { isContiguousMask, mergeMasks } from '../masks';
import type { RegisterGroup } from './registerGroup';

const RESET_VALUE_SUFFIXES = ['RESETVALUE', 'RESET_VALUE', 'ResetValue', 'RESET_VAL', 'REG_RESVAL'];

/** Reads the macros that describe the whole register, and marks them as used. */
export function readRegisterReset(
  { name, fields }: RegisterGroup,
  constantsByName: ReadonlyMap<string, Constant>,
): RegisterReset | null {
  function findMacro(suffix: string): Constant | undefined {
    return constantsByName.get(`${name}_${suffix}`);
  }

  /** `CTRL_RESET` is a flag if it is a mask that no other field claims. */
  function findNonFieldMacro(suffix: string): Constant | undefined {
    const value = findMacro(suffix)?.value ?? 0n;
    return isContiguousMask(value) && (value & mergeMasks(fields)) === 0n ? undefined : findMacro(suffix);
  }

  const valueMacro = RESET_VALUE_SUFFIXES.map(findMacro).find(Boolean) ?? findNonFieldMacro('RESET');
  const knownMaskMacro = findMacro('RESET_BITS');
  for (const constant of [valueMacro, knownMaskMacro, findNonFieldMacro('BITS')]) {
    if (constant) constant.isUsed = constant.value !== null;
  }
  if (!valueMacro || valueMacro.value === null) return null;

  // A labeled field has its own reset macro or no reset value. The Pico SDK writes "-" for none.
  const independentFields = fields.filter(
    ({ kind, members }) => kind === 'labeled' || members.some(({ macro }) => macro.body === '"-"'),
  );
  const knownMask = knownMaskMacro?.value ?? getMaxValue(MAX_REGISTER_WIDTH);
  return { value: valueMacro.value, knownMask: knownMask & ~mergeMasks(independentFields) };
}
