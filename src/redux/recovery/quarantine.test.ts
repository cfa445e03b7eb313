import times from 'lodash/times';

import { fc } from '../../../test/support/arbitraries';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildTemplate,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { openTestStore, seedStorage } from '../../../test/support/testStore';
import { loadWorkspace } from '../persistence/loadWorkspace';
import { serializeWorkspace } from '../persistence/serializeWorkspace';
import { describeDamage } from './describeDamage';
import { quarantineDamagedRecords } from './quarantine';

const BUNDLE = buildProjectBundle({
  name: 'DMA control',
  currentValue: '0x30',
  address: '0x40020008',
  symbolPrefix: 'DMA_CTRL',
  fields: ['MODE[6:4]', 'COUNT[15:8]'],
  references: [buildReference({ lastStatus: 'pass' })],
  versions: [
    buildVersion({ snapshot: { fields: ['MODE[6:4]'], address: '0x1000', symbolPrefix: 'DMA_V1' } }),
  ],
  reviews: [buildReview({ referenceIds: ['reference-1'] })],
});
const WORKSPACE = buildWorkspace({
  bundles: [BUNDLE],
  templates: [buildTemplate()],
  preferences: { lastBackupAt: null, favoriteRecipeIds: ['recipe-gpio'] },
});
const STALE_REFERENCES = { 'reference-1': buildReference({ lastStatus: 'stale' }) };
const ENTRIES = serializeWorkspace(WORKSPACE);

/** A `null` value removes the key. */
function createDamagedServices(damagedEntries) {
  const services = createFakeServices();
  seedStorage(services.storage, WORKSPACE);
  for (const [key, value] of Object.entries(damagedEntries)) {
    if (value === null) services.storage.entries.delete(key);
    else services.storage.entries.set(key, value);
  }
  return services;
}

async function recoverWorkspace(services) {
  await quarantineDamagedRecords(services.storage, await loadWorkspace(services.storage));
  return (await openTestStore(null, services)).store.getState().workspace;
}

function truncateBefore(key, text) {
  return { [key]: ENTRIES[key].slice(0, ENTRIES[key].indexOf(text)) };
}

function getQuarantinedValues({ storage }) {
  return [...storage.entries].filter(([key]) => key.startsWith('corrupt:')).map(([, value]) => value);
}

describe('a damaged project record', () => {
  test.each([
    ['is unparsable', '\0\0\0'],
    ['is missing', null],
  ])('keeps all children, with stale references, when it %s', async (_damage, rawValue) => {
    const workspace = await recoverWorkspace(createDamagedServices({ 'projects:project-1': rawValue }));

    expect({ ...workspace, projects: null }).toEqual({
      ...WORKSPACE,
      projects: null,
      references: STALE_REFERENCES,
    });
    expect(workspace.projects['project-1']).toMatchObject({ name: 'Recovered project', width: 32 });
  });

  test('keeps every valid property', async () => {
    const rawValue = JSON.stringify({ ...BUNDLE.project, favorite: 'yes', address: null });
    const { projects } = await recoverWorkspace(createDamagedServices({ 'projects:project-1': rawValue }));

    expect(projects['project-1']).toEqual({
      ...BUNDLE.project,
      address: null,
      updatedAt: expect.any(String),
    });
  });

  test('gets a value that fits its width', async () => {
    const rawValue = JSON.stringify({
      ...BUNDLE.project,
      favorite: 'yes',
      width: 16,
      currentValue: '0x10030',
    });

    const { projects } = await recoverWorkspace(createDamagedServices({ 'projects:project-1': rawValue }));

    expect(projects['project-1']).toMatchObject({ width: 16, currentValue: '0x30' });
  });

  test('takes a truncated property from the latest version', async () => {
    const { projects } = await recoverWorkspace(
      createDamagedServices(truncateBefore('projects:project-1', '0008')),
    );

    expect(projects['project-1']).toMatchObject({
      name: 'DMA control',
      currentValue: '0x30',
      address: '0x1000',
      symbolPrefix: 'DMA_V1',
    });
  });

  test('gets the narrowest width that holds its fields when it has no version', async () => {
    const services = createDamagedServices({ 'projects:project-1': '', 'versions:version-1': null });

    expect((await recoverWorkspace(services)).projects['project-1'].width).toBe(16);
  });
});

