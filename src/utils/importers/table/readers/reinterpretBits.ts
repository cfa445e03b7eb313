import sortBy from 'lodash/sortBy';

import { quoteText } from '../../shortenText';
import type { TableRow } from '../tableSections';

/** Ethernet PHY notation: "1.15" is bit 15 of register 1, and "3.1.4:0" is bits 4 to 0 of register 3.1. */
const QUALIFIED_BITS_PATTERN = /^(?:\d+\.)+(\d\d?(?:[:-]\d\d?)?)$/;

function removeRegisterNumbers(rows: readonly TableRow[]): void {
  if (!rows.every(({ cells }) => QUALIFIED_BITS_PATTERN.test(cells.bits ?? ''))) return;
  // A spreadsheet can save bit 7 as "7.0".
  if (rows.every(({ cells }) => /\.00?$/.test(cells.bits ?? ''))) return;
  for (const { cells, adjustmentMessages } of rows) {
    const { bits = '' } = cells;
    adjustmentMessages.push(`${quoteText(bits)} is read as a register number, then its bits.`);
    cells.bits = bits.replace(QUALIFIED_BITS_PATTERN, '$1');
  }
}

/** Offset and Bits are an address and a position, unless each row starts where its neighbor ends or later. */
function convertOffsetsAndCounts(rows: readonly TableRow[]): void {
  const isCount = ({ cells }: TableRow): boolean =>
    cells.register === undefined &&
    /^\d\d?$/.test(cells.address ?? '') &&
    /^[1-9]\d?$/.test(cells.bits ?? '');
  if (rows.length < 2 || !rows.every(isCount)) return;

  const sortedCells = sortBy(rows, ({ cells }) => Number(cells.address)).map(({ cells }) => cells);
  const hasOverlap = sortedCells.some(
    ({ address, bits }, index) =>
      Number(address) + Number(bits) > Number(sortedCells[index + 1]?.address ?? Infinity),
  );
  if (hasOverlap) return;
  for (const row of rows) {
    const { address, bits, ...otherCells } = row.cells;
    row.cells = { ...otherCells, lsb: address, fieldWidth: bits };
    row.adjustmentMessages.push(`${address} is read as its lowest bit, and ${bits} as its width.`);
  }
}

/** Rewrites the cells of a Bits column whose meaning shows only in all of its `rows` together. */
export function reinterpretBits(rows: readonly TableRow[]): void {
  removeRegisterNumbers(rows);
  convertOffsetsAndCounts(rows);
}
