import countBy from 'lodash/countBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import times from 'lodash/times';

import { editLayout } from '../../src/redux/layout/editLayout';
import { selectSaveStatus } from '../../src/redux/persistence/saveStatusSelectors';
import { retrySave } from '../../src/redux/persistence/saveThunks';
import { saveVersion } from '../../src/redux/versions/versionThunks';
import { projectAdded, projectsDeleted } from '../../src/redux/workspaceActions';
import { fc } from '../support/arbitraries';
import { createFakeServices } from '../support/fakeServices';
import { flushPromises } from '../support/flushPromises';
import { buildField } from '../support/layoutFactories';
import { buildProjectBundle, buildVersion } from '../support/recordFactories';
import { restartTestStore } from '../support/testStore';

const SEQUENCE_COUNT = Number(process.env.MODEL_TEST_SEQUENCE_COUNT ?? 100);
/** More keys than one transaction holds. */
const LARGE_VERSION_COUNT = 900;

/** Reduces the workspace to the form of the model: `{ [projectId]: { name, fieldName, versionCount } }`. */
function summarizeWorkspace({ projects, fields, versions }) {
  const versionCounts = countBy(Object.values(versions), 'projectId');
  return mapValues(projects, ({ id, name }) => ({
    name,
    fieldName: fields[id][0].name,
    versionCount: versionCounts[id] ?? 0,
  }));
}

/** Drives the real store and, beside it, a model of what the user did. */
class Simulation {
  services = createFakeServices();
  /** The model after each edit since the launch. */
  history = [{}];
  /** The index in `history` of the latest state that the app reported as saved. */
  acknowledgedIndex = 0;
  editCount = 0;

  get model() {
    return this.history.at(-1);
  }

  applyEdit(action, nextModel) {
    this.history.push(nextModel);
    this.store.dispatch(action);
  }

  pickProjectId(choice) {
    const projectIds = Object.keys(this.model);
    return projectIds[choice % projectIds.length];
  }

  addProject(versionCount) {
    const id = `P${this.editCount++}`;
    const versions = times(versionCount, (index) => buildVersion({ id: `${id}-${index}` }));
    const bundle = buildProjectBundle({ id, name: id, fields: [`${id}[0]`], versions });
    this.applyEdit(projectAdded({ bundle }), {
      ...this.model,
      [id]: { name: id, fieldName: id, versionCount },
    });
  }

  addLargeProject() {
    this.addProject(LARGE_VERSION_COUNT);
  }

  editProject(choice) {
    const id = this.pickProjectId(choice);
    if (!id) return;
    const name = `E${this.editCount++}`;
    const action = editLayout(id, { name, fields: [buildField(`${name}[0]`)] });
    this.applyEdit(action, { ...this.model, [id]: { ...this.model[id], name, fieldName: name } });
  }

  addVersion(choice) {
    const id = this.pickProjectId(choice);
    if (!id) return;
    const project = { ...this.model[id], versionCount: this.model[id].versionCount + 1 };
    this.applyEdit(saveVersion(id, 'Checkpoint'), { ...this.model, [id]: project });
  }

  deleteProject(choice) {
    const id = this.pickProjectId(choice);
    if (id) this.applyEdit(projectsDeleted({ projectIds: [id] }), omit(this.model, id));
  }

  requestSave() {
    const historyIndex = this.history.length - 1;
    this.store.dispatch(retrySave()).then((isSaved) => {
      if (isSaved) this.acknowledgedIndex = Math.max(this.acknowledgedIndex, historyIndex);
    });
  }

  /** Android runs no timer in the background. */
  advanceTime(choice) {
    if (this.appStatus === 'active') jest.advanceTimersByTime(choice * 300);
  }

  setAppStatus(choice) {
    this.appStatus = ['active', 'inactive', 'active', 'background'][choice];
    this.services.appState.emitStatus(this.appStatus);
  }

  setWriteFailure(choice) {
    this.services.storage.isWriteFailing = choice === 0;
  }

  setWriteDelay(choice) {
    const delayOperation = () =>
      new Promise((resolve, reject) => this.delayedWrites.push({ resolve, reject }));
    this.services.storage.beforeOperation = choice < 2 ? delayOperation : null;
  }

  /** Takes the newest write first, which would reorder concurrent ones. */
  settleDelayedWrite(choice) {
    const write = this.delayedWrites.pop();
    if (choice === 0) write?.reject(new Error('injected failure'));
    else write?.resolve();
  }

  async restartApp() {
    jest.clearAllTimers();
    const { store, services } = await restartTestStore(this.services);
    const loadedModel = summarizeWorkspace(store.getState().workspace);
    this.expectNoLoss(loadedModel);

    Object.assign(this, { store, services, history: [loadedModel], acknowledgedIndex: 0 });
    Object.assign(this, { appStatus: 'active', delayedWrites: [] });
    store.subscribe(() => {
      if (selectSaveStatus(store.getState()) === 'saved') this.acknowledgedIndex = this.history.length - 1;
    });
  }

  expectNoLoss(loadedModel) {
    const validModels = this.history.slice(this.acknowledgedIndex);
    const projects = Object.assign({}, ...validModels, loadedModel);
    const hasSplitCommit = Object.values(projects).some(
      ({ versionCount }) => versionCount >= LARGE_VERSION_COUNT,
    );
    if (!hasSplitCommit) expect(validModels).toContainEqual(loadedModel);

    // An interrupted split commit can leave each project, and its versions, at a different valid state.
    for (const id of Object.keys(projects)) {
      const getLayout = (model) => omit(model[id], 'versionCount');
      const getVersionCount = (model) => model[id]?.versionCount;
      expect(validModels.map(getLayout)).toContainEqual(getLayout(loadedModel));
      expect(validModels.map(getVersionCount)).toContain(getVersionCount(loadedModel));
    }
  }

  async repairStorage() {
    Object.assign(this.services.storage, { isWriteFailing: false, beforeOperation: null });
    for (const write of this.delayedWrites) write.resolve();
    await flushPromises();
  }
}

const COMMAND_WEIGHTS = {
  addProject: 12,
  addLargeProject: 1,
  editProject: 24,
  addVersion: 8,
  deleteProject: 6,
  requestSave: 8,
  advanceTime: 24,
  setAppStatus: 12,
  setWriteFailure: 10,
  setWriteDelay: 10,
  settleDelayedWrite: 16,
  restartApp: 10,
};

const commandArbitrary = fc.tuple(
  fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  fc.nat(3),
);

async function runSequence(commands) {
  const simulation = new Simulation();
  await simulation.restartApp();
  for (const [commandName, choice] of commands) {
    await simulation[commandName](choice);
    await flushPromises();
  }

  const finalModel = simulation.model;
  await simulation.repairStorage();
  simulation.services.appState.emitStatus('background');
  await flushPromises();
  await simulation.restartApp();
  expect(simulation.model).toEqual(finalModel);
}

test(
  `${SEQUENCE_COUNT} sequences of edits, failures, backgrounding and restarts lose no acknowledged save`,
  async () => {
    jest.useFakeTimers();
    const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });
    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * 1_200,
);
