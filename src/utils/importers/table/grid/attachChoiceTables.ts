import { formatChoicesCell } from '../../../exporters/csv/fieldCsvFormat';
import type { Choice } from '../../../model/field';
import type { TableRow, TableSection, TextLine } from '../tableSections';

/** "### MODE [6:4]" */
const FIELD_HEADING_PATTERN = /^#+ (\w+) \[[\d:]+\]$/;
/** The cells of a Value and Meaning table, joined by a space. */
const CHOICE_ROW_PATTERN = /^(0x[\dA-F]+) (.+)$/s;

function findChoiceTables(lines: readonly TextLine[], rows: readonly TableRow[]): Map<TableRow, Choice[]> {
  const choicesByRow = new Map<TableRow, Choice[]>();
  let choices: Choice[] = [];
  for (const { text } of lines) {
    const [, value, label] = CHOICE_ROW_PATTERN.exec(text) ?? [];
    if (value && label) choices.push({ value, label });
    if (!text.startsWith('#')) continue;

    choices = [];
    const fieldName = FIELD_HEADING_PATTERN.exec(text)?.[1];
    const row = fieldName && rows.find(({ cells }) => cells.name === fieldName);
    if (row) choicesByRow.set(row, choices);
  }
  return choicesByRow;
}

/** The app's Markdown documents list choices below the field table, under one heading per field. */
export function attachChoiceTables(sections: readonly TableSection[]): void {
  sections.forEach(({ rows }, index) => {
    for (const [row, choices] of findChoiceTables(sections[index + 1]?.captionLines ?? [], rows)) {
      if (choices.length > 0) row.cells.choices ??= formatChoicesCell(choices);
    }
  });
}
