/** Durations and easing. Reanimated skips these animations when the system asks for reduced motion. */
import { Easing, type WithTimingConfig } from 'react-native-reanimated';

export const DURATION_MS = { short: 110, medium: 160, long: 220 } as const;

export const PRESSED_SCALE = 0.96;

const easing = Easing.out(Easing.cubic);

export const TIMING: Record<keyof typeof DURATION_MS, WithTimingConfig> = {
  short: { duration: DURATION_MS.short, easing },
  medium: { duration: DURATION_MS.medium, easing },
  long: { duration: DURATION_MS.long, easing },
};
