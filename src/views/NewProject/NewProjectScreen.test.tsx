import { screen } from '@testing-library/react-native';

import { buildTemplate, buildWorkspace } from '../../../test/support/recordFactories';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import { getShownValue } from '../../../test/support/workbenchActions';

function openNewProject(templates = []) {
  return renderApp({ workspace: buildWorkspace({ templates }), routes: [{ name: 'NewProject' }] });
}

test('a name is required', async () => {
  await openNewProject();
  await pressButton('Create project');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('a name over 60 characters is refused', async () => {
  await openNewProject();
  await enterText('Name', 'x'.repeat(61));
  expect(screen.getByRole('alert')).toHaveTextContent('The limit is 60 characters.');
});

test('a recipe selects its width and disables the widths that its fields do not fit', async () => {
  await openNewProject();
  await pressControl('radio', 'Recipe');
  await pressControl('radio', 'Serial frame');
  expect(screen.getByRole('radio', { name: '16 bits' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '8 bits' })).toBeDisabled();
});

test('a project from a recipe starts at the reset value', async () => {
  await openNewProject();
  await pressControl('radio', 'Recipe');
  await pressControl('radio', 'Power control');
  await pressButton('Create project');
  expect(getShownValue()).toBe('0x64');
});

test('a project can start from a user template', async () => {
  await openNewProject([buildTemplate({ fields: ['PULL[1:0]'] })]);
  await pressControl('radio', 'My templates');
  await pressButton('Create project');
  expect(screen.getByRole('button', { name: 'Edit PULL' })).toBeOnTheScreen();
});
