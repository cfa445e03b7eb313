import type { Task } from '../../../tasks/runTask';
import { runPhases, visitItems } from '../../../tasks/taskSteps';
import { findSequenceStarts, isAlias, takeNeighbors, type Constant } from '../constants/constant';
import { getLastWord, hasPrefix, removeLastWord } from '../constants/macroNames';
import { containsMask, isContiguousMask, isSingleBit } from '../masks';
import { createHeaderField, getConstantMask, markMacrosAsUsed, type HeaderField } from './headerField';
import { findParentField, type FieldsByStem } from './parentField';
import { resolveMask } from './resolveMask';
import { assignRoles, findDoubtfulPosition, ROLE_SUFFIXES, type Family } from './suffixRoles';

type Families = Map<string, Family>;

function addRoleMacro(families: Families, constant: Constant): void {
  const suffix = getLastWord(constant.name).toUpperCase();
  if (constant.isUsed || !ROLE_SUFFIXES.has(suffix)) return;
  const rawStem = removeLastWord(constant.name);
  // AMD writes `REG__FIELD__SHIFT` beside `REG__FIELD_MASK`.
  const stem = suffix === 'SHIFT' && /__.+_$/.test(rawStem) ? rawStem.slice(0, -1) : rawStem;
  const family = families.get(stem);
  if (family) family.set(suffix, constant);
  else if (stem !== '') families.set(stem, new Map<string, Constant>().set(suffix, constant));
}

/** Beside `ERR_MASK_S` and `ERR_MASK_M`, `ERR_MASK` is that field's own macro and not the mask of ERR. */
function addStemMacro(families: Families, constant: Constant): void {
  const family = families.get(constant.name);
  if (!family) return;
  const parentFamily = families.get(removeLastWord(constant.name));
  const suffix = getLastWord(constant.name);
  if (suffix === 'MASK' && parentFamily?.has('SHIFT') && !constant.macro.parameters) return;
  if (family.size > 1) parentFamily?.delete(suffix);
  family.set('', constant);
}

/** `EN_BIT_POS` is the position of `EN_MASK`, unless it has its own family, as `STOP_BIT_POS` may. */
function mergeBitPosition(families: Families, stem: string): void {
  if (!stem.endsWith('_BIT')) return;
  const family = families.get(stem);
  const parentFamily = families.get(removeLastWord(stem));
  const position = family?.get('POS') ?? family?.get('SHIFT') ?? family?.get('OFFSET');
  if (!position || family?.size !== 1 || !parentFamily || assignRoles(parentFamily).position) return;
  parentFamily.set('BITPOS', position);
  families.delete(stem);
}

/** `CR1_M` beside `CR1_UE`, or `RX_MSK` where `RX` is another bit: the suffix is part of the field's name. */
function isSuffixInName(mask: Constant, stem: string, family: Family): boolean {
  const { value, notation, previous, next } = mask;
  if (value === null) return false;
  const isDisjointMask = ({ value: other }: Constant): boolean =>
    other !== null && isContiguousMask(other) && (other & value) === 0n;
  const stemMacro = family.get('');
  if (stemMacro?.notation === 'shift' && isDisjointMask(stemMacro)) return true;

  const suffix = getLastWord(mask.name);
  if (suffix !== 'M' && !(notation === 'shift' && isSingleBit(value))) return false;
  return [previous, next].some(
    (neighbor) =>
      neighbor?.notation === notation &&
      isDisjointMask(neighbor) &&
      hasPrefix(neighbor.name, stem) &&
      getLastWord(neighbor.name) !== suffix,
  );
}

/** `IRQ_MASK` is a register if it is in a list of offsets, or if flags such as `IRQ_MASK_RX` follow it. */
function isRegisterOffset(mask: Constant, stem: string): boolean {
  const { name, value, notation, previous, next } = mask;
  if (notation !== 'hex') return false;
  if (next?.notation === 'shift' && hasPrefix(next.name, name)) return true;
  if ([previous, next].some((neighbor) => neighbor?.name.endsWith(getLastWord(name)))) return false;

  const isChoice = (other: Constant): boolean =>
    other !== mask && hasPrefix(other.name, stem) && containsMask(value ?? 0n, other.value ?? 0n);
  return !findSequenceStarts(mask).every(isChoice);
}

