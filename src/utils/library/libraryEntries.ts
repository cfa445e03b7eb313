import once from 'lodash/once';

import { formatAddress } from '../bits/formatValue';
import type { Field } from '../model/field';
import { isTemplate, type LayoutOwner } from '../model/layoutOwner';
import type { Workspace } from '../model/workspace';
import { RECIPES } from '../recipes/recipes';

/** One row of the Library. `getSearchText` builds its text on first use. */
export type LibraryEntry = { owner: LayoutOwner; fields: Field[]; getSearchText: () => string };

function buildSearchText(owner: LayoutOwner, fields: Field[]): string {
  const words = fields.map((field) => field.name);
  words.push(owner.name);
  if (!isTemplate(owner)) {
    if (owner.groupName) words.push(owner.groupName);
    if (owner.address) words.push(owner.address, formatAddress(owner.address));
  }
  return words.join(' ');
}

function createEntry(owner: LayoutOwner, fields: Field[]): LibraryEntry {
  return { owner, fields, getSearchText: once(() => buildSearchText(owner, fields)) };
}

/** Most recently edited first. Registers that were imported together follow by name. */
function compareByRecency(first: LayoutOwner, second: LayoutOwner): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt < second.updatedAt ? 1 : -1;
  return first.name < second.name ? -1 : 1;
}

export function listProjectEntries({ projects, fields }: Workspace): LibraryEntry[] {
  return Object.values(projects)
    .sort(compareByRecency)
    .map((project) => createEntry(project, fields[project.id] ?? []));
}

/** User templates, then the recipes. */
export function listTemplateEntries({ templates, preferences }: Workspace): LibraryEntry[] {
  const recipes = RECIPES.map((recipe) => ({
    ...recipe,
    favorite: preferences.favoriteRecipeIds.includes(recipe.id),
  }));
  const userTemplates = Object.values(templates).sort(compareByRecency);
  return [...userTemplates, ...recipes].map((template) => createEntry(template, template.fields));
}

export function listFavoriteEntries(workspace: Workspace): LibraryEntry[] {
  return [...listProjectEntries(workspace), ...listTemplateEntries(workspace)].filter(
    ({ owner }) => owner.favorite,
  );
}
