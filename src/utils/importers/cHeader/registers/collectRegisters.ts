import sortBy from 'lodash/sortBy';

import { getMaxValue } from '../../../bits/fieldMath';
import type { RegisterReset } from '../../../layout/resetValue';
import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import type { Task } from '../../../tasks/runTask';
import { runPhases, scaleProgress, visitItems } from '../../../tasks/taskSteps';
import type { Constant } from '../constants/constant';
import type { FieldsByConstant } from '../fields/collectFields';
import { getSourceIndex } from '../fields/headerField';
import { isContiguousMask, mergeMasks } from '../masks';
import type { SourceLine } from '../preprocessor/readSourceLines';
import { groupByName } from './groupByName';
import { groupByPosition } from './groupByPosition';
import { groupPlainMasks } from './groupPlainMasks';
import { outlineHeader } from './outlineHeader';
import { removeRedundantFields } from './redundantFields';
import type { GroupingContext, RegisterGroup } from './registerGroup';
import { collectStructMembers } from './structMembers';

const RESET_VALUE_SUFFIXES = [
  'RESETVALUE',
  'RESET_VALUE',
  'ResetValue',
  'RESET_VAL',
  'REG_RESVAL',
  'RST_VALUE',
];

/** Reads and claims the macros that describe the whole register. */
function readReset(
  { name, fields }: RegisterGroup,
  constantsByName: Map<string, Constant>,
): RegisterReset | null {
  const findMacro = (suffix: string): Constant | undefined => constantsByName.get(`${name}_${suffix}`);

  /** `CTRL_RESET` is a flag if it is a mask that no other field claims. */
  function findNonFieldMacro(suffix: string): Constant | undefined {
    const mask = findMacro(suffix)?.value ?? 0n;
    return isContiguousMask(mask) && (mask & mergeMasks(fields)) === 0n ? undefined : findMacro(suffix);
  }

  const valueMacro = RESET_VALUE_SUFFIXES.map(findMacro).find(Boolean) ?? findNonFieldMacro('RESET');
  const knownMaskMacro = findMacro('RESET_BITS');
  for (const constant of [valueMacro, knownMaskMacro, findNonFieldMacro('BITS')]) {
    if (constant) constant.isUsed = constant.value !== null;
  }
  if (!valueMacro || valueMacro.value === null) return null;

  // The Pico SDK writes "-" for a field that has no reset value.
  const unknownFields = fields.filter(({ members }) => members.some(({ macro }) => macro.body === '"-"'));
  const knownMask = knownMaskMacro?.value ?? getMaxValue(MAX_REGISTER_WIDTH);
  return { value: valueMacro.value, knownMask: knownMask & ~mergeMasks(unknownFields) };
}

function finishGroup(group: RegisterGroup): void {
  group.fields.sort((first, second) => getSourceIndex(first) - getSourceIndex(second));
  group.fields = removeRedundantFields(group.fields);
}

/** Groups the fields into registers, in source order. */
export function* collectRegisters(
  constants: readonly Constant[],
  fieldsByConstant: FieldsByConstant,
  codeLines: readonly SourceLine[],
): Task<RegisterGroup[]> {
  const structMembers = yield* scaleProgress(collectStructMembers(codeLines), 0, 0.1);
  const outline = yield* scaleProgress(outlineHeader(constants, fieldsByConstant), 0.1, 0.4);
  const context: GroupingContext = { ...outline, structMembers, groups: new Map() };
  const unusedConstants = constants.filter(({ isUsed }) => !isUsed);
  const unusedByName = new Map<string, Constant>();
  const getGroups = (): RegisterGroup[] => Array.from(context.groups.values());

  const task = runPhases(
    () => visitItems(unusedConstants, (constant) => unusedByName.set(constant.name, constant)),
    () => visitItems(outline.sections, (section) => groupByPosition(context, section)),
    () =>
      groupByName(
        context,
        outline.sections.flatMap(({ fields }) => fields.filter(({ name }) => name === '')),
      ),
    // Reset values come first, so that they are not mistaken for plain masks.
    () => visitItems(getGroups(), (group) => (group.reset = readReset(group, unusedByName))),
    () => groupPlainMasks(context, unusedConstants),
    () => visitItems(getGroups(), finishGroup),
  );
  yield* scaleProgress(task, 0.4, 1);
  return sortBy(getGroups(), ({ fields }) => fields[0] && getSourceIndex(fields[0]));
}
