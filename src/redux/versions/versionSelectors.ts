import orderBy from 'lodash/orderBy';

import type { Version } from '../../utils/model/version';
import { createProjectRecordsSelector } from '../projects/createProjectRecordsSelector';
import type { RootState } from '../types';

export function selectVersion(state: RootState, versionId: string): Version | undefined {
  return state.workspace.versions[versionId];
}

/** Newest first. */
export const selectProjectVersions = createProjectRecordsSelector(
  (state) => state.workspace.versions,
  (versions) => orderBy(versions, ['createdAt', 'id'], ['desc', 'desc']),
);
