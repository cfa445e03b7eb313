import type { Layout, RegisterMetadata } from '../model/register';
import { diffProperty, diffText, type LayoutDiff } from './change';
import { createConstantDiffer } from './diffChoiceConstants';
import { diffFieldDefinition, diffFields } from './diffFields';

/** A version's snapshot or a register. */
type ComparedLayout = Layout & RegisterMetadata;

export function diffLayouts(before: ComparedLayout, after: ComparedLayout): LayoutDiff {
  const diffConstants = createConstantDiffer(before.fields, after.fields);
  return {
    registerChanges: [
      ...diffProperty('Width', `${before.width} bits`, `${after.width} bits`, 'breaking'),
      ...diffProperty('Address', before.address, after.address, 'breaking'),
      ...diffProperty('Symbol prefix', before.symbolPrefix, after.symbolPrefix, 'breaking'),
      ...diffText('Group', before.groupName, after.groupName),
      ...diffText('Description', before.description, after.description),
    ],
    fieldChanges: diffFields(before.fields, after.fields, (beforeField, afterField) => [
      ...diffFieldDefinition(beforeField, afterField),
      ...diffConstants(beforeField, afterField),
    ]),
  };
}
