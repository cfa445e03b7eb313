import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { extractFieldValue } from '../../utils/bits/fieldMath';
import { getValidFields } from '../../utils/layout/coverage';
import { diagnoseLayout } from '../../utils/layout/diagnostics/diagnoseLayout';
import { countDiagnostics } from '../../utils/layout/diagnostics/diagnostic';
import type { Field } from '../../utils/model/field';
import { isTemplate, type LayoutOwner } from '../../utils/model/layoutOwner';
import type { Layout, RegisterWidth } from '../../utils/model/register';
import { findRecipe } from '../../utils/recipes/recipes';
import type { RootState } from '../types';

// A screen stays mounted during its exit animation, so these selectors accept the id of a deleted owner.
const NO_FIELDS: Field[] = [];
const FALLBACK_WIDTH = 8;

export function selectLayoutOwner({ workspace }: RootState, ownerId: string): LayoutOwner | undefined {
  return workspace.projects[ownerId] ?? workspace.templates[ownerId] ?? findRecipe(ownerId);
}

export function selectIsProject(state: RootState, ownerId: string): boolean {
  return ownerId in state.workspace.projects;
}

export function selectOwnerName(state: RootState, ownerId: string): string {
  return selectLayoutOwner(state, ownerId)?.name ?? '';
}

export function selectWidth(state: RootState, ownerId: string): RegisterWidth {
  return selectLayoutOwner(state, ownerId)?.width ?? FALLBACK_WIDTH;
}

export function selectFields(state: RootState, ownerId: string): Field[] {
  const owner = selectLayoutOwner(state, ownerId);
  if (owner && isTemplate(owner)) return owner.fields;
  return state.workspace.fields[ownerId] ?? NO_FIELDS;
}

export function selectRegisterValue(state: RootState, ownerId: string): bigint {
  return BigInt(selectLayoutOwner(state, ownerId)?.currentValue ?? 0);
}

/** Keeps its identity while only the value changes. */
export const selectLayout = createSelector([selectFields, selectWidth], (fields, width): Layout => ({
  width,
  fields,
}));

/**
 * The value of each field with a valid range, by field id. Every row of the field list reads it. Only the last
 * result is kept, because the default cache would keep one for each value ever shown.
 */
export const selectFieldValues = createSelector(
  [selectLayout, selectRegisterValue],
  (layout, registerValue) =>
    new Map(getValidFields(layout).map((field) => [field.id, extractFieldValue(registerValue, field)])),
  { memoize: lruMemoize },
);

export const selectDiagnostics = createSelector([selectLayout], diagnoseLayout);

export const selectDiagnosticCounts = createSelector([selectDiagnostics], countDiagnostics);

export function selectHasUndoStep(state: RootState, ownerId: string): boolean {
  return (state.history[ownerId]?.undoStack.length ?? 0) > 0;
}

export function selectHasRedoStep(state: RootState, ownerId: string): boolean {
  return (state.history[ownerId]?.redoStack.length ?? 0) > 0;
}
