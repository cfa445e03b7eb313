import type { ReactNode } from 'react';

import { BottomBar } from '../../component/layout/BottomBar';
import { ToolbarItem, type ToolbarBadge } from '../../component/ToolbarItem';
import { useAppSelector } from '../../redux/hooks';
import { selectDiagnosticCounts, selectIsProject } from '../../redux/layout/layoutSelectors';
import { selectReferenceStatusCounts } from '../../redux/references/referenceSelectors';
import { describeDiagnosticCounts, type DiagnosticCounts } from '../../utils/layout/diagnostics/diagnostic';
import type { ReferenceStatus } from '../../utils/model/reference';
import { useAppNavigation } from '../navigation/routes';
import { useMoreMenu } from './useMoreMenu';

type WorkbenchToolbarProps = { ownerId: string; onSelectBits: () => void };

function getDiagnosticsBadge(counts: DiagnosticCounts): ToolbarBadge | null {
  const description = describeDiagnosticCounts(counts);
  if (counts.errorCount > 0) return { count: counts.errorCount, tone: 'error', description };
  if (counts.warningCount > 0) return { count: counts.warningCount, tone: 'warning', description };
  return null;
}

function getReferencesBadge({ fail, stale }: Record<ReferenceStatus, number>): ToolbarBadge | null {
  if (fail > 0) return { count: fail, tone: 'error', description: `${fail} failing` };
  if (stale > 0) return { count: stale, tone: 'warning', description: `${stale} stale` };
  return null;
}

export function WorkbenchToolbar({ ownerId, onSelectBits }: WorkbenchToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const showMoreMenu = useMoreMenu(ownerId, onSelectBits);
  const isProject = useAppSelector((state) => selectIsProject(state, ownerId));
  const diagnosticCounts = useAppSelector((state) => selectDiagnosticCounts(state, ownerId));
  const referenceCounts = useAppSelector((state) => selectReferenceStatusCounts(state, ownerId));

  return (
    <BottomBar variant="toolbar">
      <ToolbarItem
        icon="function-variant"
        label="Inspector"
        onPress={() => navigation.navigate('Inspector', { ownerId })}
      />
      <ToolbarItem
        icon="stethoscope"
        label="Diagnostics"
        badge={getDiagnosticsBadge(diagnosticCounts)}
        onPress={() => navigation.navigate('Diagnostics', { ownerId })}
      />
      {isProject ? (
        <>
          <ToolbarItem
            icon="check-decagram-outline"
            label="References"
            badge={getReferencesBadge(referenceCounts)}
            onPress={() => navigation.navigate('References', { projectId: ownerId })}
          />
          <ToolbarItem
            icon="export-variant"
            label="Export"
            onPress={() => navigation.navigate('Export', { projectId: ownerId })}
          />
        </>
      ) : (
        <ToolbarItem
          icon="plus-box-outline"
          label="New project"
          onPress={() => navigation.navigate('NewProject', { templateId: ownerId })}
        />
      )}
      <ToolbarItem icon="dots-horizontal" label="More" onPress={showMoreMenu} />
    </BottomBar>
  );
}
