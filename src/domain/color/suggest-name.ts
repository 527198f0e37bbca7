import { differenceCiede2000, nearest } from 'culori';

import { PHOTO_PALETTE } from './built-in-palettes';
import { createUniqueName } from './color-list';

const findNearestShades = nearest(PHOTO_PALETTE.colors, differenceCiede2000(), (shade) => shade.hex);

/** Names `hex` after the nearest bead shade. A name in `usedNames` gets a number. */
export function suggestColorName(hex: string, usedNames: readonly string[] = []): string {
  const [shade] = findNearestShades(hex);
  return createUniqueName(shade.name, usedNames);
}

/** Tells whether `suggestColorName` can return `name`. Any other name is the user's own. */
export function isSuggestedName(name: string): boolean {
  const shadeName = name.replace(/ \d$/, '');
  return PHOTO_PALETTE.colors.some((shade) => shade.name === shadeName);
}
