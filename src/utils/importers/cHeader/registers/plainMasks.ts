import type { Task } from '../../../tasks/runTask';
import { runPhases, scaleProgress, visitItems } from '../../../tasks/taskSteps';
import { isAlias, isFieldValue, takeFollowingConstants, type Constant } from '../constant';
import type { HeaderField } from '../fields/headerField';
import { createSingleField } from '../fields/singleFields';
import { findSequenceStarts } from '../fields/valueSequences';
import {
  findLongestPrefix,
  getLastWord,
  hasNumberSuffix,
  hasPrefix,
  isRegisterWord,
  removeLastWord,
} from '../macroNames';
import { containsMask, isSingleBit, mergeMasks } from '../masks';
import { isExplicitAddress } from './addressMacros';
import {
  addToGroup,
  findDeclaredPrefix,
  getGroupName,
  reportGroupAdjustment,
  type GroupingContext,
} from './registerGroup';
import { addToPrefixGroup, splitByPrefix, type PrefixGroup } from './splitByPrefix';

// A plain number such as 0x10 can be a mask, an address or a value. It is a mask only if the numbers around it
// behave like the fields of one register.

const BASE_NAME_PATTERN = /(?:^|_)BASE(?:_|$)/;
const NON_REGISTER_PREFIX_PATTERN = /(?:^|_)(?:REG|ADDR|CMD)$/;

/** The share of a declared register's numbers that must be valid masks. The rest are usually choices. */
const MIN_VALID_MASK_RATIO = 0.5;

const PLAIN_MASKS_MESSAGE = 'Plain numbers are read as masks: they share its prefix and don’t overlap.';

function isCandidate(constant: Constant, constants: readonly Constant[]): boolean {
  if (constant.isUsed || constant.value === null || BASE_NAME_PATTERN.test(constant.name)) return false;
  if (isExplicitAddress(constant, constants) || isFieldValue(constant) || constant.macro.body.includes('|'))
    return false;
  return constant.notation === 'hex' || (constant.notation === 'shift' && isAlias(constant));
}

/** In ST's older headers, `CFGR_SW 0x3` is followed by its bits and its choices. */
function createCandidateField(constant: Constant, constants: readonly Constant[]): HeaderField {
  const field = createSingleField(constant);
  const members = takeFollowingConstants(
    constant,
    constants,
    ({ isUsed, name, value }) =>
      !isUsed && value !== null && hasPrefix(name, field.stem) && containsMask(field.mask, value),
  );
  return members.length > 1 ? { ...field, members } : field;
}

function selectValidMasks(context: GroupingContext, { prefix, fields }: PrefixGroup): HeaderField[] {
  const memberConstants = new Set(fields.flatMap(({ members }) => members));
  let assignedMask = mergeMasks(context.groups.get(getGroupName(context, prefix))?.fields ?? []);
  return fields.filter(({ mask, definitions, members }) => {
    if (mask === 0n || (mask & assignedMask) !== 0n) return false;
    // A sequence of choices can end at the next mask by coincidence.
    const isInSequence = findSequenceStarts(definitions[0], context.constants).some(
      (start) => !memberConstants.has(start),
    );
    if (isInSequence && members.length === 0) return false;
    assignedMask |= mask;
    return true;
  });
}

function addCertainMasks(context: GroupingContext, prefixGroup: PrefixGroup): void {
  const validFields = new Set(selectValidMasks(context, prefixGroup));
  const isNonContiguous = ({ mask, definitions }: HeaderField): boolean => mask !== definitions[0].value;
  const fields = prefixGroup.fields.filter((field) => validFields.has(field) || isNonContiguous(field));
  if (fields.length === 0) return;

  const group = addToGroup(context, { prefix: prefixGroup.prefix, fields });
  // Beside fields that have role suffixes, a plain number may be something else.
  if (group.fields.length > fields.length) reportGroupAdjustment(group, PLAIN_MASKS_MESSAGE);
}

function addProbableMasks(context: GroupingContext, prefixGroup: PrefixGroup, minValidRatio: number): void {
  const fields = selectValidMasks(context, prefixGroup);
  const hasOtherFields = context.groups.has(getGroupName(context, prefixGroup.prefix));
  const hasFlags = fields.length > 1 && fields.some(({ mask }) => isSingleBit(mask));
  if (!(hasOtherFields || hasFlags) || fields.length < prefixGroup.fields.length * minValidRatio) return;

  const group = addToGroup(context, { prefix: prefixGroup.prefix, fields });
  reportGroupAdjustment(group, PLAIN_MASKS_MESSAGE);
}

function addUndeclaredMasks(context: GroupingContext, group: PrefixGroup): void {
  if (NON_REGISTER_PREFIX_PATTERN.test(group.prefix)) return;
  addProbableMasks(context, group, isRegisterWord(getLastWord(group.prefix)) ? MIN_VALID_MASK_RATIO : 1);
}

/** Adds the fields that are written as a plain number, or as an alias of another register's field. */
export function* groupPlainMasks(context: GroupingContext): Task<void> {
  const { constants, headings, groups } = context;
  const certainGroups = new Map<string, PrefixGroup>();
  const declaredGroups = new Map<string, PrefixGroup>();
  const undeclaredGroups = new Map<string, PrefixGroup>();
  let nextIndex = 0;

  function addCandidate(constant: Constant): void {
    if (constant.index < nextIndex || !isCandidate(constant, constants)) return;
    const parentName = removeLastWord(constant.name);
    const declared = findDeclaredPrefix(context, `${parentName}_`, headings[constant.index] ?? null);
    if (hasNumberSuffix(constant.name) && !(declared?.isCertain && isSingleBit(constant.value ?? 0n))) return;

    const field = createCandidateField(constant, constants);
    nextIndex = constant.index + field.members.length + 1;
    const prefix = declared?.prefix ?? findLongestPrefix(parentName, groups);
    if (prefix !== null)
      addToPrefixGroup(declared?.isCertain ? certainGroups : declaredGroups, prefix, field);
    else if (!isAlias(constant)) addToPrefixGroup(undeclaredGroups, '', field);
  }

  function* groupUndeclaredMasks(): Task<void> {
    const prefixGroups = yield* scaleProgress(splitByPrefix(Array.from(undeclaredGroups.values())), 0, 0.5);
    yield* scaleProgress(
      visitItems(prefixGroups, (group) => addUndeclaredMasks(context, group)),
      0.5,
      1,
    );
  }

  yield* runPhases(
    () => visitItems(constants, addCandidate),
    () => visitItems(Array.from(certainGroups.values()), (group) => addCertainMasks(context, group)),
    () =>
      visitItems(Array.from(declaredGroups.values()), (group) =>
        addProbableMasks(context, group, MIN_VALID_MASK_RATIO),
      ),
    groupUndeclaredMasks,
  );
}
