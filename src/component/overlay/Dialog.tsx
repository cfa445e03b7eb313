import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';

type DialogProps = {
  title: string;
  message?: string;
  /** Expanded buttons. They stack when they do not fit in one row. */
  actions: ReactNode;
  children?: ReactNode;
};

/** The content of `overlay.showDialog`. */
export function Dialog({ title, message, actions, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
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
    marginBottom: SPACING.md,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
}));
