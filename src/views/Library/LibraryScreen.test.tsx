import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

test('the app opens on the Projects tab', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});
