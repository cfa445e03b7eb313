import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

export type ToolbarBadge = { count: number; tone: 'error' | 'warning'; description: string };

type ToolbarItemProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the item a tab. */
  isSelected?: boolean;
  badge?: ToolbarBadge | null;
};

const MAX_BADGE_COUNT = 99;

export function ToolbarItem({ icon, label, onPress, isSelected, badge }: ToolbarItemProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      aria-label={badge ? `${label}, ${badge.description}` : label}
      onPress={() => onPress()}
      style={styles.item}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors[badge.tone] }]}>
          <AppText variant="smallStrong" color="textOnFill" allowFontScaling={false}>
            {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  // At 320 points, the longest label is as wide as its column.
  label: { maxWidth: '120%', marginHorizontal: -SPACING.xs },
  badge: {
    position: 'absolute',
    top: -2,
    left: '50%',
    minWidth: 16,
    marginLeft: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: 8,
    alignItems: 'center',
  },
});
