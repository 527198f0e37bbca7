/** Small swatches that illustrate a stitch or a bead shape. */
import { buildDesignColors } from './designs/design-colors';
import { clipToOutline } from '../grid/outline';
import { createPattern } from '../pattern/create-pattern';
import type { BeadShape, Pattern, Stitch } from '../pattern/types';

const SAMPLE_COLORS = buildDesignColors(['Teal', 'Marigold']);

interface Sample {
  fields: Parameters<typeof createPattern>[0];
  /** Adjacent groups alternate in color, which brings out the structure. */
  getGroup: (row: number, column: number) => number;
}

const STITCH_SAMPLES: Record<Stitch, Sample> = {
  loom: { fields: { width: 6, height: 5 }, getGroup: (row) => row },
  square: { fields: { width: 5, height: 4 }, getGroup: (row, column) => row + column },
  peyote: { fields: { width: 5, height: 4 }, getGroup: (_, column) => column },
  brick: { fields: { width: 4, height: 5 }, getGroup: (row) => row },
  herringbone: { fields: { width: 4, height: 5 }, getGroup: (row) => row },
  netting: { fields: { width: 6, height: 7, beadShape: 'round' }, getGroup: (row) => row + 1 },
};

function createSample({ fields, getGroup }: Sample): Pattern {
  const { width, height } = fields;
  const cells = new Uint16Array(width * height).map(
    (_, index) => SAMPLE_COLORS[getGroup(Math.floor(index / width), index % width) % 2].index,
  );
  return clipToOutline(createPattern({ ...fields, colors: SAMPLE_COLORS, cells }));
}

export function createStitchSample(stitch: Stitch): Pattern {
  const { fields, getGroup } = STITCH_SAMPLES[stitch];
  return createSample({ fields: { ...fields, stitch }, getGroup });
}

export function createBeadSample(beadShape: BeadShape): Pattern {
  const height = beadShape === 'bugle' ? 3 : 2;
  return createSample({ fields: { width: 2, height, beadShape }, getGroup: (row, column) => row + column });
}
