import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import type { GridRect } from '@/domain/grid/positions';

import type { PieceRegion } from './piece-region';
import { drawWithPaint } from '../canvas/canvas-layer';
import { renderImage } from '../canvas/render-image';

/** The blur's standard deviation, as a fraction of the piece's longer side and in pixels of the shadow's image. */
const BLUR_FRACTION = 0.009;
const BLUR_PIXELS = 1.2;

/** Turns every color to #1E120A. Alpha 1 becomes 0.44 and 0.5 only 0.13, so that clear beads cast little shadow. */
const SHADOW_MATRIX = [
  [0, 0, 0, 0, 0.118],
  [0, 0, 0, 0, 0.071],
  [0, 0, 0, 0, 0.039],
  [0, 0, 0, 0.616, -0.176],
].flat();

function getBlurRadius(bounds: GridRect): number {
  return BLUR_FRACTION * Math.max(bounds.width, bounds.height);
}

/** Returns the area that a piece of `bounds` covers together with its shadow. */
export function addShadowMargin(bounds: GridRect): GridRect {
  const margin = 4 * getBlurRadius(bounds);
  return {
    x: bounds.x - margin,
    y: bounds.y - margin,
    width: bounds.width + 2 * margin,
    height: bounds.height + 2 * margin,
  };
}

/** Returns the shadow that `region` casts. It has no detail, so its image is small at any zoom. */
export function renderShadow(region: PieceRegion, bounds: GridRect, backgroundColor = 'transparent'): PieceRegion {
  const { area } = region;
  const [width, height] = [area.width, area.height].map((side) =>
    Math.ceil((side * BLUR_PIXELS) / getBlurRadius(bounds)),
  );
  const colorFilter = Skia.ColorFilter.MakeMatrix(SHADOW_MATRIX);
  const blurFilter = Skia.ImageFilter.MakeBlur(BLUR_PIXELS, BLUR_PIXELS, TileMode.Decal, null);
  const source = { x: 0, y: 0, width: region.image.width(), height: region.image.height() };
  const target = { x: 0.3 * BLUR_PIXELS, y: 1.1 * BLUR_PIXELS, width, height };
  const image = renderImage(width, height, (canvas) => {
    canvas.clear(Skia.Color(backgroundColor));
    drawWithPaint({}, (paint) => {
      paint.setImageFilter(blurFilter);
      canvas.saveLayer(paint);
    });
    drawWithPaint({}, (paint) => {
      paint.setColorFilter(colorFilter);
      canvas.drawImageRectOptions(region.image, source, target, FilterMode.Linear, MipmapMode.Nearest, paint);
    });
    canvas.restore();
  });
  colorFilter.dispose();
  blurFilter.dispose();
  return { image, area };
}
