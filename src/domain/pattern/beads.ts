import type { BeadShape } from './types';

export interface BeadSize {
  name: string;
  /** Millimeters along the hole. */
  length: number;
  /** Millimeters across the hole. */
  diameter: number;
  beadsPerGram: number;
}

export const BEAD_SIZES: Record<BeadShape, readonly BeadSize[]> = {
  cylinder: [
    { name: '15/0', length: 1.15, diameter: 1.3, beadsPerGram: 350 },
    { name: '11/0', length: 1.3, diameter: 1.6, beadsPerGram: 200 },
    { name: '10/0', length: 1.7, diameter: 2.2, beadsPerGram: 108 },
    { name: '8/0', length: 2.75, diameter: 3, beadsPerGram: 30 },
  ],
  round: [
    { name: '15/0', length: 1, diameter: 1.5, beadsPerGram: 250 },
    { name: '11/0', length: 1.45, diameter: 2, beadsPerGram: 110 },
    { name: '10/0', length: 1.7, diameter: 2.3, beadsPerGram: 91 },
    { name: '8/0', length: 2.13, diameter: 3, beadsPerGram: 39 },
    { name: '6/0', length: 2.94, diameter: 4, beadsPerGram: 12 },
  ],
  cube: [
    { name: '1.8mm', length: 1.8, diameter: 1.8, beadsPerGram: 82 },
    { name: '3mm', length: 3, diameter: 3, beadsPerGram: 17 },
    { name: '4mm', length: 4, diameter: 4, beadsPerGram: 10 },
  ],
  drop: [
    { name: '2.8mm', length: 2.8, diameter: 2.8, beadsPerGram: 32 },
    { name: '3.4mm', length: 3.4, diameter: 3.4, beadsPerGram: 20 },
  ],
  bugle: [
    { name: '3mm', length: 3, diameter: 1.5, beadsPerGram: 90 },
    { name: '6mm', length: 6, diameter: 1.7, beadsPerGram: 35 },
    { name: '12mm', length: 12, diameter: 2, beadsPerGram: 13 },
  ],
};

export const DEFAULT_BEAD_SIZE_NAMES: Record<BeadShape, string> = {
  cylinder: '11/0',
  round: '11/0',
  cube: '3mm',
  drop: '3.4mm',
  bugle: '3mm',
};

export function findBeadSize(shape: BeadShape, sizeName: string): BeadSize | undefined {
  return BEAD_SIZES[shape].find((size) => size.name === sizeName);
}

export function getBeadSize(shape: BeadShape, sizeName: string): BeadSize {
  const size = findBeadSize(shape, sizeName);
  if (!size) throw new Error(`Unknown bead size "${sizeName}" for shape "${shape}"`);
  return size;
}
