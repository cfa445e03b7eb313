import { format } from 'date-fns/format';

import { createId } from '../../utils/model/createId';
import { createTimestamp } from '../../utils/model/primitives';
import type { Snapshot, Version } from '../../utils/model/version';
import { createLayoutEdit } from '../layout/editLayout';
import { selectProjectSnapshot } from '../projects/projectSelectors';
import type { AppThunk } from '../types';
import { versionRestored } from '../workspaceActions';
import { selectVersion } from './versionSelectors';
import { versionSaved } from './versionsSlice';

function createVersion(projectId: string, name: string, snapshot: Snapshot): Version {
  return { id: createId(), projectId, name, createdAt: createTimestamp(), snapshot };
}

export function saveVersion(projectId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    const snapshot = selectProjectSnapshot(getState(), projectId);
    if (snapshot) dispatch(versionSaved({ version: createVersion(projectId, name, snapshot) }));
  };
}

export function renameVersion(versionId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    const version = selectVersion(getState(), versionId);
    if (version) dispatch(versionSaved({ version: { ...version, name } }));
  };
}

/** Saves the current state as "Before restore <time>" and applies the snapshot, in one action. */
export function restoreVersion(versionId: string): AppThunk {
  return (dispatch, getState) => {
    const version = selectVersion(getState(), versionId);
    const currentSnapshot = version && selectProjectSnapshot(getState(), version.projectId);
    if (!version || !currentSnapshot) return;
    const automaticName = `Before restore ${format(new Date(), 'MMM d, HH:mm:ss')}`;
    dispatch(
      versionRestored({
        ...createLayoutEdit(getState(), version.projectId, version.snapshot),
        automaticVersion: createVersion(version.projectId, automaticName, currentSnapshot),
      }),
    );
  };
}
