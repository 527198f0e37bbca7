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

/** Classifies a cell of the eight-pointed folk star, whose radius is twice `armWidth`. Offsets are from its center. */
export function findStarPart(offsetX: number, offsetY: number, armWidth: number): 'arm' | 'seam' | 'outside' {
  const near = Math.floor(Math.min(Math.abs(offsetX), Math.abs(offsetY)));
  const far = Math.floor(Math.max(Math.abs(offsetX), Math.abs(offsetY)));
  if (near > armWidth || far - near > armWidth) return 'outside';
  return near === 0 || near === far ? 'seam' : 'arm';
}
