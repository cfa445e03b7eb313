import keyBy from 'lodash/keyBy';
import times from 'lodash/times';

import { truncateValue } from '../../src/utils/bits/fieldMath';
import { formatHex } from '../../src/utils/bits/formatValue';
import { createField } from '../../src/utils/layout/createField';
import { getPaletteColor } from '../../src/utils/layout/fieldColors';
import type { Access } from '../../src/utils/model/access';
import type { Field } from '../../src/utils/model/field';
import type { ProjectBundle } from '../../src/utils/model/projectBundle';
import type { Register, RegisterWidth } from '../../src/utils/model/register';
import { EMPTY_WORKSPACE, type Workspace } from '../../src/utils/model/workspace';
import { enumerateChoices } from '../../src/utils/recipes/defineRecipe';
import { defineProject } from './defineProject';

/** Every count is per project, except `choiceCount`, which is per field. */
export type ProjectShape = {
  /** Defaults to 32, or 64 when `fieldCount` exceeds 32. */
  width?: RegisterWidth;
  /** Defaults to 12. The fields cover every bit and do not overlap. */
  fieldCount?: number;
  /** Defaults to 2. A field gets fewer when it is too narrow for that many. */
  choiceCount?: number;
  versionCount?: number;
  referenceCount?: number;
  reviewCount?: number;
};

const FIRST_EDIT_TIME_MS = Date.UTC(2026, 0, 1);
const EDIT_INTERVAL_MS = 3_600_000;
const PERIPHERAL_NAMES = ['DMA', 'UART', 'TIMER', 'ADC', 'GPIO', 'SPI', 'RADIO'];
const REGISTER_NAMES = ['control', 'status', 'interrupt mask', 'clock divider', 'data'];
const ACCESS_CYCLE: Access[] = ['RW', 'RW', 'RO', 'RW', 'W1C'];

/** 2^64 divided by the golden ratio. Its multiples are spread evenly over 64 bits. */
const HASH_MULTIPLIER = 0x9e3779b97f4a7c15n;

/** Returns the same arbitrary-looking value for the same `seed`. */
export function generateValue(seed: number, width: number): bigint {
  return truncateValue(BigInt(seed + 1) * HASH_MULTIPLIER, 64) >> BigInt(64 - width);
}

function generateFields(index: number, width: number, fieldCount: number, choiceCount: number): Field[] {
  if (fieldCount > width) throw new RangeError(`fieldCount must be at most ${width}, received ${fieldCount}`);
  const getLsb = (fieldIndex: number): number => Math.floor((fieldIndex * width) / fieldCount);
  return times(fieldCount, (fieldIndex) => {
    const lsb = getLsb(fieldIndex);
    const fieldWidth = getLsb(fieldIndex + 1) - lsb;
    const labels = times(Math.min(choiceCount, 2 ** fieldWidth), (choiceIndex) => `OPTION_${choiceIndex}`);
    return createField({
      id: `project-${index}-field-${fieldIndex}`,
      name: `FIELD_${fieldIndex}`,
      lsb,
      msb: lsb + fieldWidth - 1,
      description: `Selects the operating mode of channel ${fieldIndex} while it is enabled.`,
      color: getPaletteColor(fieldIndex),
      access: ACCESS_CYCLE[fieldIndex % ACCESS_CYCLE.length],
      resetValue: '0x0',
      choices: enumerateChoices(...labels),
    });
  });
}

/** Names run "DMA0 control", "DMA0 status", … and fields run FIELD_0, FIELD_1, … from bit 0. */
export function generateRegister(shape: ProjectShape = {}, index = 0): Register {
  const { fieldCount = 12, choiceCount = 2, width = fieldCount > 32 ? 64 : 32 } = shape;
  const groupIndex = Math.floor(index / REGISTER_NAMES.length);
  const groupName = `${PERIPHERAL_NAMES[groupIndex % PERIPHERAL_NAMES.length]}${groupIndex}`;
  return {
    name: `${groupName} ${REGISTER_NAMES[index % REGISTER_NAMES.length]}`,
    description: `Generated register ${index}.`,
    groupName,
    address: formatHex(0x40000000n + 4n * BigInt(index)),
    symbolPrefix: `${groupName}_REG${index}`,
    width,
    fields: generateFields(index, width, fieldCount, choiceCount),
  };
}

/** The project's id is `project-<index>`. */
export function generateProjectBundle(shape: ProjectShape = {}, index = 0): ProjectBundle {
  const { versionCount = 0, referenceCount = 0, reviewCount = 0 } = shape;
  const register = generateRegister(shape, index);
  return defineProject({
    ...register,
    id: `project-${index}`,
    value: generateValue(index, register.width),
    editedAt: new Date(FIRST_EDIT_TIME_MS + index * EDIT_INTERVAL_MS),
    versions: times(versionCount, (versionIndex) => ({ name: `Revision ${versionIndex + 1}` })),
    references: times(referenceCount, (referenceIndex) => ({
      name: `Capture ${referenceIndex + 1}`,
      value: generateValue(index + referenceIndex, register.width),
    })),
    reviews: times(reviewCount, (reviewIndex) => ({
      title: `Design review ${reviewIndex + 1}`,
      decisions: 'Keep the reset values until the next silicon revision.',
      checklist: [{ text: 'Reset values match the RTL', done: true }],
    })),
  });
}

export function combineProjectBundles(bundles: ProjectBundle[]): Workspace {
  const projects = bundles.map((bundle) => bundle.project);
  const references = bundles.flatMap((bundle) => bundle.references);
  const versions = bundles.flatMap((bundle) => bundle.versions);
  const reviews = bundles.flatMap((bundle) => bundle.reviews);
  return {
    ...EMPTY_WORKSPACE,
    projects: keyBy(projects, 'id'),
    fields: Object.fromEntries(bundles.map((bundle) => [bundle.project.id, bundle.fields])),
    references: keyBy(references, 'id'),
    versions: keyBy(versions, 'id'),
    reviews: keyBy(reviews, 'id'),
  };
}

/** Returns a valid workspace without diagnostics. The same arguments give the same workspace. */
export function generateWorkspace(shape: ProjectShape & { projectCount: number }): Workspace {
  return combineProjectBundles(times(shape.projectCount, (index) => generateProjectBundle(shape, index)));
}
