import { type SkFont, Skia } from '@shopify/react-native-skia';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { FONT_ASSETS } from '@/lib/fonts';
import { readAsset } from '@/lib/read-asset';
import { TYPOGRAPHY } from '@/lib/theme';

export interface RulerFont {
  skiaFont: SkFont;
  /** Both lists are indexed by digit. */
  digitGlyphIds: number[];
  digitWidths: number[];
}

export function createFont(bytes: Uint8Array, fontSize: number): SkFont {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (!typeface) throw new Error(`Cannot read a font of ${bytes.length} bytes`);
  return Skia.Font(typeface, fontSize);
}

async function loadRulerFont(): Promise<RulerFont> {
  const skiaFont = createFont(await readAsset(FONT_ASSETS.Outfit_500Medium), TYPOGRAPHY.tiny.fontSize);
  const digitGlyphIds = skiaFont.getGlyphIDs('0123456789');
  return { skiaFont, digitGlyphIds, digitWidths: skiaFont.getGlyphWidths(digitGlyphIds) };
}

/** The shell prefetches it, so that a browser has the font before it goes offline. */
export const RULER_FONT_QUERY = queryOptions({
  queryKey: ['rulerFont'],
  queryFn: loadRulerFont,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

export function useRulerFont(): RulerFont | null {
  return useQuery(RULER_FONT_QUERY).data ?? null;
}
