/** The shapes and repeats from which designs are composed. A sequence has one color key for each position. */

/** Positions beyond either end take the color of that end. */
export function pickColor(sequence: string, position: number): string {
  return sequence[position < 0 ? 0 : Math.min(Math.floor(position), sequence.length - 1)];
}

export function pickRepeatingColor(sequence: string, position: number): string {
  const index = Math.floor(position) % sequence.length;
  return sequence[index < 0 ? index + sequence.length : index];
}

/** Returns the distance from `position` to the nearest multiple of `period`. */
export function getRepeatDistance(position: number, period: number): number {
  return Math.abs(position - Math.round(position / period) * period);
}

/** Returns the color of a charted motif, or undefined outside it and where it has a dot. */
export function readChart(chart: readonly string[], row: number, column: number): string | undefined {
  const key = chart[Math.floor(row)]?.[Math.floor(column)];
  return key === '.' ? undefined : key;
}

/** The eight-pointed folk star, whose radius is twice `armWidth`. The distances are from its center. */
export function isInsideStar(across: number, along: number, armWidth: number): boolean {
  const axisDistance = Math.floor(Math.min(across, along));
  const diagonalDistance = Math.floor(Math.max(across, along)) - axisDistance;
  return Math.min(axisDistance, diagonalDistance) > 0 && Math.max(axisDistance, diagonalDistance) <= armWidth;
}
