import { getFieldWidth } from '../../bits/bitRange';
import { UserFacingError } from '../../errors/UserFacingError';
import { MAX_REGISTER_WIDTH } from '../../model/limits';
import { runTaskSync, type Task } from '../../tasks/runTask';
import { scaleProgress, visitItems } from '../../tasks/taskSteps';
import { assertWithinTextLimit } from '../../text/textSizeLimit';
import type { Adjustment, ImportResult } from '../importResult';
import { normalizeParsedRegisters } from '../normalizeParsedRegisters';
import type { RawRegister } from '../rawRegister';
import { resolveBitOrder } from './bitOrder';
import { createRawRegister, findTableRegisterName, type TableContext } from './createRawRegister';
import { groupRows, type TableRegister } from './groupRows';
import { createNumberColumn } from './numberColumns';
import { readTableSections } from './readers/readTableSections';
import type { TableAnswers, TableQuestion } from './tableQuestions';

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

function surveyRegister(
  { firstRow, fieldRows }: TableRegister,
  { resetColumn, addressColumn }: TableContext,
): void {
  addressColumn.surveyCell(firstRow, MAX_REGISTER_WIDTH);
  for (const { row, position } of fieldRows) resetColumn.surveyCell(row, getFieldWidth(position));
}

/** Throws a `UserFacingError` if `text` is over the size limit, is cut off or has no field. */
export function* createFieldTableTask(
  text: string,
  { answers = {}, defaultRegisterName = '' }: TableOptions = {},
): Task<TableImportResult> {
  assertWithinTextLimit(text, 'table');
  const sections = yield* scaleProgress(readTableSections(text), 0, 0.3);
  const maskColumn = createNumberColumn('mask', answers);
  const rows = sections.flatMap((section) => section.rows);
  yield* scaleProgress(
    visitItems(rows, (row) => maskColumn.surveyCell(row, MAX_REGISTER_WIDTH)),
    0.3,
    0.35,
  );
  const registers = yield* scaleProgress(groupRows(sections, maskColumn), 0.35, 0.5);

  const context: TableContext = {
    bitOrder: resolveBitOrder(registers, answers),
    resetColumn: createNumberColumn('resetValue', answers),
    addressColumn: createNumberColumn('address', answers),
  };
  yield* scaleProgress(
    visitItems(registers, (register) => surveyRegister(register, context)),
    0.5,
    0.55,
  );

  const rawRegisters: RawRegister[] = [];
  let unnamedCount = 0;
  function addRegister(register: TableRegister): void {
    let name = findTableRegisterName(register, registers.length > 1);
    name ??=
      ++unnamedCount === 1 ? defaultRegisterName : `${defaultRegisterName || 'Register'} ${unnamedCount}`;
    rawRegisters.push(createRawRegister(register, name, context));
  }
  yield* scaleProgress(visitItems(registers, addRegister), 0.55, 0.75);

  const result = yield* scaleProgress(normalizeParsedRegisters(rawRegisters), 0.75, 1);
  const radixQuestions = [maskColumn, context.resetColumn, context.addressColumn].map((column) =>
    column.getQuestion(),
  );
  const questions = [context.bitOrder.question, ...radixQuestions].filter((question) => question !== null);
  if (result.registers.length === 0 && questions.length === 0) throw createNoFieldsError(result.adjustments);
  return { ...result, questions, hasUnnamedRegister: unnamedCount > 0 };
}

export function parseFieldTable(text: string, options?: TableOptions): TableImportResult {
  return runTaskSync(createFieldTableTask(text, options));
}
