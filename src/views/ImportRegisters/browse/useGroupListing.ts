import { useCallback } from 'react';

import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import type { RegisterListing } from '../../../utils/importers/registerListing';
import { runTask, type Task, type TaskOptions } from '../../../utils/tasks/runTask';
import { useTaskState, type TaskState } from '../../shared/useTaskState';

function* listGroup(group: CatalogGroup | undefined): Task<RegisterListing> {
  return group ? yield* group.listRegisters() : { entries: [], adjustments: [] };
}

export function useGroupListing(group: CatalogGroup | undefined): TaskState<RegisterListing> {
  return useTaskState(
    useCallback(({ signal }: TaskOptions) => runTask(listGroup(group), { signal }), [group]),
  );
}
