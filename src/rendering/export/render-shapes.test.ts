import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { renderShapes } from './render-shapes';

jest.mock('./export-fonts', () => ({ loadExportFonts: async () => ({}) }));

const SIZE = { width: 40, height: 40 };
const OPTIONS = { pixelRatio: 1, isShaded: false, images: {}, checkpoint: async () => undefined };

/** Draws one black bead in the middle, and returns its size in dark pixels. */
async function measureBead(length: number, diameter: number, angle: number) {
  const style = { shape: 'cylinder', length, diameter, angle, fill: '#000000', stroke: '#000000', symbol: null };
  const image = await renderShapes([{ kind: 'beads', style, centers: [20, 20] }], SIZE, OPTIONS);
  const countDarkPixels = (x, y, width, height) =>
    image
      .readPixels(x, y, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })
      .filter((value, index) => index % 4 === 0 && value < 128).length;
  return [countDarkPixels(0, 20, SIZE.width, 1), countDarkPixels(20, 0, 1, SIZE.height)];
}

test.each([
  ['small', 4, 6],
  ['large', 20, 30],
])('a %s bead has its length along the x axis', async (_, length, diameter) => {
  expect(await measureBead(length, diameter, 0)).toEqual([length, diameter]);
});

test.each([
  ['small', 4, 6],
  ['large', 20, 30],
])('a %s bead turns with its hole', async (_, length, diameter) => {
  expect(await measureBead(length, diameter, 90)).toEqual([diameter, length]);
});
