import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { BEAD_SHADES } from '@/domain/color/bead-shades';
import { createDesignPattern } from '@/domain/presets/designs';
import { RADIUS, SHADOW, SPACING, THEMES } from '@/lib/theme';
import { PiecePicture } from '@/rendering/piece/piece-picture';

/** A print of a landscape, and the same landscape in beads. */
export function SourceIllustration(): ReactNode {
  const skyId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.print}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={skyId} cx={60} cy={40} r={68} gradientUnits="userSpaceOnUse">
              <Stop offset={0.29} stopColor={BEAD_SHADES.Marigold} />
              <Stop offset={0.42} stopColor={BEAD_SHADES.Ivory} />
              <Stop offset={0.7} stopColor={BEAD_SHADES.Blush} />
              <Stop offset={1} stopColor={BEAD_SHADES.Apricot} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${skyId})`} />
          <Circle cx={60} cy={40} r={18} fill={BEAD_SHADES.Coral} />
          <Path d="M0 56 26 40 100 85V100H0Z" fill={BEAD_SHADES['Sea glass']} />
          <Path d="M0 70 24 85 77 52 100 66V100H0Z" fill={BEAD_SHADES.Teal} />
          <Path d="M0 89C25 97 45 77 66 77 80 77 90 83 100 87V100H0Z" fill={BEAD_SHADES.Midnight} />
        </Svg>
      </View>
      <PiecePicture pattern={createDesignPattern('low-sun')} style={styles.piece} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', aspectRatio: 5 / 4 },
  print: {
    position: 'absolute',
    top: '5%',
    left: '6%',
    width: '50%',
    aspectRatio: 1,
    padding: SPACING.small,
    borderRadius: RADIUS.badge,
    backgroundColor: THEMES.light.colors.surface,
    boxShadow: SHADOW.raised,
    transform: [{ rotate: '-7deg' }],
  },
  piece: {
    position: 'absolute',
    right: '3%',
    bottom: '1%',
    width: '60%',
    aspectRatio: 1,
    transform: [{ rotate: '4deg' }],
  },
});
