import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

test('check 11: a favorite template made from GPIO is under Favorites, and editing it leaves the project alone', async () => {
  await renderApp();
  await pressButton('Start from recipe');
  await pressControl('radio', 'GPIO');
  await enterText('Name', 'Port A');
  await pressButton('Create project');
  await pressButton('More');
  await pressButton('Save as template');
  await enterText('Name', 'House GPIO');
  await pressButton('Save');
  await pressButton('Back');
  await pressControl('tab', 'Templates');
  await pressButton('Add House GPIO to Favorites');

  await pressControl('tab', 'Favorites');
  await pressButton('House GPIO');
  await pressButton('Edit');
  await pressButton('Edit PULL');
  await enterText('Name', 'BIAS');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Edit BIAS' })).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Back');
  await pressControl('tab', 'Projects');
  await pressButton('Port A');
  expect(screen.getByRole('button', { name: 'Edit PULL' })).toBeOnTheScreen();
  expect(screen.queryByText('BIAS')).toBeNull();
});
