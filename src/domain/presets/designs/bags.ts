import { getRepeatDistance, pickColor, pickRepeatingColor } from './motifs';
import type { Design } from './types';

/** Fractions of the panel's width and height. */
const STAR_POSITIONS = [
  [0.08, 0.14],
  [0.22, 0.09],
  [0.12, 0.38],
  [0.07, 0.58],
  [0.22, 0.65],
  [0.56, 0.36],
  [0.68, 0.27],
  [0.71, 0.44],
  [0.78, 0.1],
  [0.9, 0.22],
  [0.87, 0.4],
  [0.9, 0.62],
];

export const BAG_DESIGNS: Design[] = [
  {
    id: 'amulet-bag',
    name: 'Amulet bag',
    pieceType: 'bag',
    colors: { N: 'Midnight', S: 'Sea glass', I: 'Ivory', M: 'Marigold', C: 'Coral', T: 'Teal' },
    createPainter:
      ({ wovenRowCount, magnification }) =>
      ({ row, tipDistance, stepsAcross, stepsDown }) =>
        row >= wovenRowCount
          ? pickColor('CCMISTN', tipDistance / magnification)
          : pickRepeatingColor('NNNNNTSSIMMCC', stepsDown + getRepeatDistance(stepsAcross, 10)),
  },
  {
    id: 'moon-pouch',
    name: 'Moon pouch',
    pieceType: 'bag',
    colors: { N: 'Midnight', V: 'Violet', L: 'Lilac', B: 'Blush', G: 'Gold', I: 'Ivory' },
    createPainter: ({ width, wovenRowCount, wovenHeight, magnification }) => {
      const starCells = new Set(
        STAR_POSITIONS.map(
          ([x, y]) => `${Math.floor((y * wovenRowCount) / magnification)} ${Math.floor((x * width) / magnification)}`,
        ),
      );
      const radius = 0.29 * Math.min(wovenHeight, 1);
      return ({ row, column, x, y, tipDistance }) => {
        if (row >= wovenRowCount) return pickColor('GNNNVVVLLLB', tipDistance / magnification);
        if (row < magnification) return 'G';
        const offsetY = y - wovenHeight * 0.4;
        const isInDisc = Math.hypot(x, offsetY) < radius;
        if (isInDisc && Math.hypot(x - radius * 0.48, offsetY + radius * 0.2) > radius * 0.82) return 'G';

        const cloudDepth = y / wovenHeight - 0.8 + 0.06 * Math.abs(Math.cos(x * 3 * Math.PI));
        if (cloudDepth > 0) return pickColor('VLB', cloudDepth * 12);
        return starCells.has(`${Math.floor(row / magnification)} ${Math.floor(column / magnification)}`) ? 'I' : 'N';
      };
    },
  },
  {
    id: 'kilim-purse',
    name: 'Kilim purse',
    pieceType: 'bag',
    colors: { D: 'Garnet', R: 'Terracotta', I: 'Ivory', M: 'Marigold', T: 'Teal', N: 'Midnight' },
    createPainter: ({ wovenRowCount, stepsPerRow, magnification }) => {
      const center = Math.floor(wovenRowCount / 2) * stepsPerRow;
      return ({ row, tipDistance, stepsAcross, stepsDown }) => {
        if (row >= wovenRowCount) return pickColor('MTTIRRD', tipDistance / magnification);
        const along = Math.abs(stepsDown - center);
        if (along < 12) return pickColor('MMNTTIRRMNNIDDDDMTTI', stepsAcross + along);
        if (along < 13) return 'M';
        return pickColor('RIN', getRepeatDistance(stepsAcross, 4) + getRepeatDistance(along - 15, 6));
      };
    },
  },
];
