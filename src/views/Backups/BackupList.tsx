import type { FlashListRef } from '@shopify/flash-list';
import difference from 'lodash/difference';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { EmptyState } from '../../component/EmptyState';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { Icon } from '../../component/Icon';
import { CheckboxRow } from '../../component/inputs/Checkbox';
import { SearchField } from '../../component/inputs/SearchField';
import { RowGroup } from '../../component/layout/Card';
import { FixedContent } from '../../component/layout/FixedContent';
import { List } from '../../component/layout/List';
import { ListRow } from '../../component/layout/ListRow';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import {
  getItemLayout,
  getItemRecord,
  listSummaryLines,
  type BackupItem,
} from '../../utils/backup/backupItem';
import { getBackupSizeBytes } from '../../utils/backup/splitBackup';
import { formatByteSize } from '../../utils/text/byteSize';
import { formatCount, formatInteger } from '../../utils/text/formatCount';
import { filterByQuery } from '../../utils/text/search';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import type { BackupSelection } from './useBackupSelection';

function ItemRow({ item, selection }: { item: BackupItem; selection: BackupSelection }): ReactNode {
  const { name } = getItemRecord(item);
  const summaryLines = listSummaryLines(item);
  const [layoutSummary, childSummary] = summaryLines;
  const sizeBytes = selection.getSizeBytes(item);
  return (
    <CheckboxRow
      title={name}
      accessibilityLabel={item.kind === 'template' ? `${name}, template` : name}
      accessibilityHint={summaryLines.join(', ')}
      isChecked={selection.isSelected(item)}
      onChange={(isChecked) => selection.setSelected([item], isChecked)}
    >
      <View style={styles.strip}>
        <LayoutStrip layout={getItemLayout(item)} />
      </View>
      <View style={styles.details}>
        <AppText variant="small" color="textMuted" style={styles.summary}>
          {layoutSummary}
        </AppText>
        <AppText variant="small" color="textMuted">
          {sizeBytes !== undefined && formatByteSize(sizeBytes)}
        </AppText>
      </View>
      {childSummary !== undefined && (
        <AppText variant="small" color="textMuted">
          {childSummary}
        </AppText>
      )}
    </CheckboxRow>
  );
}

function describeSelection({ items, selectedCount, selectedItems }: BackupSelection): string {
  if (selectedCount === 0) return 'Nothing selected';
  const size = selectedItems ? formatByteSize(getBackupSizeBytes(selectedItems)) : 'Measuring…';
  return `${formatInteger(selectedCount)} of ${formatInteger(items.length)} selected · ${size}`;
}

type BackupListProps = {
  selection: BackupSelection;
  exportNotice: ReactNode;
  ref: Ref<FlashListRef<BackupItem>>;
};

export function BackupList({ selection, exportNotice, ref }: BackupListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const matches = filterByQuery(selection.items, searchText, (item) => getItemRecord(item).name);
  const hiddenSelectedItems = difference(selection.items, matches).filter(selection.isSelected);
  const deselectLabel = `Deselect ${formatCount(hiddenSelectedItems.length, 'other item')}`;

  const header = (
    <>
      {exportNotice}
      <DamagedRecordsNotice />
      {!exportNotice && !isSearching && (
        <Notice
          title="Not in your phone’s cloud backup"
          message="Maskwork stores your work only on this phone. Export a backup and keep it somewhere else."
        />
      )}
      {matches.length > 0 ? (
        <RowGroup>
          <CheckboxRow
            title={isSearching ? 'Select all matches' : 'Select all'}
            subtitle={describeSelection(selection)}
            isChecked={matches.every(selection.isSelected)}
            onChange={(isChecked) => selection.setSelected(matches, isChecked)}
          />
          {hiddenSelectedItems.length > 0 && (
            <ListRow
              accessibilityLabel={deselectLabel}
              title={deselectLabel}
              subtitle="Hidden, but still in the backup"
              leading={<Icon name="eye-off-outline" size={20} color="textMuted" />}
              onPress={() => selection.setSelected(hiddenSelectedItems, false)}
            />
          )}
        </RowGroup>
      ) : (
        <EmptyState
          icon="magnify"
          title="No matches"
          message="No project or template has that name. Try a shorter search."
        />
      )}
    </>
  );

  return (
    <>
      <FixedContent>
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      </FixedContent>
      <List
        ref={ref}
        items={matches}
        getKey={(item) => getItemRecord(item).id}
        renderItem={(item) => <ItemRow item={item} selection={selection} />}
        header={header}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACING.xs },
  details: { flexDirection: 'row', gap: SPACING.sm },
  summary: { flex: 1 },
});
