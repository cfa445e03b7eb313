import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { isLayoutEditAction, itemsImported, projectAdded, projectsDeleted } from '../workspaceActions';

const projectsSlice = createSlice({
  name: 'projects',
  initialState: EMPTY_WORKSPACE.projects,
  reducers: {
    projectFavoriteToggled(projects, { payload }: PayloadAction<{ projectId: string }>) {
      const project = projects[payload.projectId];
      if (project) project.favorite = !project.favorite;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectAdded, (projects, { payload: { bundle } }) => {
        projects[bundle.project.id] = bundle.project;
      })
      .addCase(itemsImported, (projects, { payload }) => {
        for (const { project } of payload.bundles) projects[project.id] = project;
      })
      .addCase(projectsDeleted, (projects, { payload }) => {
        for (const projectId of payload.projectIds) delete projects[projectId];
      })
      .addMatcher(isLayoutEditAction, (projects, { payload }) => {
        // Every toggled bit comes here. A spread is several times faster than Immer's copy of a large table.
        const currentProjects = original(projects) ?? projects;
        const project = currentProjects[payload.ownerId];
        if (!project) return;
        const { fields, ...projectChanges } = payload.changes;
        const editedProject = { ...project, ...projectChanges, updatedAt: payload.editedAt };
        return Object.freeze({ ...currentProjects, [project.id]: Object.freeze(editedProject) });
      });
  },
});

export const { projectFavoriteToggled } = projectsSlice.actions;
export const projectsReducer = projectsSlice.reducer;
