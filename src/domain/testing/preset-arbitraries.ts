import * as fc from 'fast-check';

import { DEFAULT_BEAD_SIZE_NAMES } from '../pattern/beads';
import { resolveGridSettings } from '../pattern/grid-settings';
import { BEAD_SHAPES, GRID_TYPES, MAX_GRID_SIZE, type PieceType, STITCHES } from '../pattern/types';
import type { PresetSettings } from '../presets/presets';

/** Mostly small sizes, where rounding matters, and now and then any up to the largest. */
const gridSizeArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.integer({ min: 1, max: 4 }) },
  { weight: 20, arbitrary: fc.integer({ min: 1, max: 40 }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: MAX_GRID_SIZE }) },
  { weight: 1, arbitrary: fc.constant(MAX_GRID_SIZE) },
);

export function createSettingsArbitrary(pieceType: PieceType): fc.Arbitrary<PresetSettings> {
  return fc
    .record({
      stitch: fc.constantFrom(...STITCHES),
      gridType: fc.constantFrom(...GRID_TYPES),
      beadShape: fc.constantFrom(...BEAD_SHAPES),
      width: gridSizeArbitrary,
      height: gridSizeArbitrary,
      hasShapedEdge: fc.boolean(),
    })
    .map((fields) => ({
      ...fields,
      ...resolveGridSettings({}, fields),
      pieceType,
      defaultBeadSize: DEFAULT_BEAD_SIZE_NAMES[fields.beadShape],
    }));
}
