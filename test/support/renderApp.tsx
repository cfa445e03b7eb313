import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '../../src/App';
import { createFakeServices, restartServices } from './fakeServices';
import { seedStorage } from './testStore';

const ANIMATION_TIMEOUT_MS = 400;

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = ANIMATION_TIMEOUT_MS) {
  // React renders when `act` ends, so an overlay that a promise opens starts its animation only after this call.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on fake services and fake timers.
 * `routes` are the screens above the Library, such as `[{ name: 'Workbench', params: { ownerId } }]`.
 */
export async function renderApp({ workspace, services = createFakeServices(), routes = [] } = {}) {
  jest.useFakeTimers();
  if (workspace) seedStorage(services.storage, workspace);
  const App = createApp(services);
  render(<App initialNavigationState={{ routes: [{ name: 'Library' }, ...routes] }} />);
  await advanceTime();
  return { services };
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses with no render in between, as a phone delivers the taps that it queued while JavaScript was busy. */
export async function pressButtonsInOneBatch(names) {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  act(() => buttons.forEach((button) => fireEvent.press(button)));
  await advanceTime();
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Ends the app in the background, as the system does, and launches it on the same storage. */
export async function restartApp(services) {
  act(() => services.appState.emitStatus('background'));
  await advanceTime(0);
  screen.unmount();
  await renderApp({ services: restartServices(services) });
}
