import { clampNumber } from '@/domain/math';
import { useFontScale } from '@/lib/font-scale';
import { MAX_FONT_SCALES } from '@/lib/theme';

/** Scales the height of a fixed-height row with the system's text size. */
export function useScaledHeight(baseHeight: number): number {
  return Math.round(baseHeight * clampNumber(useFontScale(), 1, MAX_FONT_SCALES.body));
}
