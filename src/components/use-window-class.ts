import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 700;
const MIN_TALL_HEIGHT = 500;
/** A browser's keyboard can make an upright phone's window wider than it is tall. */
const MIN_LANDSCAPE_WIDTH = 560;

export interface WindowClass {
  /** A tablet, a desktop window or a large phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A tablet or a desktop window. */
  isLarge: boolean;
  isLandscape: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  const isWide = width >= MIN_WIDE_WIDTH;
  const isShort = isLandscape && height < MIN_TALL_HEIGHT;
  return { isWide, isShort, isLarge: isWide && !isShort, isLandscape };
}
