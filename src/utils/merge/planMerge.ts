import { describeBitRanges, getMaskRanges, intersectRanges, isValidRange } from '../bits/bitRange';
import { combineMasks, getFieldMask } from '../bits/fieldMath';
import { getValidFields } from '../layout/coverage';
import { pickFieldColor } from '../layout/fieldColors';
import { formatFieldLabel } from '../layout/formatFieldLabel';
import { parseFieldName } from '../layout/parseFieldName';
import { sortFields } from '../layout/sortFields';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';
import { formatCount } from '../text/formatCount';
import { formatList } from '../text/formatList';

/** `newName` is the typed name that resolves a naming conflict. With `null`, a conflicting field is skipped. */
export type MergeSelection = { field: Field; newName: string | null };

type MergeConflict = { kind: 'invalid_range' | 'overlap' | 'naming_collision'; message: string };

export type MergeItem = {
  conflicts: MergeConflict[];
  /** True when the name is the only conflict. */
  isRenamable: boolean;
  /** Why `newName` was rejected. */
  nameError: string | null;
  /** The field as it will be added, still with its source id, or `null` if it is not added. */
  mergedField: Field | null;
};

type MergePlan = {
  /** Keyed by the id of the selected field. */
  items: Map<string, MergeItem>;
  addedFields: Field[];
};

const MAX_LISTED_OVERLAP_COUNT = 3;

function describeOverlaps(field: Field, overlappedFields: Field[]): string {
  if (overlappedFields.length > MAX_LISTED_OVERLAP_COUNT)
    return formatCount(overlappedFields.length, 'field');
  const fieldList = formatList(sortFields(overlappedFields).map(formatFieldLabel));
  const sharedMask = getFieldMask(field) & combineMasks(overlappedFields);
  return `${fieldList} on ${describeBitRanges(getMaskRanges(sharedMask))}`;
}

export function findConflicts(field: Field, layout: Layout): MergeConflict[] {
  if (!isValidRange(field, layout.width)) {
    const message =
      field.lsb > field.msb ? 'Its LSB is above its MSB.' : `Doesn’t fit in ${layout.width} bits.`;
    return [{ kind: 'invalid_range', message }];
  }

  const conflicts: MergeConflict[] = [];
  const overlappedFields = getValidFields(layout).filter((other) => intersectRanges(field, other));
  if (overlappedFields.length > 0) {
    conflicts.push({ kind: 'overlap', message: `Overlaps ${describeOverlaps(field, overlappedFields)}.` });
  }
  const collidingField = layout.fields.find((other) => other.name === field.name);
  if (collidingField) {
    conflicts.push({
      kind: 'naming_collision',
      message: `Same name as ${formatFieldLabel(collidingField)}.`,
    });
  }
  return conflicts;
}

/** Keeps the field's color unless an adjacent field has it. */
function recolorField(field: Field, fields: readonly Field[]): Field {
  const hasNeighborColor = fields.some(
    (other) => other.color === field.color && (other.lsb === field.msb + 1 || other.msb === field.lsb - 1),
  );
  return hasNeighborColor ? { ...field, color: pickFieldColor(fields, field) } : field;
}

function planItem({ field, newName }: MergeSelection, layout: Layout): MergeItem {
  const conflicts = findConflicts(field, layout);
  const isRenamable = conflicts.length > 0 && conflicts.every(({ kind }) => kind === 'naming_collision');
  const skippedItem: MergeItem = { conflicts, isRenamable, nameError: null, mergedField: null };
  if (conflicts.length === 0) return { ...skippedItem, mergedField: recolorField(field, layout.fields) };
  if (!isRenamable || newName === null) return skippedItem;

  const parsedName = parseFieldName(newName, layout.fields);
  if (parsedName.status === 'invalid') return { ...skippedItem, nameError: parsedName.message };
  return { ...skippedItem, mergedField: recolorField({ ...field, name: parsedName.value }, layout.fields) };
}

/** Checks each selected field against `target` and against the other selected fields that are added. */
export function planMerge(target: Layout, selections: readonly MergeSelection[]): MergePlan {
  const mergedLayout: Layout = { width: target.width, fields: [...target.fields] };
  const items = new Map<string, MergeItem>();
  const addItem = (selection: MergeSelection): void => {
    const item = planItem(selection, mergedLayout);
    items.set(selection.field.id, item);
    if (item.mergedField) mergedLayout.fields.push(item.mergedField);
  };

  // Fields without a conflict are added first, so that a rename never takes their name or their bits.
  for (const { field } of selections) addItem({ field, newName: null });
  for (const selection of selections) {
    if (!items.get(selection.field.id)?.mergedField) addItem(selection);
  }
  return { items, addedFields: mergedLayout.fields.slice(target.fields.length) };
}
