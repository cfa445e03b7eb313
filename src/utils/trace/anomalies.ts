import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { describeBitRanges, getFieldWidth, getMaskRanges } from '../bits/bitRange';
import { combineMasks, extractFieldValue, getMaxValue } from '../bits/fieldMath';
import { formatHex } from '../bits/formatValue';
import { getUnassignedRanges } from '../layout/coverage';
import { getRegisterReset } from '../layout/resetValue';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';
import type { Task } from '../tasks/runTask';
import { scaleProgress } from '../tasks/taskSteps';
import { createFieldReader, createIntegerReader, isFloatField } from './fieldReader';
import { formatTracedValue, getTracedFields, isEnumeration } from './tracedFields';
import { createSamples, getHighWord, getLowWord, type Samples } from './trace';
import { collectIndexes, visitRanges } from './visitRanges';

/** `label` fits in a list row. `field` is `null` for reserved and unassigned bits. */
export type Anomaly = { field: Field | null; label: string; message: string };

type SampleRange = { samples: Samples; flags: Uint8Array; startIndex: number; endIndex: number };

export type AnomalyRule = {
  /** Sets `flags[index]` to 1 for each sample of the range that breaks the rule. */
  markSamples: (range: SampleRange) => void;
  describe: (registerValue: bigint) => Anomaly[];
};

const MAX_TABLE_FIELD_WIDTH = 10;

function markUnexpectedBits(
  range: SampleRange,
  words: Uint32Array,
  mask: number,
  expectedBits: number,
): void {
  const { flags, startIndex, endIndex } = range;
  for (let index = startIndex; index < endIndex; index++) {
    if ((((words[index] ?? 0) ^ expectedBits) & mask) !== 0) flags[index] = 1;
  }
}

/** Bits without a traced field must be 0, or equal the reset value of their reserved field. */
function createUnusedBitRules(layout: Layout): AnomalyRule[] {
  const unusedMask = getMaxValue(layout.width) ^ combineMasks(getTracedFields(layout));
  if (unusedMask === 0n) return [];
  const unassignedMask = combineMasks(getUnassignedRanges(layout));
  const expectedBits = getRegisterReset(layout).value & unusedMask;

  const describeBits = (mask: bigint, kind: string, state: string): Anomaly[] => {
    if (mask === 0n) return [];
    const label = `${describeBitRanges(getMaskRanges(mask))} ${state}`;
    return [{ field: null, label, message: `${kind} ${label}.` }];
  };
  return [
    {
      markSamples: (range) => {
        markUnexpectedBits(range, range.samples.lowWords, getLowWord(unusedMask), getLowWord(expectedBits));
        markUnexpectedBits(
          range,
          range.samples.highWords,
          getHighWord(unusedMask),
          getHighWord(expectedBits),
        );
      },
      describe: (registerValue) => [
        ...describeBits(registerValue & unusedMask & ~unassignedMask & ~expectedBits, 'Reserved', 'set'),
        ...describeBits(~registerValue & expectedBits, 'Reserved', 'cleared'),
        ...describeBits(registerValue & unassignedMask, 'Unassigned', 'set'),
      ],
    },
  ];
}

function createFieldRule(field: Field, cause: string, markSamples: AnomalyRule['markSamples']): AnomalyRule {
  const describe = (registerValue: bigint): Anomaly[] => {
    const fieldValue = extractFieldValue(registerValue, field);
    const label = `${field.name} ${formatTracedValue(field, fieldValue)}`;
    return [{ field, label, message: `${field.name} is ${formatHex(fieldValue)}, which ${cause}.` }];
  };
  return { markSamples, describe };
}

function createChoiceRules(field: Field): AnomalyRule[] {
  const fieldWidth = getFieldWidth(field);
  const choiceValues = uniq(field.choices.map(({ value }) => BigInt(value))).filter(
    (value) => value <= getMaxValue(fieldWidth),
  );
  if (!isEnumeration(field) || choiceValues.length === 2 ** fieldWidth) return [];

  const highWordsByLowWord = mapValues(groupBy(choiceValues, getLowWord), (values) =>
    values.map(getHighWord),
  );
  const definedTable =
    fieldWidth <= MAX_TABLE_FIELD_WIDTH && times(2 ** fieldWidth, (value) => value in highWordsByLowWord);

  const markSamples = ({ samples, flags, startIndex, endIndex }: SampleRange): void => {
    const { readLow, readHigh, wordField } = createIntegerReader(samples, field);
    if (wordField && definedTable) {
      const { words, mask, shift } = wordField;
      for (let index = startIndex; index < endIndex; index++) {
        if (!definedTable[((words[index] ?? 0) & mask) >>> shift]) flags[index] = 1;
      }
      return;
    }
    for (let index = startIndex; index < endIndex; index++) {
      if (!highWordsByLowWord[readLow(index)]?.includes(readHigh ? readHigh(index) : 0)) flags[index] = 1;
    }
  };
  return [createFieldRule(field, 'is none of its choices', markSamples)];
}

function createFloatRule(field: Field): AnomalyRule {
  return createFieldRule(field, 'isn’t a finite number', ({ samples, flags, startIndex, endIndex }) => {
    const { readLow } = createFieldReader(samples, field);
    for (let index = startIndex; index < endIndex; index++) {
      if (Number.isNaN(readLow(index))) flags[index] = 1;
    }
  });
}

export function createAnomalyRules(layout: Layout): AnomalyRule[] {
  const fields = getTracedFields(layout);
  return [
    ...createUnusedBitRules(layout),
    ...fields.flatMap(createChoiceRules),
    ...fields.filter(isFloatField).map(createFloatRule),
  ];
}

export function describeAnomalies(rules: readonly AnomalyRule[], registerValue: bigint): Anomaly[] {
  const samples = createSamples([registerValue]);
  return rules.flatMap((rule) => {
    const flags = new Uint8Array(1);
    rule.markSamples({ samples, flags, startIndex: 0, endIndex: 1 });
    return flags[0] === 1 ? rule.describe(registerValue) : [];
  });
}

export function* findAnomalyIndexes(rules: readonly AnomalyRule[], samples: Samples): Task<Uint32Array> {
  const flags = new Uint8Array(rules.length === 0 ? 0 : samples.lowWords.length);
  for (const [ruleIndex, rule] of rules.entries()) {
    const task = visitRanges(flags.length, (startIndex, endIndex) =>
      rule.markSamples({ samples, flags, startIndex, endIndex }),
    );
    yield* scaleProgress(task, ruleIndex / rules.length, (ruleIndex + 1) / rules.length);
  }
  return yield* scaleProgress(
    collectIndexes(flags.length, (index) => flags[index] === 1),
    1,
    1,
  );
}
