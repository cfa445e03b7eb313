import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { BottomBar } from '../../component/layout/BottomBar';
import { List } from '../../component/layout/List';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { selectProjectSnapshot } from '../../redux/projects/projectSelectors';
import { selectProjectVersions } from '../../redux/versions/versionSelectors';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useVersionActions } from './useVersionActions';
import { VersionCard } from './VersionCard';

export function VersionsScreen({ navigation, route }: RouteProps<'Versions'>): ReactNode {
  const { projectId } = route.params;
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const versions = useAppSelector((state) => selectProjectVersions(state, projectId));
  const currentSnapshot = useAppSelector((state) => selectProjectSnapshot(state, projectId));
  const { promptSave, showVersionMenu } = useVersionActions(projectId, versions);
  const openMerge = (): void => navigation.navigate('Merge', { projectId });

  if (!currentSnapshot || versions.length === 0) {
    return (
      <AppScreen title="Versions" subtitle={projectName}>
        <EmptyState
          icon="history"
          title="No versions yet"
          message="Save one before you change the layout. You can then see which changes break firmware, or go back."
        >
          <Button label="Save version" onPress={() => void promptSave()} />
          <Button label="Merge from project" variant="secondary" onPress={openMerge} />
        </EmptyState>
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title="Versions"
      subtitle={projectName}
      footer={
        <BottomBar>
          <Button
            label="Merge"
            accessibilityLabel="Merge from project"
            icon="source-merge"
            variant="secondary"
            onPress={openMerge}
          />
          <Button label="Save version" isExpanded onPress={() => void promptSave()} />
        </BottomBar>
      }
    >
      <List
        variant="spaced"
        header={
          <AppText variant="caption" color="textMuted">
            Tap a version to see what has changed since.
          </AppText>
        }
        items={versions}
        getKey={(version) => version.id}
        renderItem={(version) => (
          <VersionCard
            version={version}
            currentSnapshot={currentSnapshot}
            onPress={() => navigation.navigate('VersionComparison', { projectId, versionId: version.id })}
            onMenuPress={() => showVersionMenu(version)}
          />
        )}
      />
    </AppScreen>
  );
}
