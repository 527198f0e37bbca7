import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/text';
import { clampNumber } from '@/domain/math';

/** Scales the height of a fixed-height row with the system's text size. */
export function useScaledHeight(baseHeight: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(baseHeight * clampNumber(fontScale, 1, MAX_FONT_SCALE));
}
