import memoize from 'lodash/memoize';

import { getFieldMask } from '../../../bits/fieldMath';
import type { Task } from '../../../tasks/runTask';
import { scaleProgress, visitItems } from '../../../tasks/taskSteps';
import { readLines } from '../../../text/readLines';
import { findRegisterName } from '../parseCaption';
import {
  appendCellLine,
  appendRow,
  openSection,
  type TableRow,
  type TableSection,
  type TextLine,
} from '../tableSections';
import { splitCombinedCells } from '../cells/combinedCells';
import { appendDatasheetLine } from './datasheetLines';
import {
  DEFAULT_HEADER,
  extractTrailingCells,
  parseDatasheetHeader,
  parseRowStart,
  type RowStart,
} from './parseDatasheetLine';
import { continuesTable, findChoiceLines, startsTable } from './rowEvidence';

/** A line that starts like a row, and the row that it starts or is a part of. */
type RowLine = { start: RowStart; row: TableRow; rowNumber: number };

/** "7.4.1 …", "Table 8-3. …" or "Register 5-1: …" */
const TITLE_PATTERN = /^(?:\d+(?:\.\d+)+\.? |(?:Table|Figure|Register) \d|Name:)/i;

/** Reads rows that are separated by spaces, and paragraphs such as "Bits 7:4 MODE[3:0]: Operating mode". */
export function* readDatasheetSections(text: string): Task<TableSection[]> {
  const lines: TextLine[] = [];
  const choiceLines = new Set<TextLine>();
  const sections: TableSection[] = [];
  const parseHeader = memoize(parseDatasheetHeader);
  let header = DEFAULT_HEADER;
  let openRow: RowLine | null = null;
  let doubtfulLines: RowLine[] = [];
  let assignedMask = 0n;

  function isAssigned({ bitRange }: RowStart): boolean {
    return (getFieldMask(bitRange) & assignedMask) !== 0n;
  }

  function closeRow(): void {
    if (!openRow) return;
    extractTrailingCells(openRow.row.cells, openRow.row.header);
    splitCombinedCells(openRow.row.cells, openRow.row.header);
    openRow = null;
  }

  function closeTable(): void {
    closeRow();
    for (const { start, row, rowNumber } of doubtfulLines) {
      if (start.evidence === 'word' && isAssigned(start)) continue;
      row.adjustmentMessages.push(
        `Row ${rowNumber} starts like a field, but is read as part of this description.`,
      );
    }
    doubtfulLines = [];
    assignedMask = 0n;
    openSection(sections);
  }

  function isRow(start: RowStart, index: number): boolean {
    if (start.evidence === 'cells') return true;
    if (!openRow) return header !== DEFAULT_HEADER || startsTable(start, lines, index);
    return !isAssigned(start) && continuesTable(start, openRow.start);
  }

  function addRow(start: RowStart, rowNumber: number): void {
    if (isAssigned(start)) closeTable();
    closeRow();
    assignedMask |= getFieldMask(start.bitRange);
    openRow = { start, rowNumber, row: { rowNumber, cells: start.cells, header, adjustmentMessages: [] } };
    appendRow(sections, openRow.row);
  }

  function readLine(line: TextLine, index: number): void {
    const start = parseRowStart(line.text, header);
    if (openRow && start?.evidence !== 'cells')
      findChoiceLines(lines, index).forEach((choiceLine) => choiceLines.add(choiceLine));
    if (start && (start.evidence === 'cells' || !choiceLines.has(line))) {
      if (isRow(start, index)) return addRow(start, line.rowNumber);
      if (openRow) doubtfulLines.push({ start, row: openRow.row, rowNumber: line.rowNumber });
    }

    const newHeader = parseHeader(line.text);
    const isTitle = TITLE_PATTERN.test(line.text) && findRegisterName(line.text) !== undefined;
    if (openRow && !newHeader && !isTitle) {
      const description = choiceLines.has(line) ? line.text.replace(/^\w+(?= \w)/, '$&:') : line.text;
      return appendCellLine(
        openRow.row,
        'description',
        description,
        /^[a-z]{2}/.test(description) ? ' ' : '\n',
      );
    }

    closeTable();
    if (newHeader) header = newHeader;
    else openSection(sections).captionLines.push(line);
    if (start?.evidence === 'identifier') openSection(sections).strayLines.push(line);
  }

  yield* scaleProgress(
    readLines(text, (line, rowNumber) => appendDatasheetLine(lines, line, rowNumber)),
    0,
    0.3,
  );
  yield* scaleProgress(visitItems(lines, readLine), 0.3, 1);
  closeTable();
  return sections;
}
