import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { projectsDeleted } from '../../redux/workspaceActions';
import { describeProjectContents } from '../../utils/library/describeProjectContents';
import { formatCount, formatInteger } from '../../utils/text/formatCount';
import { formatList } from '../../utils/text/formatList';

const MAX_LISTED_NAME_COUNT = 5;

function summarizeNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const otherCount = names.length - listedNames.length;
  return formatList(otherCount > 0 ? [...listedNames, `${formatInteger(otherCount)} more`] : listedNames);
}

/** Returns a function that asks, deletes the projects, and resolves to whether it did. */
export function useDeleteProjects(): (projectIds: string[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const overlay = useOverlay();

  return async function deleteProjects(projectIds) {
    const state = store.getState();
    const names = projectIds.map((projectId) => `“${selectOwnerName(state, projectId)}”`);
    const contents = describeProjectContents(state.workspace, projectIds);
    const warning = `${contents ? `This also deletes ${contents}, and` : 'This'} can’t be undone. Saved files are kept.`;
    const isSingle = names.length === 1;
    const isConfirmed = await overlay.confirmAction({
      title: `Delete ${isSingle ? names[0] : formatCount(names.length, 'project')}?`,
      // A search or a group can hide selected projects, so they are named.
      message: isSingle ? warning : `${summarizeNames(names)}.\n\n${warning}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(projectsDeleted({ projectIds }));
    return isConfirmed;
  };
}
