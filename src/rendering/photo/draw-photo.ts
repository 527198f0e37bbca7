import { FilterMode, MipmapMode, type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import { getRotatedSize } from '@/domain/photo/crop';
import type { ImageRect, ImageSize } from '@/domain/photo/image';

import { drawWithPaint } from '../canvas/canvas-layer';
import { convertToScreenPoint, type Viewport } from '../viewport/viewport';

/** Returns null if `bytes` is not an image. The caller disposes the result. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  // On a phone, `fromBytes` copies the whole buffer and ignores the offset of a view.
  const data = Skia.Data.fromBytes(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

export function getImageSize(image: SkImage): ImageSize {
  'worklet';
  return { width: image.width(), height: image.height() };
}

export function convertToScreenRect(viewport: Viewport, rect: ImageRect): ImageRect {
  'worklet';
  const { screenX, screenY } = convertToScreenPoint(viewport, rect);
  return { x: screenX, y: screenY, width: rect.width * viewport.scale, height: rect.height * viewport.scale };
}

interface PhotoAppearance {
  /** Clockwise. */
  quarterTurnCount?: number;
  opacity?: number;
}

/** Draws `image` so that, after its rotation, it fills `target`. */
export function drawPhoto(canvas: SkCanvas, image: SkImage, target: ImageRect, appearance: PhotoAppearance): void {
  'worklet';
  const { quarterTurnCount = 0, opacity = 1 } = appearance;
  const { width, height } = getRotatedSize(target, quarterTurnCount);
  const source = { x: 0, y: 0, ...getImageSize(image) };
  const destination = { x: -width / 2, y: -height / 2, width, height };
  canvas.save();
  canvas.translate(target.x + target.width / 2, target.y + target.height / 2);
  canvas.rotate(90 * quarterTurnCount, 0, 0);
  drawWithPaint({}, (paint) => {
    paint.setAlphaf(opacity);
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
  });
  canvas.restore();
}
