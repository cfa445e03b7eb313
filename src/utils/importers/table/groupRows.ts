import { getFieldMask } from '../../bits/fieldMath';
import { MAX_FIELD_COUNT, MAX_REGISTER_WIDTH } from '../../model/limits';
import type { Task } from '../../tasks/runTask';
import { runPhases, scaleProgress, visitItems } from '../../tasks/taskSteps';
import { getNumberValue, parseNumber } from '../notation/parseNumber';
import type { RawAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import type { NumberColumn } from './cells/numberColumns';
import { parseCaption, type Caption } from './parseCaption';
import { readRowPosition, type RowPosition } from './cells/rowPosition';
import { getPositionText, type TableRow, type TableSection } from './tableSections';

export type FieldRow = { row: TableRow; position: RowPosition };

/** The rows of one register. `firstRow` has its name and address, if the table has such columns. */
export type TableRegister = {
  caption: Caption;
  firstRow: TableRow;
  fieldRows: FieldRow[];
  adjustments: RawAdjustment[];
};

/** A row that describes a whole register, above the rows of its fields. */
export function isRegisterRow({ cells }: TableRow): boolean {
  return (
    getPositionText(cells) === undefined &&
    (cells.register === undefined ? cells.address !== undefined : cells.name === undefined)
  );
}

/** A register's cells are often filled in only on its first row, so `null` means the previous register. */
function getRegisterKey({ cells }: TableRow): string | null {
  const identifier = cells.register ?? cells.address;
  return identifier === undefined ? null : `${cells.groupName ?? ''}\n${identifier}`.toUpperCase();
}

/** The column's radix is not decided yet. Hex is enough to tell two addresses apart. */
function parseAddress({ cells }: TableRow): bigint | null {
  return getNumberValue(parseNumber(cells.address ?? ''), 16);
}

/** Two registers can share a name, as the bytes of a wider value do. */
function hasOtherAddress(row: TableRow, { firstRow }: TableRegister): boolean {
  if (row.cells.address === undefined || row.cells.address === firstRow.cells.address) return false;
  const [address, firstAddress] = [parseAddress(row), parseAddress(firstRow)];
  return address !== null && firstAddress !== null && address !== firstAddress;
}

/** Groups rows by their register column, or else by the captions between tables. */
export function* groupRows(
  sections: readonly TableSection[],
  maskColumn: NumberColumn,
): Task<TableRegister[]> {
  const registers: TableRegister[] = [];
  const registersByKey = new Map<string, TableRegister>();
  let register: TableRegister | undefined;
  let assignedMask = 0n;

  /** A table continues after a page break, unless its caption names another register or its bits repeat. */
  function continuesRegister(caption: Caption, section: TableSection): boolean {
    if (caption.name !== undefined && caption.name !== register?.caption.name) return false;
    if (caption.title !== undefined && register?.caption.title !== undefined) return false;
    return section.rows.every((row) => {
      const position = readRowPosition({ ...row, adjustmentMessages: [] }, maskColumn);
      return 'skipReason' in position || (getFieldMask(position) & assignedMask) === 0n;
    });
  }

  function findRegister(row: TableRow, caption: Caption): TableRegister {
    row.cells.groupName ??= register?.firstRow.cells.groupName;
    let key = getRegisterKey(row);
    // Without an address, a repeated name means the register above, not the first of that name.
    if (register && row.cells.address === undefined && key === getRegisterKey(register.firstRow))
      return register;
    const firstRegister = key === null ? undefined : registersByKey.get(key);
    if (firstRegister && hasOtherAddress(row, firstRegister)) key = `${key}\n${parseAddress(row)}`;
    const existingRegister = key === null ? register : registersByKey.get(key);
    if (existingRegister) return existingRegister;

    const newRegister = {
      caption: key === null ? caption : {},
      firstRow: row,
      fieldRows: [],
      adjustments: [],
    };
    if (key !== null) registersByKey.set(key, newRegister);
    registers.push(newRegister);
    assignedMask = 0n;
    return newRegister;
  }

  function addRow(row: TableRow, caption: Caption): void {
    register = findRegister(row, caption);
    if (row === register.firstRow && isRegisterRow(row)) return;
    const position =
      register.fieldRows.length < MAX_FIELD_COUNT
        ? readRowPosition(row, maskColumn)
        : { skipReason: `a layout holds at most ${MAX_FIELD_COUNT} fields` };
    if ('skipReason' in position) {
      const message = `Row ${row.rowNumber} skipped: ${position.skipReason}.`;
      register.adjustments.push({ fieldName: row.cells.name ?? '', message });
    } else {
      register.fieldRows.push({ row, position });
      assignedMask |= getFieldMask(position);
    }
  }

  function* addSections(): Task<void> {
    for (const [index, section] of sections.entries()) {
      const caption = parseCaption(section.captionLines);
      if (register && section.rows.length > 0 && !continuesRegister(caption, section)) register = undefined;

      const task = visitItems(section.rows, (row) => addRow(row, caption));
      yield* scaleProgress(task, index / sections.length, (index + 1) / sections.length);
      for (const { rowNumber, text } of section.strayLines) {
        const message = `Row ${rowNumber} skipped: ${quoteText(text)} isn’t a field.`;
        register?.adjustments.push({ fieldName: null, message });
      }
      yield (index + 1) / sections.length;
    }
  }

  const rows = sections.flatMap((section) => section.rows);
  yield* runPhases(
    () => visitItems(rows, (row) => maskColumn.surveyCell(row, MAX_REGISTER_WIDTH)),
    addSections,
  );
  return registers;
}
