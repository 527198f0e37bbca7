import { BEAD_COLORS } from './bead-colors';
import { getRepeatDistance, isInsideStar, pickColor, pickRepeatingColor, readChart } from './motifs';
import type { Design } from './types';

const {
  blush,
  coral,
  emerald,
  garnet,
  gold,
  ivory,
  jade,
  jet,
  leaf,
  marigold,
  midnight,
  rose,
  seaGlass,
  teal,
  cornflower,
} = BEAD_COLORS;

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
    colors: { N: midnight, I: ivory, C: coral, M: marigold, T: teal, S: seaGlass },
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
    colors: { I: ivory, R: rose, B: blush, D: garnet, L: leaf, E: emerald, G: gold },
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
    colors: { N: midnight, I: ivory, C: cornflower, G: gold },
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
    colors: { J: jet, G: gold, E: emerald, A: jade, S: seaGlass, I: ivory },
    createPainter: ({ height, stepsPerRow }) => {
      const middle = ((height - 1) / 2) * stepsPerRow;
      return ({ stepsAcross, stepsDown, edgeDistance }) =>
        edgeDistance === 0 ? 'G' : pickRepeatingColor('GJJGISSAAEEE', stepsAcross + Math.abs(stepsDown - middle));
    },
  },
];
