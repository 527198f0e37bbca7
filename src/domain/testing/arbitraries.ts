/** fast-check generators of valid patterns, on every grid and outline. */
import * as fc from 'fast-check';

import { clipToOutline } from '../grid/outline';
import { createPattern } from '../pattern/create-pattern';
import { BEAD_SHAPES, GRID_TYPES, type Pattern, type Section, SECTION_SHAPES, STITCHES } from '../pattern/types';

const MAX_SIZE = 14;
const USED_COLOR_COUNT = 4;

/** A blank pattern with a full outline and no fringe. */
export function createBlankPatternArbitrary(minSize = 1): fc.Arbitrary<Pattern> {
  return fc
    .record({
      stitch: fc.constantFrom(...STITCHES),
      gridType: fc.constantFrom(...GRID_TYPES),
      beadShape: fc.constantFrom(...BEAD_SHAPES),
      width: fc.integer({ min: minSize, max: MAX_SIZE }),
      height: fc.integer({ min: minSize, max: MAX_SIZE }),
    })
    .map((fields) => createPattern(fields));
}

function createSectionArbitrary(gridWidth: number, startRow: number, endRow: number): fc.Arbitrary<Section> {
  const widthArbitrary = fc.integer({ min: 1, max: gridWidth });
  const maskLength = (endRow - startRow + 1) * gridWidth;
  return fc
    .record({
      id: fc.uuid({ version: 4 }),
      shape: fc.constantFrom(...SECTION_SHAPES),
      width: widthArbitrary,
      endWidth: widthArbitrary,
      mask: fc.array(fc.boolean(), { minLength: maskLength, maxLength: maskLength }),
    })
    .map((fields) => ({
      ...fields,
      startRow,
      endRow,
      endWidth: fields.shape === 'taper' ? fields.endWidth : null,
      mask: fields.shape === 'custom' ? fields.mask : null,
    }));
}

function createSectionListArbitrary({ width, height }: Pattern): fc.Arbitrary<Section[]> {
  return fc.uniqueArray(fc.integer({ min: 0, max: height }), { maxLength: 4 }).chain((rows) => {
    const boundaries = rows.sort((first, second) => first - second);
    return fc.tuple(
      ...boundaries.slice(1).map((row, index) => createSectionArbitrary(width, boundaries[index], row - 1)),
    );
  });
}

/** A painted pattern with any sections and fringe. */
export const patternArbitrary: fc.Arbitrary<Pattern> = createBlankPatternArbitrary().chain((blank) =>
  fc
    .record({
      cells: fc.uint16Array({
        min: 0,
        max: USED_COLOR_COUNT,
        minLength: blank.cells.length,
        maxLength: blank.cells.length,
      }),
      sections: createSectionListArbitrary(blank),
      fringeStartRow:
        blank.height > 1 ? fc.option(fc.integer({ min: 1, max: blank.height - 1 }), { freq: 2 }) : fc.constant(null),
    })
    .map((fields) => clipToOutline({ ...blank, ...fields })),
);
