import range from 'lodash/range';

import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { openTestStore } from '../../../test/support/testStore';
import { editLayout, redoEdit, undoEdit } from './editLayout';
import { deleteField, reserveBitRanges, saveField } from './fieldThunks';
import { selectFields, selectHasRedoStep, selectHasUndoStep, selectRegisterValue } from './layoutSelectors';
import { setRegisterValue, toggleBit } from './valueThunks';

const OWNER_ID = 'project-1';

let store;
const select = (selector) => selector(store.getState(), OWNER_ID);

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await openTestStore(
    buildWorkspace({ bundles: [buildProjectBundle({ fields: ['MODE[6:4]'] })] }),
  ));
});

test('undo brings back a deleted field', () => {
  store.dispatch(deleteField(OWNER_ID, 'field-MODE'));
  store.dispatch(undoEdit(OWNER_ID));
  expect(select(selectFields)).toMatchObject([{ id: 'field-MODE', msb: 6, lsb: 4 }]);
});

test('redo repeats undone edits in order', () => {
  store.dispatch(toggleBit(OWNER_ID, 0));
  store.dispatch(toggleBit(OWNER_ID, 4));
  store.dispatch(undoEdit(OWNER_ID));
  store.dispatch(undoEdit(OWNER_ID));
  store.dispatch(redoEdit(OWNER_ID));
  expect(select(selectRegisterValue)).toBe(0x1n);
});

test('a new edit clears the redo steps', () => {
  store.dispatch(toggleBit(OWNER_ID, 0));
  store.dispatch(undoEdit(OWNER_ID));
  store.dispatch(toggleBit(OWNER_ID, 1));
  expect(select(selectHasRedoStep)).toBe(false);
});

test('edits of one undo group are undone together', () => {
  store.dispatch(setRegisterValue(OWNER_ID, 0x8n, 'keypad'));
  store.dispatch(setRegisterValue(OWNER_ID, 0x81n, 'keypad'));
  store.dispatch(undoEdit(OWNER_ID));
  expect(select(selectRegisterValue)).toBe(0n);
});

test('an undo group that returns to its initial value leaves no undo step', () => {
  store.dispatch(setRegisterValue(OWNER_ID, 0x8n, 'keypad'));
  store.dispatch(setRegisterValue(OWNER_ID, 0n, 'keypad'));
  expect(select(selectHasUndoStep)).toBe(false);
});

test('saving an unchanged field leaves the workspace untouched', () => {
  const { workspace } = store.getState();
  store.dispatch(saveField(OWNER_ID, buildField('MODE[6:4]')));
  expect(store.getState().workspace).toBe(workspace);
});

test('reserving a range twice adds one field', () => {
  store.dispatch(reserveBitRanges(OWNER_ID, [{ msb: 3, lsb: 0 }]));
  store.dispatch(reserveBitRanges(OWNER_ID, [{ msb: 3, lsb: 0 }]));
  expect(select(selectFields).map(({ name }) => name)).toEqual(['MODE', 'RSVD_3_0']);
});

test('a 129th field is refused', () => {
  const fields = range(129).map((index) => buildField(`F${index}[0]`));
  expect(() => store.dispatch(editLayout(OWNER_ID, { fields }))).toThrow(
    'fields.length must be at most 128, received 129',
  );
});

test('fields that would exceed the size of one stored record are refused', () => {
  const choices = range(256).map(() => ({ value: '0x0', label: 'x'.repeat(100) }));
  const fields = range(32).map((index) => buildField(`F${index}[${index}]`, { choices }));
  expect(() => store.dispatch(editLayout(OWNER_ID, { fields }))).toThrow(
    'fields must serialize to at most 976000 bytes',
  );
});
