import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 700;
const MIN_TALL_HEIGHT = 500;

export interface WindowClass {
  /** A tablet, a desktop window or a large phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= MIN_WIDE_WIDTH, isShort: height < MIN_TALL_HEIGHT && width > height };
}
