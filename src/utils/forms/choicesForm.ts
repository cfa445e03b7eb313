import { formatDigits, formatHex } from '../bits/formatValue';
import { parseHexValue } from '../bits/parseValue';
import type { ParseResult } from '../errors/parseResult';
import { createId } from '../model/createId';
import type { Choice } from '../model/field';
import type { FieldForm } from '../model/fieldForm';
import { MAX_REGISTER_WIDTH } from '../model/limits';

export type ChoiceForm = FieldForm['choices'][number];

/** `errors` is keyed by `ChoiceForm.key`, and `choices` omits the rows that have one. */
type EvaluatedChoices = { choices: Choice[]; errors: Record<string, string> };

export function createChoiceForm({ value, label }: Choice, index: number): ChoiceForm {
  return { key: String(index), value: formatDigits(BigInt(value), 16), label };
}

/** Creates an unlabelled row with the lowest value that is not in use. */
export function createNextChoiceForm(choiceForms: readonly ChoiceForm[]): ChoiceForm {
  const results = choiceForms.map((choiceForm) => parseHexValue(choiceForm.value, MAX_REGISTER_WIDTH));
  const usedValues = new Set(results.map((result) => (result.status === 'valid' ? result.value : null)));
  let value = 0n;
  while (usedValues.has(value)) value++;
  return { key: createId(), value: formatDigits(value, 16), label: '' };
}

/** A value that is too wide for the field parses: it is a diagnostic, which does not block saving. */
function parseChoice(choiceForm: ChoiceForm): ParseResult<Choice> {
  const value = parseHexValue(choiceForm.value, MAX_REGISTER_WIDTH);
  if (value.status !== 'valid') return { status: 'invalid', message: value.message };
  const label = choiceForm.label.trim();
  if (label === '') return { status: 'invalid', message: 'Enter a label, or remove this choice.' };
  return { status: 'valid', value: { value: formatHex(value.value), label } };
}

export function evaluateChoiceForms(choiceForms: readonly ChoiceForm[]): EvaluatedChoices {
  const evaluated: EvaluatedChoices = { choices: [], errors: {} };
  for (const choiceForm of choiceForms) {
    const result = parseChoice(choiceForm);
    if (result.status === 'valid') evaluated.choices.push(result.value);
    else evaluated.errors[choiceForm.key] = result.message;
  }
  return evaluated;
}
