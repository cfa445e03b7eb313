import memoize from 'lodash/memoize';

import { getMaxValue } from '../../../bits/fieldMath';
import { formatHex, RADIX_NAMES, type Radix } from '../../../bits/formatValue';
import { formatCount } from '../../../text/formatCount';
import { parseNumber, type NumberReading } from '../../notation/parseNumber';
import type { ReportAdjustment } from '../../rawRegister';
import { quoteText } from '../../shortenText';
import type { TableAnswers, TableQuestion } from '../tableQuestions';
import type { TableRow } from '../tableSections';

const COLUMN_LABELS = { resetValue: 'Reset value', address: 'Address', mask: 'Mask' };
const OPTION_LABELS: Record<Radix, string> = { 16: 'Hex', 10: 'Decimal', 2: 'Binary' };

/** A number such as "10" is read in the radix of its whole column, so every cell is surveyed before any is read. */
export type NumberColumn = {
  surveyCell: (row: TableRow, bitCount: number) => void;
  /** Returns `null` for an empty or unknown value. An invalid or ambiguous one is also reported. */
  readCell: (row: TableRow, bitCount: number, report: ReportAdjustment) => bigint | null;
  /** Returns the question about the first ambiguous cell that has been read, if any. */
  getQuestion: () => TableQuestion | null;
};

export type NumberColumns = Record<keyof typeof COLUMN_LABELS, NumberColumn>;

const UNKNOWN_VALUE_PATTERN =
  /^(?:[-‐‑‒–—−?]+|(?:0[xb]|\d+'[bh])?[xu][xu_ ]*[bh]?|n\/?a|none|null|undef(?:ined|\.)?|unknown)$/i;

export function isUnknownValue(text: string): boolean {
  return UNKNOWN_VALUE_PATTERN.test(text);
}

function hasOneValue(readings: readonly NumberReading[]): boolean {
  return readings.every(({ value }) => value === readings[0]?.value);
}

function createNumberColumn(column: keyof typeof COLUMN_LABELS, answers: TableAnswers): NumberColumn {
  const id = `${column}Radix` as const;
  const label = COLUMN_LABELS[column];
  // A note can follow the number: "0x3 (fast)".
  const parseCell = memoize((text: string) => parseNumber(text.split('(', 1)[0] ?? ''));
  let possibleRadixes: Radix[] = [16, 10, 2];
  let question: TableQuestion | null = null;

  function getFittingReadings(text: string, { header }: TableRow, bitCount: number): NumberReading[] {
    const { readings, hasExplicitRadix } = parseCell(text);
    const statedRadix = hasExplicitRadix ? undefined : header.radixes[column];
    return readings.filter(
      ({ radix, value }) => value <= getMaxValue(bitCount) && radix === (statedRadix ?? radix),
    );
  }

  function surveyCell(row: TableRow, bitCount: number): void {
    const text = row.cells[column];
    if (text === undefined || parseCell(text).hasExplicitRadix) return;
    const readings = getFittingReadings(text, row, bitCount);
    if (readings.length === 0) return;
    possibleRadixes = possibleRadixes.filter((radix) => readings.some((reading) => reading.radix === radix));
  }

  function createQuestion(text: string, { rowNumber }: TableRow, readings: NumberReading[]): TableQuestion {
    return {
      id,
      title: `How is each ${label.toLowerCase()} written?`,
      message: `Row ${rowNumber} has ${quoteText(text)}, and the table doesn’t give the radix.`,
      options: readings.map(({ radix, value }) => ({
        value: String(radix),
        label: OPTION_LABELS[radix],
        detail: `${text} is ${formatHex(value)}, or ${value} in decimal`,
      })),
    };
  }

  function chooseReading(text: string, row: TableRow, readings: NumberReading[]): NumberReading | undefined {
    const consistentReadings = readings.filter(({ radix }) => possibleRadixes.includes(radix));
    const candidates = consistentReadings.length > 0 ? consistentReadings : readings;
    const reading = hasOneValue(candidates)
      ? candidates[0]
      : candidates.find(({ radix }) => String(radix) === answers[id]);
    if (!reading && answers[id] === undefined) question ??= createQuestion(text, row, candidates);
    return reading;
  }

  function readCell(row: TableRow, bitCount: number, report: ReportAdjustment): bigint | null {
    const text = row.cells[column];
    if (text === undefined) return null;
    const allReadings = parseCell(text).readings;
    if (allReadings.length === 0) {
      if (!isUnknownValue(text)) report(`${label} skipped: ${quoteText(text)} isn’t a number.`);
      return null;
    }

    const readings = getFittingReadings(text, row, bitCount);
    const reading = readings.length > 1 ? chooseReading(text, row, readings) : readings[0];
    if (!reading) {
      const cause =
        readings.length > 0 ? 'doesn’t show its radix' : `doesn’t fit in ${formatCount(bitCount, 'bit')}`;
      report(`${label} skipped: ${quoteText(text)} ${cause}.`);
      return null;
    }
    if (!hasOneValue(allReadings) && answers[id] === undefined && row.header.radixes[column] === undefined) {
      report(
        `${label} ${quoteText(text)} read as ${RADIX_NAMES[reading.radix]}, the only radix that fits its column.`,
      );
    }
    return reading.value;
  }

  return { surveyCell, readCell, getQuestion: () => question };
}

export function createNumberColumns(answers: TableAnswers): NumberColumns {
  return {
    mask: createNumberColumn('mask', answers),
    resetValue: createNumberColumn('resetValue', answers),
    address: createNumberColumn('address', answers),
  };
}
