import * as fc from 'fast-check';
import * as v from 'valibot';

import { type ConversionOptions, convertPhoto, prepareConversion } from './convert-photo';
import type { RgbaImage } from './image';
import { completeTask } from './task';
import { DEFAULT_PALETTE } from '../color/default-palette';
import { buildGridLayout } from '../grid/grid-layout';
import { getCellAtIndex } from '../grid/lattice';
import { clipToOutline } from '../grid/outline';
import { getCellCenter, getGridBounds } from '../grid/positions';
import { DEFAULT_BEAD_SIZE_NAMES } from '../pattern/beads';
import { countBeads } from '../pattern/count-beads';
import { patternFieldsSchema } from '../pattern/schema';
import { BEAD_SHAPES, type Pattern, STITCHES } from '../pattern/types';
import { createDiscImage, createGradientImage, createImage, type Rgba } from '../testing/images';
import { formatRows } from '../testing/pattern-rows';

const BLACK: Rgba = [0, 0, 0, 255];
const GRAY: Rgba = [128, 128, 128, 255];
const WHITE: Rgba = [255, 255, 255, 255];
const RED: Rgba = [200, 30, 40, 255];
const TRANSPARENT_RED: Rgba = [200, 30, 40, 0];

const DEFAULT_OPTIONS: ConversionOptions = {
  width: 40,
  stitch: 'loom',
  beadShape: 'cube',
  defaultBeadSize: '3mm',
  colorCount: 16,
  palette: null,
  hasCleanup: false,
};

function convertImage(image: RgbaImage, options: Partial<ConversionOptions> = {}) {
  return completeTask(convertPhoto(prepareConversion(image), { ...DEFAULT_OPTIONS, ...options }));
}

function listHexColors(pattern: Pattern) {
  return pattern.colors.map((color) => color.hex);
}

/** Lists the cells that are more than a third of a bead on the wrong side of the disc's edge, measured in millimeters. */
function listCellsOffCircle(pattern: Pattern) {
  const layout = buildGridLayout(pattern);
  const bounds = getGridBounds(layout);
  const radius = 0.4 * Math.max(bounds.width, bounds.height);
  const tolerance = Math.max(layout.columnPitch, layout.rowPitch) / 3;
  return [...pattern.cells.keys()].filter((index) => {
    const { row, column } = getCellAtIndex(layout, index);
    const { x, y } = getCellCenter(layout, row, column);
    const edgeDistance = Math.hypot(x - bounds.width / 2, y - bounds.height / 2) - radius;
    return layout.outline[index] === 1 && (pattern.cells[index] === 0 ? -edgeDistance : edgeDistance) > tolerance;
  });
}

describe.each(STITCHES)('in %s stitch', (stitch) => {
  test.each(BEAD_SHAPES)('a circle stays round in %s beads', (beadShape) => {
    const options = { stitch, beadShape, defaultBeadSize: DEFAULT_BEAD_SIZE_NAMES[beadShape] };
    expect(listCellsOffCircle(convertImage(createDiscImage(300, [RED, TRANSPARENT_RED]), options))).toEqual([]);
  });

  test.each([20, 90, 250])('flat artwork keeps exactly its colors at width %d', (width) => {
    const pattern = convertImage(createDiscImage(200, [RED, BLACK, WHITE]), { stitch, width });
    expect(listHexColors(pattern)).toEqual(['#000000', '#C81E28', '#FFFFFF']);
  });
});

test('an edge between black and white takes no beads of the artwork’s own gray', () => {
  const pattern = convertImage(createDiscImage(400, [GRAY, WHITE, BLACK, WHITE]), { width: 60 });
  expect(formatRows(pattern).join('\n')).not.toMatch(/AB|BA/);
});

test('compression noise in flat artwork adds no colors', () => {
  const image = createImage(200, 200, (x, y) => {
    const noise = Math.abs(x - 100) < 8 ? (x * 7 + y * 3) % 12 : 0;
    return x < 100 ? [200 - noise, 30 + noise, 40, 255] : [255 - noise, 255, 255 - noise, 255];
  });
  expect(listHexColors(convertImage(image))).toEqual(['#C81E28', '#FFFFFF']);
});

