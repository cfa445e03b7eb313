import type { Task } from '../../../tasks/runTask';
import { runPhases, scaleProgress, visitItems } from '../../../tasks/taskSteps';
import type { Constant } from '../constants/constant';
import { hasNumberSuffix } from '../constants/macroNames';
import { containsMask, isSingleBit } from '../masks';
import { readBitNumberFields, readExpressionField } from './expressionFields';
import {
  createValueField,
  getFirstDefinition,
  getSourceIndex,
  isDirectlyBefore,
  markMacrosAsUsed,
  type HeaderField,
} from './headerField';
import { findParentField } from './parentField';
import { collectSuffixFields } from './suffixFields';

/** Each field, keyed by the first of its macros in the source. */
export type FieldsByConstant = Map<Constant, HeaderField>;

function isNamedFlag({ name, notation, value, expandedBody }: Constant): boolean {
  // `(2 << 4)` has one bit too, but is written as a value.
  return (
    notation === 'shift' &&
    isSingleBit(value ?? 0n) &&
    !hasNumberSuffix(name) &&
    /^[\s(]*(?:0x0*)?1[ul\s)]*<</i.test(expandedBody)
  );
}

/**
 * Whether the members of `field` are flags that its mask only groups, as `IRQ_MASK` groups `IRQ_RX` and `IRQ_TX`.
 * Two bits below a 2-bit mask are more often its choices.
 */
function isFlagGroup(field: HeaderField): boolean {
  const { evidence, members, definitions } = field;
  if (!members[1] || evidence === 'position' || !members.every(isNamedFlag)) return false;
  if (members.reduce((sum, { value }) => sum + (value ?? 0n), 0n) !== definitions[0].value) return false;
  return members.length > 2 || members[1].index < getSourceIndex(field);
}

/** Values directly below a mask that holds them are its choices, whatever their names. */
function isChoiceListOf(parent: HeaderField, { members, mask }: HeaderField): boolean {
  return members[0] !== undefined && isDirectlyBefore(parent, members[0]) && containsMask(parent.mask, mask);
}

/** Finds every field whose macros show that it is one. Plain numbers need the context of a register. */
export function* collectFields(constants: readonly Constant[]): Task<FieldsByConstant> {
  const fieldsByStem = yield* scaleProgress(collectSuffixFields(constants), 0, 0.6);
  const fieldsByConstant: FieldsByConstant = new Map();
  let previousField: HeaderField | undefined;

  function addField(field: HeaderField): void {
    markMacrosAsUsed(field);
    fieldsByConstant.set(getFirstDefinition(field), field);
  }

  function addMember(field: HeaderField, constant: Constant): void {
    constant.isUsed = true;
    field.members.push(constant);
  }

  function addExpressionField(field: HeaderField): void {
    const parent = previousField;
    if (parent && isChoiceListOf(parent, field))
      return field.members.forEach((member) => addMember(parent, member));
    if (!fieldsByStem.has(field.stem)) fieldsByStem.set(field.stem, field);
    addField(field);
  }

  /** Claims `constant` as a member of a field, or else as a new field. */
  function classifyConstant(constant: Constant): void {
    const parent = findParentField(constant, fieldsByStem);
    if (parent) return addMember(parent, constant);
    if (constant.notation === 'pointer') return readBitNumberFields(constant).forEach(addField);
    const field = constant.notation === 'shift' ? readExpressionField(constant) : null;
    if (field) addExpressionField(field);
  }

  function visitConstant(constant: Constant): void {
    if (!constant.isUsed) classifyConstant(constant);
    previousField = fieldsByConstant.get(constant) ?? previousField;
  }

  function splitFlagGroup(field: HeaderField): void {
    if (!isFlagGroup(field)) return;
    fieldsByConstant.delete(getFirstDefinition(field));
    field.members.map(createValueField).forEach(addField);
  }

  const task = runPhases(
    () => visitItems(Array.from(fieldsByStem.values()), addField),
    () => visitItems(constants, visitConstant),
    () => visitItems(Array.from(fieldsByConstant.values()), splitFlagGroup),
  );
  yield* scaleProgress(task, 0.6, 1);
  return fieldsByConstant;
}
