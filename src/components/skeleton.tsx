import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { applyOpacity, RADIUS } from '@/lib/theme';

import { createStyles } from './use-theme';

const PULSE_DURATION_MS = 900;

/** A pulsing placeholder. `style` gives it the size of the content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.block, style, pulseStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: applyOpacity(colors.text, 0.07) },
}));
