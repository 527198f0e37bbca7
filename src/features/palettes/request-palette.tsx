import { requestValue } from '@/components/overlays/overlay-store';
import type { PaletteImport } from '@/domain/color/pattern-color-edits';
import type { Color } from '@/domain/color/types';

import { PaletteChoiceList, type PaletteChoice } from './components/palette-choice-list';
import { PaletteImportForm } from './components/palette-import-form';

/** Resolves to one of the user's or the built-in palettes, or to null if the user dismisses the sheet. */
export function requestPalette(title: string): Promise<PaletteChoice | null> {
  return requestValue<PaletteChoice>('sheet', {
    title,
    isScrollable: false,
    renderContent: (submitValue) => <PaletteChoiceList onSelect={submitValue} />,
  });
}

/** Asks for a palette, then for the colors to take from it. Resolves to null if the user dismisses either sheet. */
export async function requestPaletteImport(
  existingColors: readonly Color[],
  usedColors: readonly Color[],
): Promise<PaletteImport | null> {
  const palette = await requestPalette('Take colors from');
  if (!palette) return null;
  return requestValue<PaletteImport>('sheet', {
    title: palette.name,
    isScrollable: false,
    renderContent: (submitValue) => (
      <PaletteImportForm
        palette={palette}
        existingColors={existingColors}
        usedColors={usedColors}
        onSubmit={submitValue}
      />
    ),
  });
}
