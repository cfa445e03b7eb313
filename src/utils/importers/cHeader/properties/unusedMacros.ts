import type { Register } from '../../../model/register';
import type { Task } from '../../../tasks/runTask';
import { visitItems } from '../../../tasks/taskSteps';
import { formatCount } from '../../../text/formatCount';
import type { Adjustment } from '../../importResult';
import { isAlias, type Constant } from '../constants/constant';
import { findLongestPrefix, formatNames } from '../constants/macroNames';

const OTHER_MACROS_NAME = 'Other macros';

/** A macro that starts with a register's name may be a missed field, so it is listed under that register. */
export function* describeUnusedMacros(
  constants: readonly Constant[],
  registers: readonly Register[],
): Task<Adjustment[]> {
  const registersByName = new Map(registers.map((register) => [register.name, register]));
  const macroNamesByRegister = new Map<string, string[]>();

  yield* visitItems(constants, (constant) => {
    const { isUsed, name, macro, notation } = constant;
    if (isUsed || (macro.parameters && notation !== 'shift')) return;
    const registerName =
      (isAlias(constant) ? null : findLongestPrefix(name, registersByName)) ?? OTHER_MACROS_NAME;
    const macroNames = macroNamesByRegister.get(registerName) ?? [];
    macroNames.push(macro.name);
    macroNamesByRegister.set(registerName, macroNames);
  });

  return Array.from(macroNamesByRegister, ([registerName, macroNames]) => ({
    registerName,
    fieldName: null,
    message: `${formatCount(macroNames.length, 'macro')} not recognized as part of a field: ${formatNames(macroNames)}.`,
    ...(registerName === OTHER_MACROS_NAME && { isNote: true }),
  }));
}
