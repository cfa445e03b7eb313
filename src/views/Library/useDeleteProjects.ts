import { useCallback } from 'react';

import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { projectsDeleted } from '../../redux/workspaceActions';
import { describeProjectContents } from '../../utils/library/describeProjectContents';
import { formatCount } from '../../utils/text/formatCount';

/** Returns a function that asks, deletes the projects, and resolves to whether it did. */
export function useDeleteProjects(): (projectIds: string[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const overlay = useOverlay();

  return useCallback(
    async (projectIds) => {
      const state = store.getState();
      const names = projectIds.map((projectId) => selectOwnerName(state, projectId));
      const contents = describeProjectContents(state.workspace, projectIds);
      const isConfirmed = await overlay.confirmAction({
        title:
          names.length === 1 ? `Delete “${names[0]}”?` : `Delete ${formatCount(names.length, 'project')}?`,
        message: `${contents ? `This also deletes ${contents}, and` : 'This'} can’t be undone. Saved files are kept.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) dispatch(projectsDeleted({ projectIds }));
      return isConfirmed;
    },
    [dispatch, overlay, store],
  );
}
