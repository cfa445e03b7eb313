import { createSelector } from '@reduxjs/toolkit';

import type { ProjectField } from '../../utils/model/field';
import type { Project } from '../../utils/model/project';
import type { Snapshot } from '../../utils/model/version';
import type { RootState } from '../types';

export function selectProject(state: RootState, projectId: string): Project | undefined {
  return state.workspace.projects[projectId];
}

function selectProjectFields(state: RootState, projectId: string): ProjectField[] | undefined {
  return state.workspace.fields[projectId];
}

/** The project's current state, in the form that a version stores. */
export const selectProjectSnapshot = createSelector(
  [selectProject, selectProjectFields],
  (project, fields): Snapshot | undefined => {
    if (!project || !fields) return undefined;
    const { width, currentValue, description, groupName, address, symbolPrefix } = project;
    return { width, currentValue, fields, description, groupName, address, symbolPrefix };
  },
);
