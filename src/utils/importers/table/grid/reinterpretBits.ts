import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import { quoteText } from '../../shortenText';
import { getPositionText, type TableRow } from '../tableSections';

/** Ethernet PHY notation: "1.15" is bit 15 of register 1, and "3.1.4:0" is bits 4 to 0 of register 3.1. */
const QUALIFIED_BITS_PATTERN = /^(?:\d+\.)+(\d\d?(?:[:-]\d\d?)?)$/;
const BIT_COUNT_PATTERN = /^[1-9]\d?$/;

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

function hasOverlappingCounts(rows: readonly TableRow[]): boolean {
  const sortedCells = sortBy(rows, ({ cells }) => Number(cells.address)).map(({ cells }) => cells);
  return sortedCells.some(
    ({ address, bits }, index) =>
      Number(address) + Number(bits) > Number(sortedCells[index + 1]?.address ?? Infinity),
  );
}

/** Offset and Bits are an address and a position, unless each row starts where its neighbor ends or later. */
function convertOffsetsAndCounts(rows: readonly TableRow[]): void {
  const isCount = ({ cells }: TableRow): boolean =>
    /^\d\d?$/.test(cells.address ?? '') && BIT_COUNT_PATTERN.test(cells.bits ?? '');
  if (!rows.every(isCount)) return;

  let registerName = '';
  const rowGroups = Object.values(
    groupBy(rows, ({ cells }) => (registerName = cells.register ?? registerName)),
  );
  if (rowGroups.length === rows.length || rowGroups.some(hasOverlappingCounts)) return;
  for (const row of rows) {
    const { address, bits, ...otherCells } = row.cells;
    row.cells = { ...otherCells, lsb: address, fieldWidth: bits };
    row.adjustmentMessages.push(`${address} is read as its lowest bit, and ${bits} as its width.`);
  }
}

function isStrictlyOrdered(numbers: readonly number[]): boolean {
  const ascendingNumbers = sortBy(uniq(numbers));
  return isEqual(numbers, ascendingNumbers) || isEqual(numbers, ascendingNumbers.reverse());
}

/** Protocol tables list widths. Unlike positions, those repeat or are unordered, and they add up to whole bytes. */
function convertCounts(rows: readonly TableRow[]): void {
  const isCount = ({ cells }: TableRow): boolean =>
    BIT_COUNT_PATTERN.test(cells.bits ?? '') &&
    (cells.register ?? cells.address ?? cells.fieldWidth) === undefined;
  if (!rows.every(isCount)) return;

  const counts = rows.map(({ cells }) => Number(cells.bits));
  const width = sum(counts);
  if (width % 8 !== 0 || width > MAX_REGISTER_WIDTH || isStrictlyOrdered(counts)) return;
  let lsb = width;
  for (const row of rows) {
    const { bits, ...otherCells } = row.cells;
    lsb -= Number(bits);
    const hasPosition = getPositionText(otherCells) !== undefined;
    row.cells = { ...otherCells, fieldWidth: bits, ...(!hasPosition && { lsb: String(lsb) }) };
    const order = hasPosition ? '' : ', with the first row in the most significant bits';
    row.adjustmentMessages.push(`${bits} is read as its width${order}.`);
  }
}

/** Rewrites the cells of a Bits column whose meaning shows only in all of its `rows` together. */
export function reinterpretBits(rows: readonly TableRow[]): void {
  removeRegisterNumbers(rows);
  convertOffsetsAndCounts(rows);
  convertCounts(rows);
}
