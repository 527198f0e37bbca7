import type { GridLayout } from './grid-layout';

/** Returns the first or the last row that has a cell, or -1 if the outline is empty. */
export function findEdgeRow({ width, outline }: GridLayout, side: 'top' | 'bottom'): number {
  return Math.floor((side === 'top' ? outline.indexOf(1) : outline.lastIndexOf(1)) / width);
}

/** Returns the first and the last column of `row` inside the outline. Both are -1 for a row without cells. */
export function findRowEnds({ width, outline }: GridLayout, row: number): { firstColumn: number; lastColumn: number } {
  const rowOutline = outline.subarray(row * width, (row + 1) * width);
  return { firstColumn: rowOutline.indexOf(1), lastColumn: rowOutline.lastIndexOf(1) };
}

/** Returns the last row inside the outline for each column, or -1 for a column without cells. */
export function findLastRows({ width, height, outline }: GridLayout): Int16Array {
  return new Int16Array(width).map((_, column) => {
    let row = height - 1;
    while (row >= 0 && outline[row * width + column] === 0) row -= 1;
    return row;
  });
}
