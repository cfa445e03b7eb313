import { MAX_NAME_LENGTH } from '../model/limits';
import type { Task } from '../tasks/runTask';
import { visitItems } from '../tasks/taskSteps';
import { formatCount } from '../text/formatCount';
import { createUniqueName } from '../text/names';
import { truncateText } from '../text/truncateText';
import type { ImportResult } from './importResult';
import { isReservedName } from './normalizeFields';
import { normalizeRegister } from './normalizeRegister';
import type { RawRegister } from './rawRegister';
import { quoteText } from './shortenText';

function describeDefaultAccess({ fields }: RawRegister): string | null {
  const fieldCount = fields.filter(
    ({ access, name }) => access === undefined && !isReservedName(name),
  ).length;
  return fieldCount === 0 ? null : `No access is given for ${formatCount(fieldCount, 'field')}. RW is used.`;
}

/** Tagging by position takes one step. Counting up from 1 is quadratic when thousands share a name. */
function renameDuplicate(
  rawRegister: RawRegister,
  index: number,
  usedNames: ReadonlySet<string>,
): RawRegister {
  const name = truncateText(rawRegister.name, MAX_NAME_LENGTH);
  if (!usedNames.has(name)) return rawRegister;
  const adjustment = { fieldName: null, message: `Renamed from ${quoteText(rawRegister.name)}.` };
  return {
    ...rawRegister,
    name: createUniqueName(name, usedNames, `alt ${index + 1}`),
    adjustments: [adjustment, ...(rawRegister.adjustments ?? [])],
  };
}

/**
 * Normalizes the registers of a header or a table. Such a register exists only through its fields, so one
 * whose fields were all skipped is omitted and only the reasons remain.
 */
export function* normalizeParsedRegisters(rawRegisters: readonly RawRegister[]): Task<ImportResult> {
  const result: ImportResult = { registers: [], adjustments: [] };
  const usedNames = new Set<string>();
  yield* visitItems(rawRegisters, (rawRegister, index) => {
    const { register, adjustments } = normalizeRegister(
      renameDuplicate(rawRegister, index, usedNames),
      usedNames,
    );
    const registerName = register.name;
    usedNames.add(registerName);
    const hasFields = register.fields.length > 0;
    if (hasFields) result.registers.push(register);
    for (const adjustment of adjustments) {
      if (hasFields || adjustment.fieldName !== null) result.adjustments.push(adjustment);
    }
    const message = hasFields ? describeDefaultAccess(rawRegister) : 'Skipped: it has no valid field.';
    if (message) result.adjustments.push({ registerName, fieldName: null, message, isNote: hasFields });
  });
  return result;
}
