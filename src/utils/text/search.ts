/** Returns the upper-cased words of `query`. */
export function getSearchTerms(query: string): string[] {
  return query.toUpperCase().match(/\S+/g) ?? [];
}

/** Keeps the items whose text contains every word of `query`, in any order and letter case. */
export function filterByQuery<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return items;

  return items.filter((item) => {
    const text = getText(item).toUpperCase();
    return terms.every((term) => text.includes(term));
  });
}
