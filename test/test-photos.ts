import { Skia } from '@shopify/react-native-skia';

import type { Photo } from '@/lib/photo';
import { drawWithPaint } from '@/rendering/canvas/canvas-layer';
import { renderImage } from '@/rendering/canvas/render-image';

/** A PNG of equal vertical stripes, from left to right. */
export function createStripedPhoto(width: number, height: number, colors: string[]): Photo {
  const stripeWidth = width / colors.length;
  const image = renderImage(width, height, (canvas) => {
    colors.forEach((color, index) => {
      drawWithPaint({ color }, (paint) =>
        canvas.drawRect(Skia.XYWHRect(index * stripeWidth, 0, stripeWidth, height), paint),
      );
    });
  });
  const bytes = new Uint8Array(image.encodeToBytes());
  image.dispose();
  return { bytes, width, height };
}
