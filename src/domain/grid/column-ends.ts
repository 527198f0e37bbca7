import type { GridLayout } from './grid-layout';

/** Returns the last row inside the outline for each column, or -1 for a column without cells. */
export function findLastRows({ width, height, outline }: GridLayout): Int16Array {
  return new Int16Array(width).map((_, column) => {
    let row = height - 1;
    while (row >= 0 && outline[row * width + column] === 0) row -= 1;
    return row;
  });
}
