import { Buffer } from 'node:buffer';

import times from 'lodash/times';

import { buildImportSource, failStorageAfter, getStoredNames } from '../../../test/support/backupFactories';
import { buildRegister } from '../../../test/support/layoutFactories';
import {
  buildProjectBundle,
  buildReference,
  buildTemplate,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { openTestStore, restartTestStore } from '../../../test/support/testStore';
import { createRegisterImportSource } from '../../utils/importJob/createRegisterImportSource';
import { createField } from '../../utils/layout/createField';
import { runTaskSync } from '../../utils/tasks/runTask';
import { projectsDeleted } from '../workspaceActions';
import { runImportJob } from './runImportJob';

jest.useFakeTimers();

function buildProjects(names) {
  return names.map((name, index) => buildProjectBundle({ id: `project-${index}`, name, fields: ['EN[0]'] }));
}

function buildSource(names) {
  return buildImportSource(buildWorkspace({ bundles: buildProjects(names) }));
}

/** Field ids differ on each call, as they do on each parse of a file. */
function buildRegisterSource(names) {
  const registers = names.map((name) =>
    buildRegister(8, [createField({ name: 'EN', lsb: 0, msb: 0 })], { name }),
  );
  return runTaskSync(createRegisterImportSource('device.svd', registers));
}

function getRecords(store, collectionName) {
  return Object.values(store.getState().workspace[collectionName]);
}

function getProjectNames(store) {
  return getRecords(store, 'projects')
    .map(({ name }) => name)
    .sort();
}

/** Runs an import whose writes fail after `successfulWriteCount` of them, then repairs the storage. */
async function failImport({ store, services }, source, successfulWriteCount, options) {
  failStorageAfter(services.storage, successfulWriteCount);
  await expect(store.dispatch(runImportJob(source, options))).rejects.toThrow();
  services.storage.beforeOperation = null;
}

describe('a successful import', () => {
  test('is in storage when it resolves', async () => {
    const { store, services } = await openTestStore();
    expect(await store.dispatch(runImportJob(buildSource(['A', 'B'])))).toBe('completed');
    expect(await getStoredNames(services)).toEqual(['A', 'B']);
  });

  test.each([
    [3, 3],
    [100, 100],
    [400, 100],
  ])('of %i items takes %i writes', async (itemCount, expectedWriteCount) => {
    const { store, services } = await openTestStore();
    services.storage.operations = [];
    await store.dispatch(runImportJob(buildSource(times(itemCount, String))));
    expect(services.storage.getWriteOperations()).toHaveLength(expectedWriteCount);
  });

  test('of a file that was imported before makes numbered copies', async () => {
    const { store } = await openTestStore();
    for (const source of times(3, () => buildSource(['A']))) await store.dispatch(runImportJob(source));
    expect(getProjectNames(store)).toEqual(['A', 'A (imported 2)', 'A (imported)']);
  });

  test.each([
    ['pass', '0x0', 'pass'],
    ['fail', '0x1', 'fail'],
    ['pass', '0x1', 'stale'],
    ['fail', '0x0', 'stale'],
    ['unchecked', '0x1', 'unchecked'],
  ])(
    'turns status %s of a reference that expects %s of a clear bit into %s',
    async (lastStatus, expectedHex, expectedStatus) => {
      const references = [buildReference({ lastStatus, expected: { EN: expectedHex } })];
      const bundles = [buildProjectBundle({ fields: ['EN[0]'], references })];
      const { store } = await openTestStore();

      await store.dispatch(runImportJob(buildImportSource(buildWorkspace({ bundles }))));

      expect(getRecords(store, 'references')).toMatchObject([{ lastStatus: expectedStatus }]);
    },
  );

  test('replaces the record of the previous finished job', async () => {
    const { store } = await openTestStore();
    await store.dispatch(runImportJob(buildSource(['A'])));
    await store.dispatch(runImportJob(buildRegisterSource(['B'])));
    expect(getRecords(store, 'importJobs')).toMatchObject([{ fileName: 'device.svd', state: 'saved' }]);
  });

  test('stores at most 66 bytes an item in its job, so 15,000 keys fit in one record', async () => {
    const { store } = await openTestStore();
    await store.dispatch(runImportJob(buildSource(times(100, String))));
    expect(Buffer.byteLength(JSON.stringify(getRecords(store, 'importJobs')))).toBeLessThan(6_600);
  });
});

describe('a failed import', () => {
  const source = buildSource(['A', 'B', 'C']);

  test('reports only the items that are in storage', async () => {
    const onProgress = jest.fn();
    await failImport(await openTestStore(), source, 1, { onProgress });
    const [plannedItems] = onProgress.mock.lastCall;
    expect(plannedItems.map(({ createdId }) => createdId !== null)).toEqual([true, false, false]);
  });

  test('removes the unsaved item from the state', async () => {
    const app = await openTestStore();
    await failImport(app, source, 1);
    expect(getProjectNames(app.store)).toEqual(['A']);
    expect(getRecords(app.store, 'importJobs')).toMatchObject([{ state: 'failed' }]);
  });

  test.each([0, 1, 2])('is completed by a retry after %i saved items', async (savedItemCount) => {
    const app = await openTestStore();
    await failImport(app, source, savedItemCount);
    await app.store.dispatch(runImportJob(source));
    expect(await getStoredNames(app.services)).toEqual(['A', 'B', 'C']);
  });

  test.each([0, 1, 2])('is resumed by the next launch after %i saved items', async (savedItemCount) => {
    const app = await openTestStore();
    await failImport(app, source, savedItemCount);
    const { store, services } = await restartTestStore(app.services);
    await store.dispatch(runImportJob(buildSource(['A', 'B', 'C'])));
    expect(await getStoredNames(services)).toEqual(['A', 'B', 'C']);
  });

  test('is never marked saved while its last item is missing, because any state can be autosaved', async () => {
    const app = await openTestStore();
    const projectCountsWhileSaved = new Set();
    app.store.subscribe(() => {
      const [importJob] = getRecords(app.store, 'importJobs');
      if (importJob?.state === 'saved') projectCountsWhileSaved.add(getRecords(app.store, 'projects').length);
    });
    await failImport(app, source, 2);
    expect([...projectCountsWhileSaved]).toEqual([3]);
  });

  test('imports an item again if its copy was deleted before the retry', async () => {
    const app = await openTestStore();
    await failImport(app, source, 1);
    app.store.dispatch(projectsDeleted({ projectIds: [getRecords(app.store, 'projects')[0].id] }));
    await app.store.dispatch(runImportJob(source));
    expect(getProjectNames(app.store)).toEqual(['A', 'B', 'C']);
  });

  test('links a project to the template copy that was saved before the failure', async () => {
    const bundles = [buildProjectBundle({ sourceTemplateId: 'template-1' })];
    const linkedSource = buildImportSource(buildWorkspace({ bundles, templates: [buildTemplate()] }));
    const app = await openTestStore();
    await failImport(app, linkedSource, 1);
    await app.store.dispatch(runImportJob(linkedSource));
    expect(getRecords(app.store, 'projects')[0].sourceTemplateId).toBe(
      getRecords(app.store, 'templates')[0].id,
    );
  });

  test('is resumed in the middle of a last project that takes several writes', async () => {
    const versions = times(1_200, (index) => buildVersion({ id: `version-${index}` }));
    const bundles = [...buildProjects(['A']), buildProjectBundle({ name: 'B', versions })];
    const largeSource = buildImportSource(buildWorkspace({ bundles }));
    const app = await openTestStore();
    await failImport(app, largeSource, 2);

    const resumed = await restartTestStore(app.services);
    await resumed.store.dispatch(runImportJob(largeSource));
    const { store } = await restartTestStore(resumed.services);
    expect(getProjectNames(store)).toEqual(['A', 'B']);
    expect(getRecords(store, 'versions')).toHaveLength(1_200);
  });

  test('of registers skips the saved ones when the file is parsed again with another selection', async () => {
    const app = await openTestStore();
    await failImport(app, buildRegisterSource(['CTRL', 'DATA', 'STATUS']), 2);
    await failImport(app, buildRegisterSource(['BAUD', 'POWER']), 1);
    await app.store.dispatch(runImportJob(buildRegisterSource(['BAUD', 'DATA', 'STATUS'])));
    expect(getProjectNames(app.store)).toEqual(['BAUD', 'CTRL', 'DATA', 'STATUS']);
  });

  test('of identical registers keeps them apart', async () => {
    const app = await openTestStore();
    await failImport(app, buildRegisterSource(['DATA', 'DATA']), 1);
    await app.store.dispatch(runImportJob(buildRegisterSource(['DATA', 'DATA'])));
    expect(getProjectNames(app.store)).toEqual(['DATA', 'DATA']);
  });
});

test('a cancelled import finishes the item that is being written, and starts no other', async () => {
  const { store, services } = await openTestStore();
  const abortController = new AbortController();
  services.storage.beforeOperation = () => abortController.abort();
  const status = await store.dispatch(
    runImportJob(buildSource(['A', 'B']), { signal: abortController.signal }),
  );
  expect(status).toBe('cancelled');
  expect(await getStoredNames(services)).toEqual(['A']);
});
