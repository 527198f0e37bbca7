import { removeAntialiasing } from './antialiasing';
import { createDiscImage, createGradientImage, createImage, type Rgba } from '../../testing/images';
import type { RgbaImage } from '../image';
import { quantizePixels } from '../quantize-pixels';

const BLACK: Rgba = [0, 0, 0, 255];
const WHITE: Rgba = [255, 255, 255, 255];
const RED: Rgba = [200, 30, 40, 255];

function createGray(level: number): Rgba {
  return [level, level, level, 255];
}

function listHexColors({ rgba }: RgbaImage) {
  return quantizePixels(rgba, 255).hexColors.sort();
}

test.each([16, 24, 32, 48])('an icon of %i pixels keeps only the colors that it was drawn with', (size) => {
  const icon = createDiscImage(size, [RED, BLACK, WHITE]);
  expect(listHexColors(removeAntialiasing(icon))).toEqual(['#000000', '#C81E28', '#FFFFFF']);
});

test('a slanting line of one pixel stays unbroken', () => {
  const line = createImage(16, 16, (x, y) => createGray(255 * Math.min(Math.abs(x - 4 - y * 0.3), 1)));
  const { rgba } = removeAntialiasing(line);
  const rows = Array.from({ length: 16 }, (_, y) => rgba.subarray(y * 64, (y + 1) * 64));
  expect(rows.filter((row) => row.includes(0))).toHaveLength(16);
});

test('the shades of pixel art are kept', () => {
  const pixelArt = createImage(8, 8, (x) => createGray([0, 0, 0, 85, 170, 255, 255, 255][x]));
  expect(removeAntialiasing(pixelArt)).toBe(pixelArt);
});

test('a small gradient is kept', () => {
  const gradient = createGradientImage(32, 32);
  expect(removeAntialiasing(gradient)).toBe(gradient);
});
