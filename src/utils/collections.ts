export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Keeps the position of `previous`, so that only its page of the stored collection changes. */
export function replaceRecord<Item>(records: readonly Item[], previous: Item, next: Item): Item[] {
  return records.map((record) => (record === previous ? next : record));
}

/** Caches the result of `compute` for as long as its immutable argument is referenced. */
export function memoizeByReference<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (!result) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
