import { getFieldWidth, type BitRange } from '../bits/bitRange';
import { formatHex } from '../bits/formatValue';
import { parseBitRange } from '../bits/parseBitRange';
import { describeOverflow, parseHexValue } from '../bits/parseValue';
import { getParseError } from '../errors/parseResult';
import { createField, upsertField } from '../layout/createField';
import { diagnoseLayout } from '../layout/diagnostics/diagnoseLayout';
import type { Diagnostic } from '../layout/diagnostics/diagnostic';
import { pickFieldColor } from '../layout/fieldColors';
import { parseFieldName } from '../layout/parseFieldName';
import { getPositionedReset } from '../layout/resetValue';
import type { Field } from '../model/field';
import type { FieldForm } from '../model/fieldForm';
import { MAX_REGISTER_WIDTH } from '../model/limits';
import type { Layout } from '../model/register';
import { createChoiceForm, evaluateChoiceForms } from './choicesForm';
import { evaluateNumberFormatForm, PLAIN_NUMBER_FORMAT, type NumberFormatErrors } from './numberFormatForm';
import { parseOptional } from './parseOptional';

/** The errors that block saving, by input. */
type FieldFormErrors = {
  name?: string;
  bitRange?: string;
  resetValue?: string;
  choices: Record<string, string>;
  numberFormat: NumberFormatErrors;
};

export type EvaluatedFieldForm = {
  /** The field with its invalid inputs left out, or `null` while its range is invalid. */
  field: Field | null;
  errors: FieldFormErrors;
  /** The first of `errors`. `field` may be saved only when there is none. */
  blockingError: string | undefined;
  /** Overlaps and conflicting resets that involve the field. They do not block saving. */
  diagnostics: Diagnostic[];
};

/** Stands for an invalid name in the messages of live diagnostics. */
const UNNAMED_FIELD_LABEL = 'this field';

export function createFieldForm(field: Field): FieldForm {
  return {
    name: field.name,
    msb: String(field.msb),
    lsb: String(field.lsb),
    description: field.description,
    color: field.color,
    access: field.access,
    resetValue: field.resetValue ?? '',
    choices: field.choices.map(createChoiceForm),
    ...(field.numberFormat ?? PLAIN_NUMBER_FORMAT),
  };
}

/** Its color is empty, so that it follows the range until the user picks one. */
export function createBlankField({ lsb, msb }: BitRange): Field {
  return createField({ name: '', lsb, msb, color: '' });
}

/** Words a reset value that is too wide for the input that it was typed in. */
export function describeResetOverflow(field: Field): string | undefined {
  if (field.resetValue === null || getPositionedReset(field) !== null) return undefined;
  return describeOverflow(BigInt(field.resetValue), getFieldWidth(field));
}

export function evaluateFieldForm(form: FieldForm, fieldId: string, layout: Layout): EvaluatedFieldForm {
  const otherFields = layout.fields.filter(({ id }) => id !== fieldId);
  const name = parseFieldName(form.name, otherFields);
  const rangeResult = parseBitRange(form, layout.width);
  const bitRange = rangeResult.status === 'valid' ? rangeResult.value : null;
  const reset = parseOptional(form.resetValue, (text) => parseHexValue(text, MAX_REGISTER_WIDTH));
  const { choices, errors: choiceErrors } = evaluateChoiceForms(form.choices);
  const { numberFormat, errors: formatErrors } = evaluateNumberFormatForm(
    form,
    bitRange && getFieldWidth(bitRange),
  );

  const inputErrors = {
    name: getParseError(name),
    bitRange: getParseError(rangeResult),
    resetValue: getParseError(reset),
  };
  const errors = { ...inputErrors, choices: choiceErrors, numberFormat: formatErrors };
  const blockingError = [inputErrors, choiceErrors, formatErrors]
    .flatMap((group) => Object.values(group))
    .find(Boolean);
  if (!bitRange) return { field: null, errors, blockingError, diagnostics: [] };

  const field: Field = {
    id: fieldId,
    name: name.status === 'valid' ? name.value : UNNAMED_FIELD_LABEL,
    ...bitRange,
    description: form.description.trim(),
    color: form.color || pickFieldColor(otherFields, bitRange),
    access: form.access,
    resetValue: reset.status === 'valid' && reset.value !== null ? formatHex(reset.value) : null,
    choices,
    numberFormat,
  };
  const layoutDiagnostics = diagnoseLayout({
    width: layout.width,
    fields: upsertField(layout.fields, field),
  });
  return {
    field,
    errors,
    blockingError,
    diagnostics: layoutDiagnostics.filter(({ fieldIds }) => fieldIds.includes(fieldId)),
  };
}
