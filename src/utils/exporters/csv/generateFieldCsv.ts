import { formatBitRangeList } from '../../bits/bitRange';
import type { Diagnostic } from '../../layout/diagnostics/diagnostic';
import { sortFields } from '../../layout/sortFields';
import type { Field } from '../../model/field';
import type { Register } from '../../model/register';
import { listDiagnostics } from '../listDiagnostics';
import { convertPunctuationToAscii, formatMask } from '../text/descriptions';
import { addByteOrderMark, formatCsvRows } from './csvText';
import { FIELD_CSV_COLUMN_TITLES, formatChoicesCell, type FieldCsvColumn } from './fieldCsvFormat';

type FieldCsvRecord = Record<FieldCsvColumn, string>;

const COLUMNS = Object.keys(FIELD_CSV_COLUMN_TITLES) as FieldCsvColumn[];

/** Every row is a field, so the first row also carries the warning that belongs to no field. */
function listRowDiagnostics(diagnostics: Diagnostic[], field: Field, isFirstRow: boolean): string[] {
  const titles = diagnostics.flatMap(({ kind, title, fieldIds, bitRanges }) => {
    if (kind !== 'unassigned_bits') return fieldIds.includes(field.id) ? [title] : [];
    return isFirstRow ? [`${title} in the register: ${formatBitRangeList(bitRanges)}`] : [];
  });
  return [...new Set(titles)].map(convertPunctuationToAscii);
}

function createRecord(field: Field, width: number, diagnosticTitles: string[]): FieldCsvRecord {
  return {
    name: field.name,
    msb: String(field.msb),
    lsb: String(field.lsb),
    mask: formatMask(field, width),
    access: field.access,
    resetValue: field.resetValue ?? '',
    description: field.description,
    choices: formatChoicesCell(field.choices),
    ...(field.numberFormat ?? { encoding: '', scale: '', valueOffset: '', unit: '' }),
    color: field.color,
    diagnostics: diagnosticTitles.join('; '),
  };
}

export function generateFieldCsv(register: Register): string {
  const diagnostics = listDiagnostics(register);
  const records = sortFields(register.fields).map((field, index) =>
    createRecord(field, register.width, listRowDiagnostics(diagnostics, field, index === 0)),
  );
  const rows = [FIELD_CSV_COLUMN_TITLES, ...records].map((record) => COLUMNS.map((column) => record[column]));
  return addByteOrderMark(formatCsvRows(rows));
}
