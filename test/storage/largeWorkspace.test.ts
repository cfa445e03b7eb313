import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import size from 'lodash/size';

import { generateWorkspace } from '../../dev/samples/generateWorkspace';
import { runImportJob } from '../../src/redux/imports/runImportJob';
import { editLayout } from '../../src/redux/layout/editLayout';
import { loadWorkspace } from '../../src/redux/persistence/loadWorkspace';
import { saveWorkspace } from '../../src/redux/persistence/saveThunks';
import { createWorkspaceWriter } from '../../src/redux/persistence/workspaceWriter';
import { projectsDeleted } from '../../src/redux/workspaceActions';
import { buildImportSource } from '../support/backupFactories';
import { createFakeServices } from '../support/fakeServices';
import { flushPromises } from '../support/flushPromises';
import { openTestStore, restartTestStore } from '../support/testStore';

const WORKSPACE = generateWorkspace({ projectCount: 1_000, versionCount: 3 });

beforeEach(() => jest.useFakeTimers());

async function loadStoredWorkspace(services) {
  return (await restartTestStore(services)).store.getState().workspace;
}

async function measureEditSize(workspace) {
  const { store, services } = await openTestStore(workspace);
  const setMany = jest.spyOn(services.storage, 'setMany');
  store.dispatch(editLayout('project-0', { currentValue: '0x1' }));
  await store.dispatch(saveWorkspace());
  return JSON.stringify(setMany.mock.calls).length;
}

describe('1,000 projects with 3,000 versions, under the limits of Android,', () => {
  test('are saved in one commit and load unchanged', async () => {
    const services = createFakeServices();
    const writer = createWorkspaceWriter(services.storage, await loadWorkspace(services.storage));
    await writer.writeWorkspace(WORKSPACE);

    // `toEqual` takes several seconds on this much data.
    expect(isEqual(await loadStoredWorkspace(services), WORKSPACE)).toBe(true);
  });

  test('are backed up and imported on another phone', async () => {
    const { store, services } = await openTestStore();
    await store.dispatch(runImportJob(buildImportSource(WORKSPACE)));

    expect(mapValues(await loadStoredWorkspace(services), size)).toMatchObject({
      projects: 1_000,
      fields: 1_000,
      versions: 3_000,
    });
  });

  test('leave no record behind when they are deleted', async () => {
    const { store, services } = await openTestStore(WORKSPACE);
    store.dispatch(projectsDeleted({ projectIds: Object.keys(WORKSPACE.projects) }));
    await store.dispatch(saveWorkspace());
    const { storage } = (await restartTestStore(services)).services;
    await flushPromises();

    expect([...storage.entries.keys()]).toEqual(['schemaVersion']);
  });

  test('write as many bytes for an edit as one project does', async () => {
    const smallWorkspace = generateWorkspace({ projectCount: 1 });

    expect(await measureEditSize(WORKSPACE)).toBe(await measureEditSize(smallWorkspace));
  });
});
