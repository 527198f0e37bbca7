export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the first of `items` with the lowest score. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((min, score) => Math.min(min, score)))];
}
