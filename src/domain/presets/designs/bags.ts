import { BEAD_COLORS } from './bead-colors';
import { getNoise, getRepeatDistance, pickColor, pickRepeatingColor } from './motifs';
import type { Design } from './types';

const { blush, coral, garnet, gold, ivory, lilac, marigold, midnight, seaGlass, teal, terracotta, violet } =
  BEAD_COLORS;

export const BAG_DESIGNS: Design[] = [
  {
    id: 'amulet-bag',
    name: 'Amulet bag',
    pieceType: 'bag',
    colors: { N: midnight, S: seaGlass, I: ivory, M: marigold, C: coral, T: teal },
    createPainter:
      ({ wovenRowCount, magnification }) =>
      ({ row, tipDistance, stepsAcross, stepsDown }) =>
        row >= wovenRowCount
          ? pickColor('CCMISTN', tipDistance / magnification)
          : pickRepeatingColor('NNNNTSSIMMCC', stepsDown + getRepeatDistance(stepsAcross, 10)),
  },
  {
    id: 'moon-pouch',
    name: 'Moon pouch',
    pieceType: 'bag',
    colors: { N: midnight, V: violet, L: lilac, B: blush, G: gold, I: ivory },
    createPainter: ({ wovenRowCount, wovenHeight, magnification }) => {
      const radius = 0.29 * Math.min(wovenHeight, 1);
      return ({ row, column, x, y, tipDistance }) => {
        if (row >= wovenRowCount) return pickColor('GNNNVVVLLLB', tipDistance / magnification);
        if (row < magnification) return 'G';
        const offsetY = y - wovenHeight * 0.4;
        const isInDisc = Math.hypot(x, offsetY) < radius;
        if (isInDisc && Math.hypot(x - radius * 0.48, offsetY + radius * 0.2) > radius * 0.82) return 'G';
        if (Math.abs(x - radius * 0.5) + Math.abs(offsetY + radius * 0.15) < radius * 0.24) return 'I';
        const cloudDepth = y / wovenHeight - 0.8 + 0.06 * Math.abs(Math.cos(x * 3 * Math.PI));
        if (cloudDepth > 0) return pickColor('VLB', cloudDepth * 12);
        return !isInDisc && getNoise(row, column) > 0.965 ? 'I' : 'N';
      };
    },
  },
  {
    id: 'kilim-purse',
    name: 'Kilim purse',
    pieceType: 'bag',
    colors: { D: garnet, R: terracotta, I: ivory, M: marigold, T: teal, N: midnight },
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
