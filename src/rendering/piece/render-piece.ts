import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Pattern } from '@/domain/pattern/types';
import { layoutPiece } from '@/domain/piece/layout-piece';
import type { PieceFraming } from '@/domain/piece/types';

import { drawRegion, renderRegion } from './piece-region';
import { addShadowMargin, renderShadow } from './piece-shadow';
import type { RenderControl } from './render-queue';
import { renderImage } from '../canvas/render-image';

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
    return renderImage(width, height, (canvas) => {
      canvas.clear(Skia.Color(backgroundColor));
      drawRegion(canvas, { image: shadow.image, area: { x: 0, y: 0, width, height } });
      canvas.drawImage(piece.image, 0, 0);
    });
  } finally {
    piece.image.dispose();
    shadow.image.dispose();
  }
}

/** Like `renderPieceImage`, as a data URI that an image view can show without a GPU context. */
export async function renderPieceUri(pattern: Pattern, options: PieceImageOptions): Promise<string> {
  const image = await renderPieceImage(pattern, options);
  try {
    return `data:image/webp;base64,${image.encodeToBase64(ImageFormat.WEBP, WEBP_QUALITY)}`;
  } finally {
    image.dispose();
  }
}
