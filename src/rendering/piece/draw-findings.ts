import { type SkCanvas, Skia, type SkPaint, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import type { Finding } from '@/domain/piece/types';

import { compileShader } from '../bead-shading';
import { drawWithPaint } from '../canvas/canvas-layer';

/** Each stroke is narrower, lighter and nearer to the light than the last. Both numbers are fractions of the thickness. */
const STROKES: Record<Finding['material'], [color: string, width: number, offset: number][]> = {
  metal: [
    ['#8F6A22', 1, 0],
    ['#BE9136', 0.82, 0.03],
    ['#DDB658', 0.56, 0.09],
    ['#F1D88E', 0.32, 0.14],
    ['#FFF6D6', 0.13, 0.17],
  ],
  cord: [
    ['#5E3F2B', 1, 0],
    ['#835B3E', 0.66, 0.06],
    ['#A87F5C', 0.24, 0.15],
  ],
};

/** A cord is far longer than the picture, so it fades out toward its top. */
const fadeEffect = compileShader(`
uniform float4 color;
uniform float top;
uniform float bottom;

half4 main(float2 point) {
  return half4(color * smoothstep(top, mix(top, bottom, 0.5), point.y));
}
`);

function applyCordFade(paint: SkPaint, color: string, { points }: Finding): void {
  const heights = points.map((point) => point.y);
  const shader = fadeEffect.makeShader([...Skia.Color(color), Math.min(...heights), Math.max(...heights)]);
  paint.setShader(shader);
  shader.dispose();
}

export function drawFinding(canvas: SkCanvas, finding: Finding): void {
  const { material, points, thickness } = finding;
  const path = Skia.Path.MakeFromSVGString(`M${points.map(({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`).join('L')}`);
  if (!path) throw new Error(`Cannot build a path from the ${points.length} points of a finding`);
  for (const [color, width, offset] of STROKES[material]) {
    canvas.save();
    canvas.translate(-offset * thickness, -offset * thickness);
    drawWithPaint({ color, strokeWidth: width * thickness }, (paint) => {
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      if (material === 'cord') applyCordFade(paint, color, finding);
      canvas.drawPath(path, paint);
    });
    canvas.restore();
  }
  path.dispose();
}
