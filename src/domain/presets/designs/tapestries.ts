import { pickColor } from './motifs';
import type { CellPainter, Design, DesignGrid } from './types';

/** A shape with two pointed ends. `colors` run across it, and a lower `sharpness` makes it rounder. */
interface Lens {
  start: [x: number, y: number];
  end: [x: number, y: number];
  halfWidth: number;
  sharpness: number;
  colors: string;
}

/** From front to back. */
const LEMON_BRANCH: Lens[] = [
  { start: [-0.1, -0.14], end: [-0.22, 0.42], halfWidth: 0.185, sharpness: 0.7, colors: 'MMYYYYYPY' },
  { start: [0.17, -0.2], end: [0.3, 0.28], halfWidth: 0.155, sharpness: 0.7, colors: 'MMYYYYPY' },
  { start: [-0.08, -0.28], end: [-0.47, -0.08], halfWidth: 0.085, sharpness: 1, colors: 'EL' },
  { start: [-0.04, -0.3], end: [-0.36, -0.46], halfWidth: 0.07, sharpness: 1, colors: 'EL' },
  { start: [0.15, -0.35], end: [0.48, -0.16], halfWidth: 0.075, sharpness: 1, colors: 'LE' },
  { start: [0.03, -0.32], end: [0.05, 0.04], halfWidth: 0.07, sharpness: 1, colors: 'EL' },
  { start: [-0.12, -0.27], end: [0.6, -0.5], halfWidth: 0.022, sharpness: 0, colors: 'C' },
  { start: [-0.07, -0.29], end: [-0.11, -0.1], halfWidth: 0.016, sharpness: 0, colors: 'C' },
  { start: [0.13, -0.35], end: [0.18, -0.16], halfWidth: 0.016, sharpness: 0, colors: 'C' },
];

function createLensPainter({
  start,
  end,
  halfWidth,
  sharpness,
  colors,
}: Lens): (x: number, y: number) => string | null {
  const [startX, startY] = start;
  const length = Math.hypot(end[0] - startX, end[1] - startY);
  const directionX = (end[0] - startX) / length;
  const directionY = (end[1] - startY) / length;
  return (x, y) => {
    const along = ((x - startX) * directionX + (y - startY) * directionY) / length;
    if (along <= 0 || along >= 1) return null;
    const localHalfWidth = halfWidth * (4 * along * (1 - along)) ** sharpness;
    const across = ((y - startY) * directionX - (x - startX) * directionY) / localHalfWidth;
    return across > -1 && across < 1 ? pickColor(colors, ((across + 1) / 2) * colors.length) : null;
  };
}

/** Centers a square picture, whose coordinates run from -0.5 to 0.5, on the grid's shorter side. */
function centerPicture({ totalHeight }: DesignGrid, paintPoint: (x: number, y: number) => string): CellPainter {
  const side = Math.min(totalHeight, 1);
  return ({ x, y }) => paintPoint(x / side, (y - totalHeight / 2) / side);
}

export const TAPESTRY_DESIGNS: Design[] = [
  {
    id: 'low-sun',
    name: 'Low sun',
    pieceType: 'freeform',
    settings: { stitch: 'peyote', width: 44, height: 36 },
    colors: {
      I: 'Ivory',
      B: 'Blush',
      A: 'Apricot',
      M: 'Marigold',
      C: 'Coral',
      S: 'Sea glass',
      T: 'Teal',
      N: 'Midnight',
    },
    createPainter: (grid) =>
      centerPicture(grid, (x, y) => {
        if (y > 0.34 - 0.07 * Math.sin(x * 6 + 0.6)) return 'N';
        if (y > Math.min(0.02 + 0.615 * Math.abs(x - 0.27), 0.2 + 0.615 * Math.abs(x + 0.5))) return 'T';
        if (y > -0.1 + 0.615 * Math.abs(x + 0.24)) return 'S';
        const sunDistance = Math.hypot(x - 0.1, y + 0.1);
        return pickColor('CCCCMIIIBBBBA', sunDistance * 22);
      }),
  },
  {
    id: 'lemon-branch',
    name: 'Lemon branch',
    pieceType: 'freeform',
    settings: { width: 50 },
    colors: { I: 'Ice blue', Y: 'Lemon', M: 'Marigold', P: 'Pearl', L: 'Leaf green', E: 'Emerald', C: 'Chestnut' },
    createPainter: (grid) => {
      const lensPainters = LEMON_BRANCH.map(createLensPainter);
      return centerPicture(grid, (x, y) => {
        for (const paintLens of lensPainters) {
          const key = paintLens(x, y);
          if (key) return key;
        }
        return 'I';
      });
    },
  },
  {
    id: 'lisbon-tile',
    name: 'Lisbon tile',
    pieceType: 'freeform',
    settings: { width: 51, height: 41 },
    colors: { P: 'Pearl', B: 'Cobalt', C: 'Cornflower', M: 'Marigold', N: 'Midnight' },
    createPainter: (grid) =>
      centerPicture(grid, (x, y) => {
        const tileX = Math.abs(x - Math.round(x));
        const tileY = Math.abs(y - Math.round(y));
        if (Math.max(tileX, tileY) > 0.475) return 'N';
        const cornerDistance = Math.hypot(0.5 - tileX, 0.5 - tileY);
        if (cornerDistance < 0.25) return pickColor('MMMPBB', cornerDistance * 24);
        const radius = Math.hypot(tileX, tileY);
        if (radius < 0.11) return radius < 0.075 ? 'M' : 'N';
        const petalLength = 0.26 + 0.17 * Math.abs(Math.cos(4 * Math.atan2(tileY, tileX)));
        return pickColor('PPPPCCBBP', (radius / petalLength) * 8);
      }),
  },
];
