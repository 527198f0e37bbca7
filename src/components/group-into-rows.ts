/** Fills rows of `columnCount` items in order. A full-width item has a row to itself. */
export function groupIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
  isFullWidth: (item: Item) => boolean,
): Item[][] {
  const rows: Item[][] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.length < columnCount && !isFullWidth(lastRow[0]) && !isFullWidth(item)) lastRow.push(item);
    else rows.push([item]);
  }
  return rows;
}
