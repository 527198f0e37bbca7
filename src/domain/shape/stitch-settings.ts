/** Changes the stitch and the beads of an existing pattern. */
import { insertColumns } from './columns';
import { normalizeShape } from './normalize-shape';
import { findMinimum } from '../math';
import { BEAD_SIZES, getBeadSize } from '../pattern/beads';
import { type GridSettings, resolveWidth } from '../pattern/grid-settings';
import type { Pattern } from '../pattern/types';

export type StitchSettings = GridSettings & Pick<Pattern, 'beadShape' | 'defaultBeadSize'>;

/** Returns the size in `settings` for a strand bead of `sizeName`. Across shapes it keeps its ratio to the body's beads. */
function convertStrandSize(pattern: Pattern, settings: StitchSettings, sizeName: string): string {
  if (sizeName === pattern.defaultBeadSize) return settings.defaultBeadSize;
  if (settings.beadShape === pattern.beadShape) return sizeName;
  const getRatio = ({ beadShape, defaultBeadSize }: StitchSettings, name: string): number =>
    getBeadSize(beadShape, name).length / getBeadSize(beadShape, defaultBeadSize).length;
  const ratio = getRatio(pattern, sizeName);
  return findMinimum(BEAD_SIZES[settings.beadShape], ({ name }) => Math.abs(getRatio(settings, name) - ratio)).name;
}

/** `settings` must be consistent: see `resolveGridSettings` and `findBeadSize`. */
export function applyStitchSettings(pattern: Pattern, settings: StitchSettings): Pattern {
  const { stitch, gridType, rowOffset, beadShape, defaultBeadSize } = settings;
  const count = resolveWidth(stitch, pattern.width) - pattern.width;
  return normalizeShape({
    ...(count > 0 ? insertColumns(pattern, { index: pattern.width, count }) : pattern),
    stitch,
    gridType,
    rowOffset,
    beadShape,
    defaultBeadSize,
    pendantBeads: pattern.pendantBeads.map((bead) => ({
      ...bead,
      size: convertStrandSize(pattern, settings, bead.size),
    })),
  });
}
