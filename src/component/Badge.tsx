import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Field } from '../utils/model/field';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getFieldColor, getTintColor } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { RADIUS, SPACING } from './theme/tokens';
import { TONE_COLORS, type Tone } from './theme/tones';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Uses this field's color instead of `tone`. */
  field?: Pick<Field, 'color' | 'access'>;
  numberOfLines?: number;
};

export function Badge({ label, tone = 'neutral', icon, field, numberOfLines }: BadgeProps): ReactNode {
  const theme = useTheme();
  const color = field ? getFieldColor(theme, field) : theme.colors[TONE_COLORS[tone]];
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(theme, color) }]}>
      {icon && <Icon name={icon} size={13} style={{ color }} />}
      <AppText variant="smallStrong" numberOfLines={numberOfLines} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
