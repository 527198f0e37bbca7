import { BAG_DESIGNS } from './bags';
import { BRACELET_DESIGNS } from './bracelets';
import { COLLAR_DESIGNS } from './collars';
import { EARRING_DESIGNS } from './earrings';
import { NECKLACE_DESIGNS } from './necklaces';
import { getDesignSettings, paintDesign } from './paint-design';
import { PENDANT_DESIGNS } from './pendants';
import { TAPESTRY_DESIGNS } from './tapestries';
import type { Design } from './types';
import type { Pattern, PieceType } from '../../pattern/types';

export const DESIGNS: readonly Design[] = [
  ...BRACELET_DESIGNS,
  ...EARRING_DESIGNS,
  ...NECKLACE_DESIGNS,
  ...COLLAR_DESIGNS,
  ...PENDANT_DESIGNS,
  ...BAG_DESIGNS,
  ...TAPESTRY_DESIGNS,
];

const patternsByDesign = new Map<Design, Pattern>();

export function listDesigns(pieceType: PieceType): Design[] {
  return DESIGNS.filter((design) => design.pieceType === pieceType);
}

export function findDesign(designId: string | null | undefined): Design | undefined {
  return DESIGNS.find((design) => design.id === designId);
}

/** Returns the design at its own size. Every call returns the same object, so that its pictures are drawn once. */
export function createDesignPattern(designId: string): Pattern {
  const design = findDesign(designId);
  if (!design) throw new Error(`Unknown designId "${designId}"`);
  const pattern = patternsByDesign.get(design) ?? paintDesign(design, getDesignSettings(design));
  patternsByDesign.set(design, pattern);
  return pattern;
}
