import { buildGridLayout, isInsideOutline } from '../grid/grid-layout';
import { getCellAtIndex, getCellIndex, listNeighbors } from '../grid/lattice';
import { EMPTY_CELL, type Pattern } from '../pattern/types';

/** Returns "1-2" if a bead of color index 1 touches one of color index 2, and so on, sorted and without duplicates. */
export function listAdjacentColorPairs(pattern: Pattern): string[] {
  const layout = buildGridLayout(pattern);
  const pairs = new Set<string>();
  pattern.cells.forEach((colorIndex, index) => {
    for (const neighbor of listNeighbors(layout, getCellAtIndex(layout, index))) {
      const neighborIndex = isInsideOutline(layout, neighbor)
        ? pattern.cells[getCellIndex(layout, neighbor)]
        : EMPTY_CELL;
      if (colorIndex !== EMPTY_CELL && neighborIndex > colorIndex) pairs.add(`${colorIndex}-${neighborIndex}`);
    }
  });
  return [...pairs].sort();
}
