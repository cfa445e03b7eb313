import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import type { StorageService } from '../../api/storage';
import type { Workspace } from '../../utils/model/workspace';
import type { LoadedWorkspace } from './loadWorkspace';
import { planBatches } from './planBatches';
import { serializeChanges } from './serializeWorkspace';
import { formatRecordKey, MAX_BATCH_KEY_COUNT, parseRecordKey, TOMBSTONE } from './storageFormat';

const PROJECT_KEY_PREFIX = formatRecordKey('projects', '');

type WorkspaceWriter = {
  /** Resolves when storage holds `workspace`. Calls run one at a time, in order. */
  writeWorkspace(workspace: Workspace): Promise<void>;
};

async function removeKeys(storage: StorageService, keys: string[]): Promise<void> {
  for (const batch of chunk(keys, MAX_BATCH_KEY_COUNT)) await storage.removeMany(batch);
}

export function createWorkspaceWriter(storage: StorageService, loaded: LoadedWorkspace): WorkspaceWriter {
  /** Changes up to `serializedWorkspace` that storage has not accepted yet. */
  const pendingEntries = new Map<string, string>();
  const projectIdsByReferenceKey = new Map<string, string>();
  let serializedWorkspace = loaded.workspace;
  const storedProjectKeys = new Set(
    Object.keys(loaded.workspace.projects).map((projectId) => formatRecordKey('projects', projectId)),
  );
  // If the removal fails, the next load finds the same keys.
  let writeQueue = removeKeys(storage, loaded.obsoleteKeys).catch(noop);

  function stageChanges(workspace: Workspace): void {
    for (const [key, value] of serializeChanges(serializedWorkspace, workspace)) {
      pendingEntries.set(key, value);
      const recordKey = parseRecordKey(key);
      if (recordKey?.collectionName !== 'references') continue;
      const { recordId } = recordKey;
      const reference = workspace.references[recordId] ?? serializedWorkspace.references[recordId];
      if (reference) projectIdsByReferenceKey.set(key, reference.projectId);
    }
    serializedWorkspace = workspace;
  }

  async function writeChanges(workspace: Workspace): Promise<void> {
    stageChanges(workspace);
    for (const batch of planBatches({
      entries: pendingEntries,
      projectIdsByReferenceKey,
      storedProjectKeys,
    })) {
      await storage.setMany(Object.fromEntries(batch));
      for (const [key, value] of batch) {
        // A temporary tombstone or stale mark leaves its record pending.
        if (pendingEntries.get(key) === value) pendingEntries.delete(key);
        if (value === TOMBSTONE) storedProjectKeys.delete(key);
        else if (key.startsWith(PROJECT_KEY_PREFIX)) storedProjectKeys.add(key);
      }
    }
    projectIdsByReferenceKey.clear();
  }

  return {
    writeWorkspace(workspace) {
      const write = writeQueue.then(() => writeChanges(workspace));
      writeQueue = write.catch(noop);
      return write;
    },
  };
}
