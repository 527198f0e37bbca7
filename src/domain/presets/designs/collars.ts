import { pickColor } from './motifs';
import type { CellPainter, Design, DesignGrid } from './types';
import { createCollarLocator } from '../outlines';

/** Scales each repeat to 4 units from its point to its side, and 8 from its point to the neck. */
function createCollarPainter(
  grid: DesignGrid,
  neckColor: string,
  paintRepeat: (across: number, above: number) => string,
): CellPainter {
  const locateCell = createCollarLocator(grid);
  return ({ row, column }) => {
    if (row < 2) return neckColor;
    const { across, above, halfPeriod } = locateCell(row, column);
    return paintRepeat((4 * across) / halfPeriod, (4 * above) / halfPeriod);
  };
}

export const COLLAR_DESIGNS: Design[] = [
  {
    id: 'poppy-collar',
    name: 'Poppy collar',
    pieceType: 'collar',
    settings: { width: 89, height: 17, hasShapedEdge: true },
    colors: { P: 'Poppy', J: 'Jet', I: 'Ivory', M: 'Marigold' },
    createPainter: (grid) =>
      createCollarPainter(grid, 'J', (across, above) => pickColor('MMPIJIPP', across + Math.abs(above - 4))),
  },
  {
    id: 'nile-collar',
    name: 'Nile collar',
    pieceType: 'collar',
    settings: { height: 17 },
    colors: { T: 'Turquoise', B: 'Cobalt', G: 'Gold', C: 'Coral', N: 'Midnight' },
    createPainter: (grid) =>
      createCollarPainter(grid, 'G', (across, above) =>
        above >= 5
          ? pickColor('GCCGN', 2 * (above - 5))
          : pickColor('GBBGTTT', above < 1 ? 0 : above + Math.abs(across - 2)),
      ),
  },
  {
    id: 'wisteria-lace',
    name: 'Wisteria lace',
    pieceType: 'collar',
    settings: { hasShapedEdge: true },
    colors: { W: 'Pearl', L: 'Lilac', V: 'Violet', P: 'Plum', G: 'Gold' },
    createPainter: (grid) =>
      createCollarPainter(grid, 'G', (across, above) => (above < 0.5 ? 'G' : pickColor('PVVLLW', above - across))),
  },
];
