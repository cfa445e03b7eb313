import set from 'lodash/set';
import times from 'lodash/times';

import { buildBackupText, parseBackupText } from '../../../test/support/backupFactories';
import { buildField } from '../../../test/support/layoutFactories';
import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildTemplate,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';

const bundle = buildProjectBundle({
  name: 'DMA control',
  description: 'Up to 85 °C',
  width: 8,
  fields: [buildField('MODE[6:4]', { choices: [{ value: '0x3', label: 'FAST' }] }), 'EN[0]'],
  references: [buildReference({ expected: { MODE: '0x3', EN: '0x0' } })],
  versions: [buildVersion({ snapshot: { width: 8, fields: ['MODE[5:4]'] } })],
  reviews: [buildReview({ referenceIds: ['reference-1'] })],
});
const template = buildTemplate({ fields: ['DIR[0]', 'PULL[2:1]'] });
const backupText = buildBackupText(buildWorkspace({ bundles: [bundle], templates: [template] }));

const CUT_OFF_MESSAGE =
  'This backup is cut off or damaged. Copy the file to this phone again, or export a new backup.';
const NOT_A_BACKUP_MESSAGE =
  'This file isn’t a Maskwork backup. Choose a UTF-8 JSON file from Export backup. For an SVD file, a C header or a table, use Import registers.';

function editBackup(path, value) {
  return JSON.stringify(set(JSON.parse(backupText), path, value));
}

function getErrorMessage(text) {
  try {
    parseBackupText(text);
  } catch (error) {
    return error.userMessage;
  }
  return null;
}

function buildOversizedFields() {
  const choices = times(256, (index) => ({ value: '0x1', label: `${index}`.padEnd(100, 'x') }));
  return times(40, (index) => ({ ...buildField(`F${index}[0]`, { choices }), projectId: 'project-1' }));
}

describe('a valid backup', () => {
  test('reports its counts, date and schema version', () => {
    expect(parseBackupText(backupText)).toMatchObject({
      projectCount: 1,
      templateCount: 1,
      schemaVersion: 1,
      exportedAt: '2027-01-09T14:30:00.000Z',
    });
  });

  test('lists templates, then projects, with every record', () => {
    expect(parseBackupText(backupText).source.items).toMatchObject([
      { name: 'House GPIO', summary: 'Template · 16-bit · 2 fields', content: { template } },
      {
        name: 'DMA control',
        summary: '8-bit · 2 fields\n1\u00A0version · 1\u00A0reference · 1\u00A0review',
        content: { bundle },
      },
    ]);
  });

  const reverseProperties = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test.each([
    ['indentation', JSON.stringify(JSON.parse(backupText), null, 4)],
    ['another property order', JSON.stringify(JSON.parse(backupText), reverseProperties)],
    ['CRLF and a byte order mark', `\uFEFF${backupText.replaceAll('\n', '\r\n')}`],
    ['escaped non-ASCII characters', backupText.replace('°', '\\u00b0')],
    [
      'a timestamp in another time zone',
      editBackup('projects[0].project.updatedAt', '2027-01-04T14:30:00+05:30'),
    ],
    ['an unknown property', editBackup('projects[0].project.owner', 'Ada')],
  ])('gives the same items, keys and source hash with %s', (_variant, text) => {
    expect(parseBackupText(text)).toEqual(parseBackupText(backupText));
  });

  test.each([
    ['a reference value wider than the register', 'projects[0].references[0].rawValue', '0xFFFF'],
    ['a field outside the register', 'projects[0].fields[0].msb', 12],
    ['a naming collision', 'projects[0].fields[1].name', 'MODE'],
  ])('may hold %s, which the app can store', (_case, path, value) => {
    expect(getErrorMessage(editBackup(path, value))).toBeNull();
  });
});

