import { combineMasks, getMaxValue } from '../../bits/fieldMath';
import { MAX_REGISTER_WIDTH } from '../../model/limits';
import { REGISTER_WIDTHS } from '../../model/register';
import type { RawRegister, ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import type { BitOrder } from './bitOrder';
import { createRawField } from './createRawField';
import { isRegisterRow, type TableRegister } from './groupRows';
import type { NumberColumn } from './numberColumns';

export type TableContext = { bitOrder: BitOrder; resetColumn: NumberColumn; addressColumn: NumberColumn };

/** A title names a register only where it tells several tables apart. */
export function findTableRegisterName(
  { caption, firstRow }: TableRegister,
  hasSiblings: boolean,
): string | undefined {
  const { register, groupName, name } = firstRow.cells;
  const registerName = register ?? (isRegisterRow(firstRow) ? name : undefined);
  if (registerName === undefined) return caption.name ?? (hasSiblings ? caption.title : undefined);
  return groupName === undefined || registerName.startsWith(groupName)
    ? registerName
    : `${groupName}_${registerName}`;
}

/** Masks that are all padded to one length state the width, as in the field CSV. */
function findStatedWidth({ caption, firstRow, fieldRows }: TableRegister): number | undefined {
  const maskWidth = REGISTER_WIDTHS.find((width) =>
    fieldRows.every(
      ({ row }) => row.cells.mask?.length === '0x'.length + width / 4 && /^0x/i.test(row.cells.mask),
    ),
  );
  return Number.parseInt(firstRow.cells.registerWidth ?? '', 10) || (caption.width ?? maskWidth);
}

export function createRawRegister(
  register: TableRegister,
  name: string,
  { bitOrder, resetColumn, addressColumn }: TableContext,
): RawRegister {
  const { caption, firstRow, fieldRows, adjustments } = register;
  const report: ReportAdjustment = (message) => adjustments.push({ fieldName: null, message });
  for (const title of firstRow.header.ignoredTitles) report(`Column ${quoteText(title)} isn’t imported.`);
  if (bitOrder.mirroredWidth !== null) report('Bits renumbered so that bit 0 is the least significant.');

  const registerRow = isRegisterRow(firstRow) ? firstRow : null;
  const resetValue =
    (registerRow && resetColumn.readCell(registerRow, MAX_REGISTER_WIDTH, report)) ?? caption.resetValue;
  // The Markdown specification lists the gaps between fields as rows.
  const assignedRows = fieldRows.filter(({ row }) => row.cells.name !== 'Unassigned');
  const fields = assignedRows.map((fieldRow) => createRawField(fieldRow, bitOrder, resetColumn));
  // A field's own reset cell takes precedence over the register's value, even if it says "unknown".
  const ownResetMask = combineMasks(
    resetValue === undefined ? [] : fields.filter((_, index) => assignedRows[index]?.row.cells.resetValue),
  );
  return {
    name,
    description: registerRow?.cells.description,
    groupName: firstRow.cells.groupName,
    address: addressColumn.readCell(firstRow, MAX_REGISTER_WIDTH, report) ?? caption.address,
    width: bitOrder.mirroredWidth ?? findStatedWidth(register) ?? null,
    reset:
      resetValue === undefined
        ? null
        : { value: resetValue, knownMask: getMaxValue(MAX_REGISTER_WIDTH) ^ ownResetMask },
    fields,
    adjustments,
  };
}
