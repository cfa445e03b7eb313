import type { Task } from '../../../tasks/runTask';
import { scaleProgress, visitItems } from '../../../tasks/taskSteps';
import { isAlias, takeFollowingConstants, type Constant } from '../evaluateConstants';
import { createHeaderField, getConstantMask, type HeaderField } from '../fields/headerField';
import { findSequenceStarts } from '../fields/valueSequences';
import { findLongestPrefix, hasPrefix, removeLastWord } from '../macroNames';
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

const NON_MASK_NAME_PATTERN = /(?:^|_)BASE(?:_|$)|_\d+$/;
const NON_REGISTER_PREFIX_PATTERN = /(?:^|_)(?:REG|ADDR|CMD)$/;

/** The share of a declared register's numbers that must be valid masks. The rest are usually choices. */
const MIN_VALID_MASK_RATIO = 0.5;

const PLAIN_MASKS_MESSAGE = 'Plain numbers are read as masks: they share its prefix and don’t overlap.';

function isCandidate(constant: Constant, constants: readonly Constant[]): boolean {
  if (constant.isUsed || constant.value === null || NON_MASK_NAME_PATTERN.test(constant.name)) return false;
  if (isExplicitAddress(constant, constants) || constant.macro.body.includes('|')) return false;
  return constant.notation === 'hex' || (constant.notation === 'shift' && isAlias(constant));
}

/** In ST's older headers, `CFGR_SW 0x3` is followed by its bits and its choices. */
function createCandidateField(constant: Constant, constants: readonly Constant[]): HeaderField {
  const field = createHeaderField('single', constant.name, [constant], getConstantMask(constant));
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

/** Adds the fields that are written as a plain number, or as an alias of another register's field. */
export function* groupPlainMasks(context: GroupingContext): Task<void> {
  const { constants, headings, groups } = context;
  const certainGroups = new Map<string, PrefixGroup>();
  const declaredGroups = new Map<string, PrefixGroup>();
  const undeclaredGroups = new Map<string, PrefixGroup>();
  let nextIndex = 0;

  function addCandidate(constant: Constant): void {
    if (constant.index < nextIndex || !isCandidate(constant, constants)) return;
    const field = createCandidateField(constant, constants);
    nextIndex = constant.index + field.members.length + 1;

    const parentName = removeLastWord(constant.name);
    const declared = findDeclaredPrefix(context, `${parentName}_`, headings[constant.index] ?? null);
    const prefix = declared?.prefix ?? findLongestPrefix(parentName, groups);
    if (prefix !== null)
      addToPrefixGroup(declared?.isCertain ? certainGroups : declaredGroups, prefix, field);
    else if (!isAlias(constant)) addToPrefixGroup(undeclaredGroups, '', field);
  }

  const addCertainGroup = (group: PrefixGroup): void => addCertainMasks(context, group);
  const addDeclaredGroup = (group: PrefixGroup): void =>
    addProbableMasks(context, group, MIN_VALID_MASK_RATIO);
  function addInferredGroup(group: PrefixGroup): void {
    if (!NON_REGISTER_PREFIX_PATTERN.test(group.prefix)) addProbableMasks(context, group, 1);
  }

  yield* scaleProgress(visitItems(constants, addCandidate), 0, 0.5);
  yield* scaleProgress(visitItems(Array.from(certainGroups.values()), addCertainGroup), 0.5, 0.7);
  yield* scaleProgress(visitItems(Array.from(declaredGroups.values()), addDeclaredGroup), 0.7, 0.8);
  const inferredGroups = yield* scaleProgress(splitByPrefix(Array.from(undeclaredGroups.values())), 0.8, 0.9);
  yield* scaleProgress(visitItems(inferredGroups, addInferredGroup), 0.9, 1);
}
