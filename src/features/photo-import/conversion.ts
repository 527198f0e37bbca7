import { useEffect, useState } from 'react';

import type { Pattern } from '@/domain/pattern/types';
import {
  type ConversionOptions,
  type ConversionSource,
  convertPhoto,
  prepareConversion,
} from '@/domain/photo/convert-photo';
import type { Crop } from '@/domain/photo/crop';
import type { Photo } from '@/lib/photo';
import { readCropPixels } from '@/rendering/photo/render-photo';
import { createCheckpoint } from '@/rendering/piece/render-queue';

export interface CroppedPhoto {
  photo: Photo;
  crop: Crop;
}

export async function loadConversionSource({ photo, crop }: CroppedPhoto): Promise<ConversionSource> {
  // Decoding blocks the thread, so the busy state is drawn first.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  return prepareConversion(readCropPixels(photo, crop));
}

/** Converts in short slices, so that touches are handled meanwhile. Rejects once `signal` is aborted. */
export async function runConversion(
  source: ConversionSource,
  options: ConversionOptions,
  signal?: AbortSignal,
): Promise<Pattern> {
  const checkpoint = createCheckpoint({ signal });
  const task = convertPhoto(source, options);
  let step = task.next();
  while (!step.done) {
    await checkpoint(0);
    step = task.next();
  }
  return step.value;
}

export interface LiveConversion {
  /** The last finished result, which stays while the next one is computed. */
  pattern: Pattern | null;
  status: 'paused' | 'converting' | 'current' | 'failed';
}

/** Converts again whenever `options` changes, and abandons the conversion that was running. Null pauses it. */
export function useLiveConversion(source: ConversionSource, options: ConversionOptions | null): LiveConversion {
  const [result, setResult] = useState<{ options: ConversionOptions; pattern: Pattern | null }>();

  useEffect(() => {
    if (!options) return undefined;
    const controller = new AbortController();
    void runConversion(source, options, controller.signal)
      .catch(() => null)
      .then((pattern) => {
        if (!controller.signal.aborted) setResult({ options, pattern });
      });
    return () => controller.abort();
  }, [source, options]);

  const pattern = result?.pattern ?? null;
  if (!options) return { pattern, status: 'paused' };
  if (result?.options !== options) return { pattern, status: 'converting' };
  return { pattern, status: pattern ? 'current' : 'failed' };
}
