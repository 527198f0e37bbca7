/** Turns the colors of the clusters into pattern colors. Each result has one color for each cluster. */
import { converter, differenceCiede2000, nearest, wcagLuminance } from 'culori';

import type { Task } from './task';
import { buildColors } from '../color/color-list';
import { suggestColorName } from '../color/suggest-name';
import type { Color } from '../color/types';

const convertToLab = converter('lab65');

/** Returns a search for the one of `colors` with the smallest CIEDE2000 difference from a color. */
export function createColorMatcher(colors: readonly Color[]): (hex: string) => Color {
  if (colors.length === 0) throw new RangeError('colors must not be empty');
  // Converting each color once saves parsing it again for every comparison.
  const findNearest = nearest([...colors], differenceCiede2000(), (color) => convertToLab(color.hex) ?? color.hex);
  return (hex) => findNearest(convertToLab(hex) ?? hex)[0];
}

/** Several clusters may match the same palette color. */
export function* matchPaletteColors(hexColors: string[], paletteColors: readonly Color[]): Task<Color[]> {
  const matchColor = createColorMatcher(paletteColors);
  const matches: Color[] = [];
  for (const hex of hexColors) {
    matches.push(matchColor(hex));
    yield;
  }
  return matches;
}

/** Keeps each color as it is, with a distinct name. Indexes run from the darkest color to the lightest. */
export function* nameOwnColors(hexColors: string[]): Task<Color[]> {
  const sortedHexColors = [...hexColors].sort((first, second) => wcagLuminance(first) - wcagLuminance(second));
  const names: string[] = [];
  for (const hex of sortedHexColors) {
    names.push(suggestColorName(hex, names));
    yield;
  }
  const colors = buildColors(sortedHexColors.map((hex, position) => [names[position], hex]));
  return hexColors.map((hex) => colors[sortedHexColors.indexOf(hex)]);
}
