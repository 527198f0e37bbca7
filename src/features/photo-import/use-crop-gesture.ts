import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CropHandle, dragCropRect, findCropHandle } from '@/domain/photo/crop';
import type { ImageRect, ImageSize } from '@/domain/photo/image';
import { SIZE } from '@/lib/theme';
import { convertToGridPoint, type Viewport } from '@/rendering/viewport/viewport';

/** In points. */
const HIT_RADIUS = 28;

interface CropGestureOptions {
  rect: SharedValue<ImageRect>;
  /** Maps pixels of the photo to points. */
  viewport: Viewport;
  photoSize: ImageSize;
  aspectRatio: number | null;
  onRelease: (rect: ImageRect) => void;
}

interface CropDrag {
  handle: CropHandle;
  startRect: ImageRect;
  startPoint: { x: number; y: number };
}

function createCropGesture(options: CropGestureOptions, drag: SharedValue<CropDrag | null>): PanGesture {
  const { rect, viewport, photoSize, aspectRatio, onRelease } = options;
  const limits = { photoSize, aspectRatio, minSize: SIZE.target / viewport.scale };
  return Gesture.Pan()
    .withTestId('crop')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      'worklet';
      const startPoint = convertToGridPoint(viewport, { screenX: x, screenY: y });
      const handle = findCropHandle(rect.get(), startPoint, HIT_RADIUS / viewport.scale);
      drag.set(handle && { handle, startRect: rect.get(), startPoint });
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const currentDrag = drag.get();
      if (!currentDrag) return;
      const { handle, startRect, startPoint } = currentDrag;
      const point = convertToGridPoint(viewport, { screenX: x, screenY: y });
      rect.set(dragCropRect(startRect, handle, { x: point.x - startPoint.x, y: point.y - startPoint.y }, limits));
    })
    .onFinalize(() => {
      'worklet';
      if (drag.get()) scheduleOnRN(onRelease, rect.get());
      drag.set(null);
    });
}

/** Drags a corner, an edge or the whole of `rect` on the UI thread. */
export function useCropGesture({ rect, viewport, photoSize, aspectRatio, onRelease }: CropGestureOptions): PanGesture {
  const drag = useSharedValue<CropDrag | null>(null);
  return useMemo(
    () => createCropGesture({ rect, viewport, photoSize, aspectRatio, onRelease }, drag),
    [rect, viewport, photoSize, aspectRatio, onRelease, drag],
  );
}
