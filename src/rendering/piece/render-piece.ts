import { ClipOp, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Pattern } from '@/domain/pattern/types';
import { layoutPiece } from '@/domain/piece/layout-piece';
import type { PieceFraming } from '@/domain/piece/types';

import { drawRegion, renderRegion } from './piece-region';
import { addShadowMargin, renderShadow } from './piece-shadow';
import { createCheckpoint, type RenderControl } from './render-queue';
import { renderImageAsync } from '../canvas/render-image';

/** The piece and its shadow are blended in bands of this many pixel rows, with a chance to yield after each. */
const BAND_HEIGHT = 32;
const IMAGE_FORMATS = { png: ImageFormat.PNG, webp: ImageFormat.WEBP };
const WEBP_QUALITY = 92;

interface PieceImageOptions extends RenderControl {
  /** In pixels. */
  width: number;
  height: number;
  /** Defaults to transparent. */
  backgroundColor?: string;
  /** Defaults to `whole`. */
  framing?: PieceFraming;
  /** Pixels to leave free on each side. */
  padding?: number;
}

/** Draws the finished piece with its shadow, centered and as large as fits. The caller disposes the image. */
export async function renderPieceImage(pattern: Pattern, options: PieceImageOptions): Promise<SkImage> {
  const { width, height, backgroundColor = 'transparent', framing = 'whole', padding = 0 } = options;
  const layout = layoutPiece(pattern, { framing, aspectRatio: width / height });
  const content = addShadowMargin(layout.bounds);
  const scale = Math.min((width - 2 * padding) / content.width, (height - 2 * padding) / content.height);
  const area = {
    x: content.x + (content.width - width / scale) / 2,
    y: content.y + (content.height - height / scale) / 2,
    width: width / scale,
    height: height / scale,
  };
  const piece = await renderRegion({ layout, colors: pattern.colors }, area, scale, options);
  const shadow = renderShadow(piece, layout.bounds);
  try {
    return await renderImageAsync(width, height, async (canvas) => {
      const checkpoint = createCheckpoint(options);
      canvas.clear(Skia.Color(backgroundColor));
      for (let y = 0; y < height; y += BAND_HEIGHT) {
        canvas.save();
        canvas.clipRect({ x: 0, y, width, height: BAND_HEIGHT }, ClipOp.Intersect, false);
        drawRegion(canvas, { image: shadow.image, area: { x: 0, y: 0, width, height } });
        canvas.drawImage(piece.image, 0, 0);
        canvas.restore();
        await checkpoint(1);
      }
    });
  } finally {
    piece.image.dispose();
    shadow.image.dispose();
  }
}

/** Returns a data URI, which an image view shows without a GPU context. PNG encodes faster, and WebP is smaller. */
export async function renderPieceUri(
  pattern: Pattern,
  format: keyof typeof IMAGE_FORMATS,
  options: PieceImageOptions,
): Promise<string> {
  const image = await renderPieceImage(pattern, options);
  try {
    return `data:image/${format};base64,${image.encodeToBase64(IMAGE_FORMATS[format], WEBP_QUALITY)}`;
  } finally {
    image.dispose();
  }
}
