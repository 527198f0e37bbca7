/** The pictures inside an export. The caller disposes each result. */
import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import { INK, type Size } from '@/domain/export/drawing/shapes';
import { getPixelSize } from '@/domain/export/png-sheet';
import type { Pattern } from '@/domain/pattern/types';
import { limitImageSize } from '@/domain/photo/image';

import { drawWithPaint } from '../canvas/canvas-layer';
import { renderImage } from '../canvas/render-image';
import { decodeImage, drawPhoto, getImageSize } from '../photo/draw-photo';
import { renderPieceImage } from '../piece/render-piece';
import type { RenderControl } from '../piece/render-queue';

const PIECE_PADDING_RATIO = 0.05;
/** Prints at 300 dpi on the cover, and stays below 2 MB as a PNG whatever it shows. */
const MAX_LOGO_SIZE = 640;
const LUMA_ROW = [0.2126, 0.7152, 0.0722, 0, 0];
const GRAYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];

/** `size` is in points. */
export function renderPiecePanel(
  pattern: Pattern,
  size: Size,
  pixelRatio: number,
  control: RenderControl,
): Promise<SkImage> {
  const pixelSize = getPixelSize(size, pixelRatio);
  const padding = pixelSize.width * PIECE_PADDING_RATIO;
  return renderPieceImage(pattern, { ...pixelSize, ...control, padding, backgroundColor: INK.panel });
}

/** Disposes `image`. */
export function convertImageToGray(image: SkImage): SkImage {
  const filter = Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX);
  const grayImage = renderImage(image.width(), image.height(), (canvas) =>
    drawWithPaint({}, (paint) => {
      paint.setColorFilter(filter);
      canvas.drawImage(image, 0, 0, paint);
    }),
  );
  filter.dispose();
  image.dispose();
  return grayImage;
}

/** Returns a small PNG without the source's metadata, which buyers of a PDF could read. Null if `bytes` is no image. */
export function encodeLogo(bytes: Uint8Array): Uint8Array | null {
  const source = decodeImage(bytes);
  if (!source) return null;
  const size = limitImageSize(getImageSize(source), MAX_LOGO_SIZE);
  const logo = renderImage(size.width, size.height, (canvas) => drawPhoto(canvas, source, { x: 0, y: 0, ...size }, {}));
  const logoBytes = logo.encodeToBytes(ImageFormat.PNG);
  source.dispose();
  logo.dispose();
  return logoBytes;
}
