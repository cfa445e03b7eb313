import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../component/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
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
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Group"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...groupNames].map((groupName) => {
        const isSelected = groupName === selectedGroupName;
        return (
          <Touchable
            key={groupName ?? ''}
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
      })}
    </ScrollView>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -CHIP_HIT_SLOP.top },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: CHIP_HIT_SLOP.top,
    paddingBottom: SPACING.md,
  },
  chip: {
    maxWidth: 220,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 20,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
}));
