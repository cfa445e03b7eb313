import { useState, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { IconButton } from '../../component/IconButton';
import { SegmentedControl } from '../../component/inputs/SegmentedControl';
import { BottomBar } from '../../component/layout/BottomBar';
import { FixedContent } from '../../component/layout/FixedContent';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { selectProjectReferences } from '../../redux/references/referenceSelectors';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { ChangedMappingsTab } from './ChangedMappingsTab';
import { ReferenceList } from './ReferenceList';
import { useChangedMappings } from './useChangedMappings';
import { useRecheckAll } from './useRecheckAll';

export function ReferencesScreen({ navigation, route }: RouteProps<'References'>): ReactNode {
  const { projectId } = route.params;
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const references = useAppSelector((state) => selectProjectReferences(state, projectId));
  const changedMappings = useChangedMappings(projectId);
  const recheckAll = useRecheckAll(projectId);
  const [tab, setTab] = useState<'inputs' | 'mappings'>('inputs');

  const hasReferences = references.length > 0;
  const changeCount = changedMappings.fieldChanges.length;
  const addReference = (): void => {
    setTab('inputs');
    navigation.navigate('ReferenceEditor', { projectId });
  };

  return (
    <AppScreen
      title="References"
      subtitle={projectName}
      actions={
        hasReferences && <IconButton icon="plus" accessibilityLabel="Add reference" onPress={addReference} />
      }
      footer={
        tab === 'inputs' &&
        hasReferences && (
          <BottomBar>
            <Button label="Recheck all" isExpanded onPress={recheckAll} />
          </BottomBar>
        )
      }
    >
      <FixedContent>
        <SegmentedControl
          accessibilityLabel="View"
          segmentRole="tab"
          segments={[
            { value: 'inputs', label: 'Inputs' },
            {
              value: 'mappings',
              label: `Changed mappings${changeCount > 0 ? ` · ${changeCount}` : ''}`,
              isWide: true,
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </FixedContent>
      {tab === 'mappings' && <ChangedMappingsTab {...changedMappings} />}
      {tab === 'inputs' && hasReferences && <ReferenceList projectId={projectId} references={references} />}
      {tab === 'inputs' && !hasReferences && (
        <EmptyState
          icon="check-decagram-outline"
          title="Keep a known value"
          message="Save a captured value with what each field should read. After a layout change, a recheck shows what no longer decodes."
        >
          <Button label="Add reference" onPress={addReference} />
        </EmptyState>
      )}
    </AppScreen>
  );
}
