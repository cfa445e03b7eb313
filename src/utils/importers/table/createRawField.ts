import { getFieldWidth } from '../../bits/bitRange';
import type { Access } from '../../model/access';
import { parseAccess } from '../notation/parseAccess';
import type { RawField, ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import { applyBitOrder, type BitOrder } from './bitOrder';
import { readChoices, readNumberFormat } from './cells/fieldCells';
import type { FieldRow } from './groupRows';
import { isUnknownValue, type NumberColumn } from './cells/numberColumns';
import type { TableCells } from './tableSections';

/** The field's own bits after its name: `MODE[1:0]` or `MODE<1:0>`. */
const NAME_WITH_BITS_PATTERN = /^(\w+) ?[[<(](\d+)[:–-]0[\]>)]$/;
const UNUSED_BITS_PATTERN = /^\W*(?:reserved|unused|not used|unimplemented|n\/a|res[01])\b/i;

function readName(text: string, fieldWidth: number, report: ReportAdjustment): string {
  const match = NAME_WITH_BITS_PATTERN.exec(text);
  if (!match?.[1] || Number(match[2]) !== fieldWidth - 1) return text;
  report(`Renamed from ${quoteText(text)}.`);
  return match[1];
}

function readAccess(
  { name, description = '', access }: TableCells,
  report: ReportAdjustment,
): Access | undefined {
  if (name === undefined && UNUSED_BITS_PATTERN.test(description)) return 'RSVD';
  if (access !== undefined && !isUnknownValue(access)) return parseAccess(access, report);
  return UNUSED_BITS_PATTERN.test(name ?? '') ? 'RSVD' : undefined;
}

export function createRawField(
  { row, position }: FieldRow,
  bitOrder: BitOrder,
  resetColumn: NumberColumn,
): RawField {
  const { cells, adjustmentMessages } = row;
  const report: ReportAdjustment = (message) => adjustmentMessages.push(message);
  const fieldWidth = getFieldWidth(position);
  const { lsb, msb } = applyBitOrder(position, bitOrder, report);
  return {
    name: readName(cells.name ?? '', fieldWidth, report),
    lsb,
    msb,
    description: cells.description,
    access: readAccess(cells, report),
    hasExactAccess: row.header.isFieldCsv,
    resetValue: resetColumn.readCell(row, fieldWidth, report),
    choices: readChoices(row, fieldWidth, report),
    color: cells.color,
    numberFormat: readNumberFormat(row),
    adjustmentMessages,
  };
}
