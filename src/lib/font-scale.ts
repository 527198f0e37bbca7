import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** Returns the user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone applies the font scale itself, up to the `maxFontSizeMultiplier` of each text. */
export function scaleTextStyle(style: StyleProp<TextStyle>, _maxScale: number): StyleProp<TextStyle> {
  return style;
}
