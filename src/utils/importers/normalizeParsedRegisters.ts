import type { Task } from '../tasks/runTask';
import { visitItems } from '../tasks/taskSteps';
import { formatCount } from '../text/formatCount';
import type { ImportResult } from './importResult';
import { isReservedName } from './normalizeFields';
import { normalizeRegister } from './normalizeRegister';
import type { RawRegister } from './rawRegister';

function describeDefaultAccess({ fields }: RawRegister): string | null {
  const fieldCount = fields.filter(
    ({ access, name }) => access === undefined && !isReservedName(name),
  ).length;
  return fieldCount === 0 ? null : `No access is given for ${formatCount(fieldCount, 'field')}. RW is used.`;
}

/**
 * Normalizes the registers of a header or a table. Such a register exists only through its fields, so one
 * whose fields were all skipped is omitted and only the reasons remain.
 */
export function* normalizeParsedRegisters(rawRegisters: readonly RawRegister[]): Task<ImportResult> {
  const result: ImportResult = { registers: [], adjustments: [] };
  const usedNames = new Set<string>();
  yield* visitItems(rawRegisters, (rawRegister) => {
    const { register, adjustments } = normalizeRegister(rawRegister, usedNames);
    const registerName = register.name;
    usedNames.add(registerName);
    const hasFields = register.fields.length > 0;
    if (hasFields) result.registers.push(register);
    for (const adjustment of adjustments) {
      if (hasFields || adjustment.fieldName !== null) result.adjustments.push(adjustment);
    }
    const message = hasFields ? describeDefaultAccess(rawRegister) : 'Skipped: it has no valid field.';
    if (message) result.adjustments.push({ registerName, fieldName: null, message });
  });
  return result;
}
