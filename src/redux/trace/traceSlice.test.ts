import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { openTestStore, restartTestStore } from '../../../test/support/testStore';
import { answerFormat } from '../../../test/support/traceFactories';
import { editLayout } from '../layout/editLayout';
import { saveWorkspace } from '../persistence/saveThunks';
import { projectsDeleted } from '../workspaceActions';
import { selectLoadedTrace, selectSampleFilter } from './traceSelectors';
import { filterChanged } from './traceSlice';
import { loadTrace } from './traceThunks';

const PROJECT_ID = 'project-1';

beforeEach(() => jest.useFakeTimers());

async function openStoreWithTrace() {
  const bundle = buildProjectBundle({ width: 16, fields: ['MODE[3:0]'] });
  const { store, services } = await openTestStore(buildWorkspace({ bundles: [bundle] }));
  const source = { name: 'capture.log', text: '0x1\n0x9' };
  const request = { projectId: PROJECT_ID, source, answers: {}, format: answerFormat(source.text).format };
  await store.dispatch(loadTrace(request, {}));
  return { store, services };
}

test('a trace belongs to the project that loaded it', async () => {
  const { store } = await openStoreWithTrace();
  expect(selectLoadedTrace(store.getState(), PROJECT_ID).trace.sampleCount).toBe(2);
  expect(selectLoadedTrace(store.getState(), 'project-2')).toBeNull();
});

test('a trace is not stored', async () => {
  const { store, services } = await openStoreWithTrace();
  await store.dispatch(saveWorkspace());
  const restarted = await restartTestStore(services);
  expect(selectLoadedTrace(restarted.store.getState(), PROJECT_ID)).toBeNull();
});

test('deleting the project releases its trace', async () => {
  const { store } = await openStoreWithTrace();
  store.dispatch(projectsDeleted({ projectIds: [PROJECT_ID] }));
  expect(selectLoadedTrace(store.getState(), PROJECT_ID)).toBeNull();
});

test.each([
  ['removed', []],
  ['too narrow for the value', [buildField('MODE[2:0]')]],
])('a filter ends when its field is %s', async (_title, fields) => {
  const { store } = await openStoreWithTrace();
  store.dispatch(filterChanged({ fieldId: 'field-MODE', condition: { operator: '=', fieldValue: '0x9' } }));
  expect(selectSampleFilter(store.getState(), PROJECT_ID).field.name).toBe('MODE');

  store.dispatch(editLayout(PROJECT_ID, { fields }));
  expect(selectSampleFilter(store.getState(), PROJECT_ID)).toBeNull();
});