test('a shaded subject on a flat background keeps its shades', () => {
  const image = createImage(200, 200, (x, y) => (x < 80 && y < 80 ? [3 * x, 3 * y, 90, 255] : WHITE));
  expect(convertImage(image).colors).toHaveLength(16);
});

test('pixel art at its own width becomes one bead for each pixel', () => {
  const rows = ['CAAC', 'ABCA', 'ACCA'];
  const image = createImage(4, 3, (x, y) => ({ A: BLACK, B: GRAY, C: WHITE })[rows[y][x]]);
  expect(formatRows(convertImage(image, { width: 4 }))).toEqual(rows);
});

test.each([16, 60])('an antialiased icon of 16 pixels has no blended beads at width %d', (width) => {
  const pattern = convertImage(createDiscImage(16, [RED, BLACK, WHITE]), { width });
  expect(listHexColors(pattern)).toEqual(['#000000', '#C81E28', '#FFFFFF']);
});

test('transparent pixels of a photograph become empty cells', () => {
  const image = createImage(200, 50, (x, y) => [x, y, 0, x < 100 ? 255 : 0]);
  expect(formatRows(convertImage(image, { width: 4 }))).toEqual(['AB..']);
});

test('a fully transparent image has no colors', () => {
  expect(convertImage(createImage(200, 200, () => TRANSPARENT_RED)).colors).toEqual([]);
});

test('each cluster takes the nearest color of the palette', () => {
  const pattern = convertImage(createDiscImage(200, [RED, BLACK, WHITE]), { palette: DEFAULT_PALETTE });
  expect(pattern.colors.map((color) => color.name)).toEqual(['Red', 'White', 'Black']);
});

test('the photo’s own colors get distinct names', () => {
  const { colors } = convertImage(
    createImage(200, 10, (x) => [x, x, x, 255]),
    { width: 200, colorCount: 40 },
  );
  expect(new Set(colors.map((color) => color.name)).size).toBe(40);
});

test('a grid of more than 500 rows is rejected', () => {
  expect(() => convertImage(createGradientImage(10, 200), { width: 30 })).toThrow('30 × 600');
});

describe('for any image and options', () => {
  const sizeArbitrary = fc.integer({ min: 1, max: 12 });
  const imageArbitrary = fc.tuple(sizeArbitrary, sizeArbitrary).chain(([width, height]) => {
    const byteCount = width * height * 4;
    return fc.uint8Array({ minLength: byteCount, maxLength: byteCount }).map((rgba) => ({ width, height, rgba }));
  });
  const optionsArbitrary = fc.record({
    width: fc.integer({ min: 1, max: 20 }),
    stitch: fc.constantFrom(...STITCHES),
    colorCount: fc.integer({ min: 2, max: 64 }),
    palette: fc.constantFrom(null, DEFAULT_PALETTE),
    hasCleanup: fc.boolean(),
  });

  function checkConversions(checkPattern: (pattern: Pattern, colorCount: number) => void) {
    fc.assert(
      fc.property(imageArbitrary, optionsArbitrary, (image, options) => {
        checkPattern(convertImage(image, options), options.colorCount);
      }),
    );
  }

  test('the pattern is valid', () => {
    checkConversions((pattern) => expect(v.safeParse(patternFieldsSchema, pattern).issues).toBeUndefined());
  });

  test('the pattern has at most colorCount colors', () => {
    checkConversions((pattern, colorCount) => expect(pattern.colors.length).toBeLessThanOrEqual(colorCount));
  });

  test('the colors are exactly those of the beads', () => {
    checkConversions((pattern) =>
      expect(new Set(pattern.colors.map((color) => color.index))).toEqual(new Set(countBeads(pattern).keys())),
    );
  });

  test('no bead lies outside the outline', () => {
    checkConversions((pattern) => expect(clipToOutline(pattern).cells).toEqual(pattern.cells));
  });
});
