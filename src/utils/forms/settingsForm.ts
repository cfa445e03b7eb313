import { formatAddress, formatHex } from '../bits/formatValue';
import { parseHexValue } from '../bits/parseValue';
import { getParseError, type ParseResult } from '../errors/parseResult';
import { describeWidthConflict } from '../layout/widthChange';
import { isTemplate, type LayoutOwner } from '../model/layoutOwner';
import { MAX_REGISTER_WIDTH } from '../model/limits';
import { SYMBOL_PREFIX_PATTERN, type Layout, type Register } from '../model/register';
import type { SettingsForm } from '../model/settingsForm';
import { deriveSymbolPrefix } from '../model/symbolPrefix';
import { parseName } from '../text/names';
import { parseOptional } from './parseOptional';

export type Settings = Omit<Register, 'fields'>;

type EvaluatedSettingsForm = {
  /** `null` while there is an error. */
  settings: Settings | null;
  errors: Partial<Record<keyof Settings, string>>;
};

/** A template has no group, address or prefix. Its form holds valid defaults for them, which are not stored. */
export function createSettingsForm(owner: LayoutOwner): SettingsForm {
  const project = isTemplate(owner) ? null : owner;
  return {
    name: owner.name,
    description: owner.description,
    width: owner.width,
    groupName: project?.groupName ?? '',
    address: project?.address ? formatAddress(project.address) : '',
    symbolPrefix: project?.symbolPrefix ?? deriveSymbolPrefix(owner.name),
  };
}

function parseSymbolPrefix(text: string): ParseResult<string> {
  const symbolPrefix = text.trim().replace(/[a-z]+/g, (letters) => letters.toUpperCase());
  if (SYMBOL_PREFIX_PATTERN.test(symbolPrefix)) return { status: 'valid', value: symbolPrefix };
  return { status: 'invalid', message: 'Start with a letter, then use letters, digits and underscores.' };
}

export function evaluateSettingsForm(form: SettingsForm, layout: Layout): EvaluatedSettingsForm {
  const name = parseName(form.name);
  const groupName = parseOptional(form.groupName, parseName);
  const address = parseOptional(form.address, (text) => parseHexValue(text, MAX_REGISTER_WIDTH));
  const symbolPrefix = parseSymbolPrefix(form.symbolPrefix);
  const errors = {
    name: getParseError(name),
    groupName: getParseError(groupName),
    address: getParseError(address),
    symbolPrefix: getParseError(symbolPrefix),
    width: form.width === layout.width ? undefined : describeWidthConflict(layout.fields, form.width),
  };

  const isValid =
    name.status === 'valid' &&
    groupName.status === 'valid' &&
    address.status === 'valid' &&
    symbolPrefix.status === 'valid';
  if (!isValid || errors.width) return { settings: null, errors };

  const settings = {
    name: name.value,
    description: form.description.trim(),
    width: form.width,
    groupName: groupName.value,
    address: address.value === null ? null : formatHex(address.value),
    symbolPrefix: symbolPrefix.value,
  };
  return { settings, errors };
}
