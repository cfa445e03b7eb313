import type { Column, TableHeader } from './tableColumns';

/** An empty cell is omitted. */
export type TableCells = Partial<Record<Column, string>>;

/** `rowNumber` counts lines of text, or the rows of a spreadsheet, from 1. */
export type TableRow = {
  rowNumber: number;
  cells: TableCells;
  header: TableHeader;
  adjustmentMessages: string[];
};

export type TextLine = { rowNumber: number; text: string };

/** Consecutive rows, with the text above them. Every reader produces a list of these. */
export type TableSection = {
  captionLines: TextLine[];
  /** The caption lines that are among the rows of a table, rather than above its header. */
  strayLines: TextLine[];
  rows: TableRow[];
};

/** Returns the last section if it has no rows yet, and otherwise appends one. */
export function openSection(sections: TableSection[]): TableSection {
  const lastSection = sections.at(-1);
  if (lastSection?.rows.length === 0) return lastSection;
  const section: TableSection = { captionLines: [], strayLines: [], rows: [] };
  sections.push(section);
  return section;
}

export function appendRow(sections: TableSection[], row: TableRow): void {
  (sections[sections.length - 1] ?? openSection(sections)).rows.push(row);
}

export function appendCellLine({ cells }: TableRow, column: Column, line: string, separator = '\n'): void {
  const text = cells[column];
  cells[column] = text === undefined ? line : text + separator + line;
}

export function getPositionText({ bits, lsb, msb, mask }: TableCells): string | undefined {
  return bits ?? lsb ?? msb ?? mask;
}
