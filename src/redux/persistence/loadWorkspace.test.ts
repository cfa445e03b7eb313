import { fc } from '../../../test/support/arbitraries';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  buildProjectBundle,
  buildSavedFile,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { seedStorage } from '../../../test/support/testStore';
import { workspaceArbitrary } from '../../../test/support/workspaceArbitrary';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { openStore } from '../store';
import { loadWorkspace } from './loadWorkspace';

const WORKSPACE = buildWorkspace({
  bundles: [buildProjectBundle({ fields: ['MODE[6:4]'], versions: [buildVersion()] })],
  savedFiles: [buildSavedFile()],
});

let services;
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  storage = services.storage;
  seedStorage(storage, WORKSPACE);
});

test('an empty storage loads as an empty workspace', async () => {
  storage.entries.clear();

  expect((await loadWorkspace(storage)).workspace).toEqual(EMPTY_WORKSPACE);
});

test('any stored workspace loads unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(workspaceArbitrary, async (workspace) => {
      storage.entries.clear();
      seedStorage(storage, workspace);

      expect((await loadWorkspace(storage)).workspace).toEqual(workspace);
    }),
  );
});

test.each([
  ['an empty value', 'versions:version-1', ''],
  ['truncated JSON', 'versions:version-1', '{"id":"version-1"'],
  ['a value of the wrong type', 'fields:project-1', '{}'],
  ['an invalid property', 'versions:version-1', JSON.stringify(buildVersion({ snapshot: { width: 24 } }))],
  ['a record under the key of another id', 'versions:version-2', JSON.stringify(buildVersion())],
  ['an invalid id', 'fields:__proto__', '[]'],
  ['an unknown key', 'constructor', '{}'],
])('%s is reported as one damaged record', async (_damage, key, rawValue) => {
  storage.entries.set(key, rawValue);

  expect(await loadWorkspace(storage)).toMatchObject({
    status: 'damaged',
    damagedRecords: [{ key, rawValue }],
  });
});

test.each(['projects:project-1', 'fields:project-1'])('a missing %s is reported as damage', async (key) => {
  storage.entries.delete(key);

  expect((await loadWorkspace(storage)).damagedRecords).toEqual([{ key, rawValue: null }]);
});

test('the tombstone of a project deletes its children and unlinks its saved files', async () => {
  storage.entries.set('projects:project-1', 'null');

  expect(await loadWorkspace(storage)).toEqual({
    status: 'loaded',
    workspace: buildWorkspace({ savedFiles: [buildSavedFile({ projectId: null })] }),
    obsoleteKeys: ['fields:project-1', 'versions:version-1', 'projects:project-1'],
    quarantinedRecordCount: 0,
  });
});

test('valid records load despite an invalid schema version', async () => {
  storage.entries.set('schemaVersion', '\0');

  expect((await loadWorkspace(storage)).workspace).toEqual(WORKSPACE);
});

test('a read that takes a minute still loads', async () => {
  storage.beforeOperation = () => new Promise((resolve) => setTimeout(resolve, 30_000));
  const opening = openStore(services);
  await jest.advanceTimersByTimeAsync(120_000);

  expect((await opening).store.getState().workspace).toEqual(WORKSPACE);
  expect(storage.getWriteOperations()).toEqual([]);
});

test.each([
  ['unreadable', () => (storage.isReadFailing = true)],
  ['newerSchema', () => storage.entries.set('schemaVersion', '2')],
  ['damaged', () => storage.entries.set('projects:project-1', '{')],
])('a load that ends as %s leads to no write', async (status, breakStorage) => {
  storage.entries.set('versions:deleted', 'null');
  breakStorage();

  expect((await openStore(services)).status).toBe(status);
  services.appState.emitStatus('background');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(storage.getWriteOperations()).toEqual([]);
});
