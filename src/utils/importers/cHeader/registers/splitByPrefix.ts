import sumBy from 'lodash/sumBy';

import type { Task } from '../../../tasks/runTask';
import { getLastWord, isRegisterWord } from '../constants/macroNames';
import type { HeaderField } from '../fields/headerField';
import { hasOverlap, mergeMasks } from '../masks';

/** Fields whose stems all start with `prefix`, which may be empty. */
export type PrefixGroup = { prefix: string; fields: HeaderField[] };

export type PrefixGroups = Map<string, PrefixGroup>;

/** `ownFields` belong to a register named by the group's prefix. Each subgroup must be split in turn. */
type PrefixSplit = { ownFields: HeaderField[]; subgroups: PrefixGroup[] };

export function addToPrefixGroup(groups: PrefixGroups, prefix: string, field: HeaderField): void {
  const group = groups.get(prefix);
  if (group) group.fields.push(field);
  else groups.set(prefix, { prefix, fields: [field] });
}

function splitByNextWord({ prefix, fields }: PrefixGroup): PrefixSplit {
  const ownFields: HeaderField[] = [];
  const subgroups: PrefixGroups = new Map();
  for (const field of fields) {
    const wordEndIndex = field.stem.indexOf('_', prefix.length + 1);
    if (wordEndIndex === -1) ownFields.push(field);
    else addToPrefixGroup(subgroups, field.stem.slice(0, wordEndIndex), field);
  }
  return { ownFields, subgroups: Array.from(subgroups.values()) };
}

/** Whether the prefix names a register rather than a peripheral. */
function isRegisterPrefix(
  { prefix, fields }: PrefixGroup,
  { ownFields, subgroups }: PrefixSplit,
  isNamed: boolean,
): boolean {
  const hasLaterRegisterWord = ({ stem }: HeaderField): boolean =>
    stem.slice(prefix.length).split('_').slice(0, -1).some(isRegisterWord);
  if (ownFields.length > 0) return true;
  if (isNamed) return !fields.every(hasLaterRegisterWord);
  if (subgroups.length === 1 || hasOverlap(fields)) return false;
  if (prefix.includes('_')) return !fields.every(hasLaterRegisterWord);
  if (fields.some(hasLaterRegisterWord)) return false;
  // Names are usually PERIPHERAL_REGISTER_FIELD, so one word followed by several groups is a peripheral.
  return (
    fields.every(({ isPositional }) => isPositional) ||
    subgroups.some((subgroup) => subgroup.fields.length === 1)
  );
}

/** Returns the bits that more than one subgroup, or a subgroup and an own field, claim. */
function findSharedMask({ ownFields, subgroups }: PrefixSplit): bigint {
  let mergedMask = mergeMasks(ownFields);
  let sharedMask = 0n;
  for (const subgroup of subgroups) {
    const mask = mergeMasks(subgroup.fields);
    sharedMask |= mergedMask & mask;
    mergedMask |= mask;
  }
  return sharedMask;
}

/**
 * Decides whether the next word of the names in `group` belongs to a register's name or to a field's. The main
 * evidence is that the fields of one register do not overlap. `isDeclared` means that an address macro or a
 * comment names the prefix.
 */
function splitGroup(group: PrefixGroup, isDeclared: boolean): PrefixSplit {
  const split = splitByNextWord(group);
  const isNamed = isDeclared || isRegisterWord(getLastWord(group.prefix));
  if (!isRegisterPrefix(group, split, isNamed)) return split;

  const sharedMask = findSharedMask(split);
  if (!isNamed && (sharedMask !== 0n || split.subgroups.some(({ fields }) => hasOverlap(fields))))
    return split;

  const subgroups = split.subgroups.filter(
    ({ fields }) => fields.length > 1 && (mergeMasks(fields) & sharedMask) !== 0n,
  );
  const movedFields = new Set(subgroups.flatMap(({ fields }) => fields));
  return { ownFields: group.fields.filter((field) => !movedFields.has(field)), subgroups };
}

/** Splits `declaredGroups`, and visits one group per register. A group with an empty prefix declares nothing. */
export function* splitByPrefix(
  declaredGroups: PrefixGroups,
  visitRegister: (group: PrefixGroup) => void,
): Task<void> {
  const queue = Array.from(declaredGroups.values());
  const fieldCount = sumBy(queue, ({ fields }) => fields.length);
  let assignedCount = 0;
  for (const [index, group] of queue.entries()) {
    const { ownFields, subgroups } = splitGroup(group, index < declaredGroups.size && group.prefix !== '');
    if (ownFields.length > 0) visitRegister({ prefix: group.prefix, fields: ownFields });
    subgroups.forEach((subgroup) => queue.push(subgroup));
    assignedCount += ownFields.length;
    yield assignedCount / fieldCount;
  }
}
