import { getFieldWidth } from '../../src/utils/bits/bitRange';
import { extractFieldValue, getFieldMask, insertFieldValue } from '../../src/utils/bits/fieldMath';
import { nameGlobalChoices } from '../../src/utils/exporters/code/choiceNames';
import { getRegisterReset } from '../../src/utils/layout/resetValue';
import { applySafeWriteMasks, getSafeWriteMasks, isWriteTriggered } from '../../src/utils/layout/safeWrite';
import { isReserved } from '../../src/utils/model/field';
import { signExtend } from '../../src/utils/numberFormat/scaledValue';
import { exportSources, getSampleValues } from './exportSources';

function createConstantProbes(valuesByName) {
  return Object.entries(valuesByName)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => ({ macroName: name, memberName: name, expected: BigInt(value) }));
}

function createFieldProbes(field, choices, sampleValues) {
  const { name } = field;
  const fieldWidth = getFieldWidth(field);
  const createCallProbe = (macroSuffix, verb, callArguments, expected) => ({
    macroName: `${name}_${macroSuffix}`,
    memberName: `${verb}_${name.toLowerCase()}`,
    callArguments,
    expected,
  });
  const fieldProbes = createConstantProbes({
    [`${name}_SHIFT`]: field.lsb,
    [`${name}_WIDTH`]: fieldWidth,
    [`${name}_MASK`]: getFieldMask(field),
    [`${name}_RESET`]: field.resetValue,
  });
  for (const { identifier, value } of choices) {
    fieldProbes.push(...createConstantProbes({ [`${name}_${identifier}`]: value }));
  }
  for (const [value, otherValue] of [sampleValues, [...sampleValues].reverse()]) {
    const fieldValue = extractFieldValue(value, field);
    fieldProbes.push(
      createCallProbe('GET', 'get', [value], fieldValue),
      createCallProbe('SET', 'set', [value, otherValue], insertFieldValue(value, field, otherValue)),
    );
    if (field.numberFormat?.encoding === 'signed') {
      fieldProbes.push(
        createCallProbe('GET_SIGNED', 'extract_signed', [value], signExtend(fieldValue, fieldWidth)),
      );
    }
  }
  return fieldProbes;
}

function createSafeWriteProbes(register) {
  if (!register.fields.some(isWriteTriggered)) return [];
  return getSampleValues(register).map((value) => ({
    macroName: 'SAFE_WRITE',
    memberName: 'safe_write',
    callArguments: [value],
    expected: applySafeWriteMasks(value, getSafeWriteMasks(register)),
  }));
}

function createProbes(register) {
  const fields = register.fields.filter((field) => !isReserved(field));
  const choicesByField = nameGlobalChoices(fields);
  const { value, knownMask } = getRegisterReset(register);
  return [
    ...createConstantProbes({ ADDRESS: register.address }),
    ...createConstantProbes(knownMask === 0n ? {} : { RESET_VALUE: value, RESET_BITS: knownMask }),
    ...fields.flatMap((field, index) =>
      createFieldProbes(field, choicesByField[index], getSampleValues(register)),
    ),
    ...createSafeWriteProbes(register),
  ].map((probe) => ({ ...probe, register }));
}

/**
 * Every generated constant and calls of every generated function, each with the result that the app computes.
 * `macroName` is the C name without its prefix, and `memberName` the name in Rust and Python.
 */
export const probes = exportSources.flatMap(({ register }) => createProbes(register));

export function formatArgumentList({ callArguments }, literalSuffix = '') {
  return callArguments ? `(${callArguments.map((value) => value + literalSuffix).join(', ')})` : '';
}

/** `outputLines` holds the decimal result of each probe. Returns a description of each wrong one. */
export function findMismatches(outputLines) {
  return probes.flatMap((probe, index) => {
    if (outputLines[index] === String(probe.expected)) return [];
    const call = `${probe.register.symbolPrefix}_${probe.macroName}${formatArgumentList(probe)}`;
    return [`${call}: expected ${probe.expected}, received ${outputLines[index]}`];
  });
}
