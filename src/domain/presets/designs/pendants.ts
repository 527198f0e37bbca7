import { pickColor } from './motifs';
import type { Design } from './types';

export const PENDANT_DESIGNS: Design[] = [
  {
    id: 'jade-diamond',
    name: 'Jade diamond',
    pieceType: 'pendant',
    colors: { G: 'Gold', E: 'Emerald', J: 'Jade', S: 'Sea glass', I: 'Ivory', C: 'Coral' },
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
    colors: { G: 'Gold', C: 'Cobalt', P: 'Pearl', T: 'Turquoise', J: 'Jet' },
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
    colors: { J: 'Jet', D: 'Garnet', P: 'Poppy', C: 'Coral', M: 'Marigold', Y: 'Lemon', I: 'Ivory' },
    createPainter:
      ({ totalHeight, magnification }) =>
      ({ row, x, y, edgeDistance }) => {
        if (Math.min(row, edgeDistance) < magnification) return 'J';
        return pickColor('IIIIYYMMCCPPDD', (1 - y / totalHeight) * 13.5 + Math.abs(x) * 15);
      },
  },
];
