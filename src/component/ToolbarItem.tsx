import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** In a narrower window, long labels in five equal columns would touch. */
const MIN_EQUAL_COLUMNS_WIDTH = 360;

export function ToolbarItem({ icon, label, onPress, isSelected, badge }: ToolbarItemProps): ReactNode {
  const { colors } = useTheme();
  const hasEqualWidth = useWindowDimensions().width >= MIN_EQUAL_COLUMNS_WIDTH;
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      aria-label={badge ? `${label}, ${badge.description}` : label}
      onPress={() => onPress()}
      style={[styles.item, hasEqualWidth ? styles.equalItem : styles.fittedItem]}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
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
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  equalItem: { flex: 1 },
  fittedItem: { flexGrow: 1, minWidth: 52 },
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
