import { getFieldWidth } from '../../bits/bitRange';
import { combineMasks, getMaxValue } from '../../bits/fieldMath';
import { MAX_REGISTER_WIDTH } from '../../model/limits';
import { REGISTER_WIDTHS } from '../../model/register';
import type { Task } from '../../tasks/runTask';
import { runPhases, visitItems } from '../../tasks/taskSteps';
import type { RawRegister, ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import type { BitOrder } from './bitOrder';
import { createRawField } from './createRawField';
import { isRegisterRow, type TableRegister } from './groupRows';
import type { NumberColumns } from './cells/numberColumns';

type TableContext = { bitOrder: BitOrder; columns: NumberColumns; defaultRegisterName: string };

/** A title names a register only where it tells several tables apart. */
function findTableRegisterName(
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

function createRawRegister(
  register: TableRegister,
  name: string,
  { bitOrder, columns }: TableContext,
): RawRegister {
  const { caption, firstRow, fieldRows, adjustments } = register;
  const report: ReportAdjustment = (message) => adjustments.push({ fieldName: null, message });
  for (const title of firstRow.header.ignoredTitles) report(`Column ${quoteText(title)} isn’t imported.`);
  if (bitOrder.mirroredWidth !== null) report('Bits renumbered so that bit 0 is the least significant.');

  const registerRow = isRegisterRow(firstRow) ? firstRow : null;
  const resetValue =
    (registerRow && columns.resetValue.readCell(registerRow, MAX_REGISTER_WIDTH, report)) ??
    caption.resetValue;
  // The Markdown specification lists the gaps between fields as rows.
  const assignedRows = fieldRows.filter(({ row }) => row.cells.name !== 'Unassigned');
  const fields = assignedRows.map((fieldRow) => createRawField(fieldRow, bitOrder, columns.resetValue));
  // A field's own reset cell takes precedence over the register's value, even if it says "unknown".
  const ownResetMask = combineMasks(
    resetValue === undefined ? [] : fields.filter((_, index) => assignedRows[index]?.row.cells.resetValue),
  );
  return {
    name,
    description: registerRow?.cells.description,
    groupName: firstRow.cells.groupName,
    address: columns.address.readCell(firstRow, MAX_REGISTER_WIDTH, report) ?? caption.address,
    width: bitOrder.mirroredWidth ?? findStatedWidth(register) ?? null,
    reset:
      resetValue === undefined
        ? null
        : { value: resetValue, knownMask: getMaxValue(MAX_REGISTER_WIDTH) ^ ownResetMask },
    fields,
    adjustments,
  };
}

function surveyRegister({ firstRow, fieldRows }: TableRegister, columns: NumberColumns): void {
  columns.address.surveyCell(firstRow, MAX_REGISTER_WIDTH);
  for (const { row, position } of fieldRows) columns.resetValue.surveyCell(row, getFieldWidth(position));
}

/** Registers that the table does not name are numbered after `defaultRegisterName`. */
export function* createRawRegisters(
  registers: readonly TableRegister[],
  context: TableContext,
): Task<{ rawRegisters: RawRegister[]; unnamedCount: number }> {
  const { columns, defaultRegisterName } = context;
  const rawRegisters: RawRegister[] = [];
  let unnamedCount = 0;

  function addRegister(register: TableRegister): void {
    let name = findTableRegisterName(register, registers.length > 1);
    name ??=
      ++unnamedCount === 1 ? defaultRegisterName : `${defaultRegisterName || 'Register'} ${unnamedCount}`;
    rawRegisters.push(createRawRegister(register, name, context));
  }

  yield* runPhases(
    () => visitItems(registers, (register) => surveyRegister(register, columns)),
    () => visitItems(registers, addRegister),
  );
  return { rawRegisters, unnamedCount };
}
