import isEqual from 'lodash/isEqual';

import { getParseError, type ParseResult } from '../errors/parseResult';
import type { NumberFormat } from '../model/field';
import type { FieldForm } from '../model/fieldForm';
import { MAX_DECIMAL_LENGTH } from '../model/limits';
import { isFloatWidth } from '../numberFormat/float';
import { parseDecimal } from '../numberFormat/parseDecimal';

export type NumberFormatForm = Pick<FieldForm, keyof NumberFormat>;

export type NumberFormatErrors = Partial<Record<keyof NumberFormat, string>>;

/** `numberFormat` is `null` for a plain unsigned field, and while there is an error. */
type EvaluatedNumberFormat = { numberFormat: NumberFormat | null; errors: NumberFormatErrors };

export const PLAIN_NUMBER_FORMAT: NumberFormat = {
  encoding: 'unsigned',
  scale: '1',
  valueOffset: '0',
  unit: '',
};

/** Parses to the stored form, which has no exponent. Blank text gives `defaultValue`. */
function parseStoredDecimal(text: string, defaultValue: string): ParseResult<string> {
  const result = parseDecimal(text.trim() || defaultValue);
  if (result.status === 'invalid') return result;
  const value = result.value.toFixed();
  if (value.length <= MAX_DECIMAL_LENGTH) return { status: 'valid', value };
  return { status: 'invalid', message: `Written out, it must fit in ${MAX_DECIMAL_LENGTH} characters.` };
}

function parseScale(text: string): ParseResult<string> {
  const result = parseStoredDecimal(text, PLAIN_NUMBER_FORMAT.scale);
  const isZero = result.status === 'valid' && result.value === '0';
  return isZero ? { status: 'invalid', message: 'The scale can’t be 0.' } : result;
}

/** `fieldWidth` is `null` while the field's range is invalid. */
export function evaluateNumberFormatForm(
  form: NumberFormatForm,
  fieldWidth: number | null,
): EvaluatedNumberFormat {
  const { encoding } = form;
  const scale = parseScale(form.scale);
  const valueOffset = parseStoredDecimal(form.valueOffset, PLAIN_NUMBER_FORMAT.valueOffset);
  const isWidthValid = encoding !== 'float' || fieldWidth === null || isFloatWidth(fieldWidth);
  const errors = {
    encoding: isWidthValid ? undefined : `A float needs 16, 32 or 64 bits, and this field has ${fieldWidth}.`,
    scale: getParseError(scale),
    valueOffset: getParseError(valueOffset),
  };
  if (!isWidthValid || scale.status !== 'valid' || valueOffset.status !== 'valid')
    return { numberFormat: null, errors };

  const numberFormat = {
    encoding,
    scale: scale.value,
    valueOffset: valueOffset.value,
    unit: form.unit.trim(),
  };
  return { numberFormat: isEqual(numberFormat, PLAIN_NUMBER_FORMAT) ? null : numberFormat, errors };
}
