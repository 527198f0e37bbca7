import * as fc from 'fast-check';

import { BEAD_SIZES } from '../../pattern/beads';
import type { Pattern } from '../../pattern/types';
import { patternArbitrary } from '../../testing/arbitraries';

/** Like `patternArbitrary`, with any pendant strand. */
export const pendantPatternArbitrary: fc.Arbitrary<Pattern> = patternArbitrary.chain((pattern) => {
  const sizeNames = BEAD_SIZES[pattern.beadShape].map((size) => size.name);
  const anchorArbitrary = fc.option(fc.record({ row: fc.nat(pattern.height - 1), column: fc.nat(pattern.width - 1) }));
  return fc
    .tuple(fc.array(fc.tuple(fc.nat(6), fc.constantFrom(...sizeNames))), anchorArbitrary, anchorArbitrary)
    .map(([beads, start, end]) => ({
      ...pattern,
      pendantBeads: beads.map(([colorIndex, size], position) => ({ id: String(position), position, colorIndex, size })),
      pendantAnchors: { start, end },
    }));
});
