import { buildField } from '../../../test/support/layoutFactories';
import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { openTestStore } from '../../../test/support/testStore';
import { editLayout, undoEdit } from '../layout/editLayout';
import { deleteField, saveField } from '../layout/fieldThunks';
import { toggleBit } from '../layout/valueThunks';
import { mergeFields } from '../versions/mergeFields';
import { restoreVersion } from '../versions/versionThunks';
import { selectProjectReferences, selectReference, selectReferenceStatusCounts } from './referenceSelectors';
import { referenceDeleted } from './referencesSlice';
import { recheckReferences, saveReference, updateExpectedValues } from './referenceThunks';

const VALUES = { name: 'Sample 10', rawValue: '0x31', expected: { MODE: '0x3' } };

jest.useFakeTimers();

let store;
const getReference = () => selectReference(store.getState(), 'reference-1');

beforeEach(async () => {
  const baselineMappings = [{ id: 'field-MODE', name: 'MODE', lsb: 4, msb: 6 }];
  const bundle = buildProjectBundle({
    fields: ['MODE[6:4]', 'EN[0]'],
    references: [buildReference({ ...VALUES, baselineMappings, lastStatus: 'pass' })],
    versions: [buildVersion()],
    reviews: [buildReview({ referenceIds: ['reference-1'] })],
  });
  const otherBundle = buildProjectBundle({ id: 'project-2', fields: ['EN[0]'] });
  ({ store } = await openTestStore(buildWorkspace({ bundles: [bundle, otherBundle] })));
});

test.each([
  ['a field edit', saveField('project-1', buildField('MODE[7:5]'))],
  ['a field deletion', deleteField('project-1', 'field-EN')],
  ['a width change', editLayout('project-1', { width: 8 })],
  ['a restore', restoreVersion('version-1')],
  ['a merge', mergeFields('project-1', [{ field: buildField('DIV[11:8]'), newName: null }])],
])('%s marks references stale', (_title, thunk) => {
  store.dispatch(thunk);
  expect(getReference().lastStatus).toBe('stale');
});

test('undoing a field edit marks references stale', () => {
  store.dispatch(deleteField('project-1', 'field-EN'));
  store.dispatch(recheckReferences('project-1'));
  store.dispatch(undoEdit('project-1'));
  expect(getReference().lastStatus).toBe('stale');
});

test.each([
  ['a value change', toggleBit('project-1', 4)],
  ['an edit of another project', deleteField('project-2', 'field-EN')],
])('%s does not mark references stale', (_title, thunk) => {
  store.dispatch(thunk);
  expect(getReference().lastStatus).toBe('pass');
});

test('a new reference is checked when it is saved', () => {
  store.dispatch(saveReference('project-1', { ...VALUES, expected: { MODE: '0x2' } }));
  expect(selectReferenceStatusCounts(store.getState(), 'project-1')).toEqual({
    unchecked: 0,
    pass: 1,
    fail: 1,
    stale: 0,
  });
});

test('renaming a reference keeps its status and its baseline', () => {
  store.dispatch(saveField('project-1', buildField('MODE[7:5]')));
  store.dispatch(saveReference('project-1', { ...VALUES, name: 'Boot' }, 'reference-1'));
  expect(getReference()).toMatchObject({ name: 'Boot', lastStatus: 'stale', baselineMappings: [{ lsb: 4 }] });
});

test('updateExpectedValues follows a rename, and leaves unchecked fields unchecked', () => {
  store.dispatch(saveField('project-1', buildField('MODE[7:5]', { name: 'SPEED' })));
  store.dispatch(updateExpectedValues('reference-1'));
  expect(getReference().expected).toEqual({ SPEED: '0x1' });
  expect(getReference().lastStatus).toBe('pass');
  expect(getReference().baselineMappings[0]).toEqual({ id: 'field-MODE', name: 'SPEED', lsb: 5, msb: 7 });
});

test('deleting a reference unlinks it from reviews', () => {
  store.dispatch(referenceDeleted({ projectId: 'project-1', referenceId: 'reference-1' }));
  expect(store.getState().workspace.reviews['review-1'].referenceIds).toEqual([]);
});

test('references are sorted by name, with numbers in numeric order', () => {
  for (const name of ['sample 2', 'Boot']) store.dispatch(saveReference('project-1', { ...VALUES, name }));
  const names = selectProjectReferences(store.getState(), 'project-1').map((reference) => reference.name);
  expect(names).toEqual(['Boot', 'sample 2', 'Sample 10']);
});
