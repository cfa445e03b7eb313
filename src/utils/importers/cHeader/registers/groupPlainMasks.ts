import type { Task } from '../../../tasks/runTask';
import { runPhases, visitItems } from '../../../tasks/taskSteps';
import { isExplicitAddress } from '../constants/addressMacros';
import {
  findSequenceStarts,
  isAlias,
  isFieldValue,
  takeNeighbors,
  type Constant,
} from '../constants/constant';
import {
  findLongestPrefix,
  getLastWord,
  hasNumberSuffix,
  hasPrefix,
  isRegisterWord,
  removeLastWord,
} from '../constants/macroNames';
import { createValueField, type HeaderField } from '../fields/headerField';
import { containsMask, isSingleBit, mergeMasks } from '../masks';
import {
  addGroupAdjustment,
  addToGroup,
  findDeclaredPrefix,
  getGroupName,
  type GroupingContext,
} from './registerGroup';
import { addToPrefixGroup, splitByPrefix, type PrefixGroup, type PrefixGroups } from './splitByPrefix';

// A plain number such as 0x10 can be a mask, an address or a value. It is a mask only if the numbers around it
// behave like the fields of one register.

const BASE_NAME_PATTERN = /(?:^|_)BASE(?:ADDR|ADDRESS)?(?:_|$)/;
/** The prefix of a list of register addresses or commands. */
const NON_REGISTER_PREFIX_PATTERN = /(?:^|_)(?:REG|ADDR|CMD)$/;

/** The share of a declared register's numbers that must be valid masks. The rest are usually choices. */
const MIN_VALID_MASK_RATIO = 0.5;

const PLAIN_MASKS_ADJUSTMENT = {
  fieldName: null,
  message: 'Plain numbers are read as masks: they share its prefix and don’t overlap.',
};

function isCandidate(constant: Constant): boolean {
  const { isUsed, name, value, notation, macro } = constant;
  if (isUsed || value === null || BASE_NAME_PATTERN.test(name) || macro.body.includes('|')) return false;
  if (isExplicitAddress(constant) || isFieldValue(constant)) return false;
  return notation === 'hex' || (notation === 'shift' && isAlias(constant));
}

/** In ST's older headers, `CFGR_SW 0x3` is followed by its bits and its choices. */
function createCandidateField(constant: Constant): HeaderField {
  const field = createValueField(constant);
  const members = takeNeighbors(
    constant,
    'next',
    ({ isUsed, name, value }) =>
      !isUsed && value !== null && hasPrefix(name, field.stem) && containsMask(field.mask, value),
  );
  return members.length > 1 ? { ...field, members } : field;
}

/** Keeps the candidates that overlap no earlier field and are not part of a sequence of offsets or choices. */
function selectValidMasks(context: GroupingContext, { prefix, fields }: PrefixGroup): HeaderField[] {
  const memberConstants = new Set(fields.flatMap(({ members }) => members));
  let assignedMask = mergeMasks(context.groups.get(getGroupName(context, prefix))?.fields ?? []);
  return fields.filter(({ mask, definitions, members }) => {
    if (mask === 0n || (mask & assignedMask) !== 0n) return false;
    // A sequence of choices can end at the next mask by coincidence.
    const isInSequence = findSequenceStarts(definitions[0]).some((start) => !memberConstants.has(start));
    if (isInSequence && members.length === 0) return false;
    assignedMask |= mask;
    return true;
  });
}

/** The register certainly exists, so a mask that is not contiguous is listed as a skipped field. */
function addCertainMasks(context: GroupingContext, prefixGroup: PrefixGroup): void {
  const validFields = new Set(selectValidMasks(context, prefixGroup));
  const fields = prefixGroup.fields.filter(
    (field) => validFields.has(field) || field.mask !== field.definitions[0].value,
  );
  if (fields.length === 0) return;

  const group = addToGroup(context, { prefix: prefixGroup.prefix, fields });
  // Beside fields that have role suffixes, a plain number may be something else.
  if (group.fields.length > fields.length) addGroupAdjustment(group, PLAIN_MASKS_ADJUSTMENT);
}

function addProbableMasks(context: GroupingContext, prefixGroup: PrefixGroup, minValidRatio: number): void {
  const { prefix } = prefixGroup;
  const fields = selectValidMasks(context, prefixGroup);
  const hasOtherFields = context.groups.has(getGroupName(context, prefix));
  const hasFlags = fields.length > 1 && fields.some(({ mask }) => isSingleBit(mask));
  if (!(hasOtherFields || hasFlags) || fields.length < prefixGroup.fields.length * minValidRatio) return;
  addGroupAdjustment(addToGroup(context, { prefix, fields }), PLAIN_MASKS_ADJUSTMENT);
}

function addUndeclaredMasks(context: GroupingContext, group: PrefixGroup): void {
  if (NON_REGISTER_PREFIX_PATTERN.test(group.prefix)) return;
  addProbableMasks(context, group, isRegisterWord(getLastWord(group.prefix)) ? MIN_VALID_MASK_RATIO : 1);
}

/** Adds the fields that are written as a plain number, or as an alias of another register's field. */
export function groupPlainMasks(context: GroupingContext, constants: readonly Constant[]): Task<void> {
  const certainGroups: PrefixGroups = new Map();
  const declaredGroups: PrefixGroups = new Map();
  const undeclaredGroups: PrefixGroups = new Map();
  let nextIndex = 0;

  function addCandidate(constant: Constant): void {
    if (constant.index < nextIndex || !isCandidate(constant)) return;
    const parentName = removeLastWord(constant.name);
    const declared = findDeclaredPrefix(context, `${parentName}_`, constant);
    if (hasNumberSuffix(constant.name) && !(declared?.isCertain && isSingleBit(constant.value ?? 0n))) return;

    const field = createCandidateField(constant);
    nextIndex = constant.index + field.members.length + 1;
    const prefix = declared?.prefix ?? findLongestPrefix(parentName, context.groups);
    if (prefix === null) {
      if (!isAlias(constant)) addToPrefixGroup(undeclaredGroups, '', field);
    } else if (declared?.isCertain) {
      addToPrefixGroup(certainGroups, prefix, field);
    } else if (!NON_REGISTER_PREFIX_PATTERN.test(parentName.slice(prefix.length))) {
      addToPrefixGroup(declaredGroups, prefix, field);
    }
  }

  return runPhases(
    () => visitItems(constants, addCandidate),
    () => visitItems([...certainGroups.values()], (group) => addCertainMasks(context, group)),
    () =>
      visitItems([...declaredGroups.values()], (group) =>
        addProbableMasks(context, group, MIN_VALID_MASK_RATIO),
      ),
    () => splitByPrefix(undeclaredGroups, (group) => addUndeclaredMasks(context, group)),
  );
}
