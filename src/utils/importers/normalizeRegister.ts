import { truncateValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_SYMBOL_PREFIX_LENGTH } from '../model/limits';
import { SYMBOL_PREFIX_PATTERN, type Layout, type Register } from '../model/register';
import { deriveSymbolPrefix } from '../model/symbolPrefix';
import { createUniqueName } from '../text/names';
import type { Adjustment } from './importResult';
import { normalizeLayout } from './normalizeLayout';
import type { RawAdjustment, RawMetadata, RawRegister, ReportAdjustment } from './rawRegister';
import { ellipsizeMiddle, quoteText, shortenText } from './shortenText';

const ADDRESS_BIT_COUNT = 64;
const FALLBACK_REGISTER_NAME = 'Register';

export type NamedMetadata = Omit<Register, keyof Layout>;

export type NormalizedRegister = { register: Register; adjustments: Adjustment[] };

function normalizeAddress({ address = null }: RawMetadata, report: ReportAdjustment): string | null {
  if (address === null) return null;
  if (truncateValue(address, ADDRESS_BIT_COUNT) === address) return formatHex(address);
  report(`Address skipped: it doesn’t fit in ${ADDRESS_BIT_COUNT} bits.`);
  return null;
}

function normalizeSymbolPrefix(text: string): string {
  const isValid = SYMBOL_PREFIX_PATTERN.test(text) && text.length <= MAX_SYMBOL_PREFIX_LENGTH;
  return isValid ? text : deriveSymbolPrefix(text);
}

/** Gives the register a name that is not in `usedNames`, and appends each change to `adjustments`. */
export function normalizeMetadata(
  rawMetadata: RawMetadata,
  usedNames: ReadonlySet<string>,
  adjustments: RawAdjustment[],
): NamedMetadata {
  const report: ReportAdjustment = (message) => adjustments.push({ fieldName: null, message });
  const fullName = rawMetadata.name.trim() || FALLBACK_REGISTER_NAME;
  const name = createUniqueName(ellipsizeMiddle(fullName, MAX_NAME_LENGTH), usedNames, 'alt');
  if (name !== fullName) report(`Renamed from ${quoteText(fullName)}.`);
  return {
    name,
    description: shortenText(rawMetadata.description ?? '', MAX_DESCRIPTION_LENGTH, 'Description', report),
    groupName: shortenText(rawMetadata.groupName ?? '', MAX_NAME_LENGTH, 'Group name', report) || null,
    address: normalizeAddress(rawMetadata, report),
    symbolPrefix: normalizeSymbolPrefix(
      rawMetadata.symbolPrefix ?? (usedNames.has(fullName) ? name : fullName),
    ),
  };
}

export function assembleRegister(
  metadata: NamedMetadata,
  layout: Layout,
  adjustments: readonly RawAdjustment[],
): NormalizedRegister {
  return {
    register: { ...metadata, ...layout },
    adjustments: adjustments.map((adjustment) => ({ ...adjustment, registerName: metadata.name })),
  };
}

/** Converts `rawRegister` to a register that satisfies the data model and whose name is not in `usedNames`. */
export function normalizeRegister(
  rawRegister: RawRegister,
  usedNames: ReadonlySet<string> = new Set(),
): NormalizedRegister {
  const adjustments = rawRegister.adjustments?.slice() ?? [];
  const metadata = normalizeMetadata(rawRegister, usedNames, adjustments);
  const layout = normalizeLayout(rawRegister, adjustments);
  return assembleRegister(metadata, layout, adjustments);
}
