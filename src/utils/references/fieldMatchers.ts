import uniqBy from 'lodash/uniqBy';

import { isValidRange } from '../bits/bitRange';
import { getFieldMask } from '../bits/fieldMath';
import { sortFields } from '../layout/sortFields';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';

type FieldMatcher = { field: Field; isMatch: (rawValue: bigint, expectedHex: string) => boolean };

/** Layouts are immutable, so a recheck of many references computes each mask once. */
const matcherCache = new WeakMap<Layout, Map<string, FieldMatcher>>();

/** Expected values are keyed by name, so in a naming collision they refer to the most significant field. */
export function getUniquelyNamedFields(layout: Layout): Field[] {
  return uniqBy(sortFields(layout.fields), (field) => field.name);
}

function createFieldMatcher(field: Field, width: number): FieldMatcher {
  if (!isValidRange(field, width)) return { field, isMatch: () => false };
  const mask = getFieldMask(field);
  // Expected values repeat across references, and parsing a bigint costs more than comparing it.
  const positionedValues = new Map<string, bigint>();
  const isMatch = (rawValue: bigint, expectedHex: string): boolean => {
    let positionedValue = positionedValues.get(expectedHex);
    if (positionedValue === undefined) {
      positionedValue = BigInt(expectedHex) << BigInt(field.lsb);
      positionedValues.set(expectedHex, positionedValue);
    }
    return (rawValue & mask) === positionedValue;
  };
  return { field, isMatch };
}

export function getMatchersByName(layout: Layout): Map<string, FieldMatcher> {
  let matchers = matcherCache.get(layout);
  if (!matchers) {
    const fields = getUniquelyNamedFields(layout);
    matchers = new Map(fields.map((field) => [field.name, createFieldMatcher(field, layout.width)]));
    matcherCache.set(layout, matchers);
  }
  return matchers;
}
