import type { RegisterReset } from '../../../layout/resetValue';
import type { Task } from '../../../tasks/runTask';
import { scaleProgress, visitItems } from '../../../tasks/taskSteps';
import type { RawRegister } from '../../rawRegister';
import type { Constant } from '../evaluateConstants';
import type { FieldsByConstant } from '../fields/collectFields';
import type { SourceLine } from '../preprocessor/readSourceLines';
import { addInstance, type InstancesByPeripheral } from './baseAddresses';
import { createRawRegister } from './createRawRegister';
import { groupFields } from './groupFields';
import { outlineHeader } from './outlineHeader';
import { groupPlainMasks } from './plainMasks';
import type { GroupingContext, RegisterGroup } from './registerGroup';
import { readRegisterReset } from './registerReset';
import { collectStructMembers } from './structMembers';

function getSourceIndex({ fields }: RegisterGroup): number {
  return fields[0]?.definitions[0].index ?? 0;
}

/** Groups the fields into registers, in source order. */
export function* collectRegisters(
  constants: readonly Constant[],
  fieldsByConstant: FieldsByConstant,
  codeLines: readonly SourceLine[],
): Task<RawRegister[]> {
  const structMembers = yield* scaleProgress(collectStructMembers(codeLines), 0, 0.05);
  const outline = yield* scaleProgress(outlineHeader(constants, fieldsByConstant), 0.05, 0.2);
  const context: GroupingContext = { ...outline, constants, structMembers, groups: new Map() };
  const unusedConstants = new Map<string, Constant>();
  const instances: InstancesByPeripheral = new Map();
  const resets = new Map<RegisterGroup, RegisterReset | null>();
  const rawRegisters: RawRegister[] = [];

  function indexConstant(constant: Constant): void {
    if (constant.isUsed) return;
    unusedConstants.set(constant.name, constant);
    addInstance(instances, constant);
  }

  function addReset(group: RegisterGroup): void {
    resets.set(group, readRegisterReset(group, unusedConstants));
  }

  function addRegister(group: RegisterGroup): void {
    const evidence = { structMember: structMembers.get(group.name), reset: resets.get(group), instances };
    rawRegisters.push(createRawRegister(group, evidence));
  }

  yield* scaleProgress(visitItems(constants, indexConstant), 0.2, 0.25);
  yield* scaleProgress(groupFields(context), 0.25, 0.35);
  // Reset values come first, so that they are not mistaken for plain masks.
  yield* scaleProgress(visitItems(Array.from(context.groups.values()), addReset), 0.35, 0.4);
  yield* scaleProgress(groupPlainMasks(context), 0.4, 0.5);
  const groups = Array.from(context.groups.values());
  groups.sort((first, second) => getSourceIndex(first) - getSourceIndex(second));
  yield* scaleProgress(visitItems(groups, addRegister), 0.5, 1);
  return rawRegisters;
}
