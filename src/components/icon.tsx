import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, SIZE } from '@/lib/theme';

import { useTheme } from './use-theme';

const STROKE_WIDTH = 1.8;

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
}

export function Icon({ icon: Glyph, size = SIZE.icon, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
