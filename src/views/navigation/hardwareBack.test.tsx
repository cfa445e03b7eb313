import { screen } from '@testing-library/react-native';

import { mockBackHandler, pressHardwareBack } from '../../../test/support/hardwareBack';
import { enterText, pressButton } from '../../../test/support/renderApp';
import { openWorkbench } from '../../../test/support/workbenchActions';

beforeEach(async () => {
  mockBackHandler();
  await openWorkbench({ width: 8, fields: ['MODE[6:4]'] });
});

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
