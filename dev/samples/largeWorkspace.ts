import { subMinutes } from 'date-fns/subMinutes';
import times from 'lodash/times';

import { getMaxValue } from '../../src/utils/bits/fieldMath';
import {
  MAX_CHECKLIST_ITEM_LENGTH,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LABEL_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_FIELD_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SYMBOL_PREFIX_LENGTH,
} from '../../src/utils/model/limits';
import type { Workspace } from '../../src/utils/model/workspace';
import { enumerateChoices } from '../../src/utils/recipes/defineRecipe';
import { defineFields } from './defineFields';
import { defineProject, type ProjectDefinition } from './defineProject';
import {
  combineProjectBundles,
  generateProjectBundle,
  generateRegister,
  generateValue,
} from './generateWorkspace';

const PROJECT_COUNT = 1_000;

function padText(text: string, length: number): string {
  return `${text.padEnd(length - 1, ' of the secondary high-speed memory controller')}s`;
}

function padIdentifier(identifier: string, length: number): string {
  return identifier.padEnd(length, '_WATERMARK_THRESHOLD_INTERRUPT');
}

const DESCRIPTION = padText('Configuration', MAX_DESCRIPTION_LENGTH);
const CHOICE_LABELS = times(MAX_CHOICE_COUNT, (index) =>
  padIdentifier(`SOURCE_${index}`, MAX_CHOICE_LABEL_LENGTH),
);

const LONG_FIELDS = defineFields('longest-names', [
  [padIdentifier('TIMESTAMP', MAX_FIELD_NAME_LENGTH), 63, 12, DESCRIPTION],
  [
    padIdentifier('SOURCE', MAX_FIELD_NAME_LENGTH),
    11,
    4,
    DESCRIPTION,
    { choices: enumerateChoices(...CHOICE_LABELS) },
  ],
  [padIdentifier('PENDING', MAX_FIELD_NAME_LENGTH), 0, 0, DESCRIPTION, { access: 'W1C' }],
]);
const EARLIER_LONG_FIELDS = LONG_FIELDS.map((field) => ({
  ...field,
  lsb: Math.min(field.lsb + 1, field.msb),
}));

const LONGEST_NAMES: ProjectDefinition = {
  id: 'longest-names',
  name: padText('Longest names', MAX_NAME_LENGTH),
  description: DESCRIPTION,
  groupName: padIdentifier('GROUP', MAX_NAME_LENGTH),
  address: '0xFFFFFFFFFFFFFFF8',
  symbolPrefix: padIdentifier('LONGEST', MAX_SYMBOL_PREFIX_LENGTH),
  width: 64,
  fields: LONG_FIELDS,
  value: getMaxValue(64),
  favorite: true,
  editedAt: subMinutes(Date.now(), 1),
  references: [
    {
      name: padText('Capture', MAX_NAME_LENGTH),
      value: getMaxValue(64),
      check: 'current',
      baselineFields: EARLIER_LONG_FIELDS,
    },
  ],
  versions: [{ name: padText('Revision', MAX_NAME_LENGTH), value: 0n, fields: EARLIER_LONG_FIELDS }],
  reviews: [
    {
      title: padText('Review', MAX_NAME_LENGTH),
      decisions: DESCRIPTION,
      checklist: [{ text: padText('Check the timing', MAX_CHECKLIST_ITEM_LENGTH), done: false }],
    },
  ],
};

const ONE_BIT_FIELDS: ProjectDefinition = {
  ...generateRegister({ fieldCount: 64 }, PROJECT_COUNT),
  id: 'one-bit-fields',
  name: '64 flags',
  value: generateValue(0, 64),
  editedAt: subMinutes(Date.now(), 2),
  references: [{ name: 'All set', value: getMaxValue(64), check: 'current' }],
  versions: [{ name: 'Blank', value: 0n, fields: [] }],
};

const WIDEST_FIELD: ProjectDefinition = {
  ...generateRegister({ fieldCount: 1, width: 64 }, PROJECT_COUNT + 1),
  id: 'widest-field',
  name: 'Widest field',
  value: getMaxValue(64),
  editedAt: subMinutes(Date.now(), 3),
};

/** The data that is hardest to lay out, followed by generated projects. */
export function createLargeWorkspace(): Workspace {
  const worstCaseBundles = [LONGEST_NAMES, ONE_BIT_FIELDS, WIDEST_FIELD].map(defineProject);
  const generatedBundles = times(PROJECT_COUNT - worstCaseBundles.length, (index) =>
    generateProjectBundle({}, index),
  );
  return combineProjectBundles([...worstCaseBundles, ...generatedBundles]);
}
