import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { Template } from '../../utils/model/template';
import { findRecipe } from '../../utils/recipes/recipes';
import type { RootState } from '../types';

/** Finds a user template or a recipe. */
export function selectTemplate(state: RootState, templateId: string): Template | undefined {
  return state.workspace.templates[templateId] ?? findRecipe(templateId);
}

export const selectUserTemplates = createSelector(
  [(state: RootState) => state.workspace.templates],
  (templates) => sortBy(Object.values(templates), ({ name }) => name.toLowerCase()),
);
