import type { Color } from './types';

/** Returns at most `maxCount` of `colors`, evenly spaced through the list. */
export function sampleColors(colors: readonly Color[], maxCount: number): Color[] {
  const count = Math.min(colors.length, maxCount);
  return Array.from({ length: count }, (_, position) => colors[Math.floor(((position + 0.5) * colors.length) / count)]);
}
