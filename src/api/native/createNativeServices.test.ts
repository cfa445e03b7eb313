import { AppState } from 'react-native';

import { nativeModules } from '../../../test/support/nativeModules';
import { createNativeServices } from './createNativeServices';

const { RNAsyncStorage, RNBootSplash, RNCClipboard } = nativeModules;
const services = createNativeServices();

test('storage.setMany writes all entries to the workspace database in one native call', async () => {
  await services.storage.setMany({ 'projects:1': '{}', 'fields:1': '[]' });

  expect(RNAsyncStorage.setValues.mock.calls).toEqual([
    [
      'workspace',
      [
        { key: 'projects:1', value: '{}' },
        { key: 'fields:1', value: '[]' },
      ],
    ],
  ]);
});

test('storage.getMany rejects when the native read fails', async () => {
  RNAsyncStorage.getValues.mockRejectedValue(new Error('disk I/O error'));

  await expect(services.storage.getMany(['projects:1'])).rejects.toThrow('disk I/O error');
});

test('clipboard.getText returns the system clipboard', async () => {
  RNCClipboard.getString.mockResolvedValue('0x8180');

  expect(await services.clipboard.getText()).toBe('0x8180');
});

test('clipboard.setText writes the system clipboard', () => {
  services.clipboard.setText('0x8180');

  expect(RNCClipboard.setString).toHaveBeenCalledWith('0x8180');
});

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('appState reports %s as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  services.appState.addListener(listener);

  AppState.addEventListener.mock.lastCall[1](nativeStatus);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});

test('appState.addListener returns a function that removes the subscription', () => {
  const removeListener = services.appState.addListener(jest.fn());

  removeListener();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});

test('launchScreen.hide fades the launch screen out', async () => {
  RNBootSplash.hide.mockResolvedValue(true);

  await services.launchScreen.hide();

  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});
