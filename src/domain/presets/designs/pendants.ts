import { BEAD_COLORS } from './bead-colors';
import { pickColor } from './motifs';
import type { Design } from './types';

const {
  cobalt,
  coral,
  emerald,
  garnet,
  gold,

  ivory,
  jade,
  jet,
  lemon,
  marigold,
  pearl,
  poppy,
  seaGlass,
  turquoise,
} = BEAD_COLORS;

export const PENDANT_DESIGNS: Design[] = [
  {
    id: 'jade-diamond',
    name: 'Jade diamond',
    pieceType: 'pendant',
    colors: { G: gold, E: emerald, J: jade, S: seaGlass, I: ivory, C: coral },
    createPainter:
      ({ width }) =>
      ({ row, edgeDistance }) =>
        row === 0 ? 'G' : pickColor('GEJSICG', (edgeDistance * 13) / width),
  },
  {
    id: 'lucky-eye',
    name: 'Lucky eye',
    pieceType: 'pendant',
    settings: { width: 17, height: 31 },
    colors: { G: gold, C: cobalt, P: pearl, T: turquoise, J: jet },
    createPainter:
      ({ totalHeight, magnification }) =>
      ({ row, x, y, edgeDistance }) => {
        if (Math.min(row, edgeDistance) < magnification) return 'G';
        return pickColor('JJJTTTPPPC', Math.hypot(x, y - totalHeight * 0.468) * 34);
      },
  },
  {
    id: 'ember',
    name: 'Ember',
    pieceType: 'pendant',
    settings: { width: 15, height: 27 },
    colors: { J: jet, D: garnet, P: poppy, C: coral, M: marigold, Y: lemon, I: ivory },
    createPainter:
      ({ totalHeight, magnification }) =>
      ({ row, x, y, edgeDistance }) => {
        if (Math.min(row, edgeDistance) < magnification) return 'J';
        return pickColor('IIIIYYMMCCPPDD', (1 - y / totalHeight) * 13.5 + Math.abs(x) * 15);
      },
  },
];
