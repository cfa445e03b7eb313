import debounce from 'lodash/debounce';
import type { Storage } from 'redux-persist';

import type { StorageService } from '../../api/storage';
import type { Workspace } from '../../utils/model/workspace';
import type { LoadedWorkspace } from './loadWorkspace';
import { createWorkspaceWriter } from './workspaceWriter';

const AUTOSAVE_DEBOUNCE_MS = 500;
/** Bounds the work that a crash can lose during continuous editing. */
const AUTOSAVE_MAX_DELAY_MS = 5_000;

type StorageEngine = Storage & {
  /** Writes the workspace that redux-persist last passed to `setItem`, and resolves to it. */
  commitStagedWorkspace(): Promise<Workspace>;
};

/**
 * A redux-persist engine whose `setItem` only stages the state, because redux-persist neither reports a failed
 * write to the caller nor retries it. It reads and removes nothing: the store starts with `loaded.workspace`.
 */
export function createStorageEngine(
  storage: StorageService,
  loaded: LoadedWorkspace,
  onAutosaveDue: () => void,
): StorageEngine {
  const writer = createWorkspaceWriter(storage, loaded);
  const scheduleAutosave = debounce(onAutosaveDue, AUTOSAVE_DEBOUNCE_MS, { maxWait: AUTOSAVE_MAX_DELAY_MS });
  let stagedWorkspace = loaded.workspace;

  return {
    getItem: () => Promise.resolve(null),
    removeItem: () => Promise.resolve(),
    // `persistor.flush()` calls this inside a reducer, so it must not dispatch.
    setItem(_key: string, { workspace }: { workspace: Workspace }) {
      if (workspace !== stagedWorkspace) scheduleAutosave();
      stagedWorkspace = workspace;
      return Promise.resolve();
    },
    async commitStagedWorkspace() {
      const workspace = stagedWorkspace;
      scheduleAutosave.cancel();
      await writer.writeWorkspace(workspace);
      return workspace;
    },
  };
}
