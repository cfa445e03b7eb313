import { formatBitRange } from '../../src/utils/bits/bitRange';

/** Maps each register's name to its fields, as in `{ CTRL: 'EN[0] MODE[6:4]' }`. */
export function getLayouts({ registers }) {
  const formatFields = (fields) => fields.map((field) => field.name + formatBitRange(field)).join(' ');
  return Object.fromEntries(registers.map(({ name, fields }) => [name, formatFields(fields)]));
}

export function getField({ registers }, fieldName) {
  return registers.flatMap(({ fields }) => fields).find(({ name }) => name === fieldName);
}

/** Formats the choices of a field as "0x0=OFF 0x1=ON". */
export function getChoices(result, fieldName) {
  return getField(result, fieldName)
    .choices.map(({ value, label }) => `${value}=${label}`)
    .join(' ');
}

/** Without `fieldName`, returns the messages about whole registers. */
export function getMessages({ adjustments }, fieldName = null) {
  return adjustments.filter((adjustment) => adjustment.fieldName === fieldName).map(({ message }) => message);
}

export function getThrownUserMessage(parseText) {
  try {
    parseText();
  } catch (error) {
    return error.userMessage;
  }
  throw new Error('parseText must throw');
}
