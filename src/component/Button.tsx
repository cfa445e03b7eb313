import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is for a crowded row, and `small` for a header or a notice. */
  size?: 'regular' | 'compact' | 'small';
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Takes the remaining width of a row. */
  isExpanded?: boolean;
};

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName | null; content: ColorName }> = {
  primary: { fill: 'text', content: 'textOnFill' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  destructive: { fill: 'error', content: 'textOnFill' },
  plain: { fill: null, content: 'text' },
};

const SMALL_HEIGHT = 36;
const SMALL_HIT_SLOP = (MIN_TOUCH_SIZE - SMALL_HEIGHT) / 2;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  isExpanded = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={isSmall ? SMALL_HIT_SLOP : undefined}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        styles[size],
        isExpanded && styles.expanded,
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
      <AppText
        variant={size === 'regular' ? 'bodyStrong' : 'label'}
        color={content}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.button },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 11, borderRadius: RADIUS.input },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: SPACING.md, borderRadius: RADIUS.input },
  expanded: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 11 },
  label: { flexShrink: 1, textAlign: 'center' },
});
