import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { decodeImage } from './draw-photo';
import { useSkiaResource } from '../canvas/use-skia-resource';

/** Decodes `bytes` for a canvas layer. */
export function usePhotoImage(bytes: Uint8Array | undefined): SharedValue<SkImage | null> {
  return useSkiaResource(useCallback(() => (bytes ? decodeImage(bytes) : null), [bytes]));
}
