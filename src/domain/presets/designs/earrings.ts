import { pickColor, pickRepeatingColor } from './motifs';
import type { Design } from './types';

export const EARRING_DESIGNS: Design[] = [
  {
    id: 'plum-fringe',
    name: 'Plum fringe',
    pieceType: 'earrings',
    colors: { P: 'Plum', B: 'Blush', I: 'Ivory', C: 'Coral', G: 'Gold' },
    createPainter: ({ wovenRowCount, stepsPerRow, magnification }) => {
      const center = (wovenRowCount + 1) * stepsPerRow;
      return ({ row, stepsAcross, stepsDown, edgeDistance, tipDistance }) => {
        const borderDistance = row < wovenRowCount ? Math.min(edgeDistance, row) : tipDistance;
        if (borderDistance < magnification) return 'G';
        return pickRepeatingColor('IIBPPPGCBIPPP', stepsAcross + Math.abs(stepsDown - center));
      };
    },
  },
  {
    id: 'peacock-eye',
    name: 'Peacock eye',
    pieceType: 'earrings',
    settings: { width: 13, height: 40 },
    colors: { E: 'Emerald', J: 'Jade', T: 'Turquoise', C: 'Cobalt', N: 'Midnight', G: 'Gold' },
    createPainter:
      ({ totalHeight, magnification }) =>
      ({ x, y, stepsAcross, stepsDown, tipDistance }) => {
        if (tipDistance < magnification) return 'G';
        const offsetY = (y / totalHeight - 0.47) * 1.8;
        if (Math.hypot(x, offsetY - 0.05) < 0.2) return Math.hypot(x, offsetY - 0.07) < 0.12 ? 'N' : 'C';
        const radius = Math.hypot(x, offsetY);
        if (radius < 0.42) return radius < 0.33 ? 'T' : 'G';
        return pickRepeatingColor('EEJ', stepsDown + (offsetY < 0 ? -stepsAcross : stepsAcross));
      },
  },
  {
    id: 'sea-sunset',
    name: 'Sea sunset',
    pieceType: 'earrings',
    settings: { width: 13, height: 38 },
    colors: {
      I: 'Ivory',
      A: 'Apricot',
      C: 'Coral',
      R: 'Terracotta',
      G: 'Gold',
      S: 'Sea glass',
      T: 'Teal',
      N: 'Midnight',
    },
    createPainter: ({ totalHeight, magnification }) => {
      const horizon = totalHeight * 0.47;
      return ({ row, x, y, tipDistance }) => {
        if (tipDistance < magnification) return 'G';
        if (y < horizon) return pickColor('IIIIAACCCR', (Math.hypot(x, y - horizon + 0.05) / horizon) * 13);
        const depth = (y - horizon) / (totalHeight - horizon);
        const isReflection = Math.floor(row / magnification) % 2 === 1 && Math.abs(x) < 0.27 - depth * 0.5;
        return isReflection ? 'I' : pickColor('STTNN', depth * 5);
      };
    },
  },
  {
    id: 'monarch',
    name: 'Monarch',
    pieceType: 'earrings',
    settings: { width: 13, height: 38 },
    colors: { J: 'Jet', C: 'Coral', M: 'Marigold', P: 'Pearl' },
    createPainter: ({ height, magnification, stepsPerRow }) => {
      const center = 2 * Math.round(height * 0.16) * stepsPerRow;
      return ({ row, centerDistance, edgeDistance, tipDistance, stepsAcross, stepsDown }) => {
        const spots = Math.floor(centerDistance / magnification) % 2 === 0 ? 'JPJJJJ' : 'JJJPJJ';
        if (tipDistance < spots.length * magnification) return pickColor(spots, tipDistance / magnification);
        if (Math.min(edgeDistance, row) < magnification) return 'J';
        const ring = stepsAcross + Math.abs(stepsDown - center);
        if (stepsDown < center || ring < 5) return pickColor('MMCCJC', ring);
        return Math.floor(centerDistance / magnification) % 3 === 0 ? 'J' : pickColor('CCCM', ring - 5);
      };
    },
  },
];
