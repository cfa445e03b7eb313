import range from 'lodash/range';

import { getFieldWidth } from '../bits/bitRange';
import { extractFieldValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { UserFacingError } from '../errors/UserFacingError';
import { addByteOrderMark, formatCsvRows } from '../exporters/csv/csvText';
import { findChoice } from '../layout/decodeField';
import type { Field } from '../model/field';
import { BYTES_PER_MB } from '../model/limits';
import { getScaledValue } from '../numberFormat/scaledValue';
import type { Task } from '../tasks/runTask';
import { formatByteSize } from '../text/byteSize';
import type { TraceAnalysis } from './analyzeTrace';
import { describeAnomalies } from './anomalies';
import { createIntegerReader } from './fieldReader';
import { findTimestamp } from './reader/logTokens';
import { getLineText } from './reader/sourceLines';
import { findNextRow } from './sampleRows';
import { getLineNumber, getSampleValue, type Trace } from './trace';
import { getTracedFields } from './tracedFields';

/** The file is written from one string. */
const MAX_CSV_LENGTH = 50 * BYTES_PER_MB;
const CELLS_PER_STEP = 400;
const MAX_CACHED_FIELD_WIDTH = 16;
/** Spreadsheets round decimal numbers of more than 15 digits, so wider fields are written in hex. */
const MAX_DECIMAL_FIELD_WIDTH = 49;

type CsvColumn = { title: string; getCell: (sampleIndex: number) => string };

/** Formats each value of a narrow field once, since exact decimal scaling is slow. */
function createFieldColumn(
  trace: Trace,
  field: Field,
  title: string,
  formatCell: (fieldValue: bigint) => string,
): CsvColumn {
  if (getFieldWidth(field) > MAX_CACHED_FIELD_WIDTH) {
    return { title, getCell: (index) => formatCell(extractFieldValue(getSampleValue(trace, index), field)) };
  }
  const { readLow } = createIntegerReader(trace, field);
  const cellsByValue: Record<number, string> = {};
  const getCell = (sampleIndex: number): string => {
    const fieldValue = readLow(sampleIndex);
    return (cellsByValue[fieldValue] ??= formatCell(BigInt(fieldValue)));
  };
  return { title, getCell };
}

function createFieldColumns(trace: Trace, field: Field): CsvColumn[] {
  const { name, choices, numberFormat } = field;
  const formatRawValue = getFieldWidth(field) > MAX_DECIMAL_FIELD_WIDTH ? formatHex : String;
  const columns = [createFieldColumn(trace, field, name, formatRawValue)];
  if (choices.length > 0) {
    columns.push(
      createFieldColumn(trace, field, `${name} (choice)`, (value) => findChoice(field, value)?.label ?? ''),
    );
  }
  if (numberFormat) {
    const title = `${name} (${numberFormat.unit || 'scaled'})`;
    columns.push(createFieldColumn(trace, field, title, (value) => getScaledValue(field, value) ?? ''));
  }
  return columns;
}

function createColumns({ trace, layout, anomalyRules, anomalyIndexes }: TraceAnalysis): CsvColumn[] {
  const getAnomaliesCell = (index: number): string => {
    if (findNextRow(anomalyIndexes, index - 1) !== index) return '';
    const anomalies = describeAnomalies(anomalyRules, getSampleValue(trace, index));
    return anomalies.map(({ message }) => message).join(' ');
  };
  return [
    { title: 'Sample', getCell: (index) => `${index + 1}` },
    { title: 'Line', getCell: (index) => `${getLineNumber(trace, index)}` },
    { title: 'Time', getCell: (index) => findTimestamp(getLineText(trace.text, trace, index)) },
    { title: 'Value', getCell: (index) => formatHex(getSampleValue(trace, index), layout.width) },
    ...getTracedFields(layout).flatMap((field) => createFieldColumns(trace, field)),
    { title: 'Anomalies', getCell: getAnomaliesCell },
  ];
}

/** `rows` are the indexes of the samples to export, or `null` for all of them. */
export function* generateTraceCsv(analysis: TraceAnalysis, rows: Uint32Array | null): Task<string> {
  const columns = createColumns(analysis);
  const rowCount = rows?.length ?? analysis.trace.sampleCount;
  const rowsPerStep = Math.ceil(CELLS_PER_STEP / columns.length);
  const chunks = [formatCsvRows([columns.map(({ title }) => title)])];
  let csvLength = 0;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += rowsPerStep) {
    const sampleIndexes = range(rowIndex, Math.min(rowIndex + rowsPerStep, rowCount)).map(
      (index) => rows?.[index] ?? index,
    );
    const chunk = formatCsvRows(sampleIndexes.map((index) => columns.map(({ getCell }) => getCell(index))));
    chunks.push(chunk);
    csvLength += chunk.length;
    if (csvLength > MAX_CSV_LENGTH) {
      throw new UserFacingError(
        `csvLength must be at most ${MAX_CSV_LENGTH}, exceeded at row ${rowIndex} of ${rowCount}`,
        `The CSV would be larger than ${formatByteSize(MAX_CSV_LENGTH)}. List only changes, or add a filter, and export that list.`,
      );
    }
    yield rowIndex / rowCount;
  }
  return addByteOrderMark(chunks.join(''));
}
