/** Fills rows of `columnCount` items in order. A full-width item has a row to itself. */
export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
  isFullWidth: (item: Item) => boolean = () => false,
): Item[][] {
  const rows: Item[][] = [];
  for (const item of items) {
    const row = rows.at(-1);
    if (row && row.length < columnCount && !isFullWidth(row[0]) && !isFullWidth(item)) {
      row.push(item);
    } else {
      rows.push([item]);
    }
  }
  return rows;
}
