import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsWindowShort } from './layout/useIsWindowShort';
import { createThemedStyles } from './theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from './theme/tokens';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconName;
  /** Shown instead of `icon`. */
  illustration?: ReactNode;
  /** Buttons, stacked below the message, or beside it in a short window. */
  children?: ReactNode;
};

/** Fills the screen's content area for an empty, no-results, error or success state. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isSideBySide = useIsWindowShort() && Boolean(children);
  return (
    <ScrollView
      contentContainerStyle={[styles.container, isSideBySide && styles.row]}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.summary, isSideBySide && styles.column]}>
        {illustration}
        {icon && (
          <View style={styles.iconTile}>
            <Icon name={icon} size={32} color="textMuted" />
          </View>
        )}
        <View style={styles.textBlock}>
          <AppText role="heading" variant="title" style={styles.centeredText}>
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.centeredText}>
            {message}
          </AppText>
        </View>
      </View>
      <View style={[styles.actions, isSideBySide && styles.column]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACING.xl,
    padding: SCREEN_MARGIN,
    paddingBottom: 2 * SPACING.xl,
  },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingBottom: SCREEN_MARGIN },
  column: { flex: 1 },
  summary: { gap: SPACING.xl },
  iconTile: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    borderRadius: 20,
    backgroundColor: colors.surfaceRaised,
  },
  textBlock: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  centeredText: { textAlign: 'center' },
  actions: { gap: SPACING.md },
}));
