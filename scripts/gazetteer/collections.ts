export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns the first of `items` if all have the same key. An ambiguous join must not pick a name. */
export function findUniqueItem<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Item | undefined {
  return new Set(items.map(getKey)).size === 1 ? items[0] : undefined;
}
