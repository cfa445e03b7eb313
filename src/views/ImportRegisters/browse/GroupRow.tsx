import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { Badge } from '../../../component/Badge';
import { Icon } from '../../../component/Icon';
import { ListRow } from '../../../component/layout/ListRow';
import { SPACING } from '../../../component/theme/tokens';
import { formatAddress } from '../../../utils/bits/formatValue';
import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import { formatInteger } from '../../../utils/text/formatCount';

type GroupRowProps = { group: CatalogGroup; selectedCount: number; onOpen: (group: CatalogGroup) => void };

export const GroupRow = memo(function GroupRow({ group, selectedCount, onOpen }: GroupRowProps): ReactNode {
  const selectionLabel = `${formatInteger(selectedCount)} selected`;
  return (
    <ListRow
      isCode
      title={group.name}
      titleDetail={group.address && formatAddress(group.address)}
      accessibilityLabel={selectedCount > 0 ? `${group.name}, ${selectionLabel}` : group.name}
      accessibilityHint={group.description}
      trailing={<Icon name="chevron-right" size={20} color="textMuted" />}
      onPress={() => onOpen(group)}
    >
      {(group.description !== '' || selectedCount > 0) && (
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.description}>
            {group.description}
          </AppText>
          {selectedCount > 0 && <Badge icon="check" label={selectionLabel} />}
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  description: { flex: 1, minWidth: 0 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 22 },
});
