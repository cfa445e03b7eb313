/** The two ends of a range in written order. `conversion` is what a spreadsheet had turned the range into. */
export type WrittenRange = { first: number; last: number; conversion: 'time' | 'date' | null };

const BIT = String.raw`(?:bit ?|[bd])?(\d{1,3})`;
const SEPARATOR = String.raw`(?:[:~…‐‑‒–—−-]|\.{2,3}|(?:down)?to)`;

/** The source of a pattern for "7:4", "[7–4]", "D7..D4" or "7". Its two groups are the ends. */
export const BIT_RANGE_SOURCE = String.raw`[[<(]? ?${BIT}(?: ?${SEPARATOR} ?${BIT})?(?: ?[\]>)])?`;

const RANGE_PATTERN = new RegExp(String.raw`^(?:bits? ?)?${BIT_RANGE_SOURCE}(?:\.00?)?$`, 'i');
const LIST_PATTERN = /^(?:bits? )?(\d\d?(?: ?, ?\d\d?)+)$/i;
const TIME_PATTERN = /^(\d\d?):(\d\d)(?::00)? ?(?:([AP])M)?$/i;
const DAY_FRACTION_PATTERN = /^[0-2][.,]\d{3,}$/;
const NAMED_MONTH_PATTERN = /^(?:(\d\d?)[-. ]+([a-z]{3})|([a-z]{3})[-. ]+(\d\d?))(?:[-, ]+(?:20)?\d\d)?$/i;
const NUMERIC_DATE_PATTERN =
  /^(?:20[1-9]\d[-/](\d\d?)[-/](\d\d?)|(\d\d?)[./](\d\d?)[./](?:20)?[1-9]\d)(?:[ T]0?0:00(?::00)?)?$/;
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const MAX_CELL_LENGTH = 200;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

/** A spreadsheet saves 15:8 as "15:08:00", as "3:08 PM" or as a fraction of a day. */
function parseTime(text: string): WrittenRange | null {
  if (DAY_FRACTION_PATTERN.test(text)) {
    const exactMinutes = Number(text.replace(',', '.')) * MINUTES_PER_DAY;
    const minutes = Math.round(exactMinutes);
    if (Math.abs(exactMinutes - minutes) > 0.01) return null;
    return {
      first: Math.floor(minutes / MINUTES_PER_HOUR),
      last: minutes % MINUTES_PER_HOUR,
      conversion: 'time',
    };
  }
  const [, hour, minute, meridiem] = TIME_PATTERN.exec(text) ?? [];
  if (hour === undefined) return null;
  const hourOffset = meridiem?.toUpperCase() === 'P' ? 12 : 0;
  return {
    first: meridiem ? (Number(hour) % 12) + hourOffset : Number(hour),
    last: Number(minute),
    conversion: 'time',
  };
}

function parseDatePart(part: string): number {
  const monthIndex = MONTH_NAMES.indexOf(part.toLowerCase());
  return monthIndex === -1 ? Number(part) : monthIndex + 1;
}

/** A spreadsheet saves 7-4 as "4-Jul", "07/04/2027" or "2027-04-07". The written order is lost. */
function parseDate(text: string): WrittenRange | null {
  const match = NAMED_MONTH_PATTERN.exec(text) ?? NUMERIC_DATE_PATTERN.exec(text);
  const ends = match?.slice(1).filter(Boolean).map(parseDatePart);
  if (!ends || ends.some(Number.isNaN)) return null;
  return { first: Math.max(...ends), last: Math.min(...ends), conversion: 'date' };
}

/** "7, 6, 5" is a range; "7, 5" is not. */
function parseList(text: string): WrittenRange | null {
  const bitIndexes = LIST_PATTERN.exec(text)?.[1]?.split(',').map(Number);
  if (!bitIndexes) return null;
  const [first = 0, second = 0] = bitIndexes;
  const step = Math.sign(second - first);
  if (!bitIndexes.every((bitIndex, index) => bitIndex === first + index * step)) return null;
  return { first, last: first + (bitIndexes.length - 1) * step, conversion: null };
}

function parseRange(text: string): WrittenRange | null {
  const match = RANGE_PATTERN.exec(text);
  return match && { first: Number(match[1]), last: Number(match[2] ?? match[1]), conversion: null };
}

function parseSpreadsheetCell(cell: string): WrittenRange | null {
  // `'7:4` and `="7:4"` are how people stop a spreadsheet from converting a range.
  const text = cell
    .replace(/^['=]|"/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return parseRange(text) ?? parseList(text) ?? parseTime(text) ?? parseDate(text);
}

export function parseBitsCell(cell: string): WrittenRange | null {
  return cell.length > MAX_CELL_LENGTH ? null : (parseRange(cell) ?? parseSpreadsheetCell(cell));
}
