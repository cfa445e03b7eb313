import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** Space kept below the focused input for its error message. */
const FOCUSED_INPUT_MARGIN = 48;

/** A scrolling column with the screen's margins. It keeps the focused input above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  function revealFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const scrollTop = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - viewportRef.current.height);
        if (scrollTop > viewportRef.current.top) scrollViewRef.current?.scrollTo({ y: scrollTop });
      },
    );
  }

  // The viewport shrinks before this event on iOS and after it on Android, so `onLayout` also reveals the input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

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
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
