import { useState, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { SelectField, type SelectOption } from '../../component/inputs/SelectField';
import { BottomBar } from '../../component/layout/BottomBar';
import { Columns } from '../../component/layout/Columns';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { selectProjectSnapshot } from '../../redux/projects/projectSelectors';
import { selectProjectVersions } from '../../redux/versions/versionSelectors';
import type { Version } from '../../utils/model/version';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useRestoreVersion } from '../Versions/useRestoreVersion';
import { useVersionOptions } from '../Versions/useVersionOptions';
import { SnapshotChanges } from './SnapshotChanges';

const CURRENT_OPTION: SelectOption<string> = { value: ':current', label: 'Current' };

export function VersionComparisonScreen({ navigation, route }: RouteProps<'VersionComparison'>): ReactNode {
  const { projectId, versionId } = route.params;
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const versions = useAppSelector((state) => selectProjectVersions(state, projectId));
  const currentSnapshot = useAppSelector((state) => selectProjectSnapshot(state, projectId));
  const confirmRestore = useRestoreVersion();
  const [fromId, setFromId] = useState(versionId);
  const [toId, setToId] = useState(CURRENT_OPTION.value);

  const options = [CURRENT_OPTION, ...useVersionOptions(versions)];
  const current = currentSnapshot && { name: CURRENT_OPTION.label, snapshot: currentSnapshot };
  const fromVersion = versions.find(({ id }) => id === fromId);
  const toVersion = versions.find(({ id }) => id === toId);
  const restorableVersion = fromVersion ?? toVersion;

  async function restoreAndClose(version: Version): Promise<void> {
    if (await confirmRestore(version)) navigation.goBack();
  }

  return (
    <AppScreen
      title="Compare versions"
      subtitle={projectName}
      footer={
        restorableVersion && (
          <BottomBar>
            <Button
              label={`Restore ${restorableVersion.name}`}
              isExpanded
              onPress={() => void restoreAndClose(restorableVersion)}
            />
          </BottomBar>
        )
      }
    >
      <ScrollContent>
        <Columns>
          <SelectField label="From" options={options} value={fromId} onChange={setFromId} />
          <SelectField label="To" options={options} value={toId} onChange={setToId} />
        </Columns>
        {current && <SnapshotChanges from={fromVersion ?? current} to={toVersion ?? current} />}
      </ScrollContent>
    </AppScreen>
  );
}
