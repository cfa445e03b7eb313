import { parseChoicesCell } from '../../../exporters/csv/fieldCsvFormat';
import type { NumberFormat } from '../../../model/field';
import { parseDecimal } from '../../../numberFormat/parseDecimal';
import { extractChoices } from '../../notation/extractChoices';
import type { RawChoice, ReportAdjustment } from '../../rawRegister';
import { quoteText } from '../../shortenText';
import type { TableRow } from '../tableSections';

const ENCODINGS: readonly NumberFormat['encoding'][] = ['unsigned', 'signed', 'float'];

/** "0,0625" or "1.250,5". */
const DECIMAL_COMMA_PATTERN = /^\D?\d+(?:[. ]\d{3})*,[^.,]+$/;
/** "1,250" is 1.25 or 1250, depending on the locale. */
const AMBIGUOUS_COMMA_PATTERN = /^\D?[1-9]\d{0,2},\d{3}$/;

function findEncoding(text: string | undefined): NumberFormat['encoding'] | undefined {
  return text === undefined ? undefined : ENCODINGS.find((encoding) => encoding === text.toLowerCase());
}

/** Without a choices column, the choices come from a list in the description. */
export function readChoices(
  { cells, header }: TableRow,
  fieldWidth: number,
  report: ReportAdjustment,
): RawChoice[] {
  // In a datasheet, an Encoding column lists choices.
  const text = cells.choices ?? (findEncoding(cells.encoding) ? undefined : cells.encoding);
  if (text === undefined)
    return header.columns.includes('choices') ? [] : extractChoices(cells.description ?? '', fieldWidth);

  const choices =
    parseChoicesCell(text)?.map(({ value, label }) => ({ value: BigInt(value), label })) ??
    extractChoices(text, fieldWidth, 1);
  if (choices.length === 0 && /\w/.test(text))
    report(`Choices skipped: ${quoteText(text)} isn’t a list of values that fit and their labels.`);
  return choices;
}

/** Text that is not a number stays as it is, and is reported when the field is normalized. */
function normalizeDecimal(text: string): string {
  if (/^-?\d+(?:\.\d+)?$/.test(text)) return text;
  const result = parseDecimal(
    DECIMAL_COMMA_PATTERN.test(text) ? text.replace(/\./g, '').replace(',', '.') : text,
  );
  return result.status === 'valid' && !AMBIGUOUS_COMMA_PATTERN.test(text) ? result.value.toFixed() : text;
}

export function readNumberFormat({ cells }: TableRow): NumberFormat | null {
  const { scale, valueOffset, unit } = cells;
  const encoding = findEncoding(cells.encoding);
  if ((encoding ?? scale ?? valueOffset ?? unit) === undefined) return null;
  return {
    encoding: encoding ?? 'unsigned',
    scale: normalizeDecimal(scale ?? '1'),
    valueOffset: normalizeDecimal(valueOffset ?? '0'),
    unit: unit ?? '',
  };
}
