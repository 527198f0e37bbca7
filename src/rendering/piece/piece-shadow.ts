import { Skia } from '@shopify/react-native-skia';

import type { GridRect } from '@/domain/grid/positions';

import { drawRegion, type PieceRegion } from './piece-region';
import { drawWithPaint } from '../canvas/canvas-layer';
import { renderImage } from '../canvas/render-image';

const SHADOW_COLOR = '#1E120A70';
/** The blur's standard deviation, as a fraction of the piece's longer side and in pixels of the shadow's image. */
const BLUR_FRACTION = 0.009;
const BLUR_PIXELS = 1.5;

/** Lowers alpha 0.5 to 0.3 and keeps alpha 1, so that clear, unpainted beads cast little shadow. */
const OPACITY_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1.4, -0.4];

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
export function renderShadow(region: PieceRegion, bounds: GridRect): PieceRegion {
  const { area } = region;
  const [width, height] = [area.width, area.height].map((side) =>
    Math.ceil((side * BLUR_PIXELS) / getBlurRadius(bounds)),
  );
  const colorFilter = Skia.ColorFilter.MakeMatrix(OPACITY_MATRIX);
  const opacityFilter = Skia.ImageFilter.MakeColorFilter(colorFilter, null);
  const filter = Skia.ImageFilter.MakeDropShadowOnly(
    0.3 * BLUR_PIXELS,
    1.1 * BLUR_PIXELS,
    BLUR_PIXELS,
    BLUR_PIXELS,
    Skia.Color(SHADOW_COLOR),
    opacityFilter,
  );
  const image = renderImage(width, height, (canvas) =>
    drawWithPaint({}, (paint) => {
      paint.setImageFilter(filter);
      canvas.saveLayer(paint);
      drawRegion(canvas, { image: region.image, area: { x: 0, y: 0, width, height } });
      canvas.restore();
    }),
  );
  for (const resource of [filter, opacityFilter, colorFilter]) resource.dispose();
  return { image, area };
}
