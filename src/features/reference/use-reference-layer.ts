import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { getGridBounds } from '@/domain/grid/positions';
import type { ReferenceTransform } from '@/domain/pattern/types';
import { getReferenceRect } from '@/domain/photo/reference';
import type { CanvasLayer } from '@/rendering/canvas/canvas-layer';
import { convertToScreenRect, drawPhoto, getImageSize } from '@/rendering/photo/draw-photo';
import { usePhotoImage } from '@/rendering/photo/use-photo-image';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { useReferencePhoto } from './api';

/** The part of the photo outside the grid is fainter, so that the grid's edge and the rulers stay clear. */
const OUTSIDE_OPACITY_RATIO = 0.25;

function getVisibleTransform({ store, draftStore }: Editor): ReferenceTransform {
  return draftStore.getState().referenceTransform ?? store.getState().visiblePattern.referenceTransform;
}

/** Follows a drag without a React render. */
function useVisibleTransform(editor: Editor): SharedValue<ReferenceTransform> {
  const transform = useSharedValue(getVisibleTransform(editor));
  useLayoutEffect(() => {
    const updateTransform = (): void => transform.set(getVisibleTransform(editor));
    updateTransform();
    const unsubscribeFromStore = editor.store.subscribe(updateTransform);
    const unsubscribeFromDraft = editor.draftStore.subscribe((draft, previousDraft) => {
      if (draft.referenceTransform !== previousDraft.referenceTransform) updateTransform();
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromDraft();
    };
  }, [editor, transform]);
  return transform;
}

/** Draws the reference photo. It belongs before the grid layer. */
export function useReferenceLayer(editor: Editor, { viewport }: ViewportController): CanvasLayer {
  const imageKey = useStore(editor.store, (state) => state.visiblePattern.referenceImageKey);
  const opacity = useStore(editor.store, (state) => state.visiblePattern.referenceOpacity);
  const layout = useStore(editor.store, (state) => state.layout);
  const image = usePhotoImage(useReferencePhoto(imageKey).data?.bytes);
  const transform = useVisibleTransform(editor);

  return useMemo(() => {
    const bounds = getGridBounds(layout);
    const passes = [
      { clipOperation: ClipOp.Intersect, opacity },
      { clipOperation: ClipOp.Difference, opacity: opacity * OUTSIDE_OPACITY_RATIO },
    ];
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const currentImage = image.get();
      if (!currentImage || opacity === 0) return;
      const rect = getReferenceRect(bounds, getImageSize(currentImage), transform.get());
      const gridRect = convertToScreenRect(viewport.get(), { x: 0, y: 0, ...bounds });
      for (const pass of passes) {
        canvas.save();
        canvas.clipRect(gridRect, pass.clipOperation, false);
        drawPhoto(canvas, currentImage, convertToScreenRect(viewport.get(), rect), { opacity: pass.opacity });
        canvas.restore();
      }
    };
    return { drawLayer, inputs: [viewport, image, transform] };
  }, [layout, opacity, viewport, image, transform]);
}
