import { formatBitRange, type BitRange } from '../../bits/bitRange';
import { MAX_REGISTER_WIDTH } from '../../model/limits';
import { REGISTER_WIDTHS } from '../../model/register';
import { getFittingWidth } from '../normalizeLayout';
import type { ReportAdjustment } from '../rawRegister';
import type { FieldRow, TableRegister } from './groupRows';
import type { RowPosition } from './cells/rowPosition';
import type { TableAnswers, TableQuestion } from './tableQuestions';

export type BitOrder = {
  /** The register width, if bit 0 is the most significant bit. */
  mirroredWidth: number | null;
  isAnswered: boolean;
  question: TableQuestion | null;
};

function mirrorRange({ lsb, msb }: BitRange, width: number): BitRange {
  return { lsb: width - 1 - msb, msb: width - 1 - lsb };
}

/** Mirroring depends on the width, so each width that the table allows is its own option. */
function createQuestion({ row, position }: FieldRow, bitCount: number): TableQuestion {
  const writtenRange = `${position.lsb}:${position.msb}`;
  const widths = REGISTER_WIDTHS.filter((width) => width >= getFittingWidth(bitCount));
  return {
    id: 'bitOrder',
    title: 'Which end is bit 0?',
    message: `Row ${row.rowNumber} has bits ${writtenRange}. Tables that put the lower number first often count from the most significant bit.`,
    options: [
      {
        value: 'lsb0',
        label: 'Least significant bit',
        detail: `${writtenRange} becomes ${formatBitRange(position)}`,
      },
      ...widths.map((width) => ({
        value: `msb0:${width}`,
        label: `Most significant of ${width} bits`,
        detail: `${writtenRange} becomes ${formatBitRange(mirrorRange(position, width))}`,
      })),
    ],
  };
}

/** Asks when at least half of the ranges ascend. Fewer are slips in a table that counts from bit 0. */
export function resolveBitOrder(registers: readonly TableRegister[], answers: TableAnswers): BitOrder {
  const mirroredWidth = REGISTER_WIDTHS.find((width) => answers.bitOrder === `msb0:${width}`) ?? null;
  if (mirroredWidth !== null || answers.bitOrder === 'lsb0')
    return { mirroredWidth, isAnswered: true, question: null };

  let example: FieldRow | undefined;
  let ascendingSurplus = 0;
  let bitCount = 0;
  for (const { fieldRows } of registers) {
    for (const fieldRow of fieldRows) {
      const { direction, msb } = fieldRow.position;
      if (msb < MAX_REGISTER_WIDTH) bitCount = Math.max(bitCount, msb + 1);
      if (direction !== null) ascendingSurplus += direction === 'ascending' ? 1 : -1;
      if (direction === 'ascending') example ??= fieldRow;
    }
  }
  const question = example && ascendingSurplus >= 0 ? createQuestion(example, bitCount) : null;
  return { mirroredWidth, isAnswered: false, question };
}

export function applyBitOrder(
  position: RowPosition,
  { mirroredWidth, isAnswered }: BitOrder,
  report: ReportAdjustment,
): BitRange {
  if (mirroredWidth !== null) return mirrorRange(position, mirroredWidth);
  if (position.direction === 'ascending' && !isAnswered) {
    report(
      `Bits ${position.lsb}:${position.msb} read as ${formatBitRange(position)}, with bit 0 as the least significant bit.`,
    );
  }
  return position;
}
