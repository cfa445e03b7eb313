import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsViewportShort, useKeyboardHeight } from '../keyboard/KeyboardProvider';
import { ToastOutlet } from '../overlay/ToastOutlet';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { InsetProvider } from './InsetProvider';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export type ScreenProps = ScreenHeaderProps & {
  banner?: ReactNode;
  /** A `BottomBar`. It stays above the keyboard. */
  footer?: ReactNode;
  /** Floats over the end of the content, below a toast. */
  floatingButton?: ReactNode;
  /** Lifts the readable maximum width, for a screen with side-by-side panes. */
  isFullWidth?: boolean;
  /** Only the focused screen shows toasts. */
  isFocused?: boolean;
  children?: ReactNode;
};

/** Keeps a toast over the first of two panes, clear of a keypad in the second. */
const FIRST_PANE_WIDTH = 440;

export function Screen({
  banner,
  footer,
  floatingButton,
  isFullWidth = false,
  isFocused = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isViewportShort = useIsViewportShort();
  const bottomInset = footer ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom: keyboardHeight }]}>
      <View
        style={[
          styles.safeArea,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={[styles.column, !isFullWidth && styles.readableColumn]}>
          {!isViewportShort && <ScreenHeader {...headerProps} />}
          {banner}
          <View style={styles.column}>
            <InsetProvider bottom={bottomInset}>{children}</InsetProvider>
          </View>
          <View style={[styles.floatingLayer, isFullWidth && styles.firstPane, { bottom: bottomInset }]}>
            {isFocused && <ToastOutlet />}
            {floatingButton}
          </View>
        </View>
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  readableColumn: { maxWidth: MAX_CONTENT_WIDTH },
  floatingLayer: {
    position: 'absolute',
    width: '100%',
    gap: SPACING.md,
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  firstPane: { maxWidth: FIRST_PANE_WIDTH },
}));
