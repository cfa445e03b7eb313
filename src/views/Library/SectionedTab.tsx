import { useMemo, useState, type ReactNode } from 'react';

import { EmptyState } from '../../component/EmptyState';
import { SearchField } from '../../component/inputs/SearchField';
import { FixedContent } from '../../component/layout/FixedContent';
import {
  listFavoriteEntries,
  listTemplateEntries,
  type LibraryEntry,
} from '../../utils/library/libraryEntries';
import { searchEntries } from '../../utils/library/searchEntries';
import { AppScreen } from '../shared/AppScreen';
import { LibraryHeaderActions } from './LibraryHeaderActions';
import { LibraryList } from './LibraryList';
import { useLibraryEntries } from './useLibraryEntries';

type SectionedTabProps = { title: string; entries: LibraryEntry[]; emptyState?: ReactNode };

function SectionedTab({ title, entries, emptyState }: SectionedTabProps): ReactNode {
  const [query, setQuery] = useState('');
  const visibleEntries = useMemo(() => searchEntries(entries, query), [entries, query]);
  return (
    <AppScreen isTopLevel title={title} actions={<LibraryHeaderActions />}>
      {entries.length === 0 ? (
        emptyState
      ) : (
        <>
          <FixedContent>
            <SearchField label={`Search ${title.toLowerCase()}`} value={query} onChangeText={setQuery} />
          </FixedContent>
          <LibraryList
            hasSectionTitles
            entries={visibleEntries}
            query={query}
            onClearSearch={() => setQuery('')}
          />
        </>
      )}
    </AppScreen>
  );
}

export function TemplatesTab(): ReactNode {
  return <SectionedTab title="Templates" entries={useLibraryEntries(listTemplateEntries)} />;
}

export function FavoritesTab(): ReactNode {
  return (
    <SectionedTab
      title="Favorites"
      entries={useLibraryEntries(listFavoriteEntries)}
      emptyState={
        <EmptyState
          icon="star-outline"
          title="No favorites yet"
          message="Tap the star on a project, template or recipe to keep it here."
        />
      }
    />
  );
}
