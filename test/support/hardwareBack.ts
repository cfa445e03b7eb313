import { act } from '@testing-library/react-native';
import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

import { advanceTime } from './renderApp';

const listeners = [];

/** Must be called before the app is rendered. */
export function mockBackHandler() {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => pull(listeners, listener) };
  });
}

/** As on Android, the newest listener is called first, and one that returns true consumes the event. */
export async function pressHardwareBack() {
  act(() => void listeners.some((listener) => listener()));
  await advanceTime();
}
