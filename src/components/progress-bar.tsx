import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { clampNumber } from '@/domain/math';
import { type ColorToken, RADIUS, SPACING } from '@/lib/theme';

import { createStyles, useTheme } from './use-theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'accent', style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clampNumber(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: SPACING.small, borderRadius: RADIUS.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
