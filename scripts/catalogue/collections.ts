import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';

/** Keeps the first item with each key. */
export function uniqueBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown): Item[] {
  const seen = new Set<unknown>();
  return [...items].filter((item) => seen.size < seen.add(keyOf(item)).size);
}

/** The earliest wins a tie. */
export function highest<Item>(items: NonEmpty<Item>, scoreOf: (item: Item) => number): Item;
export function highest<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item | undefined;
export function highest<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

export function commonest<Value>(values: Iterable<Value>): Value | undefined {
  return highest(groupBy(values, (value) => value).values(), (same) => same.length)?.[0];
}

type Memory<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown };

export function memoized<Key, Value>(
  compute: (key: Key) => Value,
  known: Memory<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}
