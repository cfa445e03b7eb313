import { UserFacingError } from '../errors/UserFacingError';
import type { Task } from '../tasks/runTask';
import { scaleProgress, visitItems } from '../tasks/taskSteps';
import type { CatalogGroup } from './registerCatalog';
import type { RegisterEntry } from './registerListing';

export type CatalogSection = { group: CatalogGroup; entries: RegisterEntry[] };

export type SearchResult = {
  groups: CatalogGroup[];
  sections: CatalogSection[];
  unreadableGroups: CatalogGroup[];
};

type Searchable = { name: string; description: string; address: string | null };

/** `UART0->CTRL` and `uart0.ctrl` each give two terms. An address loses its padding, as stored ones have. */
function splitQuery(query: string): string[] {
  return query
    .toLowerCase()
    .replace(/\b0x0+(?=[\da-f])/g, '0x')
    .split(/\s+|->|\./);
}

/** Only a term that starts with `0x` matches an address, or "ADC 1" would match most of them. */
function matchTerms(terms: readonly string[], text: string, address: string | null): boolean {
  const lowerCaseText = text.toLowerCase();
  return terms.every(
    (term) =>
      lowerCaseText.includes(term) || (term.startsWith('0x') && address?.toLowerCase().startsWith(term)),
  );
}

function* findMatches(
  groups: readonly CatalogGroup[],
  isMatch: (item: Searchable) => boolean,
): Task<SearchResult> {
  const result: SearchResult = {
    groups: groups.length > 1 ? groups.filter(isMatch) : [],
    sections: [],
    unreadableGroups: [],
  };

  function* searchGroup(group: CatalogGroup): Task<void> {
    const entries: RegisterEntry[] = [];
    yield* visitItems((yield* group.listRegisters()).entries, (entry) => {
      if (isMatch(entry.metadata)) entries.push(entry);
    });
    if (entries.length > 0) result.sections.push({ group, entries });
  }

  for (const [index, group] of groups.entries()) {
    try {
      yield* scaleProgress(searchGroup(group), index / groups.length, index / groups.length);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      result.unreadableGroups.push(group);
    }
  }
  return result;
}

/** Matches names and addresses. Descriptions are a fallback, since most contain a short name such as "EN". */
export function* searchCatalog(groups: readonly CatalogGroup[], query: string): Task<SearchResult> {
  const terms = splitQuery(query);
  const result = yield* findMatches(groups, ({ name, address }) => matchTerms(terms, name, address));
  if (result.groups.length > 0 || result.sections.length > 0) return result;
  return yield* findMatches(groups, ({ name, description, address }) =>
    matchTerms(terms, `${name} ${description}`, address),
  );
}
