import { screen } from '@testing-library/react-native';

import { buildProjectBundle, buildWorkspace } from '../support/recordFactories';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

test('check 7: after MODE moves, its reference fails and Changed mappings lists it', async () => {
  const bundle = buildProjectBundle({ width: 8, currentValue: '0x30', fields: ['MODE[6:4]'] });
  await renderApp({ workspace: buildWorkspace({ bundles: [bundle] }) });
  await pressButton('Control');
  await pressButton('References');
  await pressButton('Add reference');
  await enterText('Name', 'Fast mode');
  await pressButton('Save reference');
  await pressButton('Back');

  await pressButton('Edit MODE');
  await enterText('MSB', '7');
  await enterText('LSB', '5');
  await pressButton(/^Save/);
  await pressButton('References, 1 stale');
  await pressButton('Recheck all');

  expect(screen.getByRole('button', { name: 'Fast mode, Fail' })).toBeOnTheScreen();
  expect(screen.getByLabelText('MODE: expected 3, actual 1')).toBeOnTheScreen();
  await pressControl('tab', 'Changed mappings · 1');
  expect(screen.getByText('MODE')).toBeOnTheScreen();
  expect(screen.getByText('Moved [6:4] → [7:5]')).toBeOnTheScreen();
});
