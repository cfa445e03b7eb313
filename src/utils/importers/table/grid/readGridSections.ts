import minBy from 'lodash/minBy';
import Papa from 'papaparse';

import type { Task } from '../../../tasks/runTask';
import { detectNewline } from '../../../text/readLines';
import { parseTableHeader } from '../tableColumns';
import type { TableSection } from '../tableSections';
import { attachChoiceTables } from './attachChoiceTables';
import { createGridReader } from './gridReader';
import { readCsvRows } from './readCsvRows';
import { readMarkdownRows } from './readMarkdownRows';
import { reinterpretBits } from './reinterpretBits';

const DELIMITERS = [',', ';', '\t', '|', '│'];

/** The header row must start within this many characters and rows. */
const MAX_PREAMBLE_LENGTH = 32_768;
const MAX_PREAMBLE_ROW_COUNT = 200;

type Dialect = { delimiter: string; headerIndex: number; isPadded: boolean };

/** The delimiter is the one that splits a row into column titles. Prose would mislead a count of characters. */
export function detectDialect(text: string): Dialect | undefined {
  const sample = text.slice(0, MAX_PREAMBLE_LENGTH);
  const newline = detectNewline(sample);
  const dialects = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).flatMap((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline, preview: MAX_PREAMBLE_ROW_COUNT }).data;
    const titles = rows.find((cells) => cells.length > 1 && parseTableHeader(cells) !== null);
    if (!titles) return [];
    return {
      delimiter,
      headerIndex: rows.indexOf(titles),
      isPadded: titles.some((title) => title.startsWith(' ')),
    };
  });
  return minBy(dialects, ({ headerIndex }) => headerIndex);
}

/** A quote opens a cell only directly after the delimiter. A doubled quote inside a cell keeps its space. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`${delimiter} +"(?!"[^${delimiter}\\s])`, 'g'), `${delimiter}"`);
}

/** Reads a CSV, TSV or Markdown table. */
export function* readGridSections(text: string, { delimiter, isPadded }: Dialect): Task<TableSection[]> {
  const sections: TableSection[] = [];
  if (delimiter === '|' || delimiter === '│') {
    yield* readMarkdownRows(text, createGridReader(sections, '|'));
    attachChoiceTables(sections);
  } else {
    const csvText = isPadded ? removeSpacesBeforeQuotes(text, delimiter) : text;
    yield* readCsvRows(csvText, delimiter, createGridReader(sections, delimiter));
  }
  for (const { rows } of sections) reinterpretBits(rows);
  return sections;
}
