import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export type ScreenProps = ScreenHeaderProps & {
  banner?: ReactNode;
  /** A `BottomBar`. It stays above the keyboard. */
  footer?: ReactNode;
  /** Lifts the readable maximum width, for a screen with side-by-side panes. */
  isFullWidth?: boolean;
  children?: ReactNode;
};

export function Screen({
  banner,
  footer,
  isFullWidth = false,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard covers the home indicator, so it may also cover the footer's padding for it.
  const keyboardOffset = Math.min(0, SPACING.md - insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
      <View
        style={[
          styles.safeArea,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={[styles.column, !isFullWidth && styles.readableColumn]}>
          <ScreenHeader {...headerProps} />
          {banner}
          <View style={styles.column}>{children}</View>
        </View>
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  readableColumn: { maxWidth: MAX_CONTENT_WIDTH },
}));
