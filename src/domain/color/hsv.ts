import { hsv as convertToHsv } from 'culori';

import { clampNumber } from '../math';

/** Each component runs from 0 to 1. */
export interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

/** A gray has no hue, and takes `fallbackHue`. */
export function convertHexToHsv(hex: string, fallbackHue = 0): Hsv {
  const color = convertToHsv(hex);
  if (!color) throw new Error(`Invalid hex "${hex}"`);
  return { hue: color.h === undefined ? fallbackHue : color.h / 360, saturation: color.s, value: color.v };
}

/** culori cannot run on the UI thread, where the picker calls this for each frame. */
export function convertHsvToHex({ hue, saturation, value }: Hsv): string {
  'worklet';
  const channels = [5, 3, 1].map((sectorOffset) => {
    const sector = (sectorOffset + hue * 6) % 6;
    const intensity = value * (1 - saturation * clampNumber(Math.min(sector, 4 - sector), 0, 1));
    return Math.round(intensity * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}
