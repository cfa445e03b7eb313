import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/tokens';

type BottomBarProps = Pick<ViewProps, 'children' | 'role'> & {
  /** `buttons` and `toolbar` are rows, and `panel` is a column. */
  variant?: 'buttons' | 'toolbar' | 'panel';
};

/** A screen's footer. Its background extends under the home indicator. */
export function BottomBar({ variant = 'buttons', ...viewProps }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const minBottomPadding = variant === 'toolbar' ? SPACING.xs : SPACING.md;
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, minBottomPadding),
  };
  return (
    <View style={[styles.bar, padding]}>
      <View style={[styles.content, styles[variant]]} {...viewProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  toolbar: { flexDirection: 'row', paddingTop: 6 },
  panel: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
}));
