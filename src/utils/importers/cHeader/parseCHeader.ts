import { UserFacingError } from '../../errors/UserFacingError';
import { runTaskSync, type Task } from '../../tasks/runTask';
import { scaleProgress } from '../../tasks/taskSteps';
import { formatCount, formatInteger } from '../../text/formatCount';
import { formatList } from '../../text/formatList';
import { assertWithinTextLimit } from '../../text/textSizeLimit';
import type { Adjustment, ImportResult } from '../importResult';
import { normalizeParsedRegisters } from '../normalizeParsedRegisters';
import { evaluateConstants, type Constant } from './evaluateConstants';
import { collectFields } from './fields/collectFields';
import { preprocessHeader } from './preprocessor/preprocessHeader';
import { collectRegisters } from './registers/collectRegisters';

const DEFINE_PATTERN = /^[^\S\r\n]{0,80}#[ \t]*define\s/m;
const ENUM_PATTERN = /^(?:typedef )?enum\b[\w\s]{0,80}\{/m;
const MAX_LISTED_MACRO_COUNT = 12;

export function isCHeader(text: string): boolean {
  // The substring searches spare a large table the slower patterns.
  return (
    (text.includes('define') && DEFINE_PATTERN.test(text)) ||
    (text.includes('enum') && ENUM_PATTERN.test(text))
  );
}

function describeUnusedMacros(constants: readonly Constant[]): Adjustment[] {
  const unusedConstants = constants.filter(
    ({ isUsed, macro, notation }) => !isUsed && (!macro.parameters || notation === 'shift'),
  );
  if (unusedConstants.length === 0) return [];
  const names = unusedConstants.slice(0, MAX_LISTED_MACRO_COUNT).map(({ macro }) => macro.name);
  const unlistedCount = unusedConstants.length - names.length;
  if (unlistedCount > 0) names.push(`${formatInteger(unlistedCount)} more`);
  const message = `${formatCount(unusedConstants.length, 'macro')} not recognized as part of a field: ${formatList(names)}.`;
  return [{ registerName: 'Other macros', fieldName: null, message }];
}

function createNoFieldsError([adjustment]: readonly Adjustment[]): UserFacingError {
  const cause = adjustment
    ? `${adjustment.fieldName}: ${adjustment.message}`
    : 'It needs macros such as CTRL_MODE_Pos and CTRL_MODE_Msk, or masks written with BIT() or GENMASK().';
  return new UserFacingError('text defines no field macros', `No fields were found in this header. ${cause}`);
}

/** Throws a `UserFacingError` if `text` is over the size limit, is cut off or defines no field. */
export function* createCHeaderTask(text: string): Task<ImportResult> {
  assertWithinTextLimit(text, 'header');
  const { macros, codeLines } = yield* scaleProgress(preprocessHeader(text), 0, 0.25);
  const constants = yield* scaleProgress(evaluateConstants(macros), 0.25, 0.45);
  const fields = yield* scaleProgress(collectFields(constants), 0.45, 0.6);
  const rawRegisters = yield* scaleProgress(collectRegisters(constants, fields, codeLines), 0.6, 0.9);
  const { registers, adjustments } = yield* scaleProgress(normalizeParsedRegisters(rawRegisters), 0.9, 1);
  if (registers.length === 0) throw createNoFieldsError(adjustments);
  return { registers, adjustments: adjustments.concat(describeUnusedMacros(constants)) };
}

export function parseCHeader(text: string): ImportResult {
  return runTaskSync(createCHeaderTask(text));
}
