import type { Pattern } from '@/domain/pattern/types';
import { findDesign } from '@/domain/presets/designs';
import { startPainting } from '@/domain/presets/designs/paint-design';
import { createPresetPattern, type PresetSettings } from '@/domain/presets/presets';
import { createCheckpoint } from '@/rendering/piece/render-queue';

import type { NewPatternValues } from './form-values';

export async function buildPiece(
  settings: PresetSettings,
  designId: string | null,
  signal?: AbortSignal,
): Promise<Pattern> {
  const design = findDesign(designId);
  if (!design) return createPresetPattern(settings);
  const checkpoint = createCheckpoint({ signal });
  const { pattern, paintRow } = startPainting(design, settings);
  for (let row = 0; row < pattern.height; row += 1) {
    paintRow(row);
    await checkpoint(row / pattern.height);
  }
  return pattern;
}

export async function buildPattern({ name, designId, settings, palette }: NewPatternValues): Promise<Pattern> {
  const pattern = { ...(await buildPiece(settings, designId)), name };
  return designId === null ? { ...pattern, paletteId: palette.id, colors: palette.colors } : pattern;
}
