import { getBeadSize } from './beads';
import type { Pattern } from './types';
import { type Color, MAX_COLOR_COUNT } from '../color/types';

/** The amount of one color in one bead size. */
export interface BeadQuantity {
  color: Color;
  size: string;
  beadCount: number;
  grams: number;
}

function countCells(cells: Uint16Array): Uint32Array {
  const counts = new Uint32Array(MAX_COLOR_COUNT + 1);
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index += 1) counts[cells[index]] += 1;
  return counts;
}

/** Maps each used color index to its number of cells plus pendant beads. */
export function countBeads(pattern: Pattern): Map<number, number> {
  const counts = countCells(pattern.cells);
  for (const bead of pattern.pendantBeads) counts[bead.colorIndex] += 1;
  const countsByIndex = new Map<number, number>();
  for (let colorIndex = 1; colorIndex <= MAX_COLOR_COUNT; colorIndex += 1) {
    if (counts[colorIndex] > 0) countsByIndex.set(colorIndex, counts[colorIndex]);
  }
  return countsByIndex;
}

export function countAllBeads(pattern: Pattern): number {
  return [...countBeads(pattern).values()].reduce((sum, count) => sum + count, 0);
}

/** Lists the used colors in the order of `pattern.colors`, with one entry for each bead size. */
export function listBeadQuantities(pattern: Pattern): BeadQuantity[] {
  const cellCounts = countCells(pattern.cells);
  return pattern.colors.flatMap((color) => {
    const countsBySize = new Map([[pattern.defaultBeadSize, cellCounts[color.index]]]);
    for (const bead of pattern.pendantBeads) {
      if (bead.colorIndex === color.index) countsBySize.set(bead.size, (countsBySize.get(bead.size) ?? 0) + 1);
    }
    return [...countsBySize]
      .filter(([, beadCount]) => beadCount > 0)
      .map(([size, beadCount]) => ({
        color,
        size,
        beadCount,
        grams: beadCount / getBeadSize(pattern.beadShape, size).beadsPerGram,
      }));
  });
}

export function sumBeadQuantities(quantities: readonly BeadQuantity[]): Pick<BeadQuantity, 'beadCount' | 'grams'> {
  return {
    beadCount: quantities.reduce((sum, quantity) => sum + quantity.beadCount, 0),
    grams: quantities.reduce((sum, quantity) => sum + quantity.grams, 0),
  };
}
