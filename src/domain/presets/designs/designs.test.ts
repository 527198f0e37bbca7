import * as fc from 'fast-check';

import { createDesignPattern, DESIGNS, findDesign, listDesigns } from '.';
import { getDesignSettings, paintDesign } from './paint-design';
import { buildOutline } from '../../grid/outline';
import { countBeads } from '../../pattern/count-beads';
import { PIECE_TYPES } from '../../pattern/types';
import { canUseGridSize } from '../../plans/limits';
import { formatRows } from '../../testing/pattern-rows';
import { createSettingsArbitrary } from '../../testing/preset-arbitraries';

test.each(PIECE_TYPES)('the %s preset has at least three designs', (pieceType) => {
  expect(listDesigns(pieceType).length).toBeGreaterThanOrEqual(3);
});

test('design ids are unique', () => {
  expect(new Set(DESIGNS.map((design) => design.id)).size).toBe(DESIGNS.length);
});

test('an unknown design id is named in the error', () => {
  expect(() => createDesignPattern('tiara')).toThrow('"tiara"');
});

test.each([10, 11])('a geometric design is symmetric on a loom width of %i', (width) => {
  const design = findDesign('jade-arrow');
  const rows = formatRows(paintDesign(design, { ...getDesignSettings(design), width }));
  expect(rows).toEqual(rows.map((row) => [...row].reverse().join('')));
});

describe.each(DESIGNS)('$name', (design) => {
  test('fits the Free plan', () => {
    expect(canUseGridSize('free', createDesignPattern(design.id))).toBe(true);
  });

  test('uses each of its colors', () => {
    const pattern = createDesignPattern(design.id);
    expect(pattern.colors.filter((color) => !countBeads(pattern).has(color.index))).toEqual([]);
  });

  test('paints exactly the cells inside the outline, at any size and stitch', () => {
    fc.assert(
      fc.property(createSettingsArbitrary(design.pieceType), (settings) => {
        const pattern = paintDesign(design, settings);
        const outline = buildOutline(pattern);
        expect(pattern.cells.findIndex((colorIndex, index) => colorIndex > 0 !== outline[index] > 0)).toBe(-1);
      }),
    );
  });
});
