import countBy from 'lodash/countBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { editLayout } from '../../src/redux/layout/editLayout';
import { saveWorkspace } from '../../src/redux/persistence/saveThunks';
import { duplicateProject } from '../../src/redux/projects/projectThunks';
import { referenceDeleted } from '../../src/redux/references/referencesSlice';
import { recheckReferences } from '../../src/redux/references/referenceThunks';
import { versionDeleted } from '../../src/redux/versions/versionsSlice';
import { restoreVersion } from '../../src/redux/versions/versionThunks';
import { projectsDeleted } from '../../src/redux/workspaceActions';
import { buildField } from '../support/layoutFactories';
import { buildProjectBundle, buildReference, buildVersion, buildWorkspace } from '../support/recordFactories';
import { openTestStore, restartTestStore } from '../support/testStore';

// While storage is slow or failing, several actions share one commit. With 1,000 references it is split.

const REFERENCE_COUNT = 1_000;
const PROJECT_ID = 'project-1';

/** Every reference passes with MODE at bits 6:4 and fails with it at bits 2:0. */
function buildLargeWorkspace(fieldNotation, lastStatus) {
  const references = times(REFERENCE_COUNT, (index) =>
    buildReference({ id: `reference-${index}`, rawValue: '0x30', expected: { MODE: '0x3' }, lastStatus }),
  );
  const versions = [buildVersion({ snapshot: { fields: ['MODE[2:0]'] } })];
  return buildWorkspace({ bundles: [buildProjectBundle({ fields: [fieldNotation], references, versions })] });
}

/** Saves `actions` in one commit, and resolves to the workspace that a launch finds after each transaction. */
async function loadAfterEachTransaction(workspace, actions) {
  const { store, services } = await openTestStore(workspace);
  const launches = [];
  const launchApp = () => void launches.push(restartTestStore(services));
  services.storage.beforeOperation = launchApp;

  for (const action of actions) store.dispatch(action);
  await store.dispatch(saveWorkspace());
  launchApp();
  return (await Promise.all(launches)).map((launch) => launch.store.getState().workspace);
}

/** Returns each combination of the stored field position and a stored status, in order of appearance. */
function listStatuses(workspaces) {
  return uniq(
    workspaces.flatMap(({ fields, references }) =>
      Object.values(references).map(({ lastStatus }) => `lsb ${fields[PROJECT_ID][0].lsb} ${lastStatus}`),
    ),
  );
}

const moveField = (notation) => editLayout(PROJECT_ID, { fields: [buildField(notation)] });

beforeEach(() => jest.useFakeTimers());

test('a restore stores its fields only after every reference is stale', async () => {
  const workspaces = await loadAfterEachTransaction(buildLargeWorkspace('MODE[6:4]', 'pass'), [
    restoreVersion('version-1'),
  ]);

  expect(listStatuses(workspaces)).toEqual(['lsb 4 pass', 'lsb 4 stale', 'lsb 0 stale']);
});

test('a recheck is stored only after the fields that it checked', async () => {
  const workspaces = await loadAfterEachTransaction(buildLargeWorkspace('MODE[2:0]', 'fail'), [
    moveField('MODE[6:4]'),
    recheckReferences(PROJECT_ID),
  ]);

  expect(listStatuses(workspaces)).toEqual(['lsb 0 fail', 'lsb 0 stale', 'lsb 4 stale', 'lsb 4 pass']);
});

test('a deleted reference does not keep its status under new fields', async () => {
  const workspaces = await loadAfterEachTransaction(buildLargeWorkspace('MODE[6:4]', 'pass'), [
    referenceDeleted({ referenceId: 'reference-0', projectId: PROJECT_ID }),
    moveField('MODE[2:0]'),
  ]);

  expect(listStatuses(workspaces)).toEqual(['lsb 4 pass', 'lsb 4 stale', 'lsb 0 stale']);
});

test('a version that is restored and then deleted stays until its fields are stored', async () => {
  const workspaces = await loadAfterEachTransaction(buildLargeWorkspace('MODE[6:4]', 'pass'), [
    restoreVersion('version-1'),
    versionDeleted({ versionId: 'version-1' }),
  ]);

  const storedPositions = workspaces.map(({ fields, versions }) => {
    const fieldLists = [
      fields[PROJECT_ID],
      ...Object.values(versions).map(({ snapshot }) => snapshot.fields),
    ];
    return uniq(fieldLists.map(([field]) => field.lsb).sort()).join();
  });
  expect(uniq(storedPositions)).toEqual(['0,4']);
});

test('a project that is duplicated and then deleted stays until its copy is stored', async () => {
  const workspaces = await loadAfterEachTransaction(buildLargeWorkspace('MODE[6:4]', 'pass'), [
    duplicateProject(PROJECT_ID),
    projectsDeleted({ projectIds: [PROJECT_ID] }),
  ]);

  const summaries = workspaces.map(({ projects, references }) => {
    const referenceCounts = countBy(Object.values(references), 'projectId');
    return Object.values(projects)
      .map(({ id, name }) => `${name} ${referenceCounts[id]}`)
      .join();
  });
  expect(uniq(summaries)).toEqual(['Control 1000', 'Control (copy) 1000']);
});
