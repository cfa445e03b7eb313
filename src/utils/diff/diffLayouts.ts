import type { Layout, RegisterMetadata } from '../model/register';
import { diffOptionalProperty, diffProperty, diffText, type LayoutDiff } from './change';
import { diffFields } from './diffFields';

/** A version's snapshot or a register. */
type ComparedLayout = Layout & RegisterMetadata;

export function diffLayouts(before: ComparedLayout, after: ComparedLayout): LayoutDiff {
  return {
    registerChanges: [
      ...diffProperty('Width', `${before.width} bits`, `${after.width} bits`, 'breaking'),
      ...diffOptionalProperty('Address', before.address, after.address),
      ...diffProperty('Symbol prefix', before.symbolPrefix, after.symbolPrefix, 'breaking'),
      ...diffText('Group', before.groupName, after.groupName),
      ...diffText('Description', before.description, after.description),
    ],
    fieldChanges: diffFields(before.fields, after.fields),
  };
}
