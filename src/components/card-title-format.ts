import { MAX_FONT_SCALES } from '@/lib/theme';

/** What the narrowest card holds at the default text size, in characters. */
const MAX_SERIF_TITLE_LENGTH = 20;
const MAX_SERIF_WORD_LENGTH = 10;
const MAX_SANS_WORD_LENGTH = 13;

interface TitleFormat {
  variant: 'subheading' | 'body';
  weight?: 'semibold';
  numberOfLines: number;
  maxFontSizeMultiplier: number;
}

/** Sets a long title in the narrower typeface. A word that is still too wide is truncated, not split over two lines. */
export function getTitleFormat(title: string, fontScale: number): TitleFormat {
  const scale = Math.min(fontScale, MAX_FONT_SCALES.subheading);
  const wordLength = scale * Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const fitsInSerif = wordLength <= MAX_SERIF_WORD_LENGTH && scale * title.length <= MAX_SERIF_TITLE_LENGTH;
  return {
    variant: fitsInSerif ? 'subheading' : 'body',
    weight: fitsInSerif ? undefined : 'semibold',
    numberOfLines: wordLength <= MAX_SANS_WORD_LENGTH ? 2 : 1,
    maxFontSizeMultiplier: MAX_FONT_SCALES.subheading,
  };
}