describe('a bad file', () => {
  test.each([
    ['no bytes', '', 'This file is empty. Choose another backup.'],
    ['only white space', '\uFEFF\r\n', 'This file is empty. Choose another backup.'],
    ['a C header', '#define MODE_MASK 0x70', NOT_A_BACKUP_MESSAGE],
    ['other JSON', '{"name":"maskwork","projects":[]}', NOT_A_BACKUP_MESSAGE],
    ['JSON null', 'null', NOT_A_BACKUP_MESSAGE],
    [
      'raw data from Recovery',
      '{"format":"maskwork-raw-data","entries":{}}',
      'This file is raw data for manual repair, and can’t be imported. Choose a file from Export backup.',
    ],
    [
      'a newer schema with another structure',
      '{"format":"maskwork-backup","schemaVersion":2,"items":[]}',
      'This backup comes from a newer Maskwork (schema version 2). Update the app to import it.',
    ],
    [
      'bytes that are not UTF-8',
      backupText.replace('°', '\uFFFD'),
      'Some characters in this backup are unreadable. Save the file as UTF-8, or export a new backup.',
    ],
    [
      'no items',
      buildBackupText(buildWorkspace()),
      'This backup has no projects or templates. Choose another backup.',
    ],
    [
      'too many items',
      editBackup('projects', Array(10_000).fill({})),
      'This backup is over the limit of 10,000 items. Export it again, split into several files.',
    ],
    [
      'no project list',
      editBackup('projects', undefined),
      'In this backup, “projects” is missing. Export a new backup.',
    ],
    [
      'a schema version as text',
      editBackup('schemaVersion', '1'),
      'In this backup, “schemaVersion” has an invalid value. Export a new backup.',
    ],
  ])('with %s gets its own message', (_case, text, expectedMessage) => {
    expect(getErrorMessage(text)).toBe(expectedMessage);
  });

  test('over 50 MB names the limit', () => {
    expect(getErrorMessage(backupText.padEnd(50_000_001))).toBe(
      'This file is over the 50 MB limit of a backup. Export it again, split into several files.',
    );
  });

  test('truncated anywhere after its format name is reported as cut off', () => {
    const headerLength = '{"format":"maskwork-backup"'.length;
    const messages = times(backupText.trimEnd().length - headerLength, (index) =>
      getErrorMessage(backupText.slice(0, headerLength + index)),
    );
    expect([...new Set(messages)]).toEqual([CUT_OFF_MESSAGE]);
  });

  test.each([
    ['project.width', 24, '“width” has an invalid value'],
    ['project.createdAt', undefined, '“createdAt” is missing'],
    ['project.updatedAt', '2027-01-04T09:00:00+01', '“updatedAt” has an invalid value'],
    ['project.description', 'x'.repeat(501), '“description” is over the limit of 500 characters'],
    ['project.currentValue', '0x100', 'the value 0x100 is wider than 8 bits'],
    ['fields', Array(129).fill(bundle.fields[0]), '“fields” is over the limit of 128 entries'],
    ['fields', buildOversizedFields(), 'the layout is over the limit of 1 MB'],
    ['fields[1]', null, 'field 2 has an invalid value'],
    ['fields[0].choices[0].value', '3', '“value” of choice 1 of field “MODE” has an invalid value'],
    ['fields[1].id', 'field-MODE', 'field “EN” has the same id as another field'],
    ['fields[1].projectId', 'project-2', 'field “EN” belongs to another project'],
    ['references[0].projectId', 'project-2', 'reference “Boot capture” belongs to another project'],
    ['versions[1]', buildVersion({ name: 'v2' }), 'version “v2” has the same id as another version'],
    ['versions[0].snapshot.fields[0].lsb', -1, '“lsb” of field “MODE” of version “v1” has an invalid value'],
    ['versions[0].snapshot.currentValue', '0x100', 'the value 0x100 is wider than 8 bits in version “v1”'],
    ['versions[0].snapshot.fields', buildOversizedFields(), 'version “v1” is over the limit of 1 MB'],
    ['reviews[0].projectId', 'project-2', 'review “Design review” belongs to another project'],
    ['reviews[0].referenceIds[0]', 7, '“referenceIds” of review “Design review” has an invalid value'],
    ['references', [], 'review “Design review” links to a reference that is missing'],
  ])('names the project and the fault in %s (%#)', (path, value, expectedClause) => {
    expect(getErrorMessage(editBackup(`projects[0].${path}`, value))).toBe(
      `In project “DMA control”, ${expectedClause}. Correct the file, or export a new backup.`,
    );
  });

  test('names an invalid template', () => {
    expect(getErrorMessage(editBackup('templates[0].currentValue', '0x10000'))).toBe(
      'In template “House GPIO”, the value 0x10000 is wider than 16 bits. Correct the file, or export a new backup.',
    );
  });

  test('names an item that is listed twice', () => {
    expect(getErrorMessage(editBackup('projects[1]', bundle))).toBe(
      'In project “DMA control”, the id is the same as that of another item. Correct the file, or export a new backup.',
    );
  });

  test('numbers an item that has no name', () => {
    expect(getErrorMessage(editBackup('projects[1]', 42))).toBe(
      'In project 2, the entry has an invalid value. Correct the file, or export a new backup.',
    );
  });
});
