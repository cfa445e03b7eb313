import takeWhile from 'lodash/takeWhile';

import type { Task } from '../../../tasks/runTask';
import { scaleProgress, visitItems } from '../../../tasks/taskSteps';
import { getFirstDefinition, isDirectlyBefore, type HeaderField } from '../fields/headerField';
import { findCommonPrefix, isRegisterWord } from '../macroNames';
import { hasOverlap, mergeMasks } from '../masks';
import type { Section } from './outlineHeader';
import {
  addToGroup,
  findDeclaredPrefix,
  getGroupName,
  reportGroupAdjustment,
  type GroupingContext,
} from './registerGroup';
import { findSectionOwner } from './sectionOwner';
import { addToPrefixGroup, splitByPrefix, type PrefixGroup } from './splitByPrefix';

/** Returns the leading words that all fields share with the register: `UART` for `UART_CONF0`. */
function findSharedPrefix(registerName: string, fields: readonly HeaderField[]): string {
  const registerWords = registerName.split('_');
  const commonWords = findCommonPrefix(fields.map(({ stem }) => stem)).split('_');
  return takeWhile(commonWords, (word) => registerWords.includes(word)).join('_');
}

/** Splits `fields` at each comment or unrelated macro after which their bits repeat. */
function splitAtOverlaps(fields: readonly HeaderField[]): HeaderField[][] {
  const blocks: HeaderField[][] = [];
  fields.forEach((field, index) => {
    const previousField = fields[index - 1];
    const definition = getFirstDefinition(field);
    const isContinuation =
      previousField &&
      isDirectlyBefore(previousField, definition) &&
      definition.macro.precedingComments.length === 0;
    if (isContinuation) blocks.at(-1)?.push(field);
    else blocks.push([field]);
  });

  const parts: HeaderField[][] = [];
  let partMask = 0n;
  for (const block of blocks) {
    const blockMask = mergeMasks(block);
    if (parts.length === 0 || (partMask & blockMask) !== 0n) {
      parts.push([]);
      partMask = 0n;
    }
    block.forEach((field) => parts.at(-1)?.push(field));
    partMask |= blockMask;
  }
  return parts;
}

/** Only names of the form PERIPHERAL_REGISTER_FIELD, or shorter, leave no doubt. */
function hasOtherSplit(prefix: string, fields: readonly HeaderField[]): boolean {
  return prefix !== '' && (prefix.split('_').length > 2 || fields.some(({ name }) => name.includes('_')));
}

function addInferredGroup(context: GroupingContext, { prefix, fields }: PrefixGroup): void {
  const isPeripheralPrefix = !prefix.includes('_') && !isRegisterWord(prefix) && hasOverlap(fields);
  const parts = isPeripheralPrefix ? splitAtOverlaps(fields) : [fields];
  parts.forEach((part, index) => {
    const group = addToGroup(
      context,
      { prefix, fields: part },
      index === 0 ? prefix : `${prefix || 'Register'} ${index + 1}`,
    );
    if (parts.length > 1) {
      reportGroupAdjustment(
        group,
        'The header doesn’t name its registers. A new one starts where bits repeat.',
      );
    } else if (hasOtherSplit(prefix, part)) {
      reportGroupAdjustment(group, 'Named by the prefix that its macros share: the header doesn’t name it.');
    }
  });
}

/** Assigns every field to a register in `context.groups`. */
export function* groupFields(context: GroupingContext): Task<void> {
  const unownedFields: HeaderField[] = [];
  const pendingGroups = new Map<string, PrefixGroup>();

  function groupByPosition(section: Section): void {
    const { fields } = section;
    const owner = findSectionOwner(context, section);
    if (!owner) return fields.forEach((field) => unownedFields.push(field));

    const prefix = findSharedPrefix(getGroupName(context, owner.name), fields);
    const group = addToGroup(context, { prefix, fields }, owner.name);
    if (!owner.isByConvention)
      reportGroupAdjustment(group, 'Its fields are the macros below it. Their names don’t confirm it.');
  }

  function groupByName(field: HeaderField): void {
    const heading = context.headings[getFirstDefinition(field).index] ?? null;
    const { prefix = '', isCertain = false } =
      field.kind === 'labeled'
        ? { prefix: field.stem.slice(0, -field.name.length - 1), isCertain: true }
        : (findDeclaredPrefix(context, field.stem, heading) ?? {});
    if (isCertain) addToGroup(context, { prefix, fields: [field] });
    else addToPrefixGroup(pendingGroups, prefix, field);
  }

  function addPrefixGroup(group: PrefixGroup): void {
    if (group.prefix !== '' && pendingGroups.has(group.prefix)) addToGroup(context, group);
    else addInferredGroup(context, group);
  }

  yield* scaleProgress(visitItems(context.sections, groupByPosition), 0, 0.1);
  yield* scaleProgress(visitItems(unownedFields, groupByName), 0.1, 0.5);
  const prefixGroups = yield* scaleProgress(splitByPrefix(Array.from(pendingGroups.values())), 0.5, 0.9);
  yield* scaleProgress(visitItems(prefixGroups, addPrefixGroup), 0.9, 1);
}
