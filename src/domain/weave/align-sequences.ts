/** Matches the items of a list with those of its edited version, by the fewest insertions, deletions and changes. */

/** The table of edit distances is quadratic. Above this many entries, items are compared by position. */
const MAX_TABLE_SIZE = 4_000_000;

/** The index in the new list of each item of the old one, or null. */
type Alignment = (number | null)[];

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

function matchByDistance(oldItems: readonly number[], newItems: readonly number[]): Alignment {
  if (oldItems.length * newItems.length > MAX_TABLE_SIZE) {
    return oldItems.map((item, index) => (item === newItems[index] ? index : null));
  }
  const table = buildDistanceTable(oldItems, newItems);
  const alignment: Alignment = oldItems.map(() => null);
  let oldIndex = 0;
  let newIndex = 0;
  while (oldIndex < oldItems.length && newIndex < newItems.length) {
    const distance = table[oldIndex][newIndex];
    const isEqual = oldItems[oldIndex] === newItems[newIndex];
    if (isEqual) alignment[oldIndex] = newIndex;
    if (isEqual || table[oldIndex + 1][newIndex + 1] < distance) {
      oldIndex += 1;
      newIndex += 1;
    } else if (table[oldIndex + 1][newIndex] < distance) {
      oldIndex += 1;
    } else {
      newIndex += 1;
    }
  }
  return alignment;
}

/** Where repeated items leave a choice, insertions and deletions are taken to be at the end. */
function matchEqualItems(oldItems: readonly number[], newItems: readonly number[]): Alignment {
  const start = countCommonPrefix(oldItems, newItems);
  const suffixLength = countCommonPrefix(oldItems.slice(start).reverse(), newItems.slice(start).reverse());
  const oldEnd = oldItems.length - suffixLength;
  const newEnd = newItems.length - suffixLength;
  const middleIndexes = matchByDistance(oldItems.slice(start, oldEnd), newItems.slice(start, newEnd));
  const newIndexes = [...newItems.keys()];
  return [
    ...newIndexes.slice(0, start),
    ...middleIndexes.map((index) => (index === null ? null : start + index)),
    ...newIndexes.slice(newEnd),
  ];
}

/** Matches the items between two equal ones by position, if both lists have equally many there. */
function matchChangedItems(equalItems: Alignment, newLength: number): Alignment {
  const alignment = [...equalItems];
  let oldStart = 0;
  let newStart = 0;
  for (const [oldEnd, newEnd] of [...equalItems, newLength].entries()) {
    if (newEnd === null) continue;
    const changedCount = oldEnd - oldStart;
    if (changedCount === newEnd - newStart) {
      for (let offset = 0; offset < changedCount; offset += 1) alignment[oldStart + offset] = newStart + offset;
    }
    oldStart = oldEnd + 1;
    newStart = newEnd + 1;
  }
  return alignment;
}

/** A changed item has no match if it borders on an insertion or a deletion, or if most of the items have changed. */
export function alignSequences(oldItems: readonly number[], newItems: readonly number[]): Alignment {
  const equalItems = matchEqualItems(oldItems, newItems);
  const equalCount = equalItems.filter((index) => index !== null).length;
  return 2 * equalCount < oldItems.length ? equalItems : matchChangedItems(equalItems, newItems.length);
}
