import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { useIsViewportShort } from '../keyboard/KeyboardProvider';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { OverlayTitle } from './OverlayTitle';

type DialogProps = {
  title: string;
  message?: string;
  /** Expanded buttons. They stack when they do not fit in one row. */
  actions: ReactNode;
  children?: ReactNode;
};

export function Dialog({ title, message, actions, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isViewportShort = useIsViewportShort();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.dialog,
        isViewportShort && styles.shortDialog,
        { marginBottom: insets.bottom + SPACING.md },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {!isViewportShort && (
          <>
            <OverlayTitle title={title} />
            {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
          </>
        )}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    gap: 20,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  shortDialog: { gap: SPACING.sm, paddingVertical: SPACING.md },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
}));
