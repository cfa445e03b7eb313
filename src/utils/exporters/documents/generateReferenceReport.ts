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
import { findExpectedField } from '../../references/fieldMatchers';
import { formatCount } from '../../text/formatCount';
import type { ExportSource } from '../exportSource';
import { escapeMarkdown, formatCodeSpan, formatHeading, formatTable } from '../text/markdownText';
import { joinBlocks } from '../text/plainText';
import { formatDiagnosticsSection, formatIntroduction } from './generateMarkdownSpecification';

/** `rows` holds only the failing rows. */
export type CheckedReference = ReferenceComparison & { reference: ReferenceInput };

const DETAIL_COLUMN_TITLES = ['Field', 'Bits', 'Expected', 'Actual', 'Decoded as', 'Result'];

/** Checks afresh, because the stored status belongs to the current layout and can be stale. */
export function checkReferences(references: ReferenceInput[], register: Register): CheckedReference[] {
  return references.map((reference) => ({ reference, ...compareReference(reference, register, 'failing') }));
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

/**
 * Returns `null` for a reference without rows. The tables are cut from one, so that they have the same columns
 * and a passing row, which most references repeat, is formatted once.
 */
function formatDetailTables(checkedReferences: CheckedReference[], register: Register): (string[] | null)[] {
  const distinctRows: string[][] = [];
  const addRow = (row: ReferenceRow): number => distinctRows.push(createDetailRow(row)) - 1;
  const passingRowIndexes = new Map<string, number>();

  function getPassingRowIndex(fieldName: string, expectedHex = ''): number {
    const key = `${fieldName}=${expectedHex}`;
    let rowIndex = passingRowIndexes.get(key);
    if (rowIndex === undefined) {
      const field = findExpectedField(register, fieldName);
      if (!field) throw new Error(`register must have the field ${fieldName} of a passing row`);
      const value = BigInt(expectedHex);
      rowIndex = addRow({ fieldName, field, outcome: 'match', expected: value, actual: value });
      passingRowIndexes.set(key, rowIndex);
    }
    return rowIndex;
  }

  const rowIndexLists = checkedReferences.map(({ reference: { expected }, rows, overflowMessage }) => {
    if (overflowMessage !== null) return [];
    const failingRowIndexes = new Map(rows.map((row) => [row.fieldName, addRow(row)]));
    return Object.keys(expected).map(
      (name) => failingRowIndexes.get(name) ?? getPassingRowIndex(name, expected[name]),
    );
  });
  const rowLines = formatTable(DETAIL_COLUMN_TITLES, distinctRows);
  const titleLines = rowLines.splice(0, 2);
  return rowIndexLists.map((rowIndexes) =>
    rowIndexes.length > 0 ? titleLines.concat(rowIndexes.map((index) => rowLines[index] ?? '')) : null,
  );
}

export function formatReferenceDetails(
  checkedReferences: CheckedReference[],
  register: Register,
): string[][] {
  const tables = formatDetailTables(checkedReferences, register);
  return checkedReferences.flatMap(({ reference, status, overflowMessage }, index) => [
    formatHeading(3, escapeMarkdown(reference.name)),
    [`Raw value: ${formatRawValue(reference, register.width)}. Result: ${formatResult(status === 'pass')}.`],
    tables[index] ?? [overflowMessage ?? 'It has no expected values.'],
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
    ...formatReferenceDetails(checkedReferences, register),
  ];
}

export function generateReferenceReport(source: ExportSource): string {
  return joinBlocks([
    ...formatIntroduction(source, ': reference report'),
    ...formatResultSections(source),
    ...formatDiagnosticsSection(source.register),
  ]);
}
