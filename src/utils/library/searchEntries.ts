import sortBy from 'lodash/sortBy';

import { isTemplate } from '../model/layoutOwner';
import { getNaturalSortKey } from '../text/getNaturalSortKey';
import { filterByQuery, getSearchTerms } from '../text/search';
import type { LibraryEntry } from './libraryEntries';

export function getGroupName({ owner }: LibraryEntry): string | null {
  return isTemplate(owner) ? null : owner.groupName;
}

export function listGroupNames(entries: readonly LibraryEntry[]): string[] {
  const groupNames = [...new Set(entries.map(getGroupName))].filter((groupName) => groupName !== null);
  return sortBy(groupNames, getNaturalSortKey);
}

/** Keeps the entries in whose name, group, address or field names every word of `query` occurs. */
export function searchEntries(entries: LibraryEntry[], query: string): LibraryEntry[] {
  return filterByQuery(entries, query, (entry) => entry.searchText);
}

/** Returns the name of a field that explains a match which the entry's own name does not. */
export function findMatchedFieldName({ owner, fields }: LibraryEntry, query: string): string | undefined {
  const terms = getSearchTerms(query).filter((term) => !owner.name.toUpperCase().includes(term));
  return fields.find((field) => terms.some((term) => field.name.includes(term)))?.name;
}
