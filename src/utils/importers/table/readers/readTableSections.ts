import minBy from 'lodash/minBy';
import Papa from 'papaparse';

import type { Task } from '../../../tasks/runTask';
import { detectNewline } from '../../../text/readLines';
import { parseTableHeader } from '../tableColumns';
import type { TableSection } from '../tableSections';
import { createGridReader } from './gridReader';
import { readCsvRows } from './readCsvRows';
import { readDatasheetSections } from './readDatasheetSections';
import { readMarkdownRows } from './readMarkdownRows';

const DELIMITERS = [',', ';', '\t', '|', '│'];

/** The header row must start within this many characters and rows. */
const MAX_PREAMBLE_LENGTH = 32_768;
const MAX_PREAMBLE_ROW_COUNT = 200;

/** The delimiter is the one that splits a row into column titles. Counting characters would be misled by prose. */
function detectDelimiter(text: string): string | null {
  const sample = text.slice(0, MAX_PREAMBLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: detectNewline(sample),
      preview: MAX_PREAMBLE_ROW_COUNT,
    });
    return {
      delimiter,
      headerIndex: data.findIndex((cells) => cells.length > 1 && parseTableHeader(cells) !== null),
    };
  });
  return (
    minBy(
      candidates.filter(({ headerIndex }) => headerIndex !== -1),
      'headerIndex',
    )?.delimiter ?? null
  );
}

export function* readTableSections(text: string): Task<TableSection[]> {
  const delimiter = detectDelimiter(text);
  if (delimiter === null) return yield* readDatasheetSections(text);

  const sections: TableSection[] = [];
  if (delimiter === '|' || delimiter === '│') yield* readMarkdownRows(text, createGridReader(sections, '|'));
  else yield* readCsvRows(text, delimiter, createGridReader(sections, delimiter));
  return sections;
}
