import { getRepeatDistance, isInsideStar, pickColor, pickRepeatingColor } from './motifs';
import type { CellPainter, Design, DesignGrid } from './types';
import { measureNecklace } from '../outlines';

/** Offsets are in beads of the default size: a strap spans ±3, and the medallion ±10 across and ±12 along. */
interface GerdanMotifs {
  paintStrap: (across: number, aboveMedallion: number) => string;
  paintMedallion: (across: number, along: number) => string;
  /** From the tip upward. */
  fringe: string;
}

function createGerdanPainter(grid: DesignGrid, { paintStrap, paintMedallion, fringe }: GerdanMotifs): CellPainter {
  const { strapWidth, strapRowCount, wovenRowCount } = measureNecklace(grid);
  const strapCenter = (grid.width - strapWidth) / 2;
  const medallionCenter = (strapRowCount + wovenRowCount - 1) / 2;
  const scaleOffset = (offset: number): number => Math.floor(Math.abs(offset) / grid.magnification);
  return ({ row, centerDistance, tipDistance }) => {
    if (row >= wovenRowCount) return pickColor(fringe, scaleOffset(tipDistance));
    if (row >= strapRowCount) return paintMedallion(scaleOffset(centerDistance), scaleOffset(row - medallionCenter));
    return paintStrap(scaleOffset(centerDistance - strapCenter), scaleOffset(strapRowCount - row));
  };
}

export const NECKLACE_DESIGNS: Design[] = [
  {
    id: 'river-gerdan',
    name: 'River gerdan',
    pieceType: 'necklace',
    colors: { T: 'Teal', I: 'Ivory', C: 'Coral', M: 'Marigold', N: 'Midnight', S: 'Sea glass' },
    createPainter: (grid) =>
      createGerdanPainter(grid, {
        paintStrap: (across, above) => pickColor('MCCITTNSS', across + getRepeatDistance(above - 5, 10)),
        paintMedallion: (across, along) => pickRepeatingColor('MMCCINNSSITTTMTTNSI', across + along),
        fringe: 'CCMISST',
      }),
  },
  {
    id: 'mountain-star',
    name: 'Mountain star',
    pieceType: 'necklace',
    colors: { I: 'Ivory', P: 'Poppy', J: 'Jet', G: 'Gold' },
    createPainter: (grid) =>
      createGerdanPainter(grid, {
        paintStrap: (across, above) =>
          across >= 3 ? 'J' : pickColor('GPPIIJP', across + getRepeatDistance(above - 4, 8)),
        paintMedallion: (across, along) => {
          if (across >= 10 || along === 10 || along >= 12) return 'J';
          if (along === 11) return pickRepeatingColor('PG', across);
          if (across + along === 0) return 'J';
          if (isInsideStar(across, along, 4)) return 'P';
          return pickColor('GJI', Math.abs(across - 7) + Math.abs(along - 7));
        },
        fringe: 'GPPPJIIJP',
      }),
  },
  {
    id: 'sunflower',
    name: 'Sunflower',
    pieceType: 'necklace',
    colors: { N: 'Midnight', Y: 'Lemon', M: 'Marigold', C: 'Chestnut', L: 'Leaf green', J: 'Jet' },
    createPainter: (grid) =>
      createGerdanPainter(grid, {
        paintStrap: (across, above) => {
          const along = getRepeatDistance(above - 9, 12);
          if (along <= 2) return pickColor('CMYN', Math.hypot(across, along * 1.2) * 0.9 + 0.3);
          const leafRow = (above % 12) - across;
          return across <= 2 && along > 2 + Math.sign(across) && (across === 0 || leafRow === 2) ? 'L' : 'N';
        },
        paintMedallion: (across, along) => {
          if (along >= 10) return along === 11 ? pickRepeatingColor('YN', across) : 'L';
          const radius = Math.hypot(across, along * 1.25);
          if (radius < 3.8) return pickRepeatingColor('JC', radius < 2.4 ? across + along : 1);
          const petalLength = 8.3 + 1.7 * Math.cos(12 * Math.atan2(along * 1.25, across));
          if (radius > petalLength) return 'N';
          return radius < 5.8 ? 'M' : 'Y';
        },
        fringe: 'YYMLN',
      }),
  },
];
