import type { Task } from '../tasks/runTask';
import { visitItems } from '../tasks/taskSteps';
import type { ImportResult } from './importResult';
import { normalizeRegister } from './normalizeRegister';
import type { RawRegister } from './rawRegister';

/**
 * Normalizes the registers of a header or a table. Such a register exists only through its fields, so one
 * whose fields were all skipped is omitted and only the reasons remain.
 */
export function* normalizeParsedRegisters(rawRegisters: readonly RawRegister[]): Task<ImportResult> {
  const result: ImportResult = { registers: [], adjustments: [] };
  const usedNames = new Set<string>();
  yield* visitItems(rawRegisters, (rawRegister) => {
    const { register, adjustments } = normalizeRegister(rawRegister, usedNames);
    const hasFields = register.fields.length > 0;
    usedNames.add(register.name);
    if (hasFields) result.registers.push(register);
    for (const adjustment of adjustments) {
      if (hasFields || adjustment.fieldName !== null) result.adjustments.push(adjustment);
    }
  });
  return result;
}
