import { useEffect, useState } from 'react';
import * as v from 'valibot';

import type { Pattern } from '@/domain/pattern/types';
import type { PresetSettings } from '@/domain/presets/presets';
import { enqueueRender } from '@/rendering/piece/render-queue';

import { buildPiece } from './build-pattern';
import { settingsSchema } from './form-values';

/** Returns the piece of the last valid settings, or null until the first one is built. */
export function useLivePiece(settings: PresetSettings, designId: string | null): Pattern | null {
  const [piece, setPiece] = useState<Pattern | null>(null);
  useEffect(() => {
    if (!v.is(settingsSchema, settings)) return;
    const controller = new AbortController();
    const { signal } = controller;
    enqueueRender(signal, async () => setPiece(await buildPiece(settings, designId, signal))).catch(
      (error: unknown) => {
        if (!signal.aborted) throw error;
      },
    );
    return () => controller.abort();
  }, [settings, designId]);
  return piece;
}
