import { readFileSync } from 'node:fs';
import path from 'node:path';

import isPlainObject from 'lodash/isPlainObject';

import { fc } from '../../../test/support/arbitraries';
import { buildBackupText, parseBackupText } from '../../../test/support/backupFactories';
import { buildWorkspace } from '../../../test/support/recordFactories';
import { openTestStore, restartTestStore } from '../../../test/support/testStore';
import { workspaceArbitrary } from '../../../test/support/workspaceArbitrary';
import { listBackupItems } from '../../utils/backup/backupItem';
import { runImportJob } from '../imports/runImportJob';

jest.useFakeTimers();

/** Imports `text`, and returns the workspace that the next launch loads. */
async function importBackup(text, existingWorkspace) {
  const { store, services } = await openTestStore(existingWorkspace);
  await store.dispatch(runImportJob(parseBackupText(text).source));
  return (await restartTestStore(services)).store.getState().workspace;
}

/** Replaces each id with the order of its first use in its item, so that only the links between records remain. */
function normalizeIds(workspace) {
  const templateIds = Object.keys(workspace.templates);
  return listBackupItems(workspace).map((item) => {
    const indexesById = new Map();
    const getIndex = (id) => indexesById.get(id) ?? indexesById.set(id, indexesById.size).get(id);
    const json = JSON.stringify(item, (key, value) => {
      if (key === 'id' || key === 'projectId') return getIndex(value);
      if (key === 'referenceIds') return value.map(getIndex);
      if (key === 'sourceTemplateId' && templateIds.includes(value)) return templateIds.indexOf(value);
      if (!isPlainObject(value)) return value;
      return Object.fromEntries(
        Object.keys(value)
          .sort()
          .map((name) => [name, value[name]]),
      );
    });
    return JSON.parse(json);
  });
}

test('export then import reproduces any workspace, ids aside', async () => {
  await fc.assert(
    fc.asyncProperty(workspaceArbitrary, async (workspace) => {
      expect(normalizeIds(await importBackup(buildBackupText(workspace)))).toEqual(normalizeIds(workspace));
    }),
  );
});

test('importing a backup into the workspace that it came from changes none of the original records', async () => {
  await fc.assert(
    fc.asyncProperty(workspaceArbitrary, async (workspace) => {
      const result = await importBackup(buildBackupText(workspace), workspace);
      expect(listBackupItems(result)).toHaveLength(2 * listBackupItems(workspace).length);
      expect(listBackupItems(result)).toEqual(expect.arrayContaining(listBackupItems(workspace)));
    }),
    { numRuns: 20 },
  );
});

// Users keep their backups for years. Never edit this fixture: add one for each new schema version.
test('the schema version 1 fixture imports with every property', async () => {
  const text = readFileSync(path.join(__dirname, '../../../test/fixtures/backup-v1.json'), 'utf8');
  const { projects, templates } = JSON.parse(text);
  const workspace = await importBackup(text);
  expect(Object.values(workspace.projects).map(({ name }) => name)).toEqual([
    'Thermal status',
    'Radio header',
  ]);
  expect(normalizeIds(workspace)).toEqual(normalizeIds(buildWorkspace({ bundles: projects, templates })));
});
