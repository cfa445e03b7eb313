import { memo, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '../../component/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';

type GroupFilterProps = {
  groupNames: string[];
  /** `null` means all groups. */
  selectedGroupName: string | null;
  onChange: (groupName: string | null) => void;
};

const CHIP_HIT_SLOP = { top: 6, bottom: 6 };

export const GroupFilter = memo(function GroupFilter({
  groupNames,
  selectedGroupName,
  onChange,
}: GroupFilterProps): ReactNode {
  const styles = useStyles();
  if (groupNames.length === 0) return null;
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Group"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
      data={[null, ...groupNames]}
      keyExtractor={(groupName) => groupName ?? ''}
      windowSize={5}
      renderItem={({ item: groupName }) => {
        const isSelected = groupName === selectedGroupName;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={groupName ?? 'All groups'}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() => onChange(groupName)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="label" color={isSelected ? 'textOnFill' : 'textMuted'} numberOfLines={1}>
              {groupName ?? 'All'}
            </AppText>
          </Touchable>
        );
      }}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -CHIP_HIT_SLOP.top },
  chips: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - SPACING.sm,
    paddingTop: CHIP_HIT_SLOP.top,
    paddingBottom: SPACING.md,
  },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 220,
    marginRight: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 20,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
}));
