import { differenceCiede2000 } from 'culori';
import * as fc from 'fast-check';

import { formatPackedColor, readPackedColor } from './packed-color';
import { quantizePixels, TRANSPARENT_CLUSTER } from './quantize-pixels';
import { createGradientImage, createImage } from '../testing/images';

const colorCountArbitrary = fc.integer({ min: 1, max: 64 });
/** A small `max` makes near-identical colors, which share bins. */
const opaquePixelsArbitrary = fc
  .constantFrom(5, 255)
  .chain((max) => fc.array(fc.uint8Array({ minLength: 3, maxLength: 3, max }), { maxLength: 300, size: 'max' }))
  .map((pixels) => Uint8Array.from(pixels.flatMap((pixel) => [...pixel, 255])));

function listPixelColors(rgba: Uint8Array) {
  return Array.from({ length: rgba.length / 4 }, (_, pixel) => formatPackedColor(readPackedColor(rgba, pixel * 4)));
}

function listQuantizedColors(rgba: Uint8Array, colorCount: number) {
  const { hexColors, clusterIndexes } = quantizePixels(rgba, colorCount);
  return Array.from(clusterIndexes, (index) => hexColors[index]);
}

test('the result has at most colorCount colors', () => {
  fc.assert(
    fc.property(opaquePixelsArbitrary, colorCountArbitrary, (rgba, colorCount) => {
      expect(quantizePixels(rgba, colorCount).hexColors.length).toBeLessThanOrEqual(colorCount);
    }),
  );
});

test('hexColors lists each color that the pixels use exactly once', () => {
  fc.assert(
    fc.property(opaquePixelsArbitrary, colorCountArbitrary, (rgba, colorCount) => {
      const usedColors = new Set(listQuantizedColors(rgba, colorCount));
      expect(quantizePixels(rgba, colorCount).hexColors.sort()).toEqual([...usedColors].sort());
    }),
  );
});

test('an image with no more than colorCount colors is unchanged', () => {
  fc.assert(
    fc.property(opaquePixelsArbitrary, colorCountArbitrary, (pixels, colorCount) => {
      const rgba = pixels.subarray(0, colorCount * 4);
      expect(listQuantizedColors(rgba, colorCount)).toEqual(listPixelColors(rgba));
    }),
  );
});

test('a transparent pixel belongs to no cluster', () => {
  const rgba = Uint8Array.of(255, 0, 0, 0, 10, 10, 10, 255, 12, 12, 12, 255);
  expect(quantizePixels(rgba, 1)).toEqual({
    hexColors: ['#0B0B0B'],
    clusterIndexes: Uint8Array.of(TRANSPARENT_CLUSTER, 0, 0),
  });
});

test('a small vivid area keeps its color among many grays', () => {
  const { rgba } = createImage(100, 100, (x, y) =>
    x < 15 && y < 15 ? [220, 20, 30, 255] : [x + 80, x + 80, x + 80, 255],
  );
  expect(quantizePixels(rgba, 8).hexColors).toContain('#DC141E');
});

test('64 colors reproduce a gradient within a mean CIEDE2000 of 3.2', () => {
  const { rgba } = createGradientImage(60, 60);
  const quantizedColors = listQuantizedColors(rgba, 64);
  const errors = listPixelColors(rgba).map((hex, pixel) => differenceCiede2000()(hex, quantizedColors[pixel]));
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(3.2);
});

test('an image with more colors than the histogram has bins still gets colorCount colors', () => {
  const { rgba } = createImage(512, 128, (x, y) => [(x % 64) * 4, (y % 64) * 4, (x >> 6) * 32 + (y >> 6) * 16, 255]);
  expect(quantizePixels(rgba, 64).hexColors).toHaveLength(64);
});

test.each([0, 2.5, 256, NaN])('colorCount %p is rejected', (colorCount) => {
  expect(() => quantizePixels(new Uint8Array(4), colorCount)).toThrow('colorCount');
});

test('a partial pixel is rejected', () => {
  expect(() => quantizePixels(new Uint8Array(6), 8)).toThrow('rgba.length');
});
