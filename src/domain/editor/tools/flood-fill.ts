import { type GridLayout, isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex, hasDiagonalNeighbor } from '../../grid/lattice';
import type { Cell } from '../../pattern/types';

/** Recolors, in place, the cells that share the color of `start` and are connected to it. A scanline fill. */
export function fillRegion(layout: GridLayout, cells: Uint16Array, start: Cell, colorIndex: number): void {
  if (!isInsideOutline(layout, start)) return;
  const { width, height, outline } = layout;
  const seedIndexes = [getCellIndex(layout, start)];
  const targetIndex = cells[seedIndexes[0]];
  if (targetIndex === colorIndex) return;

  for (let seedIndex = seedIndexes.pop(); seedIndex !== undefined; seedIndex = seedIndexes.pop()) {
    if (cells[seedIndex] !== targetIndex) continue;
    const row = Math.floor(seedIndex / width);
    const rowStart = row * width;
    const rowEnd = rowStart + width - 1;
    let left = seedIndex;
    let right = seedIndex;
    while (left > rowStart && cells[left - 1] === targetIndex && outline[left - 1] === 1) left -= 1;
    while (right < rowEnd && cells[right + 1] === targetIndex && outline[right + 1] === 1) right += 1;
    cells.fill(colorIndex, left, right + 1);

    for (let rowStep = -1; rowStep <= 1; rowStep += 2) {
      if (row + rowStep < 0 || row + rowStep >= height) continue;
      const scanLeft =
        left > rowStart && hasDiagonalNeighbor(layout, row, left - rowStart, rowStep, -1) ? left - 1 : left;
      const scanRight =
        right < rowEnd && hasDiagonalNeighbor(layout, row, right - rowStart, rowStep, 1) ? right + 1 : right;
      const lastIndex = scanRight + rowStep * width;
      for (let index = scanLeft + rowStep * width; index <= lastIndex; index += 1) {
        if (cells[index] !== targetIndex || outline[index] === 0) continue;
        seedIndexes.push(index);
        while (index < lastIndex && cells[index + 1] === targetIndex && outline[index + 1] === 1) index += 1;
      }
    }
  }
}
