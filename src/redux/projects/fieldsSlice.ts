import { createReducer } from '@reduxjs/toolkit';

import type { Field, ProjectField } from '../../utils/model/field';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { isLayoutEditAction, itemsImported, projectAdded, projectsDeleted } from '../workspaceActions';

/** Keeps the identity of a field that the edit did not replace, so its cells and its row do not render again. */
function assignProject(field: Field | ProjectField, projectId: string): ProjectField {
  return 'projectId' in field && field.projectId === projectId ? field : { ...field, projectId };
}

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
      fieldsByProjectId[ownerId] = changes.fields.map((field) => assignProject(field, ownerId));
    });
});
