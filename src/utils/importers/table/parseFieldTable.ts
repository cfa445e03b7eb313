import { UserFacingError } from '../../errors/UserFacingError';
import { runTaskSync, type Task } from '../../tasks/runTask';
import { scaleProgress } from '../../tasks/taskSteps';
import { assertWithinTextLimit } from '../../text/textSizeLimit';
import type { Adjustment, ImportResult } from '../importResult';
import { normalizeParsedRegisters } from '../normalizeParsedRegisters';
import { resolveBitOrder } from './bitOrder';
import { createNumberColumns } from './cells/numberColumns';
import { createRawRegisters } from './createRawRegisters';
import { readDatasheetSections } from './datasheet/readDatasheetSections';
import { detectDialect, readGridSections } from './grid/readGridSections';
import { groupRows } from './groupRows';
import type { TableAnswers, TableQuestion } from './tableQuestions';
import type { TableSection } from './tableSections';

export type TableOptions = {
  answers?: TableAnswers;
  /** For a register that the table does not name. */
  defaultRegisterName?: string;
};

export type TableImportResult = ImportResult & {
  /**
   * The questions that `answers` leaves open. Until they are answered, an ambiguous number is skipped and bit 0
   * is the least significant bit; both are listed as adjustments.
   */
  questions: TableQuestion[];
  hasUnnamedRegister: boolean;
};

function createNoFieldsError([adjustment]: readonly Adjustment[]): UserFacingError {
  const cause =
    adjustment?.message ?? 'A table needs column titles such as Name and Bits, then one row per field.';
  return new UserFacingError('text has no field rows', `No fields were found in this text. ${cause}`);
}

function readSections(text: string): Task<TableSection[]> {
  const dialect = detectDialect(text);
  return dialect ? readGridSections(text, dialect) : readDatasheetSections(text);
}

/**
 * Converts text to sections of rows, groups the rows into registers, and reads their cells.
 *
 * Throws a `UserFacingError` if `text` is over the size limit, is cut off or has no field.
 */
export function* createFieldTableTask(
  text: string,
  { answers = {}, defaultRegisterName = '' }: TableOptions = {},
): Task<TableImportResult> {
  assertWithinTextLimit(text, 'table');
  const columns = createNumberColumns(answers);
  const sections = yield* scaleProgress(readSections(text), 0, 0.35);
  const tableRegisters = yield* scaleProgress(groupRows(sections, columns.mask), 0.35, 0.5);
  const bitOrder = resolveBitOrder(tableRegisters, answers);
  const { rawRegisters, unnamedCount } = yield* scaleProgress(
    createRawRegisters(tableRegisters, { bitOrder, columns, defaultRegisterName }),
    0.5,
    0.75,
  );
  const result = yield* scaleProgress(normalizeParsedRegisters(rawRegisters), 0.75, 1);

  const radixQuestions = Object.values(columns).map((column) => column.getQuestion());
  const questions = [bitOrder.question, ...radixQuestions].filter((question) => question !== null);
  if (result.registers.length === 0 && questions.length === 0) throw createNoFieldsError(result.adjustments);
  return { ...result, questions, hasUnnamedRegister: unnamedCount > 0 };
}

export function parseFieldTable(text: string, options?: TableOptions): TableImportResult {
  return runTaskSync(createFieldTableTask(text, options));
}
