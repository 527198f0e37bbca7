export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** Mulberry32. */
export function createSeededRandom(seed: number) {
  let state = seed;
  function nextFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    nextBoolean: (probability: number) => nextFraction() < probability,
    /** Returns undefined for an empty array. */
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(nextFraction() * items.length)],
  };
}
