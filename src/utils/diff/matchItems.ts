type ItemMatches<Item> = { pairs: [before: Item, after: Item][]; removed: Item[]; added: Item[] };

/** Pairs items by the first key, then the remaining items by each later key. An item is paired at most once. */
export function matchItems<Item>(
  beforeItems: readonly Item[],
  afterItems: readonly Item[],
  keyGetters: readonly ((item: Item) => string)[],
): ItemMatches<Item> {
  const pairs: [Item, Item][] = [];
  const added = [...afterItems];
  let removed = [...beforeItems];
  for (const getKey of keyGetters) {
    const unmatchedItems: Item[] = [];
    for (const before of removed) {
      const key = getKey(before);
      const index = added.findIndex((after) => getKey(after) === key);
      const [after] = index === -1 ? [] : added.splice(index, 1);
      if (after === undefined) unmatchedItems.push(before);
      else pairs.push([before, after]);
    }
    removed = unmatchedItems;
  }
  return { pairs, removed, added };
}
