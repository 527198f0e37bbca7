import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { drawWithPaint } from '../canvas/canvas-layer';

/** Fills the path, or strokes it if `strokeWidth` is given. */
export function drawPathData(canvas: SkCanvas, pathData: string, color: string, strokeWidth?: number): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`Invalid path data: ${pathData}`);
  drawWithPaint({ color, strokeWidth }, (paint) => canvas.drawPath(path, paint));
  path.dispose();
}
