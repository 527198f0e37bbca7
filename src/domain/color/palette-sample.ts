import { SHADES_PER_RAMP } from './bead-shades';
import type { Color } from './types';
import type { Cell } from '../pattern/types';

const MAX_MOTIF_COLOR_COUNT = 24;

export interface SampleSize {
  columnCount: number;
  rowCount: number;
}

/** Returns at most `maxCount` of `colors`, evenly spaced through the list. */
export function sampleColors(colors: readonly Color[], maxCount: number): Color[] {
  const count = Math.min(colors.length, maxCount);
  return Array.from({ length: count }, (_, position) => colors[Math.floor(((position + 0.5) * colors.length) / count)]);
}

/**
 * Returns the color of one bead in a peyote sample of `colors`, which must not be empty.
 * A small palette forms concentric diamonds. A large one forms short strands, like a shop's color card.
 */
export function getSampleColor(colors: readonly Color[], size: SampleSize, { row, column }: Cell): Color {
  const { columnCount, rowCount } = size;
  if (colors.length > MAX_MOTIF_COLOR_COUNT) {
    const strandCount = Math.ceil(rowCount / SHADES_PER_RAMP) * columnCount;
    const strand = Math.floor(row / SHADES_PER_RAMP) * columnCount + column;
    const beadIndex = strand * SHADES_PER_RAMP + (row % SHADES_PER_RAMP);
    return colors[Math.floor((beadIndex * colors.length) / (strandCount * SHADES_PER_RAMP))];
  }
  const centerColumn = Math.floor(columnCount / 2);
  const centerRow = Math.floor((rowCount - 1) / 2);
  const halfRowDistance = Math.abs(2 * (row - centerRow) + (column % 2) - (centerColumn % 2));
  const ring = (Math.abs(column - centerColumn) + halfRowDistance) / 2;
  return colors[ring % colors.length];
}
