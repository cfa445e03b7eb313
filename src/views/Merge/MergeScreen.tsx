import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../component/EmptyState';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { Icon } from '../../component/Icon';
import { SearchField } from '../../component/inputs/SearchField';
import { FixedContent } from '../../component/layout/FixedContent';
import { List } from '../../component/layout/List';
import { ListRow } from '../../component/layout/ListRow';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { describeLayout } from '../../utils/layout/describeLayout';
import { listProjectEntries, type LibraryEntry } from '../../utils/library/libraryEntries';
import { searchEntries } from '../../utils/library/searchEntries';
import { useLibraryEntries } from '../Library/useLibraryEntries';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';

function SourceProjectRow({
  entry: { owner, fields },
  onPress,
}: {
  entry: LibraryEntry;
  onPress: () => void;
}): ReactNode {
  const layout = { width: owner.width, fields };
  return (
    <ListRow
      title={owner.name}
      subtitle={describeLayout(layout)}
      accessibilityLabel={`Merge from ${owner.name}`}
      accessibilityHint={describeLayout(layout)}
      trailing={<Icon name="chevron-right" color="textMuted" />}
      onPress={onPress}
    >
      <View style={styles.strip}>
        <LayoutStrip layout={layout} />
      </View>
    </ListRow>
  );
}

/** The first step of a merge: choosing the source project. */
export function MergeScreen({ navigation, route }: RouteProps<'Merge'>): ReactNode {
  const { projectId } = route.params;
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const [query, setQuery] = useState('');
  const sourceProjects = useLibraryEntries(listProjectEntries).filter(
    ({ owner, fields }) => owner.id !== projectId && fields.length > 0,
  );
  const matchingProjects = searchEntries(sourceProjects, query);

  return (
    <AppScreen title="Merge from project" subtitle={`Into ${projectName}`}>
      {sourceProjects.length === 0 ? (
        <EmptyState
          icon="source-merge"
          title="Nothing to merge from"
          message="No other project has fields. Create or import one, then come back to copy its fields here."
        />
      ) : (
        <FixedContent>
          <SearchField label="Search projects" value={query} onChangeText={setQuery} />
        </FixedContent>
      )}
      {sourceProjects.length > 0 && matchingProjects.length === 0 && (
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Try another project name, field name or address."
        />
      )}
      {matchingProjects.length > 0 && (
        <List
          items={matchingProjects}
          getKey={(entry) => entry.owner.id}
          renderItem={(entry) => (
            <SourceProjectRow
              entry={entry}
              onPress={() =>
                navigation.navigate('MergeFields', { projectId, sourceProjectId: entry.owner.id })
              }
            />
          )}
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  strip: { marginVertical: SPACING.xs },
});
