import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { ImageRect } from '@/domain/photo/image';

import { drawWithPaint } from '../canvas/canvas-layer';

const BORDER_WIDTH = 2;
const CORNER_RADIUS = 9;
const EDGE_HANDLE_RADIUS = 5;
const GUIDE_FRACTIONS = [1 / 3, 2 / 3];
const HANDLE_FRACTIONS = [0, 0.5, 1];

interface CropFrameColors {
  scrim: string;
  guide: string;
  border: string;
  handle: string;
}

function drawHandles(canvas: SkCanvas, { x, y, width, height }: ImageRect, colors: CropFrameColors): void {
  'worklet';
  for (const fractionX of HANDLE_FRACTIONS) {
    for (const fractionY of HANDLE_FRACTIONS) {
      if (fractionX === 0.5 && fractionY === 0.5) continue;
      const radius = fractionX === 0.5 || fractionY === 0.5 ? EDGE_HANDLE_RADIUS : CORNER_RADIUS;
      const centerX = x + fractionX * width;
      const centerY = y + fractionY * height;
      drawWithPaint({ color: colors.border }, (paint) => canvas.drawCircle(centerX, centerY, radius + 1, paint));
      drawWithPaint({ color: colors.handle }, (paint) => canvas.drawCircle(centerX, centerY, radius - 1, paint));
    }
  }
}

/** Dims the part of `photoRect` outside `cropRect`, and draws the frame. Both are in points. */
export function drawCropFrame(
  canvas: SkCanvas,
  photoRect: ImageRect,
  cropRect: ImageRect,
  colors: CropFrameColors,
): void {
  'worklet';
  const { x, y, width, height } = cropRect;
  canvas.save();
  canvas.clipRect(cropRect, ClipOp.Difference, true);
  drawWithPaint({ color: colors.scrim }, (paint) => canvas.drawRect(photoRect, paint));
  canvas.restore();
  drawWithPaint({ color: colors.guide, strokeWidth: 1 }, (paint) => {
    for (const fraction of GUIDE_FRACTIONS) {
      canvas.drawLine(x + fraction * width, y, x + fraction * width, y + height, paint);
      canvas.drawLine(x, y + fraction * height, x + width, y + fraction * height, paint);
    }
  });
  drawWithPaint({ color: colors.border, strokeWidth: BORDER_WIDTH }, (paint) => canvas.drawRect(cropRect, paint));
  drawHandles(canvas, cropRect, colors);
}
