import { getMaxValue } from '../../src/utils/bits/fieldMath';
import { formatHex } from '../../src/utils/bits/formatValue';
import { generateExportFile } from '../../src/utils/exporters/exportFormats';
import { decodeExpectedValues } from '../../src/utils/references/expectedValues';
import { fc } from '../support/arbitraries';
import { buildExportSource, RECIPE_REGISTERS } from '../support/exportFactories';
import { buildRegister } from '../support/layoutFactories';
import { buildReference, buildReview } from '../support/recordFactories';
import { registerArbitrary } from './registerArbitrary';

const RANDOM_REGISTER_COUNT = 200;
const BIT_PATTERN = 0x9e3779b97f4a7c15n;

/** A value and its complement, so that every bit, and so every sign bit, is tried as 0 and as 1. */
export function getSampleValues({ width }) {
  return [BIT_PATTERN & getMaxValue(width), ~BIT_PATTERN & getMaxValue(width)];
}

function createSource(register) {
  const references = getSampleValues(register).map((value, index) =>
    buildReference({
      id: `reference-${index}`,
      name: register.name,
      rawValue: formatHex(value),
      expected: decodeExpectedValues(register, value),
    }),
  );
  const review = buildReview({
    title: register.name,
    decisions: register.description,
    checklist: [{ text: register.name, done: true }],
    referenceIds: ['reference-0'],
  });
  return buildExportSource(register, { references, reviews: [review] });
}

const randomRegisters = fc
  .sample(registerArbitrary, RANDOM_REGISTER_COUNT)
  .map((register, index) => ({ ...register, symbolPrefix: `R${index}` }));

/** The recipes, a layout without fields, and the seeded random layouts. */
export const exportSources = [...RECIPE_REGISTERS, buildRegister(8), ...randomRegisters].map(createSource);

export function generateFiles(kind) {
  return exportSources.map((source) => generateExportFile(kind, source));
}
