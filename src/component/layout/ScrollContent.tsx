import noop from 'lodash/noop';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useStableCallback } from '../useStableCallback';

/** Space kept below the focused input for its error message. */
const FOCUSED_INPUT_MARGIN = 48;

type RevealView = (view: HostInstance | null, bottomMargin: number) => void;

/** Scrolls the enclosing `ScrollContent` down until `view` is visible, or until its top reaches the edge. */
export const RevealViewContext = createContext<RevealView>(noop);

/** A scrolling column with the screen's margins. It keeps the focused input above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealView: RevealView = useStableCallback((view, bottomMargin) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const scrollTop = Math.min(top, top + height + bottomMargin - viewportRef.current.height);
      if (scrollTop > viewportRef.current.top) scrollViewRef.current?.scrollTo({ y: scrollTop });
    });
  });

  const revealFocusedInput = useStableCallback(() => {
    if (Keyboard.isVisible()) revealView(TextInput.State.currentlyFocusedInput(), FOCUSED_INPUT_MARGIN);
  });

  // The viewport shrinks before this event on iOS and after it on Android, so `onLayout` also reveals the input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onContentSizeChange={revealFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: SCREEN_MARGIN + insets.bottom }]}
      >
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
