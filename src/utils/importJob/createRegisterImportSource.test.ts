import { buildField, buildRegister } from '../../../test/support/layoutFactories';
import { runTaskSync } from '../tasks/runTask';
import { createRegisterImportSource } from './createRegisterImportSource';

function createKeys(registers) {
  return runTaskSync(createRegisterImportSource('device.svd', registers)).items.map(({ key }) => key);
}

const register = buildRegister(8, ['EN[0]']);

test('an item key does not depend on field ids', () => {
  expect(createKeys([buildRegister(8, [buildField('EN[0]', { id: 'other' })])])).toEqual(
    createKeys([register]),
  );
});

test('an item key does not depend on the other selected registers', () => {
  expect(createKeys([buildRegister(16), register])[1]).toBe(createKeys([register])[0]);
});

test('an item key changes when a field moves', () => {
  expect(createKeys([buildRegister(8, ['EN[1]'])])).not.toEqual(createKeys([register]));
});

test('more than 10,000 registers are refused', () => {
  expect(() => createKeys(Array(10_001).fill(register))).toThrow(
    expect.objectContaining({ userMessage: 'Import at most 10,000 registers at a time.' }),
  );
});
