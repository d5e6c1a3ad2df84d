export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the greatest value, or undefined when `items` is empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((max, value) => Math.max(max, value), -Infinity))];
}

/** Returns the value that `fraction` of `values` lie below, or 0 when `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the value that `fraction` of the total weight lies below, or 0 when `items` is empty. */
export function getWeightedQuantile<Item>(
  items: readonly Item[],
  fraction: number,
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  let remainingWeight = fraction * sumBy(items, getWeight);
  for (const item of sortBy(items, getValue)) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return 0;
}

/** Returns a copy of `items` in ascending order of their values. */
export function sortBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((first, second) => first.value - second.value)
    .map(({ item }) => item);
}

/** Cuts `items` between each two neighbours for which `isBoundary` is true. */
export function splitWhere<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous === undefined || isBoundary(previous, item)) groups.push([item]);
    else groups.at(-1)?.push(item);
  });
  return groups;
}
