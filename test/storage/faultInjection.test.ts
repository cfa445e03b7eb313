import noop from 'lodash/noop';
import times from 'lodash/times';

import { runImportJob } from '../../src/redux/imports/runImportJob';
import { saveWorkspace } from '../../src/redux/persistence/saveThunks';
import { mergeFields } from '../../src/redux/versions/mergeFields';
import { restoreVersion } from '../../src/redux/versions/versionThunks';
import { projectsDeleted } from '../../src/redux/workspaceActions';
import { buildImportSource } from '../support/backupFactories';
import { createFakeServices, restartServices } from '../support/fakeServices';
import { flushPromises } from '../support/flushPromises';
import { buildField } from '../support/layoutFactories';
import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildSavedFile,
  buildTemplate,
  buildVersion,
  buildWorkspace,
} from '../support/recordFactories';
import { openTestStore, restartTestStore, seedStorage } from '../support/testStore';

/** More keys than one storage call accepts. */
const LARGE_VERSION_COUNT = 1_000;
const FIRST_SNAPSHOT = { currentValue: '0x1', fields: ['EN[0]'] };

function buildProject(name, versionCount = 1) {
  return buildProjectBundle({
    id: name,
    name,
    currentValue: '0x30',
    fields: ['MODE[6:4]'],
    references: [buildReference({ id: `${name}-reference`, lastStatus: 'pass' })],
    reviews: [buildReview({ id: `${name}-review`, referenceIds: [`${name}-reference`] })],
    versions: times(versionCount, (index) =>
      buildVersion({ id: `${name}-version-${index}`, snapshot: index === 0 ? FIRST_SNAPSHOT : {} }),
    ),
  });
}

/** Returns one line for each project and template. It has no ids, which differ in every import. */
function summarizeWorkspace(store) {
  const { workspace } = store.getState();
  const projectLines = Object.values(workspace.projects).map(({ id, name, currentValue }) => {
    const getChildren = (collectionName) =>
      Object.values(workspace[collectionName]).filter(({ projectId }) => projectId === id);
    const fieldNames = workspace.fields[id].map((field) => field.name);
    const statuses = getChildren('references').map(({ lastStatus }) => lastStatus);
    const counts = ['versions', 'reviews', 'savedFiles'].map((key) => `${key}=${getChildren(key).length}`);
    return [name, currentValue, fieldNames, statuses, ...counts].join(' ');
  });
  return [...Object.values(workspace.templates).map(({ name }) => name), ...projectLines.sort()];
}

const DMA = 'DMA 0x30 MODE pass versions=1 reviews=1 savedFiles=1';
const GPIO = 'GPIO 0x30 MODE pass versions=1 reviews=1 savedFiles=0';
const RADIO = 'RADIO 0x30 MODE pass versions=1000 reviews=1 savedFiles=0';

const IMPORT_SOURCE = buildImportSource(
  buildWorkspace({
    bundles: [buildProject('GPIO'), buildProject('RADIO', LARGE_VERSION_COUNT)],
    templates: [buildTemplate({ name: 'Template' })],
  }),
);

/** `validStates` lists what a restart may find. The last one is the result of the whole operation. */
const SCENARIOS = [
  {
    operation: 'import',
    action: runImportJob(IMPORT_SOURCE),
    validStates: [[DMA], ['Template', DMA], ['Template', DMA, GPIO], ['Template', DMA, GPIO, RADIO]],
  },
  {
    operation: 'delete',
    action: projectsDeleted({ projectIds: ['DMA'] }),
    validStates: [[DMA], []],
  },
  {
    operation: 'delete of two projects with 1,001 versions',
    otherBundles: [buildProject('RADIO', LARGE_VERSION_COUNT)],
    action: projectsDeleted({ projectIds: ['DMA', 'RADIO'] }),
    validStates: [[DMA, RADIO], []],
  },
  {
    operation: 'restore',
    action: restoreVersion('DMA-version-0'),
    validStates: [[DMA], ['DMA 0x1 EN stale versions=2 reviews=1 savedFiles=1']],
  },
  {
    operation: 'merge',
    action: mergeFields('DMA', [{ field: buildField('DONE[9]'), newName: null }]),
    validStates: [[DMA], ['DMA 0x30 MODE,DONE stale versions=1 reviews=1 savedFiles=1']],
  },
];

/**
 * Launches the app, dispatches `action`, saves and launches again, until storage call `faultIndex` is reached.
 * Resolves to the last services, whether the fault occurred, and whether the save had been acknowledged.
 */
async function runUntilFault({ action, otherBundles = [] }, fault, faultIndex) {
  const run = { services: createFakeServices(), hasFaulted: false, isAcknowledged: false };
  seedStorage(
    run.services.storage,
    buildWorkspace({
      bundles: [buildProject('DMA'), ...otherBundles],
      savedFiles: [buildSavedFile({ projectId: 'DMA' })],
    }),
  );

  let operationCount = 0;
  function launchApp() {
    run.services = restartServices(run.services);
    run.services.storage.beforeOperation = () => {
      if (operationCount++ !== faultIndex) return undefined;
      run.hasFaulted = true;
      return fault === 'kill' ? new Promise(noop) : Promise.reject(new Error('injected failure'));
    };
    return openTestStore(null, run.services);
  }

  async function runSessions() {
    const { store } = await launchApp();
    await store.dispatch(action);
    await store.dispatch(saveWorkspace());
    run.isAcknowledged = true;
    await launchApp();
  }

  runSessions().catch(noop);
  await flushPromises();
  return run;
}

beforeEach(() => jest.useFakeTimers());

describe.each(['kill', 'failure', 'failure and automatic retry'])('%s at every storage call', (fault) => {
  test.each(SCENARIOS)('leaves $operation whole or absent, and repeatable', async (scenario) => {
    const finalState = scenario.validStates.at(-1);
    const observedStates = [];

    for (let faultIndex = 0, hasFaulted = true; hasFaulted; faultIndex++) {
      const run = await runUntilFault(scenario, fault, faultIndex);
      hasFaulted = run.hasFaulted;
      if (fault === 'failure and automatic retry') await jest.advanceTimersByTimeAsync(1_000);
      jest.clearAllTimers();

      const { store, services } = await restartTestStore(run.services);
      const state = summarizeWorkspace(store);
      observedStates.push(state);
      expect(run.isAcknowledged ? [finalState] : scenario.validStates).toContainEqual(state);

      if (state.join() === finalState.join()) continue;
      await store.dispatch(scenario.action);
      await store.dispatch(saveWorkspace());
      expect(summarizeWorkspace((await restartTestStore(services)).store)).toEqual(finalState);
    }

    expect(observedStates).toEqual(expect.arrayContaining(scenario.validStates));
  });
});
