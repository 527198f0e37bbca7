import { getRepeatDistance, isInsideStar, pickColor, pickRepeatingColor, readChart } from './motifs';
import type { Design } from './types';

/** Each repeat is the mirror image of the one before, so that the stem winds. */
const ROSE_CHART = [
  '....RRR....',
  '..RRBBBRR..',
  '.RBBRRRBBR.',
  '.RBRDDBRBR.',
  '.RBRDRRDBR.',
  '.DRBRDDBRD.',
  '..DRBBBRD..',
  '...DDRDD...',
  'LL...E.....',
  'LLL..E..LL.',
  '.LELE..LLL.',
  '..LEE.LEL..',
  '....EEEL...',
  '.....E.....',
];

export const BRACELET_DESIGNS: Design[] = [
  {
    id: 'desert-cuff',
    name: 'Desert cuff',
    pieceType: 'bracelet',
    settings: { stitch: 'peyote', width: 17, height: 97 },
    colors: { N: 'Midnight', I: 'Ivory', C: 'Coral', M: 'Marigold', T: 'Teal', S: 'Sea glass' },
    createPainter: ({ height, stepsPerRow }) => {
      const firstCenter = Math.floor(height / 2) * stepsPerRow + 8;
      return ({ stepsAcross, stepsDown }) =>
        pickRepeatingColor('MCCITSNNICMTT', stepsAcross + getRepeatDistance(stepsDown - firstCenter, 16));
    },
  },
  {
    id: 'wild-rose',
    name: 'Wild rose',
    pieceType: 'bracelet',
    settings: { width: 15, height: 98 },
    colors: { I: 'Ivory', R: 'Rose', B: 'Blush', D: 'Garnet', L: 'Leaf green', E: 'Emerald', G: 'Gold' },
    createPainter:
      ({ width, magnification }) =>
      ({ row, x, edgeDistance }) => {
        if (edgeDistance < magnification) return 'G';
        const chartRow = row / magnification;
        const direction = Math.floor(chartRow / ROSE_CHART.length) % 2 === 0 ? 1 : -1;
        const chartColumn = (direction * x * width + 0.25) / magnification + ROSE_CHART[0].length / 2;
        return readChart(ROSE_CHART, chartRow % ROSE_CHART.length, chartColumn) ?? 'I';
      },
  },
  {
    id: 'north-star',
    name: 'North star',
    pieceType: 'bracelet',
    settings: { width: 17, height: 97 },
    colors: { N: 'Midnight', I: 'Ivory', C: 'Cornflower', G: 'Gold' },
    createPainter:
      ({ height, magnification }) =>
      ({ row, centerDistance, edgeDistance }) => {
        if (edgeDistance < magnification) return 'G';
        const across = centerDistance / magnification;
        const along = getRepeatDistance((row - Math.floor(height / 2)) / magnification + 8, 16);
        if (across + along < 1) return 'G';
        return isInsideStar(across, along, 3) ? 'I' : pickColor('GCCN', getRepeatDistance(across, 7) + 8 - along);
      },
  },
  {
    id: 'jade-arrow',
    name: 'Jade arrow',
    pieceType: 'bracelet',
    settings: { hasShapedEdge: true },
    colors: { J: 'Jet', G: 'Gold', E: 'Emerald', A: 'Jade', S: 'Sea glass', I: 'Ivory' },
    createPainter: ({ height, stepsPerRow }) => {
      const middle = ((height - 1) / 2) * stepsPerRow;
      return ({ stepsAcross, stepsDown, edgeDistance }) =>
        edgeDistance === 0 ? 'G' : pickRepeatingColor('GJJGISSAAEEE', stepsAcross + Math.abs(stepsDown - middle));
    },
  },
];
