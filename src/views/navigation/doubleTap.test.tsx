import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  pressButton,
  pressButtonsInOneBatch,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { enterNewField, openWorkbench } from '../../../test/support/workbenchActions';
import { GPIO_RECIPE } from '../../utils/recipes/gpio';

const pressButtonTwice = (name) => pressButtonsInOneBatch([name, name]);

test.each([
  ['Back', ['Inspector']],
  ['Apply to canvas', ['Inspector']],
  ['Save', ['Edit MODE']],
  ['Save', ['More', 'Project settings']],
])('a double tap on %s after %j closes one screen', async (name, openingButtonNames) => {
  await openWorkbench({ width: 8, fields: ['MODE[6:4]'] });
  for (const buttonName of openingButtonNames) await pressButton(buttonName);
  await pressButtonTwice(name);
  expect(screen.getByRole('button', { name: 'Add field' })).toBeOnTheScreen();
});

test('a double tap on Create project creates one project', async () => {
  await renderApp({ routes: [{ name: 'NewProject' }] });
  await enterText('Name', 'Control');
  await pressButtonTwice('Create project');
  await pressButton('Back');
  expect(screen.getAllByRole('button', { name: 'Control' })).toHaveLength(1);
});

test('a double tap on Duplicate to edit creates one template', async () => {
  await renderApp({ routes: [{ name: 'TemplatePreview', params: { templateId: GPIO_RECIPE.id } }] });
  await pressButtonTwice('Duplicate to edit');
  await pressButton('Back');
  await pressControl('tab', 'Templates');
  expect(screen.getAllByText('No issues')).toHaveLength(1);
});

test('a double tap on Save & add next still reports the added field', async () => {
  await openWorkbench({ width: 8 });
  await enterNewField('EN', 0, 0);
  await pressButton('Save & add next');
  await pressButton('Save & add next');
  expect(screen.getByRole('status')).toHaveTextContent('Added EN [0]');
});

test('a double tap on a menu button opens one menu', async () => {
  await openWorkbench({ width: 8 });
  await pressButtonTwice('More');
  await pressButton('Close');
  expect(screen.queryByRole('button', { name: 'Select bits' })).toBeNull();
});

test('a menu ignores a tap while it slides in', async () => {
  await openWorkbench({ width: 8 });
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  fireEvent.press(screen.getByRole('button', { name: 'Project settings' }));
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Project settings' })).toBeOnTheScreen();
});
