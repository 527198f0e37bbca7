/** The figures of the Counts screen. */
import type { Color } from './types';
import { buildOutline } from '../grid/outline';
import { BEAD_SIZES } from '../pattern/beads';
import { type BeadQuantity, listBeadQuantities, sumBeadQuantities } from '../pattern/count-beads';
import { EMPTY_CELL, type Pattern, type PieceType } from '../pattern/types';

export type PieceCount = 1 | 2;

/** The piece types whose chart is usually woven twice. */
export const PIECE_COUNT_LABELS: Partial<Record<PieceType, Record<PieceCount, string>>> = {
  earrings: { 1: 'One earring', 2: 'A pair' },
  bag: { 1: 'One side', 2: 'Both sides' },
};

export interface ColorTotal {
  color: Color;
  beadCount: number;
  grams: number;
  /** One entry for each bead size in use. */
  quantities: BeadQuantity[];
}

/** Lists every color of the pattern, unused ones included, with the amounts for `pieceCount` pieces. */
export function listColorTotals(pattern: Pattern, pieceCount: PieceCount = 1): ColorTotal[] {
  const quantitiesByColor = new Map<Color, BeadQuantity[]>(pattern.colors.map((color) => [color, []]));
  for (const { color, size, beadCount, grams } of listBeadQuantities(pattern)) {
    quantitiesByColor.get(color)?.push({ color, size, beadCount: beadCount * pieceCount, grams: grams * pieceCount });
  }
  return [...quantitiesByColor].map(([color, quantities]) => ({ color, quantities, ...sumBeadQuantities(quantities) }));
}

export function sumColorTotals(totals: readonly ColorTotal[]): Pick<ColorTotal, 'beadCount' | 'grams'> {
  return sumBeadQuantities(totals.flatMap((total) => total.quantities));
}

/** Counts the colored beads of the pendant strand in each size, smallest size first. */
export function countStrandBeads(pattern: Pattern): Pick<BeadQuantity, 'size' | 'beadCount'>[] {
  const beads = pattern.pendantBeads.filter((bead) => bead.colorIndex !== EMPTY_CELL);
  return BEAD_SIZES[pattern.beadShape]
    .map(({ name }) => ({ size: name, beadCount: beads.filter((bead) => bead.size === name).length }))
    .filter(({ beadCount }) => beadCount > 0);
}

/** Counts the empty cells inside the outline and the empty pendant beads. */
export function countEmptyBeads(pattern: Pattern): number {
  const { cells, pendantBeads } = pattern;
  const outline = buildOutline(pattern);
  const cellCount = cells.length;
  let emptyCount = pendantBeads.filter((bead) => bead.colorIndex === EMPTY_CELL).length;
  for (let index = 0; index < cellCount; index += 1) {
    if (cells[index] === EMPTY_CELL) emptyCount += outline[index];
  }
  return emptyCount;
}
