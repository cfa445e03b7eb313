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
import { formatIntroduction } from './generateMarkdownSpecification';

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

export function formatReferenceDetails(checkedReferences: CheckedReference[], width: number): string[][] {
  return checkedReferences.flatMap(({ reference, status, rows, overflowMessage }) => [
    formatHeading(3, escapeMarkdown(reference.name)),
    [`Raw value: ${formatRawValue(reference, width)}. Result: ${formatResult(status === 'pass')}.`],
    rows.length > 0
      ? formatTable(DETAIL_COLUMN_TITLES, rows.map(createDetailRow))
      : [overflowMessage ?? 'It has no expected values.'],
  ]);
}

export function generateReferenceReport(source: ExportSource): string {
  const { register, references } = source;
  const introduction = formatIntroduction(source, ': reference report');
  if (references.length === 0) return joinBlocks([...introduction, ['The project has no saved references.']]);

  const checkedReferences = checkReferences(references, register);
  const passCount = checkedReferences.filter(({ status }) => status === 'pass').length;
  const failCount = references.length - passCount;
  return joinBlocks([
    ...introduction,
    formatHeading(2, 'Summary'),
    [`${formatCount(references.length, 'reference')} checked: ${passCount} passed, ${failCount} failed.`],
    formatReferenceSummary(checkedReferences, register.width),
    formatHeading(2, 'Details'),
    ...formatReferenceDetails(checkedReferences, register.width),
  ]);
}
