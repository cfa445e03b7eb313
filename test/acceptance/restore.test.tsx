import { screen } from '@testing-library/react-native';

import { buildProjectBundle, buildWorkspace } from '../support/recordFactories';
import { enterText, pressButton, renderApp } from '../support/renderApp';

async function openVersions() {
  await pressButton('More');
  await pressButton('Versions');
}

test('check 8: restoring v1 brings a deleted field back and saves a "Before restore" version', async () => {
  const bundle = buildProjectBundle({ width: 8, fields: ['MODE[6:4]'] });
  await renderApp({ workspace: buildWorkspace({ bundles: [bundle] }) });
  await pressButton('Control');
  await openVersions();
  await pressButton('Save version');
  await enterText('Name', 'v1');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Edit MODE');
  await pressButton('Delete field');
  expect(screen.queryByRole('button', { name: 'Edit MODE' })).toBeNull();

  await openVersions();
  await pressButton('Compare v1');
  await pressButton('Restore v1');
  await pressButton('Restore version');

  expect(screen.getByRole('button', { name: /^Compare Before restore / })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Edit MODE' })).toBeOnTheScreen();
});
