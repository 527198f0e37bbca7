import { buildColors } from '../color/color-list';
import { convertHsvToHex } from '../color/hsv';
import type { Color } from '../color/types';
import type { PendantBead } from '../pattern/types';

/** Returns colors of distinct hues, named "Color 1", "Color 2", …. */
export function createRainbowColors(colorCount: number): Color[] {
  return buildColors(
    Array.from({ length: colorCount }, (_, position) => [
      `Color ${position + 1}`,
      convertHsvToHex({ hue: position / colorCount, saturation: 0.7, value: 0.85 }),
    ]),
  );
}

export function createStrand(...beads: [colorIndex: number, size: string][]): PendantBead[] {
  return beads.map(([colorIndex, size], position) => ({ id: `bead-${position}`, position, colorIndex, size }));
}
