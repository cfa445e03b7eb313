import type { Radix } from '../../bits/formatValue';
import { FIELD_CSV_COLUMN_TITLES } from '../../exporters/csv/fieldCsvFormat';

/** Space-separated titles in order of precedence, in lower case and without punctuation. */
const COLUMN_TITLES = {
  name: 'fieldname bitname bitfieldname field fields mnemonic symbol acronym name signal signalname flag identifier label parameter bitfield',
  bits: 'bits bit bitrange bitposition bitpositions bitnumber bitno bitindex bitpos range position pos location',
  msb: 'msb highbit endbit stopbit high hi end to',
  lsb: 'lsb lowbit startbit bitoffset shift low lo start from',
  fieldWidth: 'bitwidth fieldwidth width bitlength length len bitcount numbits size',
  mask: 'mask bitmask',
  access:
    'access accesstype swaccess rw readwrite attribute attributes attr permission permissions type sw dir mode',
  resetValue:
    'reset resetvalue resetval default defaultvalue por porvalue initialvalue initial init rst valueafterreset afterreset resetstate poweron',
  description:
    'description descriptions fielddescription bitdescription desc function meaning definition details purpose comment comments notes note remarks',
  choices: 'choices values enum enums enumeration enumeratedvalues settings setting options decode value',
  encoding: 'encoding',
  scale: 'scale scalefactor factor',
  valueOffset: 'valueoffset',
  unit: 'unit units',
  color: 'color colour',
  diagnostics: 'diagnostics',
  register: 'register registername reg regname',
  address: 'address registeraddress addr addressoffset registeroffset offset',
  registerWidth: 'registerwidth registersize regwidth',
  groupName: 'peripheral group block module',
};

export type Column = keyof typeof COLUMN_TITLES;

export type TableHeader = {
  /** The meaning of each cell of a row. `null` for a column that is not imported. */
  columns: (Column | null)[];
  ignoredTitles: string[];
  /** The header is exactly that of the app's own export. */
  isFieldCsv: boolean;
  /** The radix that a title states, as in "Reset (hex)". */
  radixes: Partial<Record<Column, Radix>>;
};

type TitleMatch = { column: Column; rank: number };

const MAX_TITLE_LENGTH = 60;
const MAX_COLUMN_COUNT = 200;

const MATCHES_BY_TITLE = new Map(
  (Object.entries(COLUMN_TITLES) as [Column, string][]).flatMap(([column, titles]) =>
    titles.split(' ').map((title, rank): [string, TitleMatch] => [title, { column, rank }]),
  ),
);

const RADIX_WORD_PATTERN = /(?:^|[^a-z])(hex|dec|bin)(?:adecimal|imal|ary)?\b/i;
const RADIXES_BY_WORD: Record<string, Radix> = { hex: 16, dec: 10, bin: 2 };

function normalizeTitle(title: string): string {
  if (title.length > MAX_TITLE_LENGTH) return '';
  return title
    .replace(/\([^)]*\)|\[[^\]]*\]/g, '')
    .replace(RADIX_WORD_PATTERN, '')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

export function isColumnTitle(title: string): boolean {
  return MATCHES_BY_TITLE.has(normalizeTitle(title));
}

/** Replaces each title whose meaning depends on the other columns. */
function disambiguateTitles(titles: string[]): string[] {
  const countColumns = (column: Column): number =>
    titles.filter((title) => MATCHES_BY_TITLE.get(title)?.column === column).length;
  const hasRange = countColumns('bits') + countColumns('lsb') > 0;
  const hasTwoNames = countColumns('name') > 1;
  const scaleIndex = titles.findIndex((title) => MATCHES_BY_TITLE.get(title)?.column === 'scale');
  return titles.map((title, index) => {
    if (title === 'offset' && !hasRange && countColumns('fieldWidth') > 0) return 'bitoffset';
    if (title === 'offset' && scaleIndex !== -1 && index > scaleIndex) return 'valueoffset';
    if (title === 'bits' && countColumns('lsb') > 0 && countColumns('msb') + countColumns('fieldWidth') === 0)
      return 'bitcount';
    if (/^(?:bit)?field$/.test(title) && hasTwoNames && !hasRange) return 'bits';
    const precedesFieldName = titles.slice(index).some((other) => /^(?:field|bit)(?:name)?$/.test(other));
    if (
      title === 'name' &&
      hasTwoNames &&
      precedesFieldName &&
      countColumns('address') > countColumns('register')
    )
      return 'register';
    return title;
  });
}

/** Returns `null` unless `cells` title the position of a field, and its name or description. */
export function parseTableHeader(cells: readonly string[]): TableHeader | null {
  const titles = cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
  const normalizedTitles = titles.map(normalizeTitle);
  if (normalizedTitles.filter((title) => MATCHES_BY_TITLE.has(title)).length < 2) return null;

  const matches = disambiguateTitles(normalizedTitles).map((title) => MATCHES_BY_TITLE.get(title));
  const isFieldCsv = cells.join().trimEnd() === Object.values(FIELD_CSV_COLUMN_TITLES).join();
  const header: TableHeader = { columns: [], ignoredTitles: [], isFieldCsv, radixes: {} };
  titles.forEach((title, index) => {
    const match = matches[index];
    const isBestMatch =
      match &&
      !header.columns.includes(match.column) &&
      !matches.some((other) => other?.column === match.column && other.rank < match.rank);
    header.columns.push(isBestMatch ? match.column : null);
    if (isBestMatch)
      header.radixes[match.column] =
        RADIXES_BY_WORD[RADIX_WORD_PATTERN.exec(title)?.[1]?.toLowerCase() ?? ''];
    else if (title !== '') header.ignoredTitles.push(title);
  });

  const hasAnyColumn = (...columns: Column[]): boolean =>
    columns.some((column) => header.columns.includes(column));
  return hasAnyColumn('bits', 'lsb', 'mask') && hasAnyColumn('name', 'description') ? header : null;
}
