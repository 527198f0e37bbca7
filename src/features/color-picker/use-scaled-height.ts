import { MAX_FONT_SCALE } from '@/components/text';
import { clampNumber } from '@/domain/math';
import { useFontScale } from '@/lib/font-scale';

/** Scales the height of a fixed-height row with the system's text size. */
export function useScaledHeight(baseHeight: number): number {
  return Math.round(baseHeight * clampNumber(useFontScale(), 1, MAX_FONT_SCALE));
}
