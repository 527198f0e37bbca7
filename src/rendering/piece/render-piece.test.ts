import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { createPattern } from '@/domain/pattern/create-pattern';
import { type Pattern, PIECE_TYPES } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import { createPresetPattern, PRESET_DEFAULTS } from '@/domain/presets/presets';
import { parseRows } from '@/domain/testing/pattern-rows';

import { renderPieceImage, renderPieceUri } from './render-piece';

const SIZE = { width: 100, height: 100 };

async function renderPixels(pattern: Pattern, backgroundColor?: string) {
  const image = await renderPieceImage(pattern, { ...SIZE, backgroundColor });
  const bytes = image.readPixels(0, 0, { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  return Array.from({ length: SIZE.height }, (_, y) =>
    Array.from({ length: SIZE.width }, (_, x) => {
      const [red, green, blue, alpha] = bytes.subarray((y * SIZE.width + x) * 4);
      return { red, green, blue, alpha };
    }),
  );
}

/** Returns the middle pixel of the piece's left half and that of its right half. */
async function sampleHalves(pattern: Pattern) {
  const middleRow = (await renderPixels(pattern))[50];
  return [middleRow[27], middleRow[73]];
}

/** Makes every slice of a render run out of time. */
function installSlowClock() {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 20));
}

afterEach(() => jest.restoreAllMocks());

test.each([2, 500])('a grid %i wide has its red half on the left and its blue half on the right', async (width) => {
  const pattern = createPattern({ width, height: width / 2 });
  const cells = pattern.cells.map((_, index) => (index % width < width / 2 ? 1 : 2));
  const [left, right] = await sampleHalves({ ...pattern, cells });
  expect(left.red).toBeGreaterThan(2 * left.blue);
  expect(right.blue).toBeGreaterThan(2 * right.red);
});

test('an unpainted bead is translucent, unlike a white one', async () => {
  const [unpainted, white] = await sampleHalves(parseRows(['.C']));
  expect(unpainted.alpha).toBeLessThan(160);
  expect(white.alpha).toBe(255);
});

test.each(PIECE_TYPES)('a blank %s is visible', async (pieceType) => {
  const pixels = await renderPixels(createPresetPattern(PRESET_DEFAULTS[pieceType]));
  expect(pixels.flat().filter(({ alpha }) => alpha > 60).length).toBeGreaterThan(400);
});

test('the background is transparent by default', async () => {
  expect((await renderPixels(createDesignPattern('ember')))[0][0].alpha).toBe(0);
});

test('a background color fills the picture', async () => {
  expect((await renderPixels(createDesignPattern('ember'), '#102030'))[0][0]).toEqual({
    red: 16,
    green: 32,
    blue: 48,
    alpha: 255,
  });
});

test.each([
  ['png', 'iVBOR'],
  ['webp', 'UklGR'],
] as const)('a %s data URI holds an image of that format', async (format, signature) => {
  expect(await renderPieceUri(parseRows(['A']), format, SIZE)).toContain(`data:image/${format};base64,${signature}`);
});

test('a slow render reports progress that rises to 1', async () => {
  installSlowClock();
  const fractions = [];
  await renderPieceUri(createDesignPattern('ember'), 'png', {
    ...SIZE,
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('an aborted render stops at its next slice', async () => {
  installSlowClock();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const render = renderPieceImage(createDesignPattern('ember'), { ...SIZE, signal: controller.signal, onProgress });
  await expect(render).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
