import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import { getFieldWidth } from '../bits/bitRange';
import { formatHex } from '../bits/formatValue';
import { parseHexValue, parseValue, type ValueParseResult } from '../bits/parseValue';
import type { ParseResult } from '../errors/parseResult';
import { formatFieldValue } from '../layout/decodeField';
import type { Field } from '../model/field';
import type { ExpectedValues, ReferenceInput } from '../model/reference';
import type { ReferenceForm } from '../model/referenceForm';
import type { Layout } from '../model/register';
import { parseName } from '../text/names';
import type { ReferenceValues } from './createReference';
import { decodeExpectedValues, getCheckableFields, migrateExpectedValues } from './expectedValues';

type ExpectedTexts = ReferenceForm['expected'];

function formatExpectedValues(expected: ExpectedValues, layout: Layout): ExpectedTexts {
  const texts: ExpectedTexts = {};
  for (const field of getCheckableFields(layout)) {
    const expectedHex = expected[field.name];
    if (expectedHex) texts[field.name] = formatFieldValue(field, BigInt(expectedHex));
  }
  return texts;
}

function formatDefaultValues(layout: Layout, rawValue: bigint): ExpectedTexts {
  return formatExpectedValues(decodeExpectedValues(layout, rawValue), layout);
}

export function createReferenceForm(name: string, layout: Layout, rawValue: bigint): ReferenceForm {
  return {
    name,
    rawValue: formatHex(rawValue, layout.width),
    expected: formatDefaultValues(layout, rawValue),
  };
}

export function convertReferenceToForm(reference: ReferenceInput, layout: Layout): ReferenceForm {
  return {
    name: reference.name,
    rawValue: formatHex(BigInt(reference.rawValue), layout.width),
    expected: formatExpectedValues(migrateExpectedValues(reference, layout).expected, layout),
  };
}

/** Returns the expected values, blanks included, that pre-filling from the form's raw value does not give. */
export function findTypedValues(form: ReferenceForm, layout: Layout): ExpectedTexts {
  const rawValue = parseHexValue(form.rawValue, layout.width);
  const defaultTexts = rawValue.status === 'valid' ? formatDefaultValues(layout, rawValue.value) : {};
  const texts = { ...mapValues(defaultTexts, () => ''), ...form.expected };
  return pickBy(texts, (text, fieldName) => text !== defaultTexts[fieldName]);
}

/** Sets the raw value's text. If it is valid, the fields that are not in `typedValues` are pre-filled again. */
export function setFormRawValue(
  form: ReferenceForm,
  rawValue: string,
  layout: Layout,
  typedValues: ExpectedTexts,
): ReferenceForm {
  const parsed = parseHexValue(rawValue, layout.width);
  if (parsed.status !== 'valid') return { ...form, rawValue };
  return { ...form, rawValue, expected: { ...formatDefaultValues(layout, parsed.value), ...typedValues } };
}

/** Returns `null` for blank text, which leaves the field unchecked. */
export function parseExpectedValue(text: string, field: Field): ValueParseResult | null {
  return text.trim() === '' ? null : parseValue(text, 10, getFieldWidth(field));
}

type ParsedReferenceForm = {
  /** `null` while the form has any error. */
  values: ReferenceValues | null;
  nameError: string | null;
  rawValue: ValueParseResult;
  /** Concerns the expected values as a whole. `parseExpectedValue` gives the error of one input. */
  expectedError: string | null;
};

function parseExpectedValues(form: ReferenceForm, layout: Layout): ParseResult<ExpectedValues> {
  const expected: ExpectedValues = {};
  for (const field of getCheckableFields(layout)) {
    const parsed = parseExpectedValue(form.expected[field.name] ?? '', field);
    if (parsed === null) continue;
    if (parsed.status !== 'valid') {
      return { status: 'invalid', message: `Correct the expected value of ${field.name}.` };
    }
    expected[field.name] = formatHex(parsed.value);
  }
  if (Object.keys(expected).length === 0) {
    return { status: 'invalid', message: 'Enter an expected value for at least one field.' };
  }
  return { status: 'valid', value: expected };
}

export function parseReferenceForm(form: ReferenceForm, layout: Layout): ParsedReferenceForm {
  const name = parseName(form.name);
  const rawValue = parseHexValue(form.rawValue, layout.width);
  const expected = parseExpectedValues(form, layout);
  const isValid = name.status === 'valid' && rawValue.status === 'valid' && expected.status === 'valid';
  return {
    values: isValid
      ? { name: name.value, rawValue: formatHex(rawValue.value), expected: expected.value }
      : null,
    nameError: name.status === 'valid' ? null : name.message,
    rawValue,
    expectedError: expected.status === 'valid' ? null : expected.message,
  };
}
