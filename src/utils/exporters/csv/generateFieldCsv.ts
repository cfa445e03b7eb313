import type { Diagnostic } from '../../layout/diagnostics/diagnostic';
import { sortFields } from '../../layout/sortFields';
import type { Field } from '../../model/field';
import type { Register } from '../../model/register';
import { listDiagnostics } from '../listDiagnostics';
import { formatMask } from '../text/descriptions';
import { addByteOrderMark, formatCsvRows } from './csvText';
import { FIELD_CSV_COLUMN_TITLES, formatChoicesCell, type FieldCsvColumn } from './fieldCsvFormat';

type FieldCsvRecord = Record<FieldCsvColumn, string>;

const COLUMNS = Object.keys(FIELD_CSV_COLUMN_TITLES) as FieldCsvColumn[];

function createRecord(field: Field, width: number, diagnostics: Diagnostic[]): FieldCsvRecord {
  const titles = diagnostics.filter(({ fieldIds }) => fieldIds.includes(field.id)).map(({ title }) => title);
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
    diagnostics: [...new Set(titles)].join('; '),
  };
}

export function generateFieldCsv(register: Register): string {
  const diagnostics = listDiagnostics(register);
  const records = sortFields(register.fields).map((field) =>
    createRecord(field, register.width, diagnostics),
  );
  const rows = [FIELD_CSV_COLUMN_TITLES, ...records].map((record) => COLUMNS.map((column) => record[column]));
  return addByteOrderMark(formatCsvRows(rows));
}
