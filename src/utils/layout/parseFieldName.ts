import type { ParseResult } from '../errors/parseResult';
import { FIELD_NAME_PATTERN, type Field } from '../model/field';
import { MAX_FIELD_NAME_LENGTH } from '../model/limits';
import { formatFieldLabel } from './formatFieldLabel';

/** Upper-cases a typed field name, and rejects one that a field in `otherFields` has. */
export function parseFieldName(text: string, otherFields: readonly Field[]): ParseResult<string> {
  const name = text.trim().toUpperCase();
  if (name === '') return { status: 'invalid', message: 'Enter a name.' };
  if (name.length > MAX_FIELD_NAME_LENGTH) {
    return { status: 'invalid', message: `Use at most ${MAX_FIELD_NAME_LENGTH} characters.` };
  }
  if (!FIELD_NAME_PATTERN.test(name)) {
    return {
      status: 'invalid',
      message: 'Use letters, digits and underscores, and don’t start with a digit.',
    };
  }
  const collidingField = otherFields.find((field) => field.name === name);
  if (collidingField) {
    return { status: 'invalid', message: `${formatFieldLabel(collidingField)} already has this name.` };
  }
  return { status: 'valid', value: name };
}
