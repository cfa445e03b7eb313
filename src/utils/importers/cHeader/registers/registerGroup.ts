import type { RegisterReset } from '../../../layout/resetValue';
import { createNote, type RawAdjustment } from '../../rawRegister';
import { getRegisterName } from '../constants/addressMacros';
import type { Constant } from '../constants/constant';
import { matchHeading, type Heading } from '../constants/headings';
import { findLongestPrefix } from '../constants/macroNames';
import { getFirstDefinition, markMacrosAsUsed, type HeaderField } from '../fields/headerField';
import type { RegisterFacts } from '../registerFacts';
import type { Outline } from './outlineHeader';
import type { PrefixGroup } from './splitByPrefix';

/** The fields of one register, with the evidence that names it. */
export type RegisterGroup = {
  /** Empty if the macros have no common prefix. */
  name: string;
  fields: HeaderField[];
  heading: Heading | null;
  structMember: RegisterFacts | undefined;
  addressMacro: Constant | undefined;
  reset?: RegisterReset | null;
  adjustments: RawAdjustment[];
};

/** The evidence in one header, and the registers found so far. */
export type GroupingContext = Outline & {
  structMembers: ReadonlyMap<string, RegisterFacts>;
  groups: Map<string, RegisterGroup>;
};

/** `isCertain` is false if the prefix may be a peripheral's, as with `#define SENSOR_ADDR 0x76`. */
type DeclaredPrefix = { prefix: string; isCertain: boolean };

/** Returns the prefix of `stem` that a heading, a struct member or an address macro names as a register. */
export function findDeclaredPrefix(
  { headings, structMembers, addressMacros }: GroupingContext,
  stem: string,
  { index }: Constant,
): DeclaredPrefix | null {
  const headingPrefix = matchHeading(headings[index] ?? null, stem);
  if (headingPrefix?.includes('_')) return { prefix: headingPrefix, isCertain: true };

  // AMD ends the register's name with two underscores.
  const certainPrefix =
    findLongestPrefix(stem, structMembers) ?? stem.slice(0, Math.max(stem.lastIndexOf('__'), 0));
  if (certainPrefix !== '') return { prefix: certainPrefix, isCertain: true };

  const prefix = findLongestPrefix(stem, addressMacros) ?? headingPrefix;
  return prefix === null ? null : { prefix, isCertain: false };
}

/** A prose heading describes only the macro directly below it. */
function findOwnHeading({ headings }: GroupingContext, field: HeaderField): Heading | null {
  const { index } = getFirstDefinition(field);
  const heading = headings[index] ?? null;
  return heading !== headings[index - 1] || matchHeading(heading, field.stem) !== null ? heading : null;
}

export function getGroupName({ addressMacros }: GroupingContext, registerPrefix: string): string {
  const addressMacro = addressMacros.get(registerPrefix);
  return addressMacro ? getRegisterName(addressMacro) : registerPrefix;
}

/** A field that shares its stem with its register takes the last word, with any index: `KEY_0` for `OTP_KEY_0`. */
function getFieldName(stem: string, prefix: string): string {
  return stem.slice(prefix.length).replace(/^_+/, '') || (/[^_]+(?:_\d+)*$/.exec(stem)?.[0] ?? stem);
}

export function addGroupAdjustment({ adjustments }: RegisterGroup, adjustment: RawAdjustment): void {
  if (!adjustments.some(({ message }) => message === adjustment.message)) adjustments.push(adjustment);
}

/** Adds `fields` to the register `registerPrefix`, and names each one by the rest of its stem after `prefix`. */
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
    structMember: context.structMembers.get(name),
    addressMacro: context.addressMacros.get(registerPrefix),
    adjustments: [],
  };
  context.groups.set(name, group);
  if (group.addressMacro) group.addressMacro.isUsed = true;
  if (name.endsWith(`_${registerPrefix}`)) {
    const message = `Its fields are the macros that start with ${registerPrefix}, the end of its name.`;
    addGroupAdjustment(group, createNote(message));
  }
  for (const field of fields) {
    field.name = getFieldName(field.stem, prefix);
    markMacrosAsUsed(field);
    group.fields.push(field);
  }
  return group;
}
