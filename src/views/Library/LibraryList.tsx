import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { List } from '../../component/layout/List';
import { Section } from '../../component/layout/Section';
import { useStableCallback } from '../../component/useStableCallback';
import { useAppDispatch } from '../../redux/hooks';
import { toggleFavorite } from '../../redux/layout/favorites';
import type { LibraryEntry } from '../../utils/library/libraryEntries';
import { findMatchedFieldName } from '../../utils/library/searchEntries';
import { isTemplate, type LayoutOwner } from '../../utils/model/layoutOwner';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';
import { useAppNavigation } from '../navigation/routes';
import { LibraryCard } from './LibraryCard';
import { useOwnerMenu } from './useOwnerMenu';

type LibraryListProps = {
  /** The entries that match `query`. */
  entries: LibraryEntry[];
  query: string;
  onClearSearch: () => void;
  hasSectionTitles?: boolean;
  /** While this is set, a press toggles a card's selection instead of opening it. */
  selectedIds?: ReadonlySet<string> | null;
  onSelectionToggle?: (projectId: string) => void;
  footer?: ReactElement;
};

function getSectionTitle({ owner }: LibraryEntry): string {
  if (!isTemplate(owner)) return 'Projects';
  return owner.builtIn ? 'Recipes' : 'My templates';
}

export function LibraryList({
  entries,
  query,
  onClearSearch,
  hasSectionTitles = false,
  selectedIds,
  onSelectionToggle,
  footer,
}: LibraryListProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const handleMenuPress = useStableCallback(useOwnerMenu(onSelectionToggle));
  const handleFavoritePress = useStableCallback((owner: LayoutOwner) => dispatch(toggleFavorite(owner)));
  const handlePress = useStableCallback((owner: LayoutOwner) => {
    if (selectedIds) onSelectionToggle?.(owner.id);
    else if (isTemplate(owner)) navigation.navigate('TemplatePreview', { templateId: owner.id });
    else navigation.navigate('Workbench', { ownerId: owner.id });
  });

  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderEntry(entry: LibraryEntry, index: number): ReactNode {
    const card = (
      <LibraryCard
        owner={entry.owner}
        fields={entry.fields}
        editTimeText={formatRelativeTime(entry.owner.updatedAt)}
        matchedFieldName={findMatchedFieldName(entry, query)}
        isSelected={selectedIds?.has(entry.owner.id)}
        onPress={handlePress}
        onFavoritePress={handleFavoritePress}
        onMenuPress={handleMenuPress}
      />
    );
    const previousEntry = entries[index - 1];
    const isSectionStart = !previousEntry || getSectionTitle(previousEntry) !== getSectionTitle(entry);
    return hasSectionTitles && isSectionStart ? (
      <Section title={getSectionTitle(entry)}>{card}</Section>
    ) : (
      card
    );
  }

  if (entries.length === 0) {
    return (
      <EmptyState icon="magnify" title="No matches" message="Search by name, group, address or field name.">
        <Button label="Show all" variant="secondary" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return (
    <List
      ref={listRef}
      variant="spaced"
      items={entries}
      getKey={({ owner }) => owner.id}
      renderItem={renderEntry}
      footer={footer}
    />
  );
}
