import type { RegisterReset } from '../../../layout/resetValue';
import type { RawAdjustment } from '../../rawRegister';
import type { Constant } from '../constant';
import { getFirstDefinition, markMacrosAsUsed, type HeaderField } from '../fields/headerField';
import { findLongestPrefix } from '../macroNames';
import { getRegisterName } from './addressMacros';
import { matchHeading, type Heading } from './headings';
import type { Outline } from './outlineHeader';
import type { RegisterFacts } from './registerFacts';
import type { PrefixGroup } from './splitByPrefix';

/** The fields of one register, with the evidence that names it. */
export type RegisterGroup = {
  /** Empty if the macros have no common prefix. */
  name: string;
  fields: HeaderField[];
  heading: Heading | null;
  addressMacro: Constant | null;
  reset: RegisterReset | null;
  adjustments: RawAdjustment[];
};

/** The evidence in one header, and the registers found so far. */
export type GroupingContext = Outline & {
  constants: readonly Constant[];
  structMembers: ReadonlyMap<string, RegisterFacts>;
  groups: Map<string, RegisterGroup>;
};

/** `isCertain` is false if the prefix may be a peripheral's, as with `#define SENSOR_ADDR 0x76`. */
type DeclaredPrefix = { prefix: string; isCertain: boolean };

/** Returns the prefix of `stem` that a heading, a struct member or an address macro names as a register. */
export function findDeclaredPrefix(
  context: GroupingContext,
  stem: string,
  heading: Heading | null,
): DeclaredPrefix | null {
  const headingPrefix = matchHeading(heading, stem);
  const certainPrefix = headingPrefix?.includes('_')
    ? headingPrefix
    : (findLongestPrefix(stem, context.structMembers) ?? stem.slice(0, Math.max(stem.lastIndexOf('__'), 0)));
  if (certainPrefix !== '') return { prefix: certainPrefix, isCertain: true };

  const prefix = findLongestPrefix(stem, context.addressMacros) ?? headingPrefix;
  return prefix === null ? null : { prefix, isCertain: false };
}

/** A prose heading describes only the macro directly below it. */
function findOwnHeading({ headings }: GroupingContext, field: HeaderField): Heading | null {
  const { index } = getFirstDefinition(field);
  const heading = headings[index] ?? null;
  const isOwnHeading =
    field.kind === 'labeled' || heading !== headings[index - 1] || matchHeading(heading, field.stem) !== null;
  return isOwnHeading ? heading : null;
}

export function getGroupName({ addressMacros }: GroupingContext, registerPrefix: string): string {
  const addressMacro = addressMacros.get(registerPrefix);
  return addressMacro ? getRegisterName(addressMacro) : registerPrefix;
}

/** A field that shares its stem with its register takes the last word, with any index: `KEY_0` for `OTP_KEY_0`. */
function getWholeFieldName(stem: string): string {
  return /[^_]+(?:_\d+)*$/.exec(stem)?.[0] ?? stem;
}

/** Adds `fields` to a register, and names each one by the rest of its stem after `prefix`. */
export function addToGroup(
  context: GroupingContext,
  { prefix, fields }: PrefixGroup,
  registerPrefix = prefix,
): RegisterGroup {
  const name = getGroupName(context, registerPrefix);
  const group = context.groups.get(name) ?? {
    name,
    fields: [],
    heading: fields[0] ? findOwnHeading(context, fields[0]) : null,
    addressMacro: context.addressMacros.get(registerPrefix) ?? null,
    reset: null,
    adjustments: [],
  };
  context.groups.set(name, group);
  if (group.addressMacro) group.addressMacro.isUsed = true;
  if (name.endsWith(`_${registerPrefix}`)) {
    reportGroupAdjustment(
      group,
      `Its fields are the macros that start with ${registerPrefix}, the end of its name.`,
    );
  }
  for (const field of fields) {
    field.name ||= field.stem.slice(prefix.length).replace(/^_+/, '') || getWholeFieldName(field.stem);
    markMacrosAsUsed(field);
    group.fields.push(field);
  }
  return group;
}

export function reportGroupAdjustment({ adjustments }: RegisterGroup, message: string): void {
  if (!adjustments.some((adjustment) => adjustment.message === message)) {
    adjustments.push({ fieldName: null, message });
  }
}
