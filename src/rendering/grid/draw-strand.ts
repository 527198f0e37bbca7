/** Draws the beads of a pendant's strand on the chart, with the look of the grid's beads and empty cells. */
import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { mapColorsByIndex } from '@/domain/color/color-list';
import { getSymbolHex } from '@/domain/color/contrast';
import { getSymbolPath, SYMBOL_BOX_SIZE } from '@/domain/color/symbols';
import type { GridPoint } from '@/domain/grid/positions';
import type { Pattern } from '@/domain/pattern/types';
import type { StrandBead } from '@/domain/piece/types';

import { BEAD_SHADING_SOURCE, compileShader, getBeadUniforms } from '../bead-shading';
import { drawWithPaint } from '../canvas/canvas-layer';

/** The side of a symbol, as a fraction of the bead's shorter side. */
const SYMBOL_SIZE_RATIO = 0.65;

const beadEffect = compileShader(`
${BEAD_SHADING_SOURCE}
uniform float4 color;
uniform float4 emptyFill;
uniform float4 emptyLine;
uniform float pixelSize;

half4 main(float2 point) {
  float edgeDistance = getBeadDistance(point);
  if (color.a > 0) return half4(shadeBead(point, edgeDistance, color.rgb, 1, pixelSize));
  float lineWidth = max(0.06 * min(beadHalfSize.x, beadHalfSize.y), 0.8 * pixelSize);
  float4 emptyColor = mix(emptyLine, emptyFill, getCoverage(edgeDistance + lineWidth, pixelSize));
  return half4(emptyColor * getCoverage(edgeDistance, pixelSize));
}
`);

export interface StrandAppearance {
  /** Fills an unpainted bead, which hides the thread. */
  backgroundColor: string;
  emptyCellColor: string;
  hasSymbols: boolean;
}

/** Plain values only, so that a shared value can hold it. */
export interface DrawableBead extends GridPoint {
  degrees: number;
  /** Half of the bead's diagonal, in millimeters. */
  radius: number;
  uniforms: number[];
  symbol: { path: string; hex: string; size: number } | null;
}

export function buildDrawableBeads(
  beads: StrandBead[],
  { beadShape, colors }: Pattern,
  { backgroundColor, emptyCellColor, hasSymbols }: StrandAppearance,
): DrawableBead[] {
  const colorsByIndex = mapColorsByIndex(colors);
  return beads.map(({ x, y, angle, length, diameter, colorIndex }) => {
    const color = colorsByIndex.get(colorIndex);
    const path = color && hasSymbols ? getSymbolPath(color.symbol) : undefined;
    // A half turn keeps the highlight on the upper side.
    const litAngle = Math.cos(angle) < 0 ? angle + Math.PI : angle;
    return {
      x,
      y,
      degrees: (litAngle * 180) / Math.PI,
      radius: Math.hypot(length, diameter) / 2,
      uniforms: [
        ...getBeadUniforms(beadShape, length, diameter),
        ...[color?.hex ?? 'transparent', backgroundColor, emptyCellColor].flatMap((value) => [...Skia.Color(value)]),
      ],
      symbol:
        color && path
          ? { path, hex: getSymbolHex(color.hex), size: SYMBOL_SIZE_RATIO * Math.min(length, diameter) }
          : null,
    };
  });
}

function drawSymbol(canvas: SkCanvas, { x, y, symbol }: DrawableBead): void {
  'worklet';
  const path = symbol && Skia.Path.MakeFromSVGString(symbol.path);
  if (!path) return;
  canvas.save();
  canvas.translate(x - symbol.size / 2, y - symbol.size / 2);
  canvas.scale(symbol.size / SYMBOL_BOX_SIZE, symbol.size / SYMBOL_BOX_SIZE);
  drawWithPaint({ color: symbol.hex }, (paint) => canvas.drawPath(path, paint));
  canvas.restore();
  path.dispose();
}

/** `canvas` is in millimeters, and `pixelSize` is the millimeters in one pixel. */
export function drawStrandBead(canvas: SkCanvas, bead: DrawableBead, pixelSize: number): void {
  'worklet';
  const shader = beadEffect.makeShader([...bead.uniforms, pixelSize]);
  canvas.save();
  canvas.translate(bead.x, bead.y);
  canvas.rotate(bead.degrees, 0, 0);
  drawWithPaint({}, (paint) => {
    paint.setShader(shader);
    canvas.drawCircle(0, 0, bead.radius + pixelSize, paint);
  });
  canvas.restore();
  shader.dispose();
  drawSymbol(canvas, bead);
}
