import { type SkFont, Skia } from '@shopify/react-native-skia';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { FONT_ASSETS } from '@/lib/fonts';
import { readAsset } from '@/lib/read-asset';
import { TYPOGRAPHY } from '@/lib/theme';

export function createFont(bytes: Uint8Array, fontSize: number): SkFont {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (!typeface) throw new Error(`Cannot read a font of ${bytes.length} bytes`);
  return Skia.Font(typeface, fontSize);
}

/** The shell prefetches it, so that a browser has the font before it goes offline. */
export const RULER_FONT_QUERY = queryOptions({
  queryKey: ['rulerFont'],
  queryFn: async () => createFont(await readAsset(FONT_ASSETS.Outfit_500Medium), TYPOGRAPHY.tiny.fontSize),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

export function useRulerFont(): SkFont | null {
  return useQuery(RULER_FONT_QUERY).data ?? null;
}