/** Without a position macro, a mask suffix can have another meaning. */
function createMaskField(stem: string, family: Family, mask: Constant): HeaderField | null {
  if (mask.name.endsWith('_M') && mask.notation === 'decimal') return null;
  if (isSuffixInName(mask, stem, family) || isRegisterOffset(mask, stem)) return null;
  const field = createHeaderField('mask', stem, [mask], getConstantMask(mask));
  const doubtfulName = findDoubtfulPosition(family, mask)?.macro.name;
  if (doubtfulName) field.adjustmentMessages.push(`${doubtfulName} isn’t read as its bit position.`);
  return field;
}

function createField(stem: string, family: Family): HeaderField | null {
  const roles = assignRoles(family);
  const { position, mask, width, msb } = roles;
  if (!position) return mask ? createMaskField(stem, family, mask) : null;

  const definitions: HeaderField['definitions'] = mask ? [mask, position] : [position];
  if (width) definitions.push(width);
  if (msb) definitions.push(msb);
  const field = createHeaderField('position', stem, definitions, resolveMask(position, roles));
  // ESP-IDF and AVR.
  field.isPositional = (family.has('S') && family.has('V')) || /_[bg]p$/.test(position.name);
  return field;
}

/** Adds the macros that repeat the mask, such as ST's alias, and a setter such as NXP's `STEM(x)`. */
function addRedundantDefinitions({ definitions, isPositional }: HeaderField, family: Family): void {
  for (const constant of [family.get(''), family.get('V')]) {
    if (!constant || constant.isUsed || constant.notation === 'pointer' || definitions.includes(constant))
      continue;
    if (isPositional || constant.macro.parameters || constant.value === definitions[0].value) {
      definitions.push(constant);
    }
  }
}

/** ST gives some choices their own `_Pos` and `_Msk`, and then an alias that is named as the stem. */
function isChoiceFamily(family: Family, fieldsByStem: FieldsByStem): boolean {
  const alias = family.get('');
  if (!alias || !family.has('POS')) return false;
  const parent = findParentField(alias, fieldsByStem);
  return parent?.evidence === 'position' && parent.mask !== 0n && isAlias(alias);
}

/** `CTRL_Msk` among the macros of fields such as `CTRL_EN` that it covers is the mask of the whole register. */
function isRegisterMask(field: HeaderField, fieldsByStem: FieldsByStem): boolean {
  if (field.evidence === 'position') return false;
  const [mask] = field.definitions;
  const hasStem = ({ name }: Constant): boolean => hasPrefix(name, field.stem);
  return [...takeNeighbors(mask, 'previous', hasStem), ...takeNeighbors(mask, 'next', hasStem)].some(
    ({ name }) => {
      const child = fieldsByStem.get(removeLastWord(name));
      return child && child !== field && child.mask !== 0n && containsMask(mask.value ?? 0n, child.mask);
    },
  );
}

/** Finds the fields that macros with role suffixes, such as `_Pos` and `_Msk`, define. */
export function* collectSuffixFields(constants: readonly Constant[]): Task<FieldsByStem> {
  const families: Families = new Map();
  const fieldsByStem: FieldsByStem = new Map();

  function addField(stem: string): void {
    const family = families.get(stem);
    const field = family && createField(stem, family);
    if (!field) return;
    // The alias of a choice stays unused, so that it becomes a member in source order.
    if (!isChoiceFamily(family, fieldsByStem)) {
      addRedundantDefinitions(field, family);
      fieldsByStem.set(stem, field);
    }
    markMacrosAsUsed(field);
  }

  function removeRegisterMask(field: HeaderField): void {
    if (isRegisterMask(field, fieldsByStem)) fieldsByStem.delete(field.stem);
  }

  yield* runPhases(
    () => visitItems(constants, (constant) => addRoleMacro(families, constant)),
    () => visitItems(constants, (constant) => addStemMacro(families, constant)),
    () => visitItems(Array.from(families.keys()), (stem) => mergeBitPosition(families, stem)),
    () => visitItems(Array.from(families.keys()), addField),
    () => visitItems(Array.from(fieldsByStem.values()), removeRegisterMask),
  );
  return fieldsByStem;
}
