import { FontHinting, type SkFont } from '@shopify/react-native-skia';
import { fromUint8Array } from 'js-base64';

import type { FontName } from '@/domain/export/drawing/shapes';
import { FONT_ASSETS } from '@/lib/fonts';
import { readAsset } from '@/lib/read-asset';

import { createFont } from '../typefaces';

/** Text is measured at this size and scaled down, so that its advances are not rounded to pixels. */
export const REFERENCE_FONT_SIZE = 200;

interface ExportFont {
  skiaFont: SkFont;
  /** The TrueType file, for the PDF. */
  base64: string;
}

export type ExportFonts = Record<FontName, ExportFont>;

let loadedFonts: ExportFonts | undefined;

async function loadFont(moduleId: number): Promise<ExportFont> {
  const bytes = await readAsset(moduleId);
  const skiaFont = createFont(bytes, REFERENCE_FONT_SIZE);
  skiaFont.setHinting(FontHinting.None);
  return { skiaFont, base64: fromUint8Array(bytes) };
}

/** The fonts stay loaded for the life of the app. */
export async function loadExportFonts(): Promise<ExportFonts> {
  loadedFonts ??= {
    regular: await loadFont(FONT_ASSETS.Outfit_400Regular),
    semibold: await loadFont(FONT_ASSETS.Outfit_600SemiBold),
    serif: await loadFont(FONT_ASSETS.Fraunces_700Bold),
  };
  return loadedFonts;
}
