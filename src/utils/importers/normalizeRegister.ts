import { truncateValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_SYMBOL_PREFIX_LENGTH } from '../model/limits';
import { SYMBOL_PREFIX_PATTERN, type Register } from '../model/register';
import { deriveSymbolPrefix } from '../model/symbolPrefix';
import { createUniqueName } from '../text/names';
import { truncateText } from '../text/truncateText';
import type { Adjustment, ImportResult } from './importResult';
import { normalizeLayout } from './normalizeLayout';
import type { RawAdjustment, RawRegister, ReportAdjustment } from './rawRegister';
import { quoteText, shortenText } from './shortenText';

const ADDRESS_BIT_COUNT = 64;
const FALLBACK_REGISTER_NAME = 'Register';

export type NormalizedRegister = { register: Register; adjustments: Adjustment[] };

function normalizeAddress({ address = null }: RawRegister, report: ReportAdjustment): string | null {
  if (address === null) return null;
  if (truncateValue(address, ADDRESS_BIT_COUNT) === address) return formatHex(address);
  report(`Address skipped: it doesn’t fit in ${ADDRESS_BIT_COUNT} bits.`);
  return null;
}

function normalizeSymbolPrefix(text: string): string {
  const isValid = SYMBOL_PREFIX_PATTERN.test(text) && text.length <= MAX_SYMBOL_PREFIX_LENGTH;
  return isValid ? text : deriveSymbolPrefix(text);
}

/** Converts `rawRegister` to a register that satisfies the data model and whose name is not in `usedNames`. */
export function normalizeRegister(
  rawRegister: RawRegister,
  usedNames: ReadonlySet<string> = new Set(),
): NormalizedRegister {
  const rawAdjustments: RawAdjustment[] = rawRegister.adjustments?.slice() ?? [];
  const report: ReportAdjustment = (message) => rawAdjustments.push({ fieldName: null, message });

  const fullName = rawRegister.name.trim() || FALLBACK_REGISTER_NAME;
  const name = createUniqueName(truncateText(fullName, MAX_NAME_LENGTH), usedNames, 'alt');
  if (name !== fullName) report(`Renamed from ${quoteText(fullName)}.`);

  const { width, fields } = normalizeLayout(rawRegister, rawAdjustments);
  const register: Register = {
    name,
    width,
    fields,
    description: shortenText(rawRegister.description ?? '', MAX_DESCRIPTION_LENGTH, 'Description', report),
    groupName: shortenText(rawRegister.groupName ?? '', MAX_NAME_LENGTH, 'Group name', report) || null,
    address: normalizeAddress(rawRegister, report),
    symbolPrefix: normalizeSymbolPrefix(
      rawRegister.symbolPrefix ?? (usedNames.has(fullName) ? name : fullName),
    ),
  };
  const adjustments = rawAdjustments.map(({ fieldName, message }) => ({
    registerName: name,
    fieldName,
    message,
  }));
  return { register, adjustments };
}

export function createImportResult(normalizedRegisters: readonly NormalizedRegister[]): ImportResult {
  return {
    registers: normalizedRegisters.map(({ register }) => register),
    adjustments: normalizedRegisters.flatMap(({ adjustments }) => adjustments),
  };
}

/** Register names in the result are unique, so `Adjustment.registerName` identifies one register. */
export function normalizeRegisters(rawRegisters: readonly RawRegister[]): ImportResult {
  const usedNames = new Set<string>();
  const normalizedRegisters = rawRegisters.map((rawRegister) => {
    const normalizedRegister = normalizeRegister(rawRegister, usedNames);
    usedNames.add(normalizedRegister.register.name);
    return normalizedRegister;
  });
  return createImportResult(normalizedRegisters);
}
