import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { Icon } from '../../component/Icon';
import { ListRow } from '../../component/layout/ListRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { formatAddress } from '../../utils/bits/formatValue';
import type { CatalogGroup } from '../../utils/importers/registerCatalog';
import type { CatalogSection } from '../../utils/importers/searchCatalog';
import { formatInteger } from '../../utils/text/formatCount';
import type { RegisterSelection } from './useRegisterSelection';

type GroupRowProps = { group: CatalogGroup; selectedCount: number; onOpen: (group: CatalogGroup) => void };

export const GroupRow = memo(function GroupRow({ group, selectedCount, onOpen }: GroupRowProps): ReactNode {
  const selectionLabel = `${formatInteger(selectedCount)} selected`;
  return (
    <ListRow
      isCode
      title={group.name}
      titleDetail={group.address && formatAddress(group.address)}
      accessibilityLabel={selectedCount > 0 ? `${group.name}, ${selectionLabel}` : group.name}
      trailing={<Icon name="chevron-right" size={20} color="textMuted" />}
      onPress={() => onOpen(group)}
    >
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.fill}>
          {group.description}
        </AppText>
        {selectedCount > 0 && <Badge icon="check" label={selectionLabel} />}
      </View>
    </ListRow>
  );
});

type SectionHeadingProps = { section: CatalogSection; selection: RegisterSelection };

export function SectionHeading({ section: { group, entries }, selection }: SectionHeadingProps): ReactNode {
  const isAllSelected = entries.every((entry) => selection.registersByEntry.has(entry));
  const actionLabel = isAllSelected ? 'Deselect all' : 'Select all';
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="textMuted" style={[styles.fill, styles.headingTitle]}>
        {group.address === null ? group.name : `${group.name} · ${formatAddress(group.address)}`}
      </AppText>
      {entries.length > 1 && (
        <Touchable
          aria-label={`${actionLabel} in ${group.name}`}
          onPress={() =>
            isAllSelected ? selection.deselectEntries(entries) : selection.selectEntries(entries)
          }
          style={styles.headingAction}
        >
          <AppText variant="label">{actionLabel}</AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 22 },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  headingTitle: { paddingVertical: SPACING.xs },
  headingAction: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACING.md },
});
