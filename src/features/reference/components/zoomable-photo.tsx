import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Photo } from '@/lib/photo';
import { convertToScreenRect, drawPhoto } from '@/rendering/photo/draw-photo';
import { usePhotoImage } from '@/rendering/photo/use-photo-image';
import { useViewport } from '@/rendering/viewport/use-viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** Points for each pixel of the photo. */
const MAX_SCALE = 8;

/** Fills its parent, with touch, wheel and trackpad zoom. */
export function ZoomablePhoto({ photo }: { photo: Photo }): ReactNode {
  const content = { x: 0, y: 0, width: photo.width, height: photo.height };
  const image = usePhotoImage(photo.bytes);
  const controller = useViewport({ content, insets: INSETS, maxScale: MAX_SCALE });
  const { viewport } = controller;

  const drawLayer = (canvas: SkCanvas): void => {
    'worklet';
    const currentImage = image.get();
    if (currentImage) drawPhoto(canvas, currentImage, convertToScreenRect(viewport.get(), content), {});
  };

  return (
    <ZoomableCanvas
      label="Reference photo, full screen"
      controller={controller}
      layers={[{ drawLayer, inputs: [viewport, image] }]}
    />
  );
}
