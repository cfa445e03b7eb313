import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { InsetProvider } from '../layout/InsetProvider';

/** The height of a header, one labelled input and a footer. */
const MIN_REGULAR_VIEWPORT_HEIGHT = 260;

const KeyboardHeightContext = createContext(0);

/**
 * Tracks how much of the window the keyboard covers. `KeyboardAvoidingView` does not serve: it only reacts to
 * events, and Android sends none when a screen or dialog takes over a keyboard that is already open.
 */
export function KeyboardProvider({ children }: PropsWithChildren): ReactNode {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [keyboardTop, setKeyboardTop] = useState(Infinity);

  useEffect(() => {
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        // With "Prefer Cross-Fade Transitions", iOS can report a `screenY` of 0, which is no position.
        setKeyboardTop(event.endCoordinates.screenY || Infinity);
      }),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setKeyboardTop(Infinity)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const keyboardHeight = Math.max(0, frame.height - keyboardTop);
  return (
    <KeyboardHeightContext value={keyboardHeight}>
      <InsetProvider bottom={Math.max(0, insets.bottom - keyboardHeight)}>{children}</InsetProvider>
    </KeyboardHeightContext>
  );
}

export function useKeyboardHeight(): number {
  return useContext(KeyboardHeightContext);
}

/** Whether the keyboard leaves room only for an input and its buttons, as on a phone in landscape. */
export function useIsViewportShort(): boolean {
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight > 0 && frame.height - keyboardHeight < MIN_REGULAR_VIEWPORT_HEIGHT;
}
