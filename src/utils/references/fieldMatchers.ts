import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';

import { getFieldWidth, isValidRange } from '../bits/bitRange';
import { getMaxValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { sortFields } from '../layout/sortFields';
import type { Field } from '../model/field';
import type { ExpectedValues } from '../model/reference';
import type { Layout } from '../model/register';

// A recheck compares tens of thousands of values, and on Hermes every bigint operation allocates. So a narrow
// field is read from a 32-bit word of the raw value, and compared as hex text, which is canonical.

const WORD_WIDTH = 32;
const WORD_MASK = getMaxValue(WORD_WIDTH);
const MAX_NARROW_FIELD_WIDTH = 8;
const NARROW_HEX_VALUES = times(2 ** MAX_NARROW_FIELD_WIDTH, (value) => formatHex(BigInt(value)));

type FieldMatcher = { field: Field } & (
  | { kind: 'narrow'; isInHighWord: boolean; shift: number; maxValue: number }
  | { kind: 'wide'; shift: bigint; maxValue: bigint }
  | { kind: 'invalid_range' }
);

/** Field names are in upper case, so none is a property of `Object.prototype`. */
type MatchersByName = Record<string, FieldMatcher>;

/** Layouts are immutable, so a recheck of many references creates each matcher once. */
const matcherCache = new WeakMap<Layout, MatchersByName>();

/** Expected values are keyed by name, so in a naming collision they refer to the most significant field. */
export function getUniquelyNamedFields(layout: Layout): Field[] {
  return uniqBy(sortFields(layout.fields), (field) => field.name);
}

function createFieldMatcher(field: Field, width: number): FieldMatcher {
  if (!isValidRange(field, width)) return { field, kind: 'invalid_range' };
  const fieldWidth = getFieldWidth(field);
  const maxValue = getMaxValue(fieldWidth);
  const shift = field.lsb % WORD_WIDTH;
  return fieldWidth <= MAX_NARROW_FIELD_WIDTH && shift + fieldWidth <= WORD_WIDTH
    ? { field, kind: 'narrow', isInHighWord: field.lsb >= WORD_WIDTH, shift, maxValue: Number(maxValue) }
    : { field, kind: 'wide', shift: BigInt(field.lsb), maxValue };
}

function getMatchersByName(layout: Layout): MatchersByName {
  let matchers = matcherCache.get(layout);
  if (!matchers) {
    const fields = getUniquelyNamedFields(layout);
    matchers = Object.fromEntries(
      fields.map((field) => [field.name, createFieldMatcher(field, layout.width)]),
    );
    matcherCache.set(layout, matchers);
  }
  return matchers;
}

/** Returns the field that an expected value named `fieldName` refers to. */
export function findExpectedField(layout: Layout, fieldName: string): Field | undefined {
  return getMatchersByName(layout)[fieldName]?.field;
}

/** Returns the names in `expected` whose value `layout` does not decode from `rawValue`. */
export function findFailingFieldNames(layout: Layout, rawValue: bigint, expected: ExpectedValues): string[] {
  const matchers = getMatchersByName(layout);
  const lowWord = Number(rawValue & WORD_MASK);
  const highWord = Number(rawValue >> 32n);
  const failingFieldNames: string[] = [];
  // On Hermes, `for…in` is several times faster than `Object.entries`.
  for (const fieldName in expected) {
    const matcher = matchers[fieldName];
    const expectedHex = expected[fieldName] as string;
    if (matcher?.kind === 'narrow') {
      const word = matcher.isInHighWord ? highWord : lowWord;
      if (NARROW_HEX_VALUES[(word >>> matcher.shift) & matcher.maxValue] === expectedHex) continue;
    } else if (matcher?.kind === 'wide') {
      if (((rawValue >> matcher.shift) & matcher.maxValue) === BigInt(expectedHex)) continue;
    }
    failingFieldNames.push(fieldName);
  }
  return failingFieldNames;
}
