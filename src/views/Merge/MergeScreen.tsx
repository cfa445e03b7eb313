import orderBy from 'lodash/orderBy';
import { useMemo, useState, type ReactNode } from 'react';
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
import { selectLayout, selectOwnerName } from '../../redux/layout/layoutSelectors';
import { describeLayout } from '../../utils/layout/describeLayout';
import type { Project } from '../../utils/model/project';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';

function SourceProjectRow({ project, onPress }: { project: Project; onPress: () => void }): ReactNode {
  const layout = useAppSelector((state) => selectLayout(state, project.id));
  return (
    <ListRow
      title={project.name}
      subtitle={describeLayout(layout)}
      accessibilityLabel={`Merge from ${project.name}`}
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
  const projects = useAppSelector((state) => state.workspace.projects);
  const fieldsByProjectId = useAppSelector((state) => state.workspace.fields);
  const [query, setQuery] = useState('');

  const sourceProjects = useMemo(
    () =>
      orderBy(Object.values(projects), 'updatedAt', 'desc').filter(
        ({ id }) => id !== projectId && Boolean(fieldsByProjectId[id]?.length),
      ),
    [fieldsByProjectId, projectId, projects],
  );
  const searchText = query.trim().toLowerCase();
  const matchingProjects = sourceProjects.filter(({ name }) => name.toLowerCase().includes(searchText));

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
        <EmptyState icon="magnify" title="No matches" message="No other project with fields has that name." />
      )}
      {matchingProjects.length > 0 && (
        <List
          items={matchingProjects}
          getKey={(project) => project.id}
          renderItem={(project) => (
            <SourceProjectRow
              project={project}
              onPress={() => navigation.navigate('MergeFields', { projectId, sourceProjectId: project.id })}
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
