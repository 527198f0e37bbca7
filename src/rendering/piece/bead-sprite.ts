import { Skia, type SkImage } from '@shopify/react-native-skia';

import { clampNumber } from '@/domain/math';
import type { BeadShape } from '@/domain/pattern/types';

import { BEAD_SHADING_SOURCE, compileShader, getBeadUniforms } from '../bead-shading';
import { drawWithPaint } from '../canvas/canvas-layer';
import { renderImage } from '../canvas/render-image';

/** Sprites of fewer pixels than this are drawn at up to twice their size, which keeps them sharp when rotated. */
const OVERSAMPLED_SIZE = 64;
const PADDING_PIXELS = 3;

/** An unpainted bead is clear glass with a gray edge, which shows on light and dark backgrounds. */
const spriteEffect = compileShader(`
${BEAD_SHADING_SOURCE}
uniform float4 color;
uniform float pixelSize;

half4 main(float2 point) {
  float edgeDistance = getBeadDistance(point);
  // Growing a bead by part of a pixel keeps the background from washing out a small picture.
  if (color.a > 0) return half4(shadeBead(point, edgeDistance - 0.3 * pixelSize, color.rgb, 1, 0.8 * pixelSize));
  float lineWidth = max(0.1 * min(beadHalfSize.x, beadHalfSize.y), 0.28 * pixelSize);
  float line = getCoverage(edgeDistance, pixelSize) - getCoverage(edgeDistance + lineWidth, pixelSize);
  float4 glass = shadeBead(point, edgeDistance, float3(0.42), 1, pixelSize).gggg * float4(0.98, 0.99, 1, 1);
  return half4(mix(glass, float4(0.52, 0.51, 0.52, 1), 0.8 * line));
}
`);

export interface BeadAppearance {
  shape: BeadShape;
  length: number;
  diameter: number;
  /** Undefined for an unpainted bead. */
  hex: string | undefined;
}

export interface BeadSprite {
  /** The bead is centered, with its hole along the x axis. The caller disposes the image. */
  image: SkImage;
  pixelsPerMillimeter: number;
}

/** `pictureScale` is the number of pixels a millimeter in the picture that the sprite is drawn into. */
export function createBeadSprite({ shape, length, diameter, hex }: BeadAppearance, pictureScale: number): BeadSprite {
  const oversampling = clampNumber(OVERSAMPLED_SIZE / (Math.max(length, diameter) * pictureScale), 1, 2);
  const pixelsPerMillimeter = pictureScale * oversampling;
  const [width, height] = [length, diameter].map((side) => Math.ceil(side * pixelsPerMillimeter) + 2 * PADDING_PIXELS);
  const shader = spriteEffect.makeShader([
    ...getBeadUniforms(shape, length, diameter),
    ...Skia.Color(hex ?? 'transparent'),
    1 / pictureScale,
  ]);
  const image = renderImage(width, height, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(pixelsPerMillimeter, pixelsPerMillimeter);
    drawWithPaint({}, (paint) => {
      paint.setShader(shader);
      canvas.drawPaint(paint);
    });
  });
  shader.dispose();
  return { image, pixelsPerMillimeter };
}
