import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

export type Segment<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Takes more of the width, for a label that would wrap on a small phone. */
  isWide?: boolean;
};

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  /** `null` selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches the content below the control, and `radio` sets a value. */
  segmentRole?: 'tab' | 'radio';
};

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={accessibilityLabel} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={segmentRole}
            aria-label={segment.accessibilityLabel ?? segment.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            disabled={segment.isDisabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              segment.isWide && styles.wideSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'textOnFill' : 'textMuted'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  wideSegment: { flex: 1.6 },
  selectedSegment: { backgroundColor: colors.text },
  label: { fontSize: 14, textAlign: 'center' },
}));
