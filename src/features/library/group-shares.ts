/** A pattern can be shared in several ways at once, and gets one card for all of them. No group is empty. */
export function groupByPattern<Item extends { patternId: string }>(items: readonly Item[]): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(item.patternId, [...(groups.get(item.patternId) ?? []), item]);
  return [...groups.values()];
}
