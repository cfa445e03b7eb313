import type { Task } from '../../../tasks/runTask';
import { runPhases, visitItems } from '../../../tasks/taskSteps';
import { isAlias, type Constant } from '../constant';
import { findLongestPrefix, getLastWord, removeLastWord } from '../macroNames';
import { containsMask } from '../masks';
import { resolveFamilyMask } from './familyMask';
import { assignRoles, findDoubtfulPosition, ROLE_SUFFIXES, type Family } from './familyRoles';
import {
  createHeaderField,
  getConstantMask,
  hasPositionMacro,
  markMacrosAsUsed,
  type HeaderField,
} from './headerField';
import { isLoneFieldMask } from './loneMasks';
import { findParentField } from './parentField';

function createFamilyField(stem: string, family: Family, constants: readonly Constant[]): HeaderField | null {
  const { position, mask, width, msb } = assignRoles(family);
  if (!position) {
    if (!mask || !isLoneFieldMask(mask, stem, constants)) return null;
    const field = createHeaderField('family', stem, [mask], getConstantMask(mask));
    const doubtfulName = findDoubtfulPosition(family, mask)?.macro.name;
    if (doubtfulName) field.adjustmentMessages.push(`${doubtfulName} isn’t read as its bit position.`);
    return field;
  }
  const definitions: HeaderField['definitions'] = mask ? [mask, position] : [position];
  if (width) definitions.push(width);
  if (msb) definitions.push(msb);
  return createHeaderField('family', stem, definitions, resolveFamilyMask({ position, mask, width, msb }));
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

/** Finds the fields that macros with role suffixes define, and returns them by stem. */
export function* collectFamilyFields(constants: readonly Constant[]): Task<Map<string, HeaderField>> {
  const families = new Map<string, Family>();
  const fieldsByStem = new Map<string, HeaderField>();

  function addRoleMacro(constant: Constant): void {
    const suffix = getLastWord(constant.name).toUpperCase();
    if (constant.isUsed || !ROLE_SUFFIXES.has(suffix)) return;
    const rawStem = removeLastWord(constant.name);
    // AMD writes `REG__FIELD__SHIFT` beside `REG__FIELD_MASK`.
    const stem = suffix === 'SHIFT' && /__.+_$/.test(rawStem) ? rawStem.slice(0, -1) : rawStem;
    if (stem !== '')
      families.set(stem, (families.get(stem) ?? new Map<string, Constant>()).set(suffix, constant));
  }

  /** Beside `ERR_MASK_S` and `ERR_MASK_M`, `ERR_MASK` is that field's own macro and not the mask of ERR. */
  function addStemMacro(constant: Constant): void {
    const family = families.get(constant.name);
    if (!family) return;
    const parentFamily = families.get(removeLastWord(constant.name));
    const suffix = getLastWord(constant.name);
    if (suffix === 'MASK' && parentFamily?.has('SHIFT') && !constant.macro.parameters) return;
    if (family.size > 1) parentFamily?.delete(suffix);
    family.set('', constant);
  }

  /** `EN_BIT_POS` is the position of `EN_MASK`, unless it has its own family, as `STOP_BIT_POS` may. */
  function mergeBitPosition([stem, family]: [string, Family]): void {
    const parentFamily =
      stem.endsWith('_BIT') && family.size === 1 ? families.get(removeLastWord(stem)) : undefined;
    const position = parentFamily && (family.get('POS') ?? family.get('SHIFT') ?? family.get('OFFSET'));
    if (!position || assignRoles(parentFamily).position) return;
    parentFamily.set('BITPOS', position);
    family.clear();
  }

  /** ST gives some choices their own `_Pos` and `_Msk`, and then an alias that is named as the stem. */
  function isChoiceFamily(family: Family): boolean {
    const alias = family.has('POS') ? family.get('') : undefined;
    const parent = alias && findParentField(alias, constants, fieldsByStem);
    return parent ? parent.mask !== 0n && hasPositionMacro(parent) && isAlias(alias) : false;
  }

  function addField([stem, family]: [string, Family]): void {
    const field = createFamilyField(stem, family, constants);
    if (!field) return;
    // The alias stays unused, so that it becomes a member in source order.
    if (isChoiceFamily(family)) return markMacrosAsUsed(field);
    // ESP-IDF and AVR.
    field.isPositional = (family.has('S') && family.has('V')) || family.has('BM') || family.has('GM');
    addRedundantDefinitions(field, family);
    markMacrosAsUsed(field);
    fieldsByStem.set(stem, field);
  }

  /** A lone `CTRL_Msk` that covers `CTRL_EN_Msk` is the mask of the whole register. */
  function removeRegisterMask({ stem, mask }: HeaderField): void {
    const parent = fieldsByStem.get(findLongestPrefix(removeLastWord(stem), fieldsByStem) ?? '');
    if (!parent || hasPositionMacro(parent) || mask === 0n) return;
    if (containsMask(parent.mask || (parent.definitions[0].value ?? 0n), mask))
      fieldsByStem.delete(parent.stem);
  }

  yield* runPhases(
    () => visitItems(constants, addRoleMacro),
    () => visitItems(constants, addStemMacro),
    () => visitItems(Array.from(families), mergeBitPosition),
    () => visitItems(Array.from(families), addField),
    () => visitItems(Array.from(fieldsByStem.values()), removeRegisterMask),
  );
  return fieldsByStem;
}
