import * as v from 'valibot';

import { SHADES_PER_RAMP } from './bead-shades';
import { BUILT_IN_PALETTES, PHOTO_PALETTE } from './built-in-palettes';
import { paletteSchema } from './schema';
import { SYMBOLS } from './symbols';
import { MAX_COLOR_COUNT } from './types';

test.each(BUILT_IN_PALETTES)('$name is a valid palette', (palette) => {
  expect(v.safeParse(paletteSchema, palette).issues).toBeUndefined();
});

test('the ids are unique', () => {
  expect(new Set(BUILT_IN_PALETTES.map(({ id }) => id)).size).toBe(BUILT_IN_PALETTES.length);
});

test('the photo palette has at least 120 different shades', () => {
  expect(new Set(PHOTO_PALETTE.colors.map(({ hex }) => hex)).size).toBeGreaterThanOrEqual(120);
});

test('the photo palette consists of whole ramps', () => {
  expect(PHOTO_PALETTE.colors.length % SHADES_PER_RAMP).toBe(0);
});

test('there is a symbol for each color of a full palette', () => {
  expect(new Set(SYMBOLS).size).toBeGreaterThanOrEqual(MAX_COLOR_COUNT);
});
