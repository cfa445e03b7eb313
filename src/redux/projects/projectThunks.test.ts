import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildSavedFile,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { openTestStore } from '../../../test/support/testStore';
import { projectsDeleted } from '../workspaceActions';
import { createProject, duplicateProject } from './projectThunks';

const BUNDLE = buildProjectBundle({
  fields: ['MODE[6:4]'],
  references: [buildReference({ baselineMappings: [{ id: 'field-MODE', name: 'MODE', msb: 6, lsb: 4 }] })],
  versions: [buildVersion({ snapshot: { fields: ['MODE[6:4]'] } })],
  reviews: [buildReview({ referenceIds: ['reference-1'] })],
});

let store;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await openTestStore(buildWorkspace({ bundles: [BUNDLE], savedFiles: [buildSavedFile()] })));
});

test('createProject derives the symbol prefix from the name', () => {
  const projectId = store.dispatch(createProject('DMA control', 32));
  expect(store.getState().workspace.projects[projectId].symbolPrefix).toBe('DMA_CONTROL');
});

test('deleting a project removes its records and keeps its saved files', () => {
  store.dispatch(projectsDeleted({ projectIds: ['project-1'] }));
  expect(store.getState().workspace).toEqual(
    buildWorkspace({ savedFiles: [buildSavedFile({ projectId: null })] }),
  );
});

test('duplicateProject maps each old id to one new id everywhere', () => {
  store.dispatch(duplicateProject('project-1'));

  const findCopy = (collection) =>
    Object.values(store.getState().workspace[collection])
      .flat()
      .find((record) => record.projectId !== 'project-1');
  const fieldId = findCopy('fields').id;
  expect(fieldId).not.toBe('field-MODE');
  expect(findCopy('versions').snapshot.fields[0].id).toBe(fieldId);
  expect(findCopy('references').baselineMappings[0].id).toBe(fieldId);
  expect(findCopy('reviews').referenceIds).toEqual([findCopy('references').id]);
});
