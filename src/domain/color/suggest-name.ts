import { differenceCiede2000, nearest } from 'culori';

import { PHOTO_PALETTE } from './built-in-palettes';

const findNearestShades = nearest(PHOTO_PALETTE.colors, differenceCiede2000(), (shade) => shade.hex);

/** Names `hex` after the nearest bead shade. A name in `usedNames` gets a number, so that dictation stays clear. */
export function suggestColorName(hex: string, usedNames: readonly string[] = []): string {
  const [shade] = findNearestShades(hex);
  let name = shade.name;
  for (let suffix = 2; usedNames.includes(name); suffix += 1) name = `${shade.name} ${suffix}`;
  return name;
}

/** Tells whether `suggestColorName` can return `name`. Any other name is the user's own. */
export function isSuggestedName(name: string): boolean {
  const shadeName = name.replace(/ \d$/, '');
  return PHOTO_PALETTE.colors.some((shade) => shade.name === shadeName);
}
