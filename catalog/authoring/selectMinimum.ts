/** The first of the non-empty `items` that has the lowest cost. */
export function selectMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
