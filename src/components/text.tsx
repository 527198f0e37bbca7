import { type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  type TextStyle,
} from 'react-native';

import { scaleTextStyle } from '@/lib/font-scale';
import { type ColorToken, FONT_FAMILY, MAX_FONT_SCALES, TYPOGRAPHY } from '@/lib/theme';

import { useTheme } from './use-theme';

export type TextVariant = keyof typeof TYPOGRAPHY;
type TextWeight = 'regular' | 'medium' | 'semibold';

/** The fonts are Latin only. A phone falls back to its system font by itself; a browser needs it named. */
const FALLBACK_FONTS = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export function getTextStyle(variant: TextVariant, weight?: TextWeight): TextStyle {
  const { font, ...metrics } = TYPOGRAPHY[variant];
  return { ...metrics, fontFamily: FONT_FAMILY[weight ?? font] + FALLBACK_FONTS };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: TextWeight;
  align?: TextStyle['textAlign'];
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const colorToken = color ?? (variant === 'label' ? 'textMuted' : 'text');
  const textStyle = [getTextStyle(variant, weight), { color: colors[colorToken], textAlign: align }, style];
  const alertText = props.role === 'alert' ? props.children : null;

  // Only a browser announces the alert role by itself.
  useEffect(() => {
    if (typeof alertText === 'string') AccessibilityInfo.announceForAccessibility(alertText);
  }, [alertText]);

  return (
    <NativeText
      {...props}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={allowFontScaling ? scaleTextStyle(textStyle, maxFontSizeMultiplier) : textStyle}
    />
  );
}
