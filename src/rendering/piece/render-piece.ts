import { BlendMode, FilterMode, MipmapMode, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import type { Pattern } from '@/domain/pattern/types';
import { layoutPiece } from '@/domain/piece/layout-piece';
import type { PieceFraming } from '@/domain/piece/types';

import { drawScene } from './piece-region';
import { addShadowMargin, renderShadow } from './piece-shadow';
import { type Checkpoint, createCheckpoint, type RenderControl } from './render-queue';
import { drawWithPaint } from '../canvas/canvas-layer';
import { drawInBands } from '../canvas/draw-in-bands';
import { renderImageAsync } from '../canvas/render-image';
import { encodeImage } from '../export/encode-image';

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

/** Stretches `image` over all of `surface`, under the pixels that it already holds. */
async function drawBehindContent(surface: SkSurface, image: SkImage, checkpoint: Checkpoint): Promise<void> {
  const canvas = surface.getCanvas();
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const target = { x: 0, y: 0, width: surface.width(), height: surface.height() };
  await drawInBands(
    canvas,
    target,
    () => checkpoint(1),
    () =>
      drawWithPaint({}, (paint) => {
        paint.setBlendMode(BlendMode.DstOver);
        canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.None, paint);
      }),
  );
}

/** Draws the finished piece with its shadow, centered and as large as fits. The caller disposes the image. */
export async function renderPieceImage(pattern: Pattern, options: PieceImageOptions): Promise<SkImage> {
  const { width, height, backgroundColor, framing = 'whole', padding = 0 } = options;
  const layout = layoutPiece(pattern, { framing, aspectRatio: width / height });
  const content = addShadowMargin(layout.bounds);
  const scale = Math.min((width - 2 * padding) / content.width, (height - 2 * padding) / content.height);
  const area = {
    x: content.x + (content.width - width / scale) / 2,
    y: content.y + (content.height - height / scale) / 2,
    width: width / scale,
    height: height / scale,
  };
  const checkpoint = createCheckpoint(options);
  return renderImageAsync(width, height, async (_canvas, surface) => {
    await drawScene(surface, { layout, colors: pattern.colors }, area, scale, checkpoint);
    const piece = { image: surface.makeImageSnapshot(), area };
    const shadow = renderShadow(piece, layout.bounds, backgroundColor);
    piece.image.dispose();
    await drawBehindContent(surface, shadow.image, checkpoint).finally(() => shadow.image.dispose());
  });
}

/** Returns a data URI, which an image view shows without a GPU context. PNG encodes faster, and WebP is smaller. */
export async function renderPieceUri(
  pattern: Pattern,
  format: 'png' | 'webp',
  options: PieceImageOptions,
): Promise<string> {
  const image = await renderPieceImage(pattern, options);
  const mimeType = `image/${format}` as const;
  return `data:${mimeType};base64,${await encodeImage(image, mimeType).finally(() => image.dispose())}`;
}
