import { act, screen } from '@testing-library/react-native';
import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

import { advanceTime, enterText, pressButton } from '../../../test/support/renderApp';
import { openWorkbench } from '../../../test/support/workbenchActions';

const listeners = [];

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => pull(listeners, listener) };
  });
  await openWorkbench({ width: 8, fields: ['MODE[6:4]'] });
});

/** As on Android, the newest listener is called first, and one that returns true consumes the event. */
async function pressHardwareBack() {
  act(() => void listeners.some((listener) => listener()));
  await advanceTime();
}

test.each([
  ['a sheet', 'More'],
  ['the keypad', /^Edit hex value/],
  ['a selection', 'Select MODE'],
])('Back closes %s and stays on the Workbench', async (_description, buttonName) => {
  await pressButton(buttonName);
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: 'Inspector' })).toBeOnTheScreen();
});

test('Back closes a dropdown and stays on its form', async () => {
  await pressButton('Edit MODE');
  await pressButton(/^Access/);
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: /^Access/ })).toBeCollapsed();
});

test('Back asks before leaving a changed form', async () => {
  await pressButton('Edit MODE');
  await enterText('Name', 'PACE');
  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});
