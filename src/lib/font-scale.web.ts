/** Applies the browser's font size setting, which react-native-web ignores because it sets sizes in pixels. */
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const DEFAULT_FONT_SIZE = 16;
const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useFontScale(): number {
  return Math.max(FONT_SCALE, 1);
}

export function scaleTextStyle(style: StyleProp<TextStyle>, maxScale: number): StyleProp<TextStyle> {
  if (FONT_SCALE <= 1) return style;
  const scale = Math.min(FONT_SCALE, maxScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
