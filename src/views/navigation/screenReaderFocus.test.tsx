import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/renderApp';
import { openWorkbench } from '../../../test/support/workbenchActions';

test.each([
  ['sheet', ['MODE value, 0'], 'MODE'],
  ['dialog', ['More', 'Save as template'], 'Save as template'],
])('a screen reader moves to the title of a %s', async (_kind, buttonNames, title) => {
  const { services } = await openWorkbench({ width: 8, fields: ['MODE[6:4]'] });
  for (const name of buttonNames) await pressButton(name);
  const [focusedView] = services.screenReader.moveFocus.mock.lastCall;
  expect(focusedView.props.children).toBe(screen.getByRole('heading', { name: title }).props.children);
});
