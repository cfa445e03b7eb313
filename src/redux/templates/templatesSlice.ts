import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pick from 'lodash/pick';

import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { isLayoutEditAction, itemsImported, templateAdded, templateDeleted } from '../workspaceActions';

const EDITABLE_PROPERTIES = ['name', 'description', 'width', 'currentValue', 'fields'] as const;

const templatesSlice = createSlice({
  name: 'templates',
  initialState: EMPTY_WORKSPACE.templates,
  reducers: {
    templateFavoriteToggled(templates, { payload }: PayloadAction<{ templateId: string }>) {
      const template = templates[payload.templateId];
      if (template) template.favorite = !template.favorite;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(templateAdded, (templates, { payload: { template } }) => {
        templates[template.id] = template;
      })
      .addCase(itemsImported, (templates, { payload }) => {
        for (const template of payload.templates) templates[template.id] = template;
      })
      .addCase(templateDeleted, (templates, { payload }) => {
        delete templates[payload.templateId];
      })
      .addMatcher(isLayoutEditAction, (templates, { payload }) => {
        const template = templates[payload.ownerId];
        if (!template) return;
        Object.assign(template, pick(payload.changes, EDITABLE_PROPERTIES), { updatedAt: payload.editedAt });
      });
  },
});

export const { templateFavoriteToggled } = templatesSlice.actions;
export const templatesReducer = templatesSlice.reducer;
