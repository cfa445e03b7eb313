import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { openTestStore } from '../../../test/support/testStore';
import { undoEdit } from '../layout/editLayout';
import { selectFields } from '../layout/layoutSelectors';
import { mergeFields } from './mergeFields';

const SELECTIONS = [
  { field: buildField('DIV[11:8]'), newName: null },
  { field: buildField('EN[1]'), newName: 'TX_EN' },
];

jest.useFakeTimers();

let store;
const getFields = () => selectFields(store.getState(), 'project-1');

beforeEach(async () => {
  ({ store } = await openTestStore(buildWorkspace({ bundles: [buildProjectBundle({ fields: ['EN[0]'] })] })));
  store.dispatch(mergeFields('project-1', SELECTIONS));
});

test('a merge adds the selected fields under their new names', () => {
  expect(getFields().map(({ name }) => name)).toEqual(['EN', 'DIV', 'TX_EN']);
});

test('a merge is one undo step', () => {
  store.dispatch(undoEdit('project-1'));

  expect(getFields().map(({ name }) => name)).toEqual(['EN']);
});

test('a merge gives the copies new ids', () => {
  expect(getFields().map(({ id }) => id.startsWith('field-'))).toEqual([true, false, false]);
});