test('damaged fields leave the project with its versions and with stale references', async () => {
  const workspace = await recoverWorkspace(createDamagedServices({ 'fields:project-1': '[{"id"' }));

  expect(workspace).toEqual({
    ...WORKSPACE,
    fields: { 'project-1': [] },
    references: STALE_REFERENCES,
  });
});

test('a damaged reference is unlinked from its review', async () => {
  const { reviews } = await recoverWorkspace(createDamagedServices({ 'references:reference-1': '{}' }));

  expect(reviews['review-1'].referenceIds).toEqual([]);
});

test('any set of damaged records keeps every raw value and every valid record', async () => {
  const recordKeys = Object.keys(ENTRIES).filter((key) => key !== 'schemaVersion');
  await fc.assert(
    fc.asyncProperty(fc.subarray(recordKeys, { minLength: 1 }), fc.nat(), async (damagedKeys, length) => {
      const damagedEntries = damagedKeys.map((key) => [
        key,
        ENTRIES[key].slice(0, length % ENTRIES[key].length),
      ]);
      const services = createDamagedServices(Object.fromEntries(damagedEntries));
      const remainingKeys = Object.keys(serializeWorkspace(await recoverWorkspace(services)));

      expect(getQuarantinedValues(services)).toEqual(damagedEntries.map(([, value]) => value));
      expect([...remainingKeys, ...damagedKeys]).toEqual(expect.arrayContaining(recordKeys));
    }),
  );
});

test.each([0, 1, 2])('1,000 damaged records survive a failure of quarantine batch %i', async (batchIndex) => {
  const rawValues = times(1_000, (index) => `damaged ${index}`);
  const services = createDamagedServices(
    Object.fromEntries(rawValues.map((rawValue, index) => [`versions:damaged-${index}`, rawValue])),
  );
  const { storage } = services;
  storage.beforeOperation = () =>
    (storage.isWriteFailing = storage.getWriteOperations().length === batchIndex + 1);
  await expect(recoverWorkspace(services)).rejects.toThrow('setMany failed');

  expect(await recoverWorkspace(services)).toEqual(WORKSPACE);
  expect([...new Set(getQuarantinedValues(services))]).toEqual(rawValues);
});

test('an interrupted repair of damaged fields leaves none of 1,000 references passing', async () => {
  const referenceEntries = times(1_000, (index) => {
    const reference = buildReference({ id: `passing-${index}`, lastStatus: 'pass' });
    return [`references:${reference.id}`, JSON.stringify(reference)];
  });
  const services = createDamagedServices({
    ...Object.fromEntries(referenceEntries),
    'fields:project-1': '[',
  });
  const { storage } = services;
  storage.beforeOperation = () => (storage.isWriteFailing = storage.getWriteOperations().length === 2);
  await expect(recoverWorkspace(services)).rejects.toThrow('setMany failed');

  const { references } = await recoverWorkspace(services);

  expect(new Set(Object.values(references).map(({ lastStatus }) => lastStatus))).toEqual(new Set(['stale']));
});

test.each([
  [truncateBefore('projects:project-1', '"width"'), 'Settings of “DMA control”'],
  [{ 'projects:project-1': null }, 'Settings of “Recovered project”'],
  [truncateBefore('fields:project-1', '"lsb"'), 'Fields of “DMA control”'],
  [truncateBefore('versions:version-1', '"snapshot"'), 'Version “v1” of “DMA control”'],
  [truncateBefore('reviews:review-1', '"checklist"'), 'Review “Design review” of “DMA control”'],
  [truncateBefore('templates:template-1', '"width"'), 'Template “House GPIO”'],
  [{ 'references:reference-1': '' }, 'Reference'],
  [{ preferences: '[]' }, 'Preferences'],
  [{ 'versoins:version-2': '{}' }, 'Unrecognized data'],
])('describeDamage names damaged record %#', async (damagedEntries, expectedTitle) => {
  const damage = await loadWorkspace(createDamagedServices(damagedEntries).storage);

  expect(describeDamage(damage).map((item) => item.title)).toEqual([expectedTitle]);
});
