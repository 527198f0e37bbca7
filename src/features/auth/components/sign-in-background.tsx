import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/components/use-theme';

const ELLIPSE_ABOVE_FORM = { cx: '50%', cy: '28%', rx: '85%', ry: '44%' };
const ELLIPSE_BESIDE_FORM = { cx: '29%', cy: '50%', rx: '44%', ry: '80%' };

/** Lightens the dark theme's background behind the artwork, so that the collar's black beads show. */
export function SignInBackground({ isSideBySide }: { isSideBySide: boolean }): ReactNode {
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  if (scheme === 'light') return null;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.4} stopColor={colors.surfaceRaised} stopOpacity={0.75} />
          <Stop offset={0.7} stopColor={colors.surfaceRaised} stopOpacity={0.5} />
          <Stop offset={0.9} stopColor={colors.surfaceRaised} stopOpacity={0.12} />
          <Stop offset={1} stopColor={colors.surfaceRaised} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...(isSideBySide ? ELLIPSE_BESIDE_FORM : ELLIPSE_ABOVE_FORM)} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
