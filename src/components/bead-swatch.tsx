import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { getSymbolHex } from '@/domain/color/contrast';
import { getSymbolPath } from '@/domain/color/symbols';

import { useTheme } from './use-theme';

export const BEAD_RECT = { x: 2, y: 2, width: 80, height: 96, rx: 24 };
export const HIGHLIGHT_RECT = { x: 20, y: 14, width: 44, height: 7, rx: 3.5 };
const ASPECT_RATIO = 0.84;

/** Defines the shading that lies over a bead's color, from its top to its bottom. */
export function BeadGradient({ id }: { id: string }): ReactNode {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor="black" stopOpacity={0.1} />
        <Stop offset={0.1} stopColor="black" stopOpacity={0} />
        <Stop offset={0.2} stopColor="white" stopOpacity={0.14} />
        <Stop offset={0.45} stopColor="white" stopOpacity={0} />
        <Stop offset={0.65} stopColor="black" stopOpacity={0} />
        <Stop offset={1} stopColor="black" stopOpacity={0.26} />
      </LinearGradient>
    </Defs>
  );
}

interface BeadSwatchProps {
  hex: string;
  symbol?: string;
  /** Height in points. */
  size?: number;
}

/** One shaded bead for lists and strips. It is decorative: the control around it carries the label. */
export function BeadSwatch({ hex, symbol, size = 30 }: BeadSwatchProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const symbolPath = symbol === undefined ? undefined : getSymbolPath(symbol);
  return (
    <View aria-hidden>
      <Svg width={size * ASPECT_RATIO} height={size} viewBox="0 0 84 100">
        <BeadGradient id={gradientId} />
        <Rect {...BEAD_RECT} fill={hex} />
        <Rect {...BEAD_RECT} fill={`url(#${gradientId})`} stroke={colors.text} strokeOpacity={0.22} strokeWidth={3} />
        <Rect {...HIGHLIGHT_RECT} fill="white" fillOpacity={0.4} />
        {symbolPath !== undefined && (
          <Path d={symbolPath} fill={getSymbolHex(hex)} transform="translate(17 30) scale(0.5)" />
        )}
      </Svg>
    </View>
  );
}
