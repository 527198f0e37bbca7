import type { BeadShape, Pattern, PieceType, Stitch } from './types';

export type LengthUnit = 'cm' | 'in';

const MILLIMETERS_PER_UNIT: Record<LengthUnit, number> = { cm: 10, in: 25.4 };

export const PIECE_TYPE_LABELS: Record<PieceType, string> = {
  bracelet: 'Bracelet',
  earrings: 'Earrings',
  necklace: 'Necklace',
  collar: 'Collar',
  pendant: 'Pendant',
  bag: 'Bag',
  freeform: 'Free-form',
};

export const STITCH_LABELS: Record<Stitch, string> = {
  loom: 'Loom',
  square: 'Square',
  peyote: 'Peyote',
  brick: 'Brick',
  herringbone: 'Herringbone',
  netting: 'Netting',
};

export const BEAD_SHAPE_LABELS: Record<BeadShape, string> = {
  cylinder: 'Cylinder',
  round: 'Round',
  cube: 'Cube',
  drop: 'Drop',
  bugle: 'Bugle',
};

export function formatBeadType(pattern: Pick<Pattern, 'beadShape' | 'defaultBeadSize'>): string {
  return `${BEAD_SHAPE_LABELS[pattern.beadShape]} ${pattern.defaultBeadSize}`;
}

function formatLengthValue(millimeters: number, unit: LengthUnit): string {
  return Math.max(millimeters / MILLIMETERS_PER_UNIT[unit], 0.1).toFixed(1);
}

export function formatLength(millimeters: number, unit: LengthUnit): string {
  return `${formatLengthValue(millimeters, unit)} ${unit}`;
}

/** Formats a size in millimeters as "2.1 × 16.6 cm". */
export function formatSize(size: { width: number; height: number }, unit: LengthUnit): string {
  return `${formatLengthValue(size.width, unit)} × ${formatLength(size.height, unit)}`;
}

/** A nonzero weight shows as at least 0.1 g. */
export function formatGrams(grams: number): string {
  return `${(grams > 0 ? Math.max(grams, 0.1) : 0).toFixed(1)} g`;
}
