import { UserFacingError } from '../../errors/UserFacingError';
import { runTaskSync, type Task } from '../../tasks/runTask';
import { scaleProgress } from '../../tasks/taskSteps';
import { assertWithinTextLimit } from '../../text/textSizeLimit';
import type { Adjustment, ImportResult } from '../importResult';
import { normalizeParsedRegisters } from '../normalizeParsedRegisters';
import { evaluateConstants } from './constants/evaluateConstants';
import { collectFields } from './fields/collectFields';
import { preprocessHeader } from './preprocessor/preprocessHeader';
import type { Truncation } from './preprocessor/readSourceLines';
import { createRawRegisters } from './properties/createRawRegisters';
import { describeUnusedMacros } from './properties/unusedMacros';
import { mergeAddedFields, readGeneratedRegisters } from './readGeneratedRegisters';
import { collectRegisters } from './registers/collectRegisters';

const DEFINE_PATTERN = /^[^\S\r\n]{0,80}#[ \t]*define\s/m;
const ENUM_PATTERN = /^(?:typedef )?enum\b[\w\s]{0,80}\{/m;

export function isCHeader(text: string): boolean {
  // The substring searches spare a large table the slower patterns.
  return (
    (text.includes('define') && DEFINE_PATTERN.test(text)) ||
    (text.includes('enum') && ENUM_PATTERN.test(text))
  );
}

function describeTruncation({ construct, lineNumber }: Truncation): Adjustment {
  const message = `The text may be cut off: the ${construct} on line ${lineNumber} never ends. Check that its last line is complete.`;
  return { registerName: 'End of text', fieldName: null, message };
}

function createNoFieldsError([adjustment]: readonly Adjustment[]): UserFacingError {
  const subject = adjustment?.fieldName ? `${adjustment.fieldName}: ` : '';
  const cause =
    adjustment?.message ??
    'It needs macros such as CTRL_MODE_Pos and CTRL_MODE_Msk, or masks written with BIT() or GENMASK().';
  return new UserFacingError(
    'text defines no field macros',
    `No fields were found in this header. ${subject}${cause}`,
  );
}

/**
 * Converts text to macros, macros to constants, constants to fields, and fields to registers. A stage claims a
 * constant by setting `isUsed`, and stronger evidence runs first, so no constant has two meanings.
 *
 * Throws a `UserFacingError` if `text` is over the size limit or defines no field.
 */
export function* createCHeaderTask(text: string): Task<ImportResult> {
  assertWithinTextLimit(text, 'header');
  const { macros, codeLines, truncation } = yield* scaleProgress(preprocessHeader(text), 0, 0.25);
  const constants = yield* scaleProgress(evaluateConstants(macros), 0.25, 0.4);
  const generatedRegisters = yield* scaleProgress(readGeneratedRegisters(constants), 0.4, 0.42);
  const fields = yield* scaleProgress(collectFields(constants), 0.42, 0.6);
  const groups = yield* scaleProgress(collectRegisters(constants, fields, codeLines), 0.6, 0.75);
  const vendorRegisters = yield* scaleProgress(createRawRegisters(groups, constants), 0.75, 0.9);
  const rawRegisters = mergeAddedFields(generatedRegisters, vendorRegisters);
  const { registers, adjustments } = yield* scaleProgress(normalizeParsedRegisters(rawRegisters), 0.9, 0.99);

  if (truncation) adjustments.unshift(describeTruncation(truncation));
  if (registers.length === 0) throw createNoFieldsError(adjustments);
  const macroAdjustments = yield* scaleProgress(describeUnusedMacros(constants, registers), 0.99, 1);
  return { registers, adjustments: adjustments.concat(macroAdjustments) };
}

export function parseCHeader(text: string): ImportResult {
  return runTaskSync(createCHeaderTask(text));
}
