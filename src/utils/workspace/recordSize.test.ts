import times from 'lodash/times';

import { buildImportSource } from '../../../test/support/backupFactories';
import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildVersion, buildWorkspace } from '../../../test/support/recordFactories';
import { copyProjectBundle } from './copyRecords';
import { isWithinRecordLimit } from './recordSize';

const LARGEST_CHOICE_COUNT = 7_553;

/** Spreads `choiceCount` choices with the longest label over 128 fields with short ids. */
function buildFields(choiceCount) {
  const fields = times(128, (index) => buildField(`F${index}[0]`, { id: String(index) }));
  times(choiceCount, (index) => fields[index % 128].choices.push({ value: '0x0', label: 'x'.repeat(100) }));
  return fields;
}

function importBundle(bundle) {
  return copyProjectBundle(buildImportSource(buildWorkspace({ bundles: [bundle] })).items[0].content.bundle);
}

function buildLargestBundle() {
  const fields = buildFields(LARGEST_CHOICE_COUNT);
  return buildProjectBundle({ fields, versions: [buildVersion({ snapshot: { fields } })] });
}

test.each([
  [LARGEST_CHOICE_COUNT, true],
  [LARGEST_CHOICE_COUNT + 1, false],
])('isWithinRecordLimit of %i long choices is %s', (choiceCount, expected) => {
  expect(isWithinRecordLimit(buildFields(choiceCount))).toBe(expected);
});

test('an import refuses a layout that an edit would refuse', () => {
  const bundle = buildProjectBundle({ fields: buildFields(LARGEST_CHOICE_COUNT + 1) });

  expect(() => importBundle(bundle)).toThrow('the layout is over the limit of 1 MB');
});

test('the largest layout imports again after an import has lengthened its ids', () => {
  expect(importBundle(importBundle(buildLargestBundle())).fields).toHaveLength(128);
});

test('a version of the largest layout is stored in at most 1 MB', () => {
  const [version] = importBundle(buildLargestBundle()).versions;

  expect(Buffer.byteLength(JSON.stringify(version))).toBeLessThanOrEqual(1_000_000);
});
