import type { Task } from '../../../tasks/runTask';
import { scaleProgress, visitItems } from '../../../tasks/taskSteps';
import type { Constant } from '../constant';
import { containsMask } from '../masks';
import { collectFamilyFields } from './familyFields';
import { getFirstDefinition, isDirectlyBefore, markMacrosAsUsed, type HeaderField } from './headerField';
import { readLabeledField } from './labeledFields';
import { isFlagGroup } from './loneMasks';
import { findParentField } from './parentField';
import { createSingleField, readBitNumberFields, readExpressionField } from './singleFields';

/** Each field, keyed by the first of its macros in the source. */
export type FieldsByConstant = Map<Constant, HeaderField>;

/** Finds every field whose macros show that it is one. Plain numbers need the context of a register. */
export function* collectFields(constants: readonly Constant[]): Task<FieldsByConstant> {
  const fieldsByConstant: FieldsByConstant = new Map();

  function addField(field: HeaderField | null): void {
    if (!field) return;
    markMacrosAsUsed(field);
    fieldsByConstant.set(getFirstDefinition(field), field);
  }

  function addLabeledField(constant: Constant): void {
    addField(readLabeledField(constant, constants));
  }

  yield* scaleProgress(visitItems(constants, addLabeledField), 0, 0.1);
  const fieldsByStem = yield* scaleProgress(collectFamilyFields(constants), 0.1, 0.7);
  yield* scaleProgress(visitItems(Array.from(fieldsByStem.values()), addField), 0.7, 0.8);

  let previousField: HeaderField | undefined;

  function addExpressionField(constant: Constant): void {
    const field = readExpressionField(constant, constants);
    if (!field) return;
    // Enumerated values directly below a mask that holds them are its choices, whatever their names.
    if (
      field.members.length > 0 &&
      previousField &&
      isDirectlyBefore(previousField, constant) &&
      containsMask(previousField.mask, field.mask)
    ) {
      previousField.members = previousField.members.concat(field.members);
      markMacrosAsUsed(field);
      return;
    }
    if (!fieldsByStem.has(field.stem)) fieldsByStem.set(field.stem, field);
    addField(field);
  }

  function classifyConstant(constant: Constant): void {
    const parentField = findParentField(constant, constants, fieldsByStem);
    if (parentField) {
      constant.isUsed = true;
      parentField.members.push(constant);
    } else if (constant.notation === 'pointer') {
      readBitNumberFields(constant, constants).forEach(addField);
    } else if (constant.notation === 'shift') {
      addExpressionField(constant);
    }
  }

  function visitConstant(constant: Constant): void {
    if (!constant.isUsed) classifyConstant(constant);
    previousField = fieldsByConstant.get(constant) ?? previousField;
  }

  function splitFlagGroup(field: HeaderField): void {
    if (!isFlagGroup(field)) return;
    fieldsByConstant.delete(getFirstDefinition(field));
    field.members.map(createSingleField).forEach(addField);
  }

  yield* scaleProgress(visitItems(constants, visitConstant), 0.8, 0.95);
  yield* scaleProgress(visitItems(Array.from(fieldsByConstant.values()), splitFlagGroup), 0.95, 1);
  return fieldsByConstant;
}
