/** Draws a display list on a CPU surface, in slices that leave the app responsive. */
import { FilterMode, MipmapMode, type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import {
  type BeadsShape,
  flattenShapes,
  type ImageName,
  INK,
  type RectShape,
  type Shape,
  type Size,
} from '@/domain/export/drawing/shapes';
import { getPixelSize } from '@/domain/export/png-sheet';

import { createBeadImage, getPlainBeadSize } from './bead-image';
import { drawPathData } from './draw-path-data';
import { drawGlyphRun, drawText } from './draw-text';
import { type ExportFonts, loadExportFonts } from './export-fonts';
import { drawWithPaint } from '../canvas/canvas-layer';
import { drawInBands } from '../canvas/draw-in-bands';
import { renderImageAsync } from '../canvas/render-image';
import { drawPhoto, getImageSize } from '../photo/draw-photo';
import type { Checkpoint } from '../piece/render-queue';

const BEADS_PER_CHECKPOINT = 200;

interface RenderOptions {
  /** Pixels for each point. */
  pixelRatio: number;
  /** Glossy beads, as on the screen, instead of the flat ones of a printed chart. */
  isShaded: boolean;
  images: Record<ImageName, SkImage | null>;
  checkpoint: Checkpoint;
}

interface DrawContext extends RenderOptions {
  canvas: SkCanvas;
  fonts: ExportFonts;
  beadCount: number;
  drawnBeadCount: number;
}

function runCheckpoint({ checkpoint, drawnBeadCount, beadCount }: DrawContext): Promise<void> {
  return checkpoint(drawnBeadCount / Math.max(beadCount, 1));
}

function drawRect(canvas: SkCanvas, { x, y, width, height, radius = 0, fill, stroke, strokeWidth }: RectShape): void {
  const rect = { rect: { x, y, width, height }, rx: radius, ry: radius };
  if (fill) drawWithPaint({ color: fill }, (paint) => canvas.drawRRect(rect, paint));
  if (stroke) drawWithPaint({ color: stroke, strokeWidth }, (paint) => canvas.drawRRect(rect, paint));
}

/** Calls `drawBead` with the top left corner of each bead. The corner and `size` are in pixels. */
async function visitBeads(
  context: DrawContext,
  centers: readonly number[],
  size: Size,
  drawBead: (left: number, top: number) => void,
): Promise<void> {
  const { canvas, pixelRatio } = context;
  canvas.save();
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  for (let index = 0; index < centers.length; index += 2) {
    drawBead(centers[index] * pixelRatio - size.width / 2, centers[index + 1] * pixelRatio - size.height / 2);
    context.drawnBeadCount += 1;
    if (index % (2 * BEADS_PER_CHECKPOINT) === 0) await runCheckpoint(context);
  }
  canvas.restore();
}

/** Rectangles cost a fraction of images, and a chart of small beads has the most of them. */
function drawBeads(context: DrawContext, { style, centers }: BeadsShape): Promise<void> {
  const { canvas, pixelRatio, isShaded } = context;
  const plainSize = getPlainBeadSize(style, pixelRatio);
  if (plainSize && style.fill) {
    const { width, height } = plainSize;
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setColor(Skia.Color(style.fill));
    const fillRect = (x: number, y: number): void => canvas.drawRect({ x, y, width, height }, paint);
    return visitBeads(context, centers, plainSize, fillRect).finally(() => paint.dispose());
  }
  const image = createBeadImage(style, pixelRatio, isShaded);
  const drawImage = (x: number, y: number): void =>
    canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.None);
  return visitBeads(context, centers, getImageSize(image), drawImage).finally(() => image.dispose());
}

async function drawShape(context: DrawContext, shape: Shape): Promise<void> {
  const { canvas, fonts, images } = context;
  switch (shape.kind) {
    case 'group':
      canvas.save();
      canvas.translate(shape.x, shape.y);
      for (const child of shape.shapes) await drawShape(context, child);
      return canvas.restore();
    case 'rect':
      return drawRect(canvas, shape);
    case 'stroke':
      return drawPathData(canvas, shape.pathData, shape.color, shape.width);
    case 'image': {
      const image = images[shape.name];
      if (!image) throw new Error(`images.${shape.name} is missing`);
      return drawInBands(
        canvas,
        shape,
        () => runCheckpoint(context),
        () => drawPhoto(canvas, image, shape, {}),
      );
    }
    case 'text':
      return drawText(canvas, fonts[shape.style.font].skiaFont, shape);
    case 'digits':
      return drawGlyphRun(canvas, fonts[shape.style.font].skiaFont, { ...shape, text: shape.digits });
    case 'beads':
      return drawBeads(context, shape);
  }
}

/** `size` is in points. The caller disposes the image. */
export async function renderShapes(shapes: Shape[], size: Size, options: RenderOptions): Promise<SkImage> {
  const fonts = await loadExportFonts();
  const beadCount = flattenShapes(shapes).reduce(
    (sum, shape) => sum + (shape.kind === 'beads' ? shape.centers.length / 2 : 0),
    0,
  );
  const { width, height } = getPixelSize(size, options.pixelRatio);
  // Building the shapes and allocating the surface are both slow, so they run in separate tasks.
  await options.checkpoint(0);
  return renderImageAsync(width, height, async (canvas) => {
    canvas.clear(Skia.Color(INK.paper));
    canvas.scale(options.pixelRatio, options.pixelRatio);
    const context = { ...options, canvas, fonts, beadCount, drawnBeadCount: 0 };
    for (const shape of shapes) await drawShape(context, shape);
  });
}
