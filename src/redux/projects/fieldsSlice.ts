import { createReducer } from '@reduxjs/toolkit';

import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { isLayoutEditAction, itemsImported, projectAdded, projectsDeleted } from '../workspaceActions';

/** Every project has an entry, even with no fields. */
export const fieldsReducer = createReducer(EMPTY_WORKSPACE.fields, (builder) => {
  builder
    .addCase(projectAdded, (fieldsByProjectId, { payload: { bundle } }) => {
      fieldsByProjectId[bundle.project.id] = bundle.fields;
    })
    .addCase(itemsImported, (fieldsByProjectId, { payload }) => {
      for (const { project, fields } of payload.bundles) fieldsByProjectId[project.id] = fields;
    })
    .addCase(projectsDeleted, (fieldsByProjectId, { payload }) => {
      for (const projectId of payload.projectIds) delete fieldsByProjectId[projectId];
    })
    .addMatcher(isLayoutEditAction, (fieldsByProjectId, { payload: { ownerId, changes } }) => {
      if (!changes.fields || !(ownerId in fieldsByProjectId)) return;
      fieldsByProjectId[ownerId] = changes.fields.map((field) => ({ ...field, projectId: ownerId }));
    });
});
