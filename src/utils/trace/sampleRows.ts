import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { getFieldMask, getMaxValue, insertFieldValue } from '../bits/fieldMath';
import type { Field } from '../model/field';
import { MAX_REGISTER_WIDTH } from '../model/limits';
import type { Task } from '../tasks/runTask';
import { createFieldReader, createIntegerReader, hasNegativeScale, subtractSamples } from './fieldReader';
import { createSamples, getHighWord, getLowWord, type Samples } from './trace';
import { formatTracedValue } from './tracedFields';
import { collectIndexes } from './visitRanges';

export type ListMode = 'changes' | 'all' | 'anomalies';

export const FILTER_OPERATORS = ['=', '≠', '<', '>'] as const;
export type FilterOperator = (typeof FILTER_OPERATORS)[number];

/** `fieldValue` is a hex string. */
export type FilterCondition = { operator: FilterOperator; fieldValue: string };

/** With a filter, a change is a change of `field`. Without a `condition`, any value passes. */
export type SampleFilter = { field: Field; condition: FilterCondition | null };

type SamplePredicate = (sampleIndex: number) => boolean;

/** The first sample counts as a change: it gives the initial state. */
function createChangePredicate({ lowWords, highWords }: Samples, mask: bigint): SamplePredicate {
  const [lowMask, highMask] = [getLowWord(mask), getHighWord(mask)];
  return (index) =>
    index === 0 ||
    (((lowWords[index] ?? 0) ^ (lowWords[index - 1] ?? 0)) & lowMask) !== 0 ||
    (((highWords[index] ?? 0) ^ (highWords[index - 1] ?? 0)) & highMask) !== 0;
}

/** Equality compares raw bits. Order compares scaled values. */
function createConditionPredicate(
  samples: Samples,
  field: Field,
  condition: FilterCondition,
): SamplePredicate {
  const { operator, fieldValue } = condition;
  const createReader = operator === '=' || operator === '≠' ? createIntegerReader : createFieldReader;
  const reader = createReader(samples, field);
  const operandReader = createReader(createSamples([insertFieldValue(0n, field, BigInt(fieldValue))]), field);
  const direction = hasNegativeScale(field) ? -1 : 1;
  const compareSample = (index: number): number =>
    direction * subtractSamples(reader, index, 0, operandReader);
  const predicates: Record<FilterOperator, SamplePredicate> = {
    '=': (index) => compareSample(index) === 0,
    '≠': (index) => compareSample(index) !== 0,
    '<': (index) => compareSample(index) < 0,
    '>': (index) => compareSample(index) > 0,
  };
  return predicates[operator];
}

/** Must be called with ascending sample indexes, none left out. */
function createMembershipPredicate(sortedIndexes: Uint32Array): SamplePredicate {
  let memberIndex = 0;
  return (sampleIndex) => {
    const isMember = sortedIndexes[memberIndex] === sampleIndex;
    if (isMember) memberIndex++;
    return isMember;
  };
}

/** Returns the ascending indexes of the samples to list. `anomalyIndexes` is used in `anomalies` mode. */
export function findSampleRows(
  samples: Samples,
  mode: ListMode,
  filter: SampleFilter | null,
  anomalyIndexes: Uint32Array,
): Task<Uint32Array> {
  const modePredicates: Record<ListMode, SamplePredicate> = {
    all: () => true,
    changes: createChangePredicate(
      samples,
      filter ? getFieldMask(filter.field) : getMaxValue(MAX_REGISTER_WIDTH),
    ),
    anomalies: createMembershipPredicate(anomalyIndexes),
  };
  const isInMode = modePredicates[mode];
  const isMatch = filter?.condition && createConditionPredicate(samples, filter.field, filter.condition);
  return collectIndexes(
    samples.lowWords.length,
    isMatch ? (index) => isInMode(index) && isMatch(index) : isInMode,
  );
}

/** Returns the index of the last row at or before `sampleIndex`, or 0 if every row is after it. */
export function findRowIndex(rows: Uint32Array, sampleIndex: number): number {
  return Math.max(0, sortedLastIndex(rows, sampleIndex) - 1);
}

export function findPreviousRow(rows: Uint32Array, sampleIndex: number): number | undefined {
  return rows[sortedIndex(rows, sampleIndex) - 1];
}

export function findNextRow(rows: Uint32Array, sampleIndex: number): number | undefined {
  return rows[sortedLastIndex(rows, sampleIndex)];
}

export function describeFilter({ field, condition }: SampleFilter): string {
  if (!condition) return `${field.name}, any value`;
  return `${field.name} ${condition.operator} ${formatTracedValue(field, BigInt(condition.fieldValue))}`;
}
