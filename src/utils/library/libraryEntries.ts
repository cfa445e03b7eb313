import { formatAddress } from '../bits/formatValue';
import type { Field } from '../model/field';
import { isTemplate, type LayoutOwner } from '../model/layoutOwner';
import type { Workspace } from '../model/workspace';
import { RECIPES } from '../recipes/recipes';

/** One row of the Library. */
export type LibraryEntry = { owner: LayoutOwner; fields: Field[]; searchText: string };

function buildSearchText(owner: LayoutOwner, fields: Field[]): string {
  const words = [owner.name, ...fields.map((field) => field.name)];
  if (!isTemplate(owner)) {
    if (owner.groupName) words.push(owner.groupName);
    if (owner.address) words.push(owner.address, formatAddress(owner.address));
  }
  return words.join(' ');
}

/** Records are immutable, so listing again builds search text only for those that changed. */
const entryCache = new WeakMap<LayoutOwner, LibraryEntry>();

function getEntry(owner: LayoutOwner, fields: Field[]): LibraryEntry {
  const cachedEntry = entryCache.get(owner);
  if (cachedEntry?.fields === fields) return cachedEntry;
  const entry = { owner, fields, searchText: buildSearchText(owner, fields) };
  entryCache.set(owner, entry);
  return entry;
}

function getAddress(owner: LayoutOwner): bigint {
  return isTemplate(owner) ? 0n : BigInt(owner.address ?? 0);
}

/** Most recently edited first. Registers that were imported together follow by address, then by name. */
function compareByRecency(first: LayoutOwner, second: LayoutOwner): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt < second.updatedAt ? 1 : -1;
  const addressDifference = getAddress(first) - getAddress(second);
  if (addressDifference !== 0n) return addressDifference < 0n ? -1 : 1;
  return first.name < second.name ? -1 : 1;
}

export function listProjectEntries({ projects, fields }: Workspace): LibraryEntry[] {
  return Object.values(projects)
    .sort(compareByRecency)
    .map((project) => getEntry(project, fields[project.id] ?? []));
}

/** User templates, then the recipes. */
export function listTemplateEntries({ templates, preferences }: Workspace): LibraryEntry[] {
  const recipes = RECIPES.map((recipe) => ({
    ...recipe,
    favorite: preferences.favoriteRecipeIds.includes(recipe.id),
  }));
  const userTemplates = Object.values(templates).sort(compareByRecency);
  return [...userTemplates, ...recipes].map((template) => getEntry(template, template.fields));
}

export function listFavoriteEntries(workspace: Workspace): LibraryEntry[] {
  return [...listProjectEntries(workspace), ...listTemplateEntries(workspace)].filter(
    ({ owner }) => owner.favorite,
  );
}
