import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BeadSwatch } from '@/components/bead-swatch';
import { convertHsvToHex, type Hsv } from '@/domain/color/hsv';
import { applyOpacity } from '@/lib/theme';

const BEAD_SIZE = 60;

interface PreviewBeadProps {
  hsv: SharedValue<Hsv>;
  hex: string;
  symbol: string;
}

/** A clear swatch over an animated fill, so that the bead follows the picker without a render. */
export function PreviewBead({ hsv, hex, symbol }: PreviewBeadProps): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({ backgroundColor: convertHsvToHex(hsv.get()) }));
  return (
    <View style={styles.bead}>
      <Animated.View style={[styles.fill, fillStyle]} />
      <BeadSwatch hex={applyOpacity(hex, 0)} symbol={symbol} size={BEAD_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  bead: { height: BEAD_SIZE },
  fill: { position: 'absolute', inset: 0.02 * BEAD_SIZE, borderRadius: 0.24 * BEAD_SIZE },
});
