import {
  createBitRange,
  formatBitRange,
  getFieldWidth,
  getMaskRanges,
  type BitRange,
} from '../../../bits/bitRange';
import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import { quoteText } from '../../shortenText';
import type { NumberColumn } from './numberColumns';
import { parseBitsCell, type WrittenRange } from './parseBitsCell';
import type { TableCells, TableRow } from '../tableSections';

/** `direction` is the written order of the two ends. It is `null` where the table has no such order. */
export type RowPosition = BitRange & { direction: 'ascending' | 'descending' | null };

type PositionResult = RowPosition | { skipReason: string };

function parseBitIndex(text: string | undefined): number | null {
  const range = text === undefined ? null : parseBitsCell(text);
  return range && range.first === range.last ? range.first : null;
}

function createPosition({ first, last }: Pick<WrittenRange, 'first' | 'last'>): RowPosition {
  const { lsb, msb } = createBitRange(first, last);
  if (first === last) return { lsb, msb, direction: null };
  return { lsb, msb, direction: first < last ? 'ascending' : 'descending' };
}

function readBitsColumn(text: string, { cells, adjustmentMessages }: TableRow): PositionResult {
  const range = parseBitsCell(text);
  if (!range) return { skipReason: `${quoteText(text)} isn’t a bit or a range of bits` };
  const position = createPosition(range);
  if (range.conversion === 'date') position.direction = null;
  if (range.conversion) {
    adjustmentMessages.push(
      `${quoteText(text)} read as ${formatBitRange(position)}: a spreadsheet turned it into a ${range.conversion}.`,
    );
  }

  const fieldWidth = parseBitIndex(cells.fieldWidth);
  if (fieldWidth === null || fieldWidth === getFieldWidth(position)) return position;
  if (position.msb > position.lsb) {
    adjustmentMessages.push(`Its width of ${fieldWidth} disagrees with its bits. The bits are used.`);
    return position;
  }
  adjustmentMessages.push(`Bit ${position.lsb} is read as the lowest of its ${fieldWidth} bits.`);
  return { ...position, msb: position.lsb + fieldWidth - 1 };
}

function readEndColumns(cells: TableCells): PositionResult {
  const [msb = null, lsb = null, fieldWidth = null] = [cells.msb, cells.lsb, cells.fieldWidth].map(
    parseBitIndex,
  );
  if (msb !== null && lsb !== null) return createPosition({ first: msb, last: lsb });

  const invalidText = [cells.msb, cells.lsb, cells.fieldWidth].find(
    (text) => text && parseBitIndex(text) === null,
  );
  if (invalidText) return { skipReason: `${quoteText(invalidText)} isn’t a bit number` };
  const extent = (fieldWidth ?? 1) - 1;
  const start = lsb ?? (msb ?? 0) - extent;
  return { lsb: start, msb: start + extent, direction: null };
}

function readMaskColumn(row: TableRow, maskColumn: NumberColumn): PositionResult {
  const mask = maskColumn.readCell(row, MAX_REGISTER_WIDTH, (message) =>
    row.adjustmentMessages.push(message),
  );
  const [bitRange, otherRange] = getMaskRanges(mask ?? 0n);
  const subject = `its mask ${quoteText(row.cells.mask ?? '')}`;
  if (mask === null) return { skipReason: `${subject} isn’t a number with a clear radix` };
  if (!bitRange) return { skipReason: `${subject} has no bits` };
  if (otherRange) return { skipReason: `${subject} is not contiguous` };
  // Beside a shift column, a mask that includes bit 0 has not been shifted yet.
  const shift = bitRange.lsb === 0 ? (parseBitIndex(row.cells.lsb) ?? 0) : 0;
  return { lsb: bitRange.lsb + shift, msb: bitRange.msb + shift, direction: null };
}

export function readRowPosition(row: TableRow, maskColumn: NumberColumn): PositionResult {
  const { bits, msb, lsb, fieldWidth, mask } = row.cells;
  if (bits !== undefined && (msb === undefined || lsb === undefined)) return readBitsColumn(bits, row);
  if (mask !== undefined && (lsb === undefined || (msb ?? fieldWidth) === undefined))
    return readMaskColumn(row, maskColumn);
  return (msb ?? lsb) === undefined ? { skipReason: 'it has no bits' } : readEndColumns(row.cells);
}
