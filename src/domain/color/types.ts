export const MAX_COLOR_COUNT = 255;
export const MAX_COLOR_NAME_LENGTH = 60;
export const MAX_PRODUCT_CODE_LENGTH = 40;

export interface Color {
  /** Stable identity from 1 to 255. The display order is that of the containing array. */
  index: number;
  /** Uppercase `#RRGGBB`. */
  hex: string;
  name: string;
  /** One of `SYMBOLS`, unique within the containing array. */
  symbol: string;
  productCode: string | null;
}

export interface Palette {
  name: string;
  colors: Color[];
}

export interface BuiltInPalette extends Palette {
  id: string;
}
