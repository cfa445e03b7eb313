import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../component/theme/tokens';
import { Touchable } from '../../../component/Touchable';
import { formatAddress } from '../../../utils/bits/formatValue';
import type { CatalogSection } from '../../../utils/importers/searchCatalog';
import type { RegisterSelection } from '../useRegisterSelection';

type SectionHeadingProps = { section: CatalogSection; selection: RegisterSelection };

export function SectionHeading({ section: { group, entries }, selection }: SectionHeadingProps): ReactNode {
  const isAllSelected = entries.every(selection.isSelected);
  const actionLabel = isAllSelected ? 'Deselect all' : 'Select all';
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
        {group.address === null ? group.name : `${group.name} · ${formatAddress(group.address)}`}
      </AppText>
      {entries.length > 1 && (
        <Touchable
          aria-label={`${actionLabel} in ${group.name}`}
          onPress={() =>
            isAllSelected ? selection.deselectEntries(entries) : selection.selectEntries(entries)
          }
          style={styles.action}
        >
          <AppText variant="label">{actionLabel}</AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below a long title, which leaves a 64-bit address the full width.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { maxWidth: '100%', paddingVertical: SPACING.xs },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    paddingLeft: SPACING.md,
  },
});
