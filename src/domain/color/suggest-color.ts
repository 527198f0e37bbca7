import { SHADES_PER_RAMP } from './bead-shades';
import { PHOTO_PALETTE } from './built-in-palettes';
import { createColor } from './color-list';
import { suggestColorName } from './suggest-name';
import type { Color } from './types';

const MID_TONES = PHOTO_PALETTE.colors.filter(
  (_, position) => position % SHADES_PER_RAMP === Math.floor(SHADES_PER_RAMP / 2),
);

/** Returns the color that the form for an addition to `colors` starts with, or null if `colors` is full. */
export function suggestNewColor(colors: readonly Color[]): Color | null {
  const { hex } = MID_TONES.find((shade) => colors.every((color) => color.hex !== shade.hex)) ?? MID_TONES[0];
  const usedNames = colors.map((color) => color.name);
  return createColor(colors, { hex, name: suggestColorName(hex, usedNames) });
}
