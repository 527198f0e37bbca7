/** Matches the items of a list with those of its edited version, by the fewest insertions, deletions and changes. */

/** The table of edit distances is quadratic. Above this many entries, items are matched by position. */
const MAX_TABLE_SIZE = 4_000_000;

function countCommonPrefix(first: readonly number[], second: readonly number[]): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/** Entry `[oldIndex][newIndex]` is the Levenshtein distance between the items from those two indexes on. */
function buildDistanceTable(oldItems: readonly number[], newItems: readonly number[]): Uint32Array[] {
  const table = Array.from({ length: oldItems.length + 1 }, () => new Uint32Array(newItems.length + 1));
  table[oldItems.length] = table[oldItems.length].map((_, newIndex) => newItems.length - newIndex);
  for (let oldIndex = oldItems.length - 1; oldIndex >= 0; oldIndex -= 1) {
    const row = table[oldIndex];
    const nextRow = table[oldIndex + 1];
    row[newItems.length] = oldItems.length - oldIndex;
    for (let newIndex = newItems.length - 1; newIndex >= 0; newIndex -= 1) {
      const changeCost = oldItems[oldIndex] === newItems[newIndex] ? 0 : 1;
      row[newIndex] = Math.min(nextRow[newIndex + 1] + changeCost, nextRow[newIndex] + 1, row[newIndex + 1] + 1);
    }
  }
  return table;
}

function alignByDistance(oldItems: readonly number[], newItems: readonly number[]): (number | null)[] {
  if (oldItems.length * newItems.length > MAX_TABLE_SIZE) {
    return oldItems.map((_, index) => (index < newItems.length ? index : null));
  }
  const table = buildDistanceTable(oldItems, newItems);
  const newIndexes: (number | null)[] = oldItems.map(() => null);
  let oldIndex = 0;
  let newIndex = 0;
  while (oldIndex < oldItems.length && newIndex < newItems.length) {
    const distance = table[oldIndex][newIndex];
    if (oldItems[oldIndex] === newItems[newIndex] || table[oldIndex + 1][newIndex + 1] < distance) {
      newIndexes[oldIndex] = newIndex;
      oldIndex += 1;
      newIndex += 1;
    } else if (table[oldIndex + 1][newIndex] < distance) {
      oldIndex += 1;
    } else {
      newIndex += 1;
    }
  }
  return newIndexes;
}

/**
 * Returns the index in `newItems` of each of `oldItems`, or null for a deleted one.
 * Where repeated items leave a choice, insertions and deletions are taken to be at the end.
 */
export function alignSequences(oldItems: readonly number[], newItems: readonly number[]): (number | null)[] {
  const start = countCommonPrefix(oldItems, newItems);
  const suffixLength = countCommonPrefix(oldItems.slice(start).reverse(), newItems.slice(start).reverse());
  const oldEnd = oldItems.length - suffixLength;
  const newEnd = newItems.length - suffixLength;
  const middleIndexes = alignByDistance(oldItems.slice(start, oldEnd), newItems.slice(start, newEnd));
  const newIndexes = [...newItems.keys()];
  return [
    ...newIndexes.slice(0, start),
    ...middleIndexes.map((index) => (index === null ? null : start + index)),
    ...newIndexes.slice(newEnd),
  ];
}
