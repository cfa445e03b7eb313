import { formatBitRange } from '../../bits/bitRange';
import { formatHex } from '../../bits/formatValue';
import { getValueLabel } from '../../layout/decodeField';
import type { ReferenceInput } from '../../model/reference';
import type { Register } from '../../model/register';
import {
  compareReference,
  describeMissingValue,
  type ReferenceComparison,
  type ReferenceRow,
} from '../../references/compareReference';
import { formatCount } from '../../text/formatCount';
import type { ExportSource } from '../exportSource';
import { escapeMarkdown, formatCodeSpan, formatHeading, formatTable } from '../text/markdownText';
import { joinBlocks } from '../text/plainText';
import { formatDiagnosticsSection, formatIntroduction } from './generateMarkdownSpecification';

export type CheckedReference = ReferenceComparison & { reference: ReferenceInput };

const DETAIL_COLUMN_TITLES = ['Field', 'Bits', 'Expected', 'Actual', 'Decoded as', 'Result'];

/** Checks afresh, because the stored status belongs to the current layout and can be stale. */
export function checkReferences(references: ReferenceInput[], register: Register): CheckedReference[] {
  return references.map((reference) => ({ reference, ...compareReference(reference, register) }));
}

function formatResult(hasPassed: boolean): string {
  return hasPassed ? 'Pass' : '**Fail**';
}

function formatRawValue({ rawValue }: ReferenceInput, width: number): string {
  return formatCodeSpan(formatHex(BigInt(rawValue), width));
}

function createDetailRow(row: ReferenceRow): string[] {
  return [
    formatCodeSpan(row.fieldName),
    row.field ? formatCodeSpan(formatBitRange(row.field)) : '',
    formatCodeSpan(formatHex(row.expected)),
    row.actual === null ? escapeMarkdown(describeMissingValue(row)) : formatCodeSpan(formatHex(row.actual)),
    row.actual === null ? '' : escapeMarkdown(getValueLabel(row.field, row.actual) ?? ''),
    formatResult(row.outcome === 'match'),
  ];
}

export function formatReferenceSummary(checkedReferences: CheckedReference[], width: number): string[] {
  const rows = checkedReferences.map(({ reference, status }) => [
    escapeMarkdown(reference.name),
    formatRawValue(reference, width),
    formatResult(status === 'pass'),
  ]);
  return formatTable(['Reference', 'Raw value', 'Result'], rows);
}

/** Formats each distinct row once, in one table, so the tables of all references have the same columns. */
function formatDetailTables(checkedReferences: CheckedReference[]): string[][] {
  const distinctRows: string[][] = [];
  const rowIndexesByKey = new Map<string, number>();
  const rowIndexLists = checkedReferences.map(({ reference, rows }) =>
    rows.map((row) => {
      const key =
        row.outcome === 'match'
          ? `${row.fieldName}=${reference.expected[row.fieldName]}`
          : createDetailRow(row).join();
      let rowIndex = rowIndexesByKey.get(key);
      if (rowIndex === undefined) {
        rowIndex = distinctRows.push(createDetailRow(row)) - 1;
        rowIndexesByKey.set(key, rowIndex);
      }
      return rowIndex;
    }),
  );
  const rowLines = formatTable(DETAIL_COLUMN_TITLES, distinctRows);
  const titleLines = rowLines.splice(0, 2);
  return rowIndexLists.map((rowIndexes) =>
    titleLines.concat(rowIndexes.map((index) => rowLines[index] ?? '')),
  );
}

export function formatReferenceDetails(checkedReferences: CheckedReference[], width: number): string[][] {
  const tables = formatDetailTables(checkedReferences);
  return checkedReferences.flatMap(({ reference, status, rows, overflowMessage }, index) => [
    formatHeading(3, escapeMarkdown(reference.name)),
    [`Raw value: ${formatRawValue(reference, width)}. Result: ${formatResult(status === 'pass')}.`],
    rows.length > 0 ? (tables[index] ?? []) : [overflowMessage ?? 'It has no expected values.'],
  ]);
}

function formatResultSections({ register, references }: ExportSource): string[][] {
  if (references.length === 0) return [['The project has no saved references.']];
  const checkedReferences = checkReferences(references, register);
  const passCount = checkedReferences.filter(({ status }) => status === 'pass').length;
  const failCount = references.length - passCount;
  return [
    formatHeading(2, 'Summary'),
    [`${formatCount(references.length, 'reference')} checked: ${passCount} passed, ${failCount} failed.`],
    formatReferenceSummary(checkedReferences, register.width),
    formatHeading(2, 'Details'),
    ...formatReferenceDetails(checkedReferences, register.width),
  ];
}

export function generateReferenceReport(source: ExportSource): string {
  return joinBlocks([
    ...formatIntroduction(source, ': reference report'),
    ...formatResultSections(source),
    ...formatDiagnosticsSection(source.register),
  ]);
}
