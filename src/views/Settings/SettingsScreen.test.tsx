import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  restartApp,
} from '../../../test/support/renderApp';
import { getShownValue, openWorkbench } from '../../../test/support/workbenchActions';

async function openSettings(project) {
  const app = await openWorkbench({ width: 16, ...project });
  await pressButton('More');
  await pressButton('Project settings');
  return app;
}

async function saveAndReadProject(services) {
  await pressButton('Save');
  await advanceTime();
  return JSON.parse(services.storage.entries.get('projects:project-1'));
}

test('the group, address and prefix are stored in their normal forms', async () => {
  const { services } = await openSettings();
  await enterText('Group', ' DMA1 ');
  await enterText('Address', '0x0002_600c');
  await enterText('Symbol prefix', 'dma_cr');
  expect(await saveAndReadProject(services)).toMatchObject({
    groupName: 'DMA1',
    address: '0x2600C',
    symbolPrefix: 'DMA_CR',
  });
});

test('a rename keeps the symbol prefix', async () => {
  const { services } = await openSettings();
  await enterText('Name', 'Status');
  expect(await saveAndReadProject(services)).toMatchObject({ name: 'Status', symbolPrefix: 'CTRL' });
});

test('an invalid prefix blocks saving', async () => {
  await openSettings();
  await enterText('Symbol prefix', '1-wire');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a narrower width is blocked and names the fields that do not fit', async () => {
  await openSettings({ fields: ['EN[0]', 'DIV[9:6]', 'LOCK[15]'] });
  await pressControl('radio', '8 bits');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'LOCK [15] and DIV [9:6] don’t fit in 8 bits. Move or delete them first.',
  );
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a width change that loses set bits needs confirmation', async () => {
  await openSettings({ currentValue: '0x8001' });
  await pressControl('radio', '8 bits');
  await pressButton('Save');
  await pressButton('Change width');
  expect(getShownValue()).toBe('0x01');
});

test('Undo restores the width together with the lost bits', async () => {
  await openSettings({ currentValue: '0x8001' });
  await pressControl('radio', '8 bits');
  await pressButton('Save');
  await pressButton('Change width');
  await pressButton('Undo');
  expect(getShownValue()).toBe('0x8001');
});

test('unsaved settings are offered again after the system ends the app', async () => {
  const { services } = await openSettings();
  await enterText('Description', 'Clock tree');
  await restartApp(services);
  await pressButton('Continue editing');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Clock tree');
});

test('saved settings leave no draft', async () => {
  const { services } = await openSettings();
  await enterText('Description', 'Clock tree');
  await pressButton('Save');
  await restartApp(services);
  expect(screen.queryByText('Unsaved settings')).toBeNull();
});
