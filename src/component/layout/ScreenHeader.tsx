import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  /** Without it the screen is a top-level one, and its title is large. */
  onBack?: () => void;
  /** Forms use `close`. */
  backIcon?: 'back' | 'close';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
};

const BACK_BUTTON_PROPS = {
  back: { icon: 'chevron-left', accessibilityLabel: 'Back', size: 28 },
  close: { icon: 'close', accessibilityLabel: 'Close', size: 26 },
} as const;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  actions,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={[styles.header, !onBack && styles.topLevelHeader]}>
      {onBack && <IconButton {...BACK_BUTTON_PROPS[backIcon]} onPress={onBack} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'headline' : 'largeTitle'}
          numberOfLines={1}
          allowFontScaling={onBack !== undefined}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 58, paddingHorizontal: 6 },
  topLevelHeader: { paddingLeft: SCREEN_MARGIN },
  titles: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
});
