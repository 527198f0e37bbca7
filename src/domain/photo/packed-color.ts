/** A packed color is the integer 0xRRGGBB. */

export type Rgb = [red: number, green: number, blue: number];

export function readPackedColor(rgba: Uint8Array, offset: number): number {
  return (rgba[offset] << 16) | (rgba[offset + 1] << 8) | rgba[offset + 2];
}

/** Rounds each channel. */
export function packColor(red: number, green: number, blue: number): number {
  return ((red + 0.5) << 16) | ((green + 0.5) << 8) | (blue + 0.5);
}

export function unpackColor(color: number): Rgb {
  return [color >> 16, (color >> 8) & 255, color & 255];
}

export function formatPackedColor(color: number): string {
  return `#${color.toString(16).padStart(6, '0').toUpperCase()}`;
}
