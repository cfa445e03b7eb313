import type { Task } from '../../../tasks/runTask';
import { runPhases, visitItems } from '../../../tasks/taskSteps';
import { createNote } from '../../rawRegister';
import { isRegisterWord } from '../constants/macroNames';
import { getFirstDefinition, isDirectlyBefore, type HeaderField } from '../fields/headerField';
import { hasOverlap, mergeMasks } from '../masks';
import { addGroupAdjustment, addToGroup, findDeclaredPrefix, type GroupingContext } from './registerGroup';
import { addToPrefixGroup, splitByPrefix, type PrefixGroup, type PrefixGroups } from './splitByPrefix';

const REPEATED_BITS_MESSAGE = 'The header doesn’t name its registers. A new one starts where bits repeat.';
const SHARED_PREFIX_MESSAGE = 'Named by the prefix that its macros share: the header doesn’t name it.';

/** Splits `fields` at each comment or unrelated macro. */
function splitIntoBlocks(fields: readonly HeaderField[]): HeaderField[][] {
  const blocks: HeaderField[][] = [];
  fields.forEach((field, index) => {
    const previousField = fields[index - 1];
    const definition = getFirstDefinition(field);
    const hasComment = definition.macro.precedingComments.length > 0;
    if (!previousField || hasComment || !isDirectlyBefore(previousField, definition)) blocks.push([]);
    blocks.at(-1)?.push(field);
  });
  return blocks;
}

/** Starts a new part at each block whose bits repeat those of the part so far. */
function splitAtOverlaps(fields: readonly HeaderField[]): HeaderField[][] {
  const parts: HeaderField[][] = [];
  let partMask = 0n;
  for (const block of splitIntoBlocks(fields)) {
    const blockMask = mergeMasks(block);
    const part = (partMask & blockMask) === 0n ? parts.at(-1) : undefined;
    if (part) block.forEach((field) => part.push(field));
    else parts.push(block);
    partMask = part ? partMask | blockMask : blockMask;
  }
  return parts;
}

/** Only names of the form PERIPHERAL_REGISTER_FIELD, or shorter, leave no doubt. */
function hasOtherSplit({ prefix, fields }: PrefixGroup): boolean {
  return prefix !== '' && (prefix.split('_').length > 2 || fields.some(({ name }) => name.includes('_')));
}

/** Adds a register that nothing but the prefix of its fields names. */
function addInferredGroup(context: GroupingContext, prefixGroup: PrefixGroup): void {
  const { prefix, fields } = prefixGroup;
  const isPeripheralPrefix = !prefix.includes('_') && !isRegisterWord(prefix) && hasOverlap(fields);
  const parts = isPeripheralPrefix ? splitAtOverlaps(fields) : [fields];
  parts.forEach((part, index) => {
    const name = index === 0 ? prefix : `${prefix || 'Register'} ${index + 1}`;
    const group = addToGroup(context, { prefix, fields: part }, name);
    if (parts.length > 1) addGroupAdjustment(group, { fieldName: null, message: REPEATED_BITS_MESSAGE });
    else if (hasOtherSplit(prefixGroup)) addGroupAdjustment(group, createNote(SHARED_PREFIX_MESSAGE));
  });
}

/** Assigns each field to the register whose name it starts with. */
export function groupByName(context: GroupingContext, fields: readonly HeaderField[]): Task<void> {
  const uncertainGroups: PrefixGroups = new Map();

  function addField(field: HeaderField): void {
    const declared = findDeclaredPrefix(context, field.stem, getFirstDefinition(field));
    if (declared?.isCertain) addToGroup(context, { prefix: declared.prefix, fields: [field] });
    else addToPrefixGroup(uncertainGroups, declared?.prefix ?? '', field);
  }

  function addPrefixGroup(group: PrefixGroup): void {
    if (group.prefix !== '' && uncertainGroups.has(group.prefix)) addToGroup(context, group);
    else addInferredGroup(context, group);
  }

  return runPhases(
    () => visitItems(fields, addField),
    () => splitByPrefix(uncertainGroups, addPrefixGroup),
  );
}
