import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Photo } from '@/lib/photo';

import { convertToScreenRect, drawPhoto } from './draw-photo';
import { usePhotoImage } from './use-photo-image';
import { useViewport } from '../viewport/use-viewport';
import { alignViewport, getClearCenter, getFitScale } from '../viewport/viewport';
import { ZoomableCanvas } from '../viewport/zoomable-canvas';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DEFAULT_MAX_SCALE = 8;

/** A scale is the number of points for each unit of the photo's size. */
interface ZoomablePhotoProps {
  label: string;
  photo: Photo;
  /** The photo opens whole, unless that needs a smaller scale. */
  minInitialScale?: number;
  maxScale?: number;
}

/** Fills its parent, with touch, wheel and trackpad zoom. */
export function ZoomablePhoto({
  label,
  photo: { bytes, width, height },
  minInitialScale = 0,
  maxScale = DEFAULT_MAX_SCALE,
}: ZoomablePhotoProps): ReactNode {
  const content = { x: 0, y: 0, width, height };
  const center = { x: width / 2, y: height / 2 };
  const image = usePhotoImage(bytes);
  const controller = useViewport({
    content,
    insets: INSETS,
    maxScale,
    getInitialViewport: (frame) =>
      alignViewport(frame, center, getClearCenter(frame), Math.max(getFitScale(frame), minInitialScale)),
  });
  const { viewport } = controller;

  const drawLayer = (canvas: SkCanvas): void => {
    'worklet';
    const currentImage = image.get();
    if (currentImage) drawPhoto(canvas, currentImage, convertToScreenRect(viewport.get(), content), {});
  };

  return <ZoomableCanvas label={label} controller={controller} layers={[{ drawLayer, inputs: [viewport, image] }]} />;
}
