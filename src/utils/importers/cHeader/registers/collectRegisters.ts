import sortBy from 'lodash/sortBy';

import type { Task } from '../../../tasks/runTask';
import { runPhases, scaleProgress, visitItems } from '../../../tasks/taskSteps';
import type { RawRegister } from '../../rawRegister';
import type { Constant } from '../constant';
import type { FieldsByConstant } from '../fields/collectFields';
import { getSourceIndex } from '../fields/headerField';
import type { SourceLine } from '../preprocessor/readSourceLines';
import { addInstance, type InstancesByPeripheral } from './baseAddresses';
import { createRawRegister } from './createRawRegister';
import { groupFields } from './groupFields';
import { outlineHeader } from './outlineHeader';
import { groupPlainMasks } from './plainMasks';
import type { GroupingContext, RegisterGroup } from './registerGroup';
import { readRegisterReset } from './registerReset';
import { collectStructMembers } from './structMembers';

function sortGroups(groups: ReadonlyMap<string, RegisterGroup>): RegisterGroup[] {
  return sortBy(Array.from(groups.values()), ({ fields }) => fields[0] && getSourceIndex(fields[0]));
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

  const rawRegisters: RawRegister[] = [];

  function indexConstant(constant: Constant): void {
    if (constant.isUsed) return;
    unusedConstants.set(constant.name, constant);
    addInstance(instances, constant);
  }

  function addReset(group: RegisterGroup): void {
    group.reset = readRegisterReset(group, unusedConstants);
  }

  function addRegister(group: RegisterGroup): void {
    rawRegisters.push(createRawRegister(group, structMembers.get(group.name), instances));
  }

  const groupingTask = runPhases(
    () => visitItems(constants, indexConstant),
    () => groupFields(context),
    // Reset values come first, so that they are not mistaken for plain masks.
    () => visitItems(Array.from(context.groups.values()), addReset),
    () => groupPlainMasks(context),
  );
  yield* scaleProgress(groupingTask, 0.2, 0.5);
  yield* scaleProgress(visitItems(sortGroups(context.groups), addRegister), 0.5, 1);
  return rawRegisters;
}
