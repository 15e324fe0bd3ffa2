/** Caches `compute`'s result for as long as its argument is alive. */
export function memoize<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => getOrInsert(values, key, () => compute(key));
}

/** Returns a function that calls `compute` on first use only. */
export function createLazy<Value>(compute: () => Value): () => Value {
  let result: { value: Value } | undefined;
  return () => (result ??= { value: compute() }).value;
}

export function getOrInsert<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    getOrInsert(groups, getKey(item), (): Item[] => []).push(item);
  }
  return groups;
}

/** Returns the first item with the lowest value. */
export function findMinimum<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let minimum: Item | undefined;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimum = item;
      minimumValue = value;
    }
  }
  return minimum;
}
