/** The list without the item if it was there, and with it at the end if it was not. */
export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** In order. Only the last can be shorter than `size`. */
export function chunked<T>(items: readonly T[], size: number): T[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, place) => items.slice(place * size, (place + 1) * size));
}

export function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export type NonEmpty<Item> = [Item, ...Item[]];

/** Groups come in the order of their first item. Hermes has no Map.groupBy. */
export function groupBy<Key, Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, NonEmpty<Item>> {
  const groups = new Map<Key, NonEmpty<Item>>();
  for (const item of items) append(groups, keyOf(item), item);
  return groups;
}

export const hasRepeats = (items: readonly unknown[]) => new Set(items).size < items.length;
