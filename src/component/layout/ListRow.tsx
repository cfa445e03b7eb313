import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';
import { Touchable, type TouchableProps } from '../Touchable';
import { CARD_PADDING } from './Card';

export type ListRowProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityHint'
> & {
  title: string;
  /** A short value at the end of the title's line, such as an address. */
  titleDetail?: string | null;
  subtitle?: string;
  /** Sets the title and subtitle in the monospace font. */
  isCode?: boolean;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Non-interactive content after the text, such as a badge or a chevron. */
  trailing?: ReactNode;
  /** A control at the end of the row. It is a sibling of the pressable area, so screen readers reach both. */
  action?: ReactNode;
  /** Extra content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  titleDetail,
  subtitle,
  isCode = false,
  titleColor,
  leading,
  trailing,
  action,
  children,
  onPress,
  accessibilityLabel,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  const titleText = (
    <AppText variant={isCode ? 'monoStrong' : 'bodyStrong'} color={titleColor} style={styles.title}>
      {title}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <View style={styles.textBlock}>
        {titleDetail ? (
          <View style={styles.titleLine}>
            {titleText}
            <AppText variant="monoSmall" color="textMuted">
              {titleDetail}
            </AppText>
          </View>
        ) : (
          titleText
        )}
        {Boolean(subtitle) && (
          <AppText variant={isCode ? 'monoSmall' : 'caption'} color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityHint={accessibilityLabel === title ? subtitle : undefined}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
          pressedStyle={styles.pressed}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: SPACING.xs },
  pressed: { backgroundColor: colors.surfaceRaised },
  textBlock: { flex: 1, gap: 1 },
  title: { maxWidth: '100%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    maxWidth: '55%',
  },
  action: { justifyContent: 'center', maxWidth: '50%', paddingRight: SPACING.xs },
}));
