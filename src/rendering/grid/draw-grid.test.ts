import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { buildColors } from '@/domain/color/color-list';
import { buildGridLayout, isInsideOutline } from '@/domain/grid/grid-layout';
import { getCellAtIndex, getCellIndex } from '@/domain/grid/lattice';
import { clipToOutline } from '@/domain/grid/outline';
import { findCellAt, getCellCenter } from '@/domain/grid/positions';
import { createPattern } from '@/domain/pattern/create-pattern';
import { STITCHES } from '@/domain/pattern/types';

import { buildGridUniforms, drawGrid } from './draw-grid';
import { createByteTexture, createCellTexture, createColorTexture, createSymbolTexture } from './grid-textures';
import { renderImage } from '../canvas/render-image';

const IMAGE_SIZE = 160;
const SCALE = 12;
/** Index 255 needs both bit fields of the cell texture. */
const COLOR_INDEXES = [1, 34, 255];
const COLORS = buildColors([
  ['Red', '#C80000'],
  ['Green', '#00C800'],
  ['Blue', '#0000C8'],
]).map((color, position) => ({ ...color, index: COLOR_INDEXES[position] }));

/** Returns a function that reads the RGBA pixel at a grid point. */
function renderChart(pattern, paintedRows = { startRow: 0, endRow: -1 }, paintedCells = pattern.cells) {
  const layout = buildGridLayout(pattern);
  const textures = {
    cells: createCellTexture(pattern.cells, pattern.width),
    paintedCells: createCellTexture(paintedCells, pattern.width),
    paintedRows,
    outline: createByteTexture(layout.outline, pattern.width),
    opacities: createByteTexture(Uint8Array.of(255), 1),
    colors: createColorTexture(pattern.colors),
    symbols: createSymbolTexture([]),
  };
  const uniforms = buildGridUniforms(layout, { emptyCellColor: '#888888', hasSymbols: false });
  const image = renderImage(IMAGE_SIZE, IMAGE_SIZE, (canvas) =>
    drawGrid(canvas, uniforms, textures, { x: 0, y: 0, scale: SCALE }, 1),
  );
  const pixels = image.readPixels(0, 0, {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return ({ x, y }) => {
    const offset = 4 * (Math.floor(y * SCALE) * IMAGE_SIZE + Math.floor(x * SCALE));
    return [...pixels.slice(offset, offset + 4)];
  };
}

function getShownColorIndex([red, green, blue, alpha]) {
  return alpha < 128 ? 0 : COLOR_INDEXES[[red, green, blue].indexOf(Math.max(red, green, blue))];
}

const GRIDS = [
  ...STITCHES.map((stitch) => ({ stitch })),
  { stitch: 'peyote', gridType: 'hex' },
  { stitch: 'brick', gridType: 'hex' },
].flatMap((grid) => [grid, { ...grid, fringeStartRow: 4 }]);

test.each(GRIDS)('the shader agrees with hit testing on %j', (grid) => {
  const cells = Uint16Array.from({ length: 28 }, (_, index) => COLOR_INDEXES[index % 3]);
  const pattern = clipToOutline(createPattern({ width: 4, height: 7, colors: COLORS, cells, ...grid }));
  const layout = buildGridLayout(pattern);
  const readPixel = renderChart(pattern);
  const points = [...cells.keys()].flatMap((index) => {
    const { row, column } = getCellAtIndex(layout, index);
    const { x, y } = getCellCenter(layout, row, column);
    return [-0.35, 0.35].map((offset) => ({ x: x + offset, y: y + offset }));
  });
  const expectedIndexes = points.map((point) => {
    const cell = findCellAt(layout, point);
    return isInsideOutline(layout, cell) ? pattern.cells[getCellIndex(layout, cell)] : 0;
  });
  expect(points.map((point) => getShownColorIndex(readPixel(point)))).toEqual(expectedIndexes);
});

test.each([
  ['a bead shows its exact color', 1, [200, 0, 0, 255]],
  ['an empty cell is transparent', 0, [0, 0, 0, 0]],
])('at its center, %s', (_title, colorIndex, expectedPixel) => {
  const pattern = createPattern({ width: 1, height: 1, colors: COLORS, cells: Uint16Array.of(colorIndex) });
  expect(renderChart(pattern)(getCellCenter(buildGridLayout(pattern), 0, 0))).toEqual(expectedPixel);
});

test('the painted rows of a gesture replace only those rows', () => {
  const pattern = createPattern({ width: 1, height: 4, colors: COLORS, cells: Uint16Array.of(1, 1, 1, 1) });
  const readPixel = renderChart(pattern, { startRow: 1, endRow: 2 }, Uint16Array.of(34, 0));
  const centers = [0, 1, 2, 3].map((row) => getCellCenter(buildGridLayout(pattern), row, 0));
  expect(centers.map((center) => getShownColorIndex(readPixel(center)))).toEqual([1, 34, 0, 1]);
});
