import deburr from 'lodash/deburr';

import type { Choice, Field } from '../../model/field';

/** `identifier` follows the field's name in a generated name, so it may start with a digit. */
export type NamedChoice = Choice & { identifier: string };

const IDENTIFIER_PATTERN = /^[A-Z0-9]+(?:_[A-Z0-9]+)*$/;

/** Symbols that carry the meaning of a label: without them "-5 V" and "10 µs" would be `5_V` and `10_S`. */
const SYMBOL_SPELLINGS: readonly [RegExp, string][] = [
  [/(?:^|\s)[-−–](?=\d)/g, ' MINUS '],
  [/\+/g, ' PLUS '],
  [/^\/|÷/g, ' DIV '],
  [/<=|≤/g, ' LE '],
  [/>=|≥/g, ' GE '],
  [/</g, ' LT '],
  [/(^|[^-=])>/g, '$1 GT '],
  [/%/g, ' PERCENT '],
  [/×/g, 'X'],
  [/[\u00B5\u03BC]/g, 'U'],
  [/[\u03A9\u2126]/g, 'OHM'],
];

/**
 * The endings of every generated name that is not a choice. No choice may end in one, even while nothing
 * collides with it: otherwise adding a field MODE_RX would turn MODE's choice `MODE_RX_MASK` into a mask.
 */
const RESERVED_ENDING_PATTERN =
  /(?:^|_)(?:SHIFT|WIDTH|MASK|RESET(?:_VALUE|_BITS)?|GET(?:_SIGNED)?|SET|SAFE_WRITE)$/;

/** Returns an empty string for a label with no Latin letter or digit. */
function convertLabelToIdentifier(label: string): string {
  if (IDENTIFIER_PATTERN.test(label)) return label;
  const spelledLabel = SYMBOL_SPELLINGS.reduce((text, [pattern, word]) => text.replace(pattern, word), label);
  return (deburr(spelledLabel).match(/[A-Za-z0-9]+/g) ?? []).join('_').toUpperCase();
}

function findDuplicates(names: readonly string[]): Set<string> {
  const unseenNames = new Set(names);
  return new Set(names.filter((name) => !unseenNames.delete(name)));
}

/**
 * Inserts the value into every name that is empty or ambiguous: `MODE_0x2_RESERVED`. No choice keeps the
 * ambiguous name, so code that used it stops compiling instead of changing its meaning. The result is unique,
 * because values are unique within a field and no other part of a name has a lower-case letter.
 */
function nameChoices(
  fields: readonly Field[],
  getIdentifier: (label: string, field: Field) => string,
): NamedChoice[][] {
  const candidatesByField = fields.map((field) =>
    field.choices.map(({ value, label }) => {
      const identifier = getIdentifier(label, field);
      return { value, label, identifier, name: `${field.name}_${identifier}` };
    }),
  );
  const ambiguousNames = findDuplicates(candidatesByField.flat().map(({ name }) => name));
  return candidatesByField.map((candidates) =>
    candidates.map(({ value, label, identifier, name }) => {
      if (identifier === '') return { value, label, identifier: value };
      return { value, label, identifier: ambiguousNames.has(name) ? `${value}_${identifier}` : identifier };
    }),
  );
}

/** Names choices for a format in which each field has its own namespace. */
export function nameScopedChoices(field: Field): NamedChoice[] {
  return nameChoices([field], convertLabelToIdentifier).flat();
}

/** Names the choices of each field for one namespace that holds `FIELD_IDENTIFIER` and all other names. */
export function nameGlobalChoices(fields: readonly Field[]): NamedChoice[][] {
  return nameChoices(fields, (label, field) => {
    const identifier = convertLabelToIdentifier(label);
    return RESERVED_ENDING_PATTERN.test(`${field.name}_${identifier}`) ? `${identifier}_CHOICE` : identifier;
  });
}
