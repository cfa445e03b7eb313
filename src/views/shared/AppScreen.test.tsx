import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { pressButton, renderApp } from '../../../test/support/renderApp';
import { openWorkbench } from '../../../test/support/workbenchActions';

/** The frame height of the safe-area mock. */
const WINDOW_HEIGHT = 640;

function showKeyboard(height) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - height, height };
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

function getMaxPaddingBelow(buttonName) {
  const paddings = [];
  for (let element = screen.getByRole('button', { name: buttonName }); element; element = element.parent) {
    if (element.type === 'View') paddings.push(StyleSheet.flatten(element.props.style)?.paddingBottom ?? 0);
  }
  return Math.max(...paddings);
}

describe('keyboard', () => {
  test('a footer clears a keyboard that was open before its screen', async () => {
    await renderApp();
    showKeyboard(300);
    await pressButton('Create project');
    expect(getMaxPaddingBelow('Create project')).toBe(300);
  });

  test('a dialog clears a keyboard that was open before it', async () => {
    await openWorkbench({ width: 8 });
    showKeyboard(300);
    await pressButton('More');
    await pressButton('Save as template');
    expect(getMaxPaddingBelow('Save')).toBe(300);
  });

  test('a footer returns to the bottom when the keyboard hides', async () => {
    await renderApp({ routes: [{ name: 'NewProject' }] });
    showKeyboard(300);
    act(() => DeviceEventEmitter.emit('keyboardWillHide', {}));
    expect(getMaxPaddingBelow('Create project')).toBe(12);
  });

  test('the header is hidden while the keyboard leaves 180 points', async () => {
    await renderApp({ routes: [{ name: 'NewProject' }] });
    showKeyboard(WINDOW_HEIGHT - 180);
    expect(screen.queryByRole('heading', { name: 'New project' })).toBeNull();
  });
});

describe('toast', () => {
  test('a message stays visible after going back', async () => {
    await openWorkbench({ width: 8 });
    await pressButton('Copy hex value');
    await pressButton('Back');
    expect(screen.getByRole('status')).toHaveTextContent('Copied hex value');
  });

  test('a tap dismisses a message', async () => {
    await openWorkbench({ width: 8 });
    await pressButton('Copy hex value');
    fireEvent.press(screen.getByRole('status'));
    expect(screen.queryByRole('status')).toBeNull();
  });

  test('an action is dismissed with its screen', async () => {
    await openWorkbench({ width: 8, fields: ['MODE[6:4]'] });
    await pressButton('Edit MODE');
    await pressButton('Delete field');
    await pressButton('Back');
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });
});
